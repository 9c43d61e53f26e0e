from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from activity.services import delete_activities
from changes.services import lock_team, record_change
from checklists.models import Checklist
from checklists.selectors import get_writable_checklist
from checklists.services.items import insert_items
from common.models import apply_changes
from projects.selectors import get_destination_project


def create_checklist(
    *, team_id: UUID, items: list[dict[str, Any]], fields: dict[str, Any]
) -> tuple[Checklist, bool]:
    """Return the checklist with the id in `fields`, and whether this call created it."""
    with lock_team(team_id):
        if Checklist.objects.filter(id=fields["id"]).exists():
            return get_writable_checklist(team_id=team_id, checklist_id=fields["id"]), False
        project = get_destination_project(team_id=team_id, project_id=fields["project_id"])
        checklist = Checklist.objects.create(team_id=team_id, **fields | {"project_id": project.id})
        insert_items(checklist, items)
    return checklist, True


def update_checklist(*, team_id: UUID, checklist_id: UUID, fields: dict[str, Any]) -> Checklist:
    with lock_team(team_id):
        checklist = get_writable_checklist(team_id=team_id, checklist_id=checklist_id)
        if apply_changes(checklist, fields):
            record_change(checklist)
    return checklist


def delete_checklist(*, team_id: UUID, checklist_id: UUID) -> None:
    """Delete the items, and keep the checklist's row to answer a repeat. Captures stay."""
    with lock_team(team_id):
        checklist = get_object_or_404(Checklist, team_id=team_id, id=checklist_id)
        if checklist.deleted_at is None:
            delete_activities(team_id=team_id, ref_ids=checklist.items.values_list("id", flat=True))
            checklist.items.all().delete()
            apply_changes(checklist, {"deleted_at": timezone.now()})
            record_change(checklist)
