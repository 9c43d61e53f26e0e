"""Splits a line into runs of one font and direction, which measure and draw themselves."""

import unicodedata
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from dataclasses import dataclass

from bidi import get_display
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from reports.pdf.fonts import REGULAR_FONT, encode_utf16_hex, load_font, select_font
from reports.pdf.script_fonts import UNITS_PER_EM, ScriptFont, ShapedText

RIGHT_TO_LEFT_CLASSES = {"R", "AL"}
JOINERS = "\u200c\u200d"
FIELD_SEPARATOR = " · "
INVISIBLE_RENDER_MODE = 3


@dataclass
class EmbeddedRun:
    font: TTFont
    text: str
    # `text` without its invisible characters, and with U+FFFD for those that no font has.
    glyphs: str

    def measure_width(self, font_size: float) -> float:
        return self.font.stringWidth(self.glyphs, font_size)

    def draw_at(self, canvas: Canvas, left: float, baseline: float, font_size: float) -> None:
        canvas.setFont(self.font.fontName, font_size)
        with nullcontext() if self.glyphs == self.text else _mark_actual_text(canvas, self.text):
            canvas.drawString(left, baseline, self.glyphs)


@dataclass
class ShapedRun:
    font: ScriptFont
    is_right_to_left: bool
    visual_text: str

    @property
    def text(self) -> str:
        """The characters in reading order, which reordering a second time restores."""
        return str(get_display(self.visual_text)) if self.is_right_to_left else self.visual_text

    def shape_text(self) -> ShapedText:
        return self.font.shape_text(self.text, is_right_to_left=self.is_right_to_left)

    def measure_width(self, font_size: float) -> float:
        return self.shape_text().width * font_size / UNITS_PER_EM

    def draw_at(self, canvas: Canvas, left: float, baseline: float, font_size: float) -> None:
        canvas.saveState()
        canvas.translate(left, baseline)
        # A reader reverses right-to-left text, which it expects one character at a time.
        spans = list(self.visual_text) if self.is_right_to_left else [self.visual_text]
        _draw_invisible_text(canvas, spans, self.measure_width(font_size), font_size)
        canvas.scale(font_size / UNITS_PER_EM, font_size / UNITS_PER_EM)
        for glyph in self.shape_text().glyphs:
            self.font.draw_glyph(canvas, glyph)
        canvas.restoreState()


def split_runs(line: str, font_name: str) -> list[EmbeddedRun | ShapedRun]:
    """Return the runs of `line` from left to right."""
    if line.isascii() and line.isprintable():
        return [EmbeddedRun(load_font(font_name), line, line)]
    runs: list[EmbeddedRun | ShapedRun] = []
    for character in _reorder_for_display(line):
        font, glyph = select_font(character, font_name)
        last_run = runs[-1] if runs else None
        if isinstance(last_run, EmbeddedRun) and last_run.font is font:
            last_run.text += character
            last_run.glyphs += glyph
        elif isinstance(last_run, ShapedRun) and _continues_run(last_run, character, font):
            last_run.visual_text += character
        elif isinstance(font, ScriptFont):
            runs.append(ShapedRun(font, _is_right_to_left(character), character))
        else:
            runs.append(EmbeddedRun(font, character, glyph))
    return runs


def _reorder_for_display(line: str) -> str:
    """Reorder each field by itself, or an Arabic name would reverse the coordinates after it."""
    return FIELD_SEPARATOR.join(str(get_display(field)) for field in line.split(FIELD_SEPARATOR))


def _continues_run(run: ShapedRun, character: str, font: TTFont | ScriptFont) -> bool:
    if character in JOINERS or unicodedata.category(character).startswith("M"):
        return run.font.has_character(character)
    return font is run.font and _is_right_to_left(character) == run.is_right_to_left


def _is_right_to_left(character: str) -> bool:
    return unicodedata.bidirectional(character) in RIGHT_TO_LEFT_CLASSES


def _draw_invisible_text(canvas: Canvas, spans: list[str], width: float, font_size: float) -> None:
    """A reader selects only text objects, so outlines need some of their width beneath them."""
    font, span_width = load_font(REGULAR_FONT), width / len(spans)
    for index, span in enumerate(spans):
        placeholder = "?" * len(span)
        text_object = canvas.beginText(index * span_width, 0)
        text_object.setFont(font.fontName, font_size)
        text_object.setTextRenderMode(INVISIBLE_RENDER_MODE)
        text_object.setHorizScale(100 * span_width / font.stringWidth(placeholder, font_size))
        text_object.textOut(placeholder)
        with _mark_actual_text(canvas, span):
            canvas.drawText(text_object)


@contextmanager
def _mark_actual_text(canvas: Canvas, text: str) -> Iterator[None]:
    """Give a reader `text` to search and copy, in place of what the block draws."""
    canvas.addLiteral(f"/Span <</ActualText <feff{encode_utf16_hex(text)}>>> BDC")
    yield
    canvas.addLiteral("EMC")
