"""Fonts of the scripts beyond Latin, Greek and Cyrillic, shaped by HarfBuzz and drawn as outlines.

reportlab can embed neither the CFF outlines of Noto Sans CJK nor a variable font's bold weight.
"""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from importlib.resources.abc import Traversable

import uharfbuzz
from reportlab.pdfgen.canvas import FILL_NON_ZERO, Canvas
from reportlab.pdfgen.pathobject import PDFPathObject

NOTO_SCRIPTS = (
    *("Arabic", "Armenian", "Bengali", "Devanagari", "Ethiopic", "Georgian", "Gujarati"),
    *("Gurmukhi", "Hebrew", "Kannada", "Khmer", "Lao", "Malayalam", "Myanmar", "Oriya"),
    *("Sinhala", "Tamil", "Telugu", "Thai"),
)
# Each face of the collection has all Chinese, Japanese and Korean characters.
SIMPLIFIED_CHINESE_FACE_INDEX = 2
UNITS_PER_EM = 1000
# A PDF form clips to its bounding box, and a few ligatures are several ems wide.
GLYPH_BOUNDS = (-UNITS_PER_EM * 2, -UNITS_PER_EM * 2, UNITS_PER_EM * 10, UNITS_PER_EM * 2)

Point = tuple[float, float]


@dataclass(frozen=True)
class PositionedGlyph:
    id: int
    x: int
    y: int


@dataclass(frozen=True)
class ShapedText:
    """Lengths are in UNITS_PER_EM."""

    glyphs: list[PositionedGlyph]
    width: int


class ScriptFont:
    def __init__(self, name: str, path: Traversable, *, weight: int, face_index: int = 0) -> None:
        self.name = f"{name}-{weight}"
        face = uharfbuzz.Face(uharfbuzz.Blob.from_file_path(str(path)), face_index)
        self._font = uharfbuzz.Font(face)
        self._font.scale = (UNITS_PER_EM, UNITS_PER_EM)
        self._font.set_variations({"wght": weight})

    def has_character(self, character: str) -> bool:
        return self._font.get_nominal_glyph(ord(character)) is not None

    def shape_text(self, text: str, *, is_right_to_left: bool) -> ShapedText:
        buffer = uharfbuzz.Buffer()
        buffer.add_str(text)
        buffer.direction = "rtl" if is_right_to_left else "ltr"
        buffer.guess_segment_properties()
        uharfbuzz.shape(self._font, buffer)
        glyphs, x = [], 0
        for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
            glyphs.append(PositionedGlyph(info.codepoint, x + position.x_offset, position.y_offset))
            x += position.x_advance
        return ShapedText(glyphs, x)

    def draw_glyph(self, canvas: Canvas, glyph: PositionedGlyph) -> None:
        """Draw in UNITS_PER_EM. The PDF holds each outline once, as a form."""
        form_name = f"{self.name}-{glyph.id}"
        if not canvas.hasForm(form_name):
            pen = PathPen()
            self._font.draw_glyph_with_pen(glyph.id, pen)
            canvas.beginForm(form_name, *GLYPH_BOUNDS)
            canvas.drawPath(pen.path, stroke=0, fill=1, fillMode=FILL_NON_ZERO)
            canvas.endForm()
        canvas.saveState()
        canvas.translate(glyph.x, glyph.y)
        canvas.doForm(form_name)
        canvas.restoreState()


class PathPen:
    """Builds a PDF path from the calls of the fontTools pen protocol."""

    def __init__(self) -> None:
        self.path = PDFPathObject()
        # Filling an empty path is an error, and an invisible glyph has no contour.
        self.moveTo((0, 0))

    def moveTo(self, point: Point) -> None:  # noqa: N802
        self.path.moveTo(*point)
        self._position = point

    def lineTo(self, point: Point) -> None:  # noqa: N802
        self.path.lineTo(*point)
        self._position = point

    def curveTo(self, control_1: Point, control_2: Point, end: Point) -> None:  # noqa: N802
        self.path.curveTo(*control_1, *control_2, *end)
        self._position = end

    def qCurveTo(self, control: Point, end: Point) -> None:  # noqa: N802
        start = self._position
        self.curveTo(_get_cubic_control(start, control), _get_cubic_control(end, control), end)

    def closePath(self) -> None:  # noqa: N802
        self.path.close()


@cache
def load_script_fonts(weight: int) -> list[ScriptFont]:
    fonts = [
        ScriptFont(script, files("manimgx_fonts") / f"NotoSans{script}[wght].ttf", weight=weight)
        for script in NOTO_SCRIPTS
    ]
    cjk_path = files("manimgx_fonts_cjk") / "NotoSansCJK-VF.otf.ttc"
    cjk_font = ScriptFont("CJK", cjk_path, weight=weight, face_index=SIMPLIFIED_CHINESE_FACE_INDEX)
    return [*fonts, cjk_font]


def _get_cubic_control(end_point: Point, quadratic_control: Point) -> Point:
    """PDF has only cubic curves, whose controls lie two thirds of the way to a quadratic's."""
    (x, y), (control_x, control_y) = end_point, quadratic_control
    return (x + 2 * control_x) / 3, (y + 2 * control_y) / 3
