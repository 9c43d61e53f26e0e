"""The state of checklist items. A photo item is done while a live capture carries its id."""

from collections import defaultdict
from collections.abc import Sequence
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


def list_item_results(checklist: Checklist) -> list[ItemResult]:
    items = checklist.items.filter(removed_at=None).select_related("completed_by")
    return build_item_results(checklist, list(items))


def build_item_results(checklist: Checklist, items: Sequence[ChecklistItem]) -> list[ItemResult]:
    captures = Capture.objects.filter(
        project_id=checklist.project_id,
        checklist_item_id__in=[item.id for item in items if item.type == ChecklistItemType.PHOTO],
        source=CaptureSource.CAMERA,
        deleted_at=None,
    )
    captures_by_item_id = defaultdict(list)
    for capture in captures.select_related("author").order_by("taken_at", "id"):
        captures_by_item_id[capture.checklist_item_id].append(capture)
    return [_build_result(item, captures_by_item_id[item.id]) for item in items]


def _build_result(item: ChecklistItem, captures: Sequence[Capture]) -> ItemResult:
    if captures:
        return ItemResult(item, captures, captures[0].local_taken_at, captures[0].author)
    return ItemResult(item, captures, item.local_completed_at, item.completed_by)
