"""The embedded fonts, and the choice of one for each character.

Fira Sans covers Latin, Greek and Cyrillic, and the fallbacks add symbols and monochrome emoji.
"""

import re
import unicodedata
from functools import cache
from importlib.resources import files

import fontpkg
from reportlab.pdfbase.pdfdoc import PDFDocument
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

from reports.pdf.script_fonts import ScriptFont, load_script_fonts

REGULAR_FONT = "FiraSans-Regular"
BOLD_FONT = "FiraSans-SemiBold"
FALLBACK_FONTS = ("NotoSans", "NotoEmoji", "NotoSansSymbols")
FONT_WEIGHTS = {REGULAR_FONT: 400, BOLD_FONT: 600}

REPLACEMENT_CHARACTER = "\ufffd"
# No font has these marks, but Noto Emoji has their heavy forms.
SUBSTITUTE_GLYPHS = {"✓": "✔", "✗": "✖", "✘": "✖"}
# Variation selectors and skin tones modify the previous emoji and have no monochrome glyph.
EMOJI_MODIFIERS = "\ufe0e\ufe0f\U0001f3fb\U0001f3fc\U0001f3fd\U0001f3fe\U0001f3ff"
SUPPLEMENTARY_CODE_POINT_PATTERN = re.compile(r"(?<=<)[0-9A-F]{5,6}(?=>)")


class Utf16Font(TTFont):
    """Corrects the ToUnicode map, with which a reader searches and copies text.

    The map must hold UTF-16, but reportlab writes a code point beyond U+FFFF unencoded.
    """

    def addObjects(self, document: PDFDocument) -> None:  # noqa: N802
        super().addObjects(document)
        for name, stream in document.idToObject.items():
            if name.startswith("toUnicodeCMap:"):
                stream.content = SUPPLEMENTARY_CODE_POINT_PATTERN.sub(
                    lambda match: encode_utf16_hex(chr(int(match.group(), 16))), stream.content
                )


def encode_utf16_hex(text: str) -> str:
    return text.encode("utf-16-be").hex()


@cache
def load_font(font_name: str) -> TTFont:
    if font_name in FONT_WEIGHTS:
        path = str(fontpkg.path("Fira Sans", weight=FONT_WEIGHTS[font_name]))
    else:
        path = str(files("manimgx_fonts") / f"{font_name}[wght].ttf")
    font = Utf16Font(font_name, path)
    registerFont(font)
    return font


@cache
def select_font(character: str, font_name: str) -> tuple[TTFont | ScriptFont, str]:
    """Return the font of `character`, and what to draw for it: itself, a substitute or nothing."""
    if character in EMOJI_MODIFIERS or unicodedata.category(character) in {"Cc", "Cf"}:
        return load_font("NotoEmoji"), ""
    glyph = SUBSTITUTE_GLYPHS.get(character, character)
    for font in map(load_font, (font_name, *FALLBACK_FONTS)):
        if ord(glyph) in font.face.charToGlyph:
            return font, glyph
    for script_font in load_script_fonts(FONT_WEIGHTS[font_name]):
        if script_font.has_character(character):
            return script_font, character
    return load_font("NotoSans"), REPLACEMENT_CHARACTER
