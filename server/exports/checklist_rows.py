"""The rows of a checklist's CSV file, in the active language."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from django.utils.translation import gettext, pgettext

from checklists.models import TYPED_SCAN_FORMAT
from checklists.results import ItemResult
from documents.formats import format_author, format_item_status, format_utc_offset
from exports.spreadsheet import CellValue


def build_checklist_rows(
    results: Sequence[ItemResult], capture_paths: Mapping[UUID, str]
) -> list[list[CellValue]]:
    """`capture_paths` holds the path of each capture that the export includes."""
    header: list[CellValue] = [
        pgettext("checklist column", "Item"),
        pgettext("checklist column", "Status"),
        pgettext("checklist column", "Completed by"),
        gettext("Time completed"),
        gettext("Time zone"),
        gettext("Code"),
        gettext("Code format"),
        gettext("Photos"),
    ]
    return [header, *(_build_row(result, capture_paths) for result in results)]


def _build_row(result: ItemResult, capture_paths: Mapping[UUID, str]) -> list[CellValue]:
    item = result.item
    done_at = result.done_at if result.is_done else None
    return [
        item.title,
        format_item_status(result),
        done_at and format_author(result.done_by),
        done_at,
        done_at and format_utc_offset(done_at),
        item.scan_value,
        gettext("Typed") if item.scan_format == TYPED_SCAN_FORMAT else item.scan_format,
        "\n".join(filter(None, (capture_paths.get(capture.id) for capture in result.captures))),
    ]
