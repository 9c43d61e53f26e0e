"""The table of contents and the PDF outline.

The cover is drawn before the later pages are numbered. It therefore refers to each page
number as a PDF form, which the Bookmark defines when layout reaches it.
"""

from reportlab.platypus import Flowable

from reports.pdf import theme
from reports.pdf.text import draw_right_aligned_text, draw_text, truncate_text

ROW_HEIGHT = 22
PAGE_NUMBER_WIDTH = 40
DETAIL_WIDTH = 110


class Bookmark(Flowable):
    """Marks where a part of the report starts. It takes no space."""

    def __init__(self, *, key: str, title: str, detail: str) -> None:
        super().__init__()
        self.key = key
        self.title = title
        self.detail = detail

    def draw(self) -> None:
        canvas = self.canv
        canvas.bookmarkPage(self.key)
        canvas.addOutlineEntry(self.title, self.key)
        page_number = str(canvas.getPageNumber())
        canvas.beginForm(self.key)
        style = theme.BODY_STYLE
        draw_right_aligned_text(canvas, page_number, style, PAGE_NUMBER_WIDTH, style.line_height)
        canvas.endForm()


class ContentsRow(Flowable):
    def __init__(self, bookmark: Bookmark, width: float) -> None:
        super().__init__()
        self.bookmark = bookmark
        self.width = width
        self.height = ROW_HEIGHT

    def draw(self) -> None:
        canvas = self.canv
        number_left = self.width - PAGE_NUMBER_WIDTH
        padding = (ROW_HEIGHT - theme.BODY_STYLE.line_height) / 2
        title = truncate_text(self.bookmark.title, theme.BODY_STYLE, number_left - DETAIL_WIDTH)
        draw_text(canvas, title, theme.BODY_STYLE, 0, ROW_HEIGHT - padding)
        detail_top = (ROW_HEIGHT + theme.DETAIL_STYLE.line_height) / 2
        draw_right_aligned_text(
            canvas, self.bookmark.detail, theme.DETAIL_STYLE, number_left, detail_top
        )
        canvas.setStrokeColor(theme.BORDER_COLOR)
        canvas.setLineWidth(0.5)
        canvas.line(0, 0, self.width, 0)
        canvas.linkRect("", self.bookmark.key, (0, 0, self.width, ROW_HEIGHT), relative=1)
        canvas.translate(number_left, padding)
        canvas.doForm(self.bookmark.key)
