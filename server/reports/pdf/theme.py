"""Colours and text styles of the PDF, from the app's light theme. Lengths are in points."""

from dataclasses import dataclass

from reportlab.lib.colors import Color, HexColor, white

from reports.pdf.fonts import BOLD_FONT, REGULAR_FONT

TEXT_COLOR = HexColor("#06142A")
MUTED_COLOR = HexColor("#52647B")
ACCENT_COLOR = HexColor("#0B5FD0")
SUCCESS_COLOR = HexColor("#1E7A35")
BORDER_COLOR = HexColor("#D3DDEA")
PANEL_COLOR = HexColor("#F3F6FA")
STAMP_BACKGROUND_COLOR = Color(0, 0, 0, alpha=0.65)

COLUMN_GAP = 16


@dataclass(frozen=True)
class TextStyle:
    font_size: float
    line_height: float
    color: Color = TEXT_COLOR
    font_name: str = REGULAR_FONT


TITLE_STYLE = TextStyle(30, 36, font_name=BOLD_FONT)
SUBTITLE_STYLE = TextStyle(14, 20, MUTED_COLOR)
HEADING_STYLE = TextStyle(15, 20, font_name=BOLD_FONT)
SUBHEADING_STYLE = TextStyle(12, 16, font_name=BOLD_FONT)
BODY_STYLE = TextStyle(10.5, 15.5)
MUTED_BODY_STYLE = TextStyle(10, 15, MUTED_COLOR)
CAPTION_STYLE = TextStyle(10, 13.5)
LABEL_STYLE = TextStyle(10, 15, ACCENT_COLOR, BOLD_FONT)
DONE_STYLE = TextStyle(10, 13.5, SUCCESS_COLOR, BOLD_FONT)
DETAIL_STYLE = TextStyle(8.5, 12.5, MUTED_COLOR)
COLUMN_LABEL_STYLE = TextStyle(8.5, 12.5, MUTED_COLOR, BOLD_FONT)
STAMP_STYLE = TextStyle(7, 9, white, BOLD_FONT)
