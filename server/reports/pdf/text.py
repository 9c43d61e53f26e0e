"""Plain text with font fallback. reportlab's Paragraph parses markup and has no fallback."""

import re
import unicodedata
from functools import lru_cache

from bidi import get_base_level
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from reports.pdf.runs import split_runs
from reports.pdf.theme import TextStyle

# Whitespace other than the no-break spaces in times and in French punctuation.
BREAKING_SPACE_PATTERN = re.compile(r"[^\S\u00a0\u202f]+")
ELLIPSIS = "…"
# The left-to-right and right-to-left marks, indexed by bidirectional base level.
DIRECTION_MARKS = "\u200e\u200f"
# The baseline's distance below the middle of its line, as a fraction of the font size.
BASELINE_RATIO = 0.35


@lru_cache(maxsize=4096)
def measure_text(text: str, style: TextStyle) -> float:
    return sum(run.measure_width(style.font_size) for run in split_runs(text, style.font_name))


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[str]:
    """Return lines no wider than `max_width`. Line breaks are kept, and blank lines dropped."""
    return [
        _keep_direction(line, paragraph)
        for paragraph in unicodedata.normalize("NFC", text).splitlines()
        for line in _wrap_paragraph(paragraph, style, max_width)
    ]


@lru_cache(maxsize=256)
def truncate_text(text: str, style: TextStyle, max_width: float) -> str:
    lines = wrap_text(text, style, max_width - measure_text(ELLIPSIS, style))
    return lines[0] + ELLIPSIS if len(lines) > 1 else "".join(lines)


def draw_text(canvas: Canvas, text: str, style: TextStyle, left: float, top: float) -> None:
    """Draw one line of text whose line box has its top left corner at (`left`, `top`)."""
    baseline = top - style.line_height / 2 - style.font_size * BASELINE_RATIO
    canvas.setFillColor(style.color)
    for run in split_runs(text, style.font_name):
        run.draw_at(canvas, left, baseline, style.font_size)
        left += run.measure_width(style.font_size)


def draw_right_aligned_text(
    canvas: Canvas, text: str, style: TextStyle, right: float, top: float
) -> None:
    draw_text(canvas, text, style, right - measure_text(text, style), top)


class TextBlock(Flowable):
    """Wrapped text that continues on the next page when it doesn't fit."""

    def __init__(self, text: str, style: TextStyle) -> None:
        super().__init__()
        self.text = text
        self.text_style = style
        self.lines: list[str] = []
        self.width = 0.0

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        if available_width != self.width:
            self.lines = wrap_text(self.text, self.text_style, available_width)
            self.width = available_width
            self.height = len(self.lines) * self.text_style.line_height
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        line_count = int(available_height // self.text_style.line_height)
        if line_count < 2:
            return []
        parts = (self.lines[:line_count], self.lines[line_count:])
        return [TextBlock("\n".join(lines), self.text_style) for lines in parts]

    def draw(self) -> None:
        for index, line in enumerate(self.lines):
            top = self.height - index * self.text_style.line_height
            draw_text(self.canv, line, self.text_style, 0, top)


def _wrap_paragraph(paragraph: str, style: TextStyle, max_width: float) -> list[str]:
    space_width = measure_text(" ", style)
    lines: list[str] = []
    remaining_width = 0.0
    for word in filter(None, BREAKING_SPACE_PATTERN.split(paragraph)):
        added_width = space_width + measure_text(word, style)
        if added_width <= remaining_width:
            lines[-1] += f" {word}"
            remaining_width -= added_width
        else:
            lines.extend(_split_word(word, style, max_width))
            remaining_width = max_width - measure_text(lines[-1], style)
    return lines


def _keep_direction(line: str, paragraph: str) -> str:
    """Each line is reordered by itself, and would take the direction of its own first letter."""
    if paragraph.isascii():
        return line
    base_level = get_base_level(paragraph)
    return line if get_base_level(line) == base_level else DIRECTION_MARKS[base_level] + line


def _split_word(word: str, style: TextStyle, max_width: float) -> list[str]:
    if measure_text(word, style) <= max_width:
        return [word]
    parts = [word[0]]
    for character in word[1:]:
        if measure_text(parts[-1] + character, style) <= max_width:
            parts[-1] += character
        else:
            parts.append(character)
    return parts
