"""Gallery order and its keyset pages.

Areas come first, by name, then captures that have only a stage, then the rest by day, newest day
first. Within a section, captures are in the order taken.
"""

from dataclasses import dataclass
from datetime import timedelta
from enum import IntEnum
from itertools import accumulate
from typing import Any
from uuid import UUID

from django.core import signing
from django.db.models import (
    BigIntegerField,
    Case,
    DateTimeField,
    ExpressionWrapper,
    F,
    Func,
    IntegerField,
    Q,
    QuerySet,
    Value,
    When,
)
from django.db.models.functions import Lower
from django.db.models.lookups import GreaterThan

from captures.models import Capture
from common.pagination import Row
from documents.sections import PAIR_KEY, STAGE_LABELS, SUBSECTION_LABELS

# Browsers fetch lazy images far below the fold, so the first page bounds the first screen's bytes.
FIRST_PAGE_TILE_COUNT = 9
NEXT_PAGE_TILE_COUNT = 48
CURSOR_SALT = "sharing.gallery.cursor"
SORT_FIELDS = ("sort_group", "sort_area", "sort_stage", "sort_day", "sort_time", "id")
SUBSECTION_INDEXES = {key: index for index, key in enumerate(SUBSECTION_LABELS)}
PAIR_INDEX = SUBSECTION_INDEXES[PAIR_KEY]
# The job site's wall-clock time, expressed as a UTC timestamp.
LOCAL_TAKEN_AT = ExpressionWrapper(
    F("taken_at") + F("utc_offset_minutes") * timedelta(minutes=1), output_field=DateTimeField()
)


class SectionGroup(IntEnum):
    AREA = 0
    STAGE = 1
    DAY = 2


class EpochMicroseconds(Func):
    template = "(EXTRACT(EPOCH FROM %(expressions)s) * 1000000)::bigint"
    output_field = BigIntegerField()


class EpochDays(Func):
    template = "FLOOR(DATE_PART('epoch', %(expressions)s) / 86400)::integer"
    output_field = IntegerField()


@dataclass(frozen=True)
class GalleryEntry:
    capture: Capture
    before_capture: Capture | None


@dataclass(frozen=True)
class GalleryPage:
    entries: list[GalleryEntry]
    next_cursor: str | None


def fetch_gallery_page(*, captures: QuerySet[Capture], cursor: str) -> GalleryPage:
    """Return the page of `captures` after `cursor`, or the first page if `cursor` is invalid."""
    sort_keys = _list_sort_keys(captures)
    tile_count = FIRST_PAGE_TILE_COUNT
    if last_key := _decode_cursor(cursor):
        sort_keys = sort_keys.filter(GreaterThan(Row(*SORT_FIELDS), Row(*map(Value, last_key))))
        tile_count = NEXT_PAGE_TILE_COUNT
    keys = list(sort_keys[: tile_count + 1])
    tile_totals = accumulate(2 if key.sort_stage == PAIR_INDEX else 1 for key in keys)
    page_keys = [key for key, total in zip(keys, tile_totals, strict=True) if total <= tile_count]
    return GalleryPage(
        entries=_fetch_entries(captures, [key.id for key in page_keys]),
        next_cursor=_encode_cursor(page_keys[-1]) if len(keys) > len(page_keys) else None,
    )


def _list_sort_keys(captures: QuerySet[Capture]) -> QuerySet[Capture, Any]:
    """Return one SORT_FIELDS tuple per entry. A pair is represented by its after capture."""
    linked_captures = captures.filter(before_capture_id__isnull=False)
    paired_before_ids = list(
        captures.filter(id__in=linked_captures.values("before_capture_id")).values_list(
            "id", flat=True
        )
    )
    is_pair = Q(before_capture_id__in=paired_before_ids)
    return (
        captures.filter(is_pair | ~Q(id__in=paired_before_ids))
        .annotate(
            sort_group=Case(
                When(~Q(area=""), then=SectionGroup.AREA.value),
                When(is_pair | Q(stage__isnull=False), then=SectionGroup.STAGE.value),
                default=SectionGroup.DAY.value,
            ),
            sort_area=Lower("area"),
            sort_stage=Case(
                When(is_pair, then=PAIR_INDEX),
                *(When(stage=stage, then=SUBSECTION_INDEXES[stage]) for stage in STAGE_LABELS),
                default=SUBSECTION_INDEXES[""],
            ),
            sort_day=Case(
                When(sort_group=SectionGroup.DAY.value, then=-EpochDays(LOCAL_TAKEN_AT)), default=0
            ),
            sort_time=EpochMicroseconds("taken_at"),
        )
        .order_by(*SORT_FIELDS)
        .values_list(*SORT_FIELDS, named=True)
    )


def _fetch_entries(captures: QuerySet[Capture], capture_ids: list[UUID]) -> list[GalleryEntry]:
    captures_by_id = captures.in_bulk(capture_ids)
    page_captures = [captures_by_id[key] for key in capture_ids if key in captures_by_id]
    before_captures_by_id = captures.in_bulk(
        [capture.before_capture_id for capture in page_captures if capture.before_capture_id]
    )
    return [
        GalleryEntry(capture, before_captures_by_id.get(capture.before_capture_id))
        for capture in page_captures
    ]


def _encode_cursor(sort_key: tuple[Any, ...]) -> str:
    *values, capture_id = sort_key
    return signing.dumps([*values, str(capture_id)], salt=CURSOR_SALT)


def _decode_cursor(cursor: str) -> tuple[Any, ...] | None:
    try:
        *values, capture_id = signing.loads(cursor, salt=CURSOR_SALT)
    except signing.BadSignature:
        return None
    return (*values, UUID(capture_id))
