from typing import Any
from uuid import UUID

from django.utils import timezone

from changes.services import lock_team
from checklists.models import (
    MAX_ITEM_COUNT,
    TYPED_SCAN_FORMAT,
    Checklist,
    ChecklistItem,
    ChecklistItemType,
)
from checklists.selectors import get_item, get_writable_checklist
from checklists.services.publishing import publish_item_changes
from common.errors import InvalidFieldError
from common.models import apply_changes
from common.times import get_utc_offset_minutes
from teams.models import Membership

# No field completes a photo item.
COMPLETION_FIELD_TYPES = {"done": ChecklistItemType.CHECK, "scan_value": ChecklistItemType.SCAN}
NO_COMPLETION = {"completed_by_id": None, "completed_at": None, "scan_value": "", "scan_format": ""}


def add_items(
    *, team_id: UUID, checklist_id: UUID, items: list[dict[str, Any]]
) -> tuple[Checklist, bool]:
    """Return the checklist, and whether any of `items` was new to it."""
    with lock_team(team_id):
        checklist = get_writable_checklist(team_id=team_id, checklist_id=checklist_id)
        stored_ids = set(checklist.items.values_list("id", flat=True))
        new_items = [item for item in items if item["id"] not in stored_ids]
        if new_items:
            insert_items(checklist, new_items)
    return checklist, bool(new_items)


def insert_items(checklist: Checklist, items: list[dict[str, Any]]) -> None:
    """Store `items` and publish `checklist`. The caller holds the team lock."""
    _check_item_count(checklist, added_count=len(items))
    if ChecklistItem.objects.filter(id__in=[item["id"] for item in items]).exists():
        raise InvalidFieldError("items", "unique", "An item id belongs to another checklist")
    rows = [ChecklistItem(checklist=checklist, **item) for item in items]
    publish_item_changes(checklist, ChecklistItem.objects.bulk_create(rows))


def update_item(
    *, membership: Membership, checklist_id: UUID, item_id: UUID, fields: dict[str, Any]
) -> Checklist:
    """Change `fields` only. A removed item takes them too, and shows them if it is restored."""
    with lock_team(membership.team_id):
        checklist = get_writable_checklist(team_id=membership.team_id, checklist_id=checklist_id)
        item = get_item(checklist=checklist, item_id=item_id)
        _check_completion_fields(item, fields)
        changes: dict[str, Any] = {
            name: fields[name] for name in ("title", "is_not_applicable") if name in fields
        }
        changes |= _build_completion_changes(item, fields, user_id=membership.user_id)
        _save_item(checklist, item, changes)
    return checklist


def remove_item(*, team_id: UUID, checklist_id: UUID, item_id: UUID) -> Checklist:
    with lock_team(team_id):
        checklist = get_writable_checklist(team_id=team_id, checklist_id=checklist_id)
        item = get_item(checklist=checklist, item_id=item_id)
        _save_item(checklist, item, {"removed_at": item.removed_at or timezone.now()})
    return checklist


def restore_item(*, team_id: UUID, checklist_id: UUID, item_id: UUID) -> Checklist:
    with lock_team(team_id):
        checklist = get_writable_checklist(team_id=team_id, checklist_id=checklist_id)
        item = get_item(checklist=checklist, item_id=item_id)
        if item.removed_at is not None:
            _check_item_count(checklist, added_count=1)
            _save_item(checklist, item, {"removed_at": None})
    return checklist


def _save_item(checklist: Checklist, item: ChecklistItem, changes: dict[str, Any]) -> None:
    if apply_changes(item, changes):
        publish_item_changes(checklist, [item])


def _check_item_count(checklist: Checklist, *, added_count: int) -> None:
    item_count = checklist.items.filter(removed_at=None).count() + added_count
    if item_count > MAX_ITEM_COUNT:
        message = f"{item_count} items exceed the limit of {MAX_ITEM_COUNT}"
        raise InvalidFieldError("items", "max_length", message)


def _check_completion_fields(item: ChecklistItem, fields: dict[str, Any]) -> None:
    for field_name, item_type in COMPLETION_FIELD_TYPES.items():
        if field_name in fields and item.type != item_type:
            message = (
                f"{field_name} applies to a {item_type} item, not to {item.type} item {item.id}"
            )
            raise InvalidFieldError(field_name, "wrong_item_type", message)


def _build_completion_changes(
    item: ChecklistItem, fields: dict[str, Any], *, user_id: UUID
) -> dict[str, Any]:
    completed_at = fields.get("done_at") or timezone.now()
    completion = {
        "completed_by_id": user_id,
        "completed_at": completed_at,
        "utc_offset_minutes": get_utc_offset_minutes(completed_at),
    }
    if fields.get("scan_value"):
        scan_format = fields.get("scan_format") or TYPED_SCAN_FORMAT
        return {**completion, "scan_value": fields["scan_value"], "scan_format": scan_format}
    if fields.get("done"):
        # When two phones check one item, the first check to arrive keeps its author and time.
        return {} if item.completed_at else completion
    is_reopened = "done" in fields or "scan_value" in fields
    return NO_COMPLETION if is_reopened else {}
