"""The state of checklist items. A photo item is done while a live capture carries its id."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from accounts.models import User
from captures.models import Capture, CaptureSource
from checklists.models import Checklist, ChecklistItem, ChecklistItemType


@dataclass(frozen=True)
class ItemResult:
    item: ChecklistItem
    # Oldest first, uploaded or not. The first one completed the item.
    captures: Sequence[Capture]
    # In the job site's UTC offset. A not applicable item keeps it, for when that is undone.
    done_at: datetime | None = None
    # None for a former member too.
    done_by: User | None = None

    @property
    def is_done(self) -> bool:
        is_needed = not self.item.is_not_applicable and self.item.removed_at is None
        return is_needed and self.done_at is not None

    @property
    def capture_id(self) -> UUID | None:
        return self.captures[0].id if self.captures else None


def group_item_results(checklists: Iterable[Checklist]) -> dict[Checklist, list[ItemResult]]:
    """Return the results of each of `checklists`, in the given order, with two queries in total."""
    checklists_by_id = {checklist.id: checklist for checklist in checklists}
    live_items = ChecklistItem.objects.filter(checklist_id__in=checklists_by_id, removed_at=None)
    items = list(live_items.select_related("completed_by"))
    project_ids = {checklist.project_id for checklist in checklists_by_id.values()}
    captures = _group_captures(project_ids, items)

    results: dict[Checklist, list[ItemResult]] = {
        checklist: [] for checklist in checklists_by_id.values()
    }
    for item in items:
        checklist = checklists_by_id[item.checklist_id]
        results[checklist].append(_build_result(item, captures[checklist.project_id, item.id]))
    return results


def build_item_results(checklist: Checklist, items: Sequence[ChecklistItem]) -> list[ItemResult]:
    captures = _group_captures({checklist.project_id}, items)
    return [_build_result(item, captures[checklist.project_id, item.id]) for item in items]


def _group_captures(
    project_ids: set[UUID], items: Sequence[ChecklistItem]
) -> defaultdict[tuple[UUID, UUID | None], list[Capture]]:
    """Group the live captures of `items` by (project id, item id)."""
    captures = Capture.objects.filter(
        project_id__in=project_ids,
        checklist_item_id__in=[item.id for item in items if item.type == ChecklistItemType.PHOTO],
        source=CaptureSource.CAMERA,
        deleted_at=None,
    )
    groups = defaultdict(list)
    for capture in captures.select_related("author").order_by("taken_at", "id"):
        groups[capture.project_id, capture.checklist_item_id].append(capture)
    return groups


def _build_result(item: ChecklistItem, captures: Sequence[Capture]) -> ItemResult:
    if captures:
        return ItemResult(item, captures, captures[0].local_taken_at, captures[0].author)
    return ItemResult(item, captures, item.local_completed_at, item.completed_by)
