"""Plain text with font fallback. reportlab's Paragraph parses markup and has no fallback."""

import re
import unicodedata

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from reports.pdf.fonts import encode_utf16_hex, split_font_runs
from reports.pdf.theme import TextStyle

# Whitespace other than the no-break spaces in times and in French punctuation.
BREAKING_SPACE_PATTERN = re.compile(r"[^\S\u00a0\u202f]+")
ELLIPSIS = "…"
# The baseline's distance below the middle of its line, as a fraction of the font size.
BASELINE_RATIO = 0.35


def measure_text(text: str, style: TextStyle) -> float:
    runs = split_font_runs(text, style.font_name)
    return sum(run.font.stringWidth(run.glyphs, style.font_size) for run in runs)


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[str]:
    """Return lines no wider than `max_width`. Line breaks are kept, and blank lines dropped."""
    space_width = measure_text(" ", style)
    lines: list[str] = []
    for paragraph in unicodedata.normalize("NFC", text).splitlines():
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


def truncate_text(text: str, style: TextStyle, max_width: float) -> str:
    lines = wrap_text(text, style, max_width - measure_text(ELLIPSIS, style))
    return lines[0] + ELLIPSIS if len(lines) > 1 else "".join(lines)


def draw_text(canvas: Canvas, text: str, style: TextStyle, left: float, top: float) -> None:
    """Draw one line of text whose line box has its top left corner at (`left`, `top`)."""
    baseline = top - style.line_height / 2 - style.font_size * BASELINE_RATIO
    canvas.setFillColor(style.color)
    for run in split_font_runs(text, style.font_name):
        canvas.setFont(run.font.fontName, style.font_size)
        has_substitutes = run.glyphs != run.text
        if has_substitutes:
            # ActualText gives a reader the characters that have no glyph, to search and copy.
            canvas.addLiteral(f"/Span <</ActualText <feff{encode_utf16_hex(run.text)}>>> BDC")
        canvas.drawString(left, baseline, run.glyphs)
        if has_substitutes:
            canvas.addLiteral("EMC")
        left += run.font.stringWidth(run.glyphs, style.font_size)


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
