"""What follows the photos: checklist results and a long list of excluded captures."""

from collections.abc import Sequence

from django.utils.translation import gettext, ngettext, pgettext
from reportlab.platypus import CondPageBreak, Flowable, PageBreak, Spacer, Table

from reports.pdf import theme
from reports.pdf.content import ChecklistRow, ChecklistTable
from reports.pdf.flowables import measure_height
from reports.pdf.table_of_contents import Bookmark
from reports.pdf.text import TextBlock

# A part starts on the next page unless all of it, or this much of it, fits on the current one.
MIN_SPLIT_HEIGHT = 320
PART_GAP = 24
HEADING_GAP = 8
CELL_PADDING = 6
CHECKLIST_COLUMN_RATIOS = (0.38, 0.16, 0.22, 0.24)
RULED_TABLE_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("FONTNAME", (0, 0), (-1, -1), theme.BODY_STYLE.font_name),
    ("TOPPADDING", (0, 0), (-1, -1), CELL_PADDING),
    ("BOTTOMPADDING", (0, 0), (-1, -1), CELL_PADDING),
    ("LINEBELOW", (0, 0), (-1, -1), 0.5, theme.BORDER_COLOR),
]


class ContinuedTable(Flowable):
    """Draws `table`, and repeats `title` on each further page that its rows reach."""

    def __init__(self, table: Table, title: str) -> None:
        super().__init__()
        self.table = table
        self.title = title
        self.spaceAfter = PART_GAP

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width, self.height = self.table.wrap(available_width, available_height)
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        tables: list[Flowable] = self.table.split(available_width, available_height)
        if len(tables) < 2:
            return tables
        first_table, remaining_table = tables
        heading = gettext("%(title)s (continued)") % {"title": self.title}
        return [
            first_table,
            PageBreak(),
            TextBlock(heading, theme.HEADING_STYLE),
            Spacer(0, HEADING_GAP),
            ContinuedTable(remaining_table, self.title),
        ]

    def draw(self) -> None:
        self.table.drawOn(self.canv, 0, 0)


def build_checklist(checklist: ChecklistTable, bookmark: Bookmark, width: float) -> list[Flowable]:
    labels = [
        pgettext("checklist column", "Item"),
        pgettext("checklist column", "Status"),
        pgettext("checklist column", "Result"),
        pgettext("checklist column", "Completed by"),
    ]
    table = Table(
        [
            [TextBlock(label, theme.COLUMN_LABEL_STYLE) for label in labels],
            *(_build_checklist_cells(row) for row in checklist.rows),
        ],
        colWidths=[width * ratio for ratio in CHECKLIST_COLUMN_RATIOS],
        style=[*RULED_TABLE_STYLE, ("BACKGROUND", (0, 0), (-1, 0), theme.PANEL_COLOR)],
        repeatRows=1,
    )
    return _build_part(bookmark, checklist.progress, table, width)


def format_exclusion_reason(capture_count: int) -> str:
    return ngettext(
        "%(count)d photo is excluded because it had not been uploaded when this report was made.",
        "%(count)d photos are excluded because they had not been uploaded when this report "
        "was made.",
        capture_count,
    ) % {"count": capture_count}


def build_excluded_list(
    descriptions: Sequence[str], bookmark: Bookmark, width: float
) -> list[Flowable]:
    table = Table(
        [[TextBlock(description, theme.CAPTION_STYLE)] for description in descriptions],
        colWidths=[width],
        style=[*RULED_TABLE_STYLE, ("BACKGROUND", (0, 0), (-1, -1), theme.PANEL_COLOR)],
    )
    return _build_part(bookmark, format_exclusion_reason(len(descriptions)), table, width)


def _build_part(bookmark: Bookmark, description: str, table: Table, width: float) -> list[Flowable]:
    flowables = [
        bookmark,
        TextBlock(bookmark.title, theme.HEADING_STYLE),
        TextBlock(description, theme.MUTED_BODY_STYLE),
        Spacer(0, HEADING_GAP),
        ContinuedTable(table, bookmark.title),
    ]
    required_height = min(measure_height(flowables, width), MIN_SPLIT_HEIGHT)
    return [CondPageBreak(required_height), *flowables]


def _build_checklist_cells(row: ChecklistRow) -> list[Flowable]:
    return [
        TextBlock(row.title, theme.CAPTION_STYLE),
        TextBlock(row.status, theme.DONE_STYLE if row.is_done else theme.CAPTION_STYLE),
        TextBlock(row.result, theme.CAPTION_STYLE),
        TextBlock(row.completion, theme.DETAIL_STYLE),
    ]
