"""The first page: company, title, claim facts, excluded captures, summary and contents."""

from collections.abc import Sequence

from django.utils.translation import gettext
from reportlab.platypus import Flowable, Spacer, Table

from reports.pdf import theme
from reports.pdf.appendix import format_exclusion_reason
from reports.pdf.content import ReportContent
from reports.pdf.flowables import FittedImage, build_columns, measure_height
from reports.pdf.table_of_contents import Bookmark, ContentsRow
from reports.pdf.text import TextBlock

BLOCK_GAP = 22
FACT_GAP = 11
FOOTER_GAP = 12
FACT_COLUMN_COUNT = 3
SIDE_IMAGE_WIDTH_RATIO = 0.62
SIDE_IMAGE_HEIGHT = 240
# In the appendix, a list this short could leave the last page nearly blank.
MAX_COVER_EXCLUDED_COUNT = 8
# Without its background, the note would read as the cover image's caption.
NOTE_PANEL_STYLE = [
    ("BACKGROUND", (0, 0), (-1, -1), theme.PANEL_COLOR),
    ("FONTNAME", (0, 0), (-1, -1), theme.BODY_STYLE.font_name),
    *((f"{side}PADDING", (0, 0), (-1, -1), 7) for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")),
]


def build_cover(
    content: ReportContent, bookmarks: Sequence[Bookmark], *, width: float, height: float
) -> list[Flowable]:
    title = _build_title(content)
    closing_blocks = [
        *_build_excluded_note(content.excluded_captures, width),
        *_build_summary(content.summary),
        *_build_contents(bookmarks, width),
    ]
    free_height = height - measure_height([*title, *closing_blocks], width) - FOOTER_GAP
    return [*title, *_build_overview(content, width, free_height), *closing_blocks]


def _build_title(content: ReportContent) -> list[Flowable]:
    # A project is often named after the start of its address.
    is_name_redundant = content.address.casefold().startswith(content.project_name.casefold())
    location = "\n".join(["" if is_name_redundant else content.project_name, content.address])
    return [
        Spacer(0, 12),
        TextBlock(content.title, theme.TITLE_STYLE),
        Spacer(0, 4),
        TextBlock(location, theme.SUBTITLE_STYLE),
        Spacer(0, BLOCK_GAP),
    ]


def _build_overview(content: ReportContent, width: float, free_height: float) -> list[Flowable]:
    """Return the facts below a full-width cover image, or beside it where that won't fit."""
    facts = [_build_fact(label, value) for label, value in content.cover_facts.items() if value]
    fact_grid = _build_fact_grid(facts, width)
    if content.cover_image is None:
        return fact_grid

    wide_image_height = width * content.cover_image.height / content.cover_image.width
    if wide_image_height + FACT_GAP + measure_height(fact_grid, width) <= free_height:
        image = FittedImage(content.cover_image, width, wide_image_height)
        return [image, Spacer(0, FACT_GAP), *fact_grid]

    image = FittedImage(
        content.cover_image, width * SIDE_IMAGE_WIDTH_RATIO, max(free_height, SIDE_IMAGE_HEIGHT)
    )
    # Without its leading spacer, the first fact aligns with the top of the image.
    fact_column = [flowable for fact in facts for flowable in fact][1:]
    image_column_width = image.width + 8
    fact_column_width = width - image_column_width - theme.COLUMN_GAP
    return [build_columns([[image], fact_column], [image_column_width, fact_column_width])]


def _build_fact(label: str, value: str) -> list[Flowable]:
    return [
        Spacer(0, FACT_GAP),
        TextBlock(label, theme.DETAIL_STYLE),
        TextBlock(value, theme.SUBHEADING_STYLE),
    ]


def _build_fact_grid(facts: list[list[Flowable]], width: float) -> list[Flowable]:
    column_width = (width + theme.COLUMN_GAP) / FACT_COLUMN_COUNT - theme.COLUMN_GAP
    rows = (
        facts[start : start + FACT_COLUMN_COUNT]
        for start in range(0, len(facts), FACT_COLUMN_COUNT)
    )
    return [build_columns(row, [column_width] * len(row)) for row in rows]


def _build_excluded_note(descriptions: Sequence[str], width: float) -> list[Flowable]:
    if not descriptions or len(descriptions) > MAX_COVER_EXCLUDED_COUNT:
        return []
    texts = [
        TextBlock(format_exclusion_reason(len(descriptions)), theme.CAPTION_STYLE),
        TextBlock(" · ".join(descriptions), theme.DETAIL_STYLE),
    ]
    return [Spacer(0, FACT_GAP), Table([[texts]], colWidths=[width], style=NOTE_PANEL_STYLE)]


def _build_summary(summary: str) -> list[Flowable]:
    if not summary:
        return []
    return [*_build_heading(gettext("Summary")), TextBlock(summary, theme.BODY_STYLE)]


def _build_contents(bookmarks: Sequence[Bookmark], width: float) -> list[Flowable]:
    if len(bookmarks) < 2:
        return []
    rows = [ContentsRow(bookmark, width) for bookmark in bookmarks]
    return [*_build_heading(gettext("Contents")), *rows]


def _build_heading(text: str) -> list[Flowable]:
    flowables = [Spacer(0, BLOCK_GAP), TextBlock(text, theme.HEADING_STYLE), Spacer(0, 4)]
    for flowable in flowables:
        flowable.keepWithNext = True
    return flowables
