"""The page template: margins, the running header and the numbered footer."""

from functools import partial
from pathlib import Path

from django.utils.translation import get_language, gettext
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate

from reports.pdf import theme
from reports.pdf.content import ReportContent
from reports.pdf.flowables import FittedImage
from reports.pdf.fonts import REGULAR_FONT, load_font
from reports.pdf.text import draw_right_aligned_text, draw_text, truncate_text

SIDE_MARGIN = 40
TOP_MARGIN = 92
BOTTOM_MARGIN = 44
HEADER_MARGIN = 32
HEADER_HEIGHT = 38
HEADER_RULE_GAP = 8
FOOTER_TOP = 38
LOGO_MAX_WIDTH = 130
PAGE_LABEL_WIDTH = 110


class PageNumberCanvas(Canvas):
    """Defines each page's "Page 2 of 9" form once the page count is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        style = theme.DETAIL_STYLE
        for page_number in range(1, page_count + 1):
            label = gettext("Page %(number)d of %(count)d") % {
                "number": page_number,
                "count": page_count,
            }
            self.beginForm(f"page-{page_number}")
            draw_right_aligned_text(self, label, style, PAGE_LABEL_WIDTH, FOOTER_TOP)
            self.endForm()
        super().save()


def create_document(
    content: ReportContent, output_path: Path, page_size: tuple[float, float]
) -> BaseDocTemplate:
    document = BaseDocTemplate(
        str(output_path),
        pagesize=page_size,
        leftMargin=SIDE_MARGIN,
        rightMargin=SIDE_MARGIN,
        topMargin=TOP_MARGIN,
        bottomMargin=BOTTOM_MARGIN,
        title=content.title,
        author=content.company_name,
        subject=content.project_name,
        creator="Field Job Photo",
        lang=get_language(),
        initialFontName=load_font(REGULAR_FONT).fontName,
    )
    frame = Frame(
        SIDE_MARGIN,
        BOTTOM_MARGIN,
        document.width,
        document.height,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )
    document.addPageTemplates(PageTemplate(frames=[frame], onPage=partial(_draw_page, content)))
    return document


def _draw_page(content: ReportContent, canvas: Canvas, document: BaseDocTemplate) -> None:
    canvas.saveState()
    canvas.translate(SIDE_MARGIN, 0)
    _draw_header(canvas, content, width=document.width, top=document.pagesize[1] - HEADER_MARGIN)
    _draw_footer(canvas, content, width=document.width)
    canvas.restoreState()


def _draw_header(canvas: Canvas, content: ReportContent, *, width: float, top: float) -> None:
    is_cover = canvas.getPageNumber() == 1
    title = content.company_name if is_cover else content.title
    subtitle = content.company_details if is_cover else content.page_subtitle
    lines = [(title, theme.HEADING_STYLE if is_cover else theme.SUBHEADING_STYLE)]
    if subtitle:
        lines.append((subtitle, theme.MUTED_BODY_STYLE))

    text_width = width
    if content.logo:
        logo = FittedImage(content.logo, LOGO_MAX_WIDTH, HEADER_HEIGHT)
        logo.drawOn(canvas, width - logo.width, top - (HEADER_HEIGHT + logo.height) / 2)
        text_width -= logo.width + theme.COLUMN_GAP

    line_top = top - (HEADER_HEIGHT - sum(style.line_height for _, style in lines)) / 2
    for text, style in lines:
        draw_text(canvas, truncate_text(text, style, text_width), style, 0, line_top)
        line_top -= style.line_height

    rule_y = top - HEADER_HEIGHT - HEADER_RULE_GAP
    canvas.setStrokeColor(theme.TEXT_COLOR)
    canvas.setLineWidth(1.25)
    canvas.line(0, rule_y, width, rule_y)


def _draw_footer(canvas: Canvas, content: ReportContent, *, width: float) -> None:
    style = theme.DETAIL_STYLE
    company = " · ".join(filter(None, [content.company_name, content.company_details]))
    draw_text(canvas, truncate_text(company, style, width - PAGE_LABEL_WIDTH), style, 0, FOOTER_TOP)
    canvas.translate(width - PAGE_LABEL_WIDTH, 0)
    canvas.doForm(f"page-{canvas.getPageNumber()}")
