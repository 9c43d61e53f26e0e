from collections.abc import Sequence
from typing import Any
from uuid import UUID

from activity.models import ActivityType
from activity.services import move_activities
from captures.changes import notify_checklist_item, record_capture_change
from captures.models import Capture
from captures.selectors import get_editable_capture
from captures.services.activity import record_capture_activity
from captures.services.creation import can_pair_with
from captures.services.project_summary import refresh_project_summary
from changes.services import lock_team, record_deletion
from common.errors import InvalidFieldError
from common.models import apply_changes
from projects.models import Project
from projects.selectors import get_destination_project
from teams.models import Membership
from teams.permissions import check_is_author

LOCATION_FIELDS = {"lat", "lng", "accuracy_m", "is_location_mocked"}


def update_capture(*, membership: Membership, capture_id: UUID, fields: dict[str, Any]) -> Capture:
    team_id = membership.team_id
    with lock_team(team_id):
        capture = get_editable_capture(team_id=team_id, capture_id=capture_id)
        changes = {name: value for name, value in fields.items() if getattr(capture, name) != value}
        # Only the destination must be writable, so a capture can leave a deleted project.
        project_id = changes.pop("project_id", capture.project_id)
        project = get_destination_project(team_id=team_id, project_id=project_id)
        if changes:
            _apply_field_changes(membership, capture, changes)
        if project.id != capture.project_id:
            _move_captures(captures=[capture], project=project)
    return capture


def _apply_field_changes(membership: Membership, capture: Capture, changes: dict[str, Any]) -> None:
    if LOCATION_FIELDS & changes.keys():
        check_is_author(membership, capture.author_id)
        if capture.lat is not None:
            raise InvalidFieldError("lat", "read_only", f"Capture {capture.id} has a location")
    before_capture_id = changes.get("before_capture_id")
    if before_capture_id and not can_pair_with(capture, before_capture_id):
        message = f"Capture {before_capture_id} is not another live capture of the team"
        raise InvalidFieldError("before_capture_id", "not_found", message)
    if "caption" in changes:
        changes["is_caption_typed"] = bool(changes["caption"])
        if not capture.caption:
            record_capture_activity(
                capture=capture,
                actor_id=membership.user_id,
                activity_type=ActivityType.CAPTION_ADDED,
            )
    apply_changes(capture, changes)
    record_capture_change(capture)


def _move_captures(*, captures: Sequence[Capture], project: Project) -> None:
    """Move `captures` and their feed entries to `project`. The caller holds the team lock."""
    affected_project_ids = {project.id, *(capture.project_id for capture in captures)}
    for capture in captures:
        item_id = capture.checklist_item_id
        record_deletion(capture)
        apply_changes(capture, {"project_id": project.id, "checklist_item_id": None})
        record_capture_change(capture)
        notify_checklist_item(capture, item_id)

    capture_ids = [capture.id for capture in captures]
    move_activities(team_id=project.team_id, ref_ids=capture_ids, project_id=project.id)
    for affected_project in Project.objects.filter(id__in=affected_project_ids):
        refresh_project_summary(affected_project)
