"""What follows the photos: checklist results and the note on excluded captures."""

from collections.abc import Sequence

from django.utils.translation import ngettext, pgettext
from reportlab.platypus import CondPageBreak, Flowable, Spacer, Table

from reports.pdf import theme
from reports.pdf.content import ChecklistRow, ChecklistTable
from reports.pdf.table_of_contents import Bookmark
from reports.pdf.text import TextBlock

# A heading moves to the next page unless this much of its content fits below it.
MIN_PART_HEIGHT = 170
PART_GAP = 24
CELL_PADDING = 6
CHECKLIST_COLUMN_RATIOS = (0.38, 0.16, 0.22, 0.24)
RULED_TABLE_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("FONTNAME", (0, 0), (-1, -1), theme.BODY_STYLE.font_name),
    ("TOPPADDING", (0, 0), (-1, -1), CELL_PADDING),
    ("BOTTOMPADDING", (0, 0), (-1, -1), CELL_PADDING),
    ("LINEBELOW", (0, 0), (-1, -1), 0.5, theme.BORDER_COLOR),
]


def build_checklist(checklist: ChecklistTable, bookmark: Bookmark, width: float) -> list[Flowable]:
    labels = [
        pgettext("checklist column", "Item"),
        pgettext("checklist column", "Status"),
        pgettext("checklist column", "Result"),
        pgettext("checklist column", "Completed by"),
    ]
    table = Table(
        [
            [TextBlock(label, theme.DETAIL_STYLE) for label in labels],
            *(_build_checklist_cells(row) for row in checklist.rows),
        ],
        colWidths=[width * ratio for ratio in CHECKLIST_COLUMN_RATIOS],
        style=[*RULED_TABLE_STYLE, ("BACKGROUND", (0, 0), (-1, 0), theme.PANEL_COLOR)],
        repeatRows=1,
        spaceAfter=PART_GAP,
    )
    return [*_build_heading(bookmark, checklist.progress), table]


def build_excluded_note(
    descriptions: Sequence[str], bookmark: Bookmark, width: float
) -> list[Flowable]:
    explanation = ngettext(
        "%(count)d photo is excluded because it had not been uploaded when this report was made.",
        "%(count)d photos are excluded because they had not been uploaded when this report "
        "was made.",
        len(descriptions),
    ) % {"count": len(descriptions)}
    table = Table(
        [[TextBlock(description, theme.CAPTION_STYLE)] for description in descriptions],
        colWidths=[width],
        style=[*RULED_TABLE_STYLE, ("LEFTPADDING", (0, 0), (-1, -1), 0)],
    )
    return [*_build_heading(bookmark, explanation), table]


def _build_heading(bookmark: Bookmark, description: str) -> list[Flowable]:
    return [
        CondPageBreak(MIN_PART_HEIGHT),
        bookmark,
        TextBlock(bookmark.title, theme.HEADING_STYLE),
        TextBlock(description, theme.MUTED_BODY_STYLE),
        Spacer(0, 8),
    ]


def _build_checklist_cells(row: ChecklistRow) -> list[Flowable]:
    return [
        TextBlock(row.title, theme.CAPTION_STYLE),
        TextBlock(row.status, theme.DONE_STYLE if row.is_done else theme.CAPTION_STYLE),
        TextBlock(row.result, theme.CAPTION_STYLE),
        TextBlock(row.completion, theme.DETAIL_STYLE),
    ]
