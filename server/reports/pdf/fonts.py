"""The embedded fonts, and the choice of one for each character.

Fira Sans covers Latin, Greek and Cyrillic, and the fallbacks add symbols and monochrome emoji.
"""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from itertools import groupby

import fontpkg
from reportlab.pdfbase.pdfdoc import PDFDocument
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "FiraSans-Regular"
BOLD_FONT = "FiraSans-SemiBold"
FALLBACK_FONTS = ("NotoSans", "NotoEmoji", "NotoSansSymbols")
FIRA_SANS_WEIGHTS = {REGULAR_FONT: 400, BOLD_FONT: 600}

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


@dataclass(frozen=True)
class FontRun:
    font: TTFont
    text: str
    # `text` without its invisible characters, and with U+FFFD for those that no font has.
    glyphs: str


def encode_utf16_hex(text: str) -> str:
    return text.encode("utf-16-be").hex()


@cache
def load_font(font_name: str) -> TTFont:
    if font_name in FIRA_SANS_WEIGHTS:
        path = str(fontpkg.path("Fira Sans", weight=FIRA_SANS_WEIGHTS[font_name]))
    else:
        path = str(files("manimgx_fonts") / f"{font_name}[wght].ttf")
    font = Utf16Font(font_name, path)
    registerFont(font)
    return font


def split_font_runs(text: str, font_name: str) -> list[FontRun]:
    """Split `text` wherever `font_name` lacks a character and a fallback font takes over."""
    if text.isascii() and text.isprintable():
        return [FontRun(load_font(font_name), text, text)]
    character_runs = (_resolve_character(character, font_name) for character in text)
    runs = []
    for font, group in groupby(character_runs, key=lambda run: run.font):
        parts = list(group)
        run_text = "".join(part.text for part in parts)
        runs.append(FontRun(font, run_text, "".join(part.glyphs for part in parts)))
    return runs


@cache
def _resolve_character(character: str, font_name: str) -> FontRun:
    if character in EMOJI_MODIFIERS or unicodedata.category(character) in {"Cc", "Cf"}:
        return FontRun(load_font("NotoEmoji"), character, "")
    glyph = SUBSTITUTE_GLYPHS.get(character, character)
    for candidate_name in (font_name, *FALLBACK_FONTS):
        font = load_font(candidate_name)
        if ord(glyph) in font.face.charToGlyph:
            return FontRun(font, character, glyph)
    return FontRun(load_font("NotoSans"), character, REPLACEMENT_CHARACTER)
