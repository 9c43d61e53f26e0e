"""Checklist results in words, in the active language."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from babel import Locale
from django.utils.text import Truncator
from django.utils.translation import gettext

from checklists.models import TYPED_SCAN_FORMAT, Checklist
from checklists.results import ItemResult
from common.text import clean_text
from documents.formats import (
    format_author,
    format_checklist_progress,
    format_date_time,
    format_item_status,
)
from reports.pdf.content import ChecklistRow, ChecklistTable

# A table row cannot continue on the next page.
MAX_RESULT_LENGTH = 300


def compose_checklist_table(
    checklist: Checklist,
    results: Sequence[ItemResult],
    *,
    photo_numbers: Mapping[UUID, int],
    locale: Locale,
) -> ChecklistTable:
    """`photo_numbers` holds the number that the report prints for each of its captures."""
    rows = [
        ChecklistRow(
            title=result.item.title,
            status=format_item_status(result),
            is_done=result.is_done,
            result=Truncator(_format_result(result, photo_numbers)).chars(MAX_RESULT_LENGTH),
            completion=_format_completion(result, locale),
        )
        for result in results
    ]
    return ChecklistTable(checklist.name, format_checklist_progress(results), rows)


def _format_result(result: ItemResult, photo_numbers: Mapping[UUID, int]) -> str:
    if not result.is_done:
        return ""
    scan_value = clean_text(result.item.scan_value)
    if result.item.scan_format == TYPED_SCAN_FORMAT:
        return gettext("Typed: %(value)s") % {"value": scan_value}
    return scan_value or ", ".join(
        gettext("Photo %(number)d") % {"number": photo_numbers[capture.id]}
        for capture in result.captures
        if capture.id in photo_numbers
    )


def _format_completion(result: ItemResult, locale: Locale) -> str:
    if result.is_done and result.done_at:
        return f"{format_author(result.done_by)}\n{format_date_time(result.done_at, locale)}"
    return ""
