from typing import Any
from uuid import UUID

from captures import registry
from captures.changes import notify_checklist_item, record_capture_change
from captures.limits import MAX_SIZE_BYTES, MAX_VIDEO_DURATION_S
from captures.models import Capture
from captures.selectors import get_capture, list_live_captures
from changes.services import lock_team
from common.times import get_utc_offset_minutes
from mediafiles.errors import check_declared_size, check_limit
from projects.selectors import get_destination_project
from teams.models import Membership


def create_capture(*, membership: Membership, fields: dict[str, Any]) -> tuple[Capture, bool]:
    """Return the capture with the id in `fields`, and whether this call created it."""
    team_id = membership.team_id
    capture = Capture(team_id=team_id, author_id=membership.user_id, **fields)
    capture.utc_offset_minutes = get_utc_offset_minutes(capture.taken_at)
    capture.is_caption_typed = bool(capture.caption)
    check_declared_size(capture.size_bytes, MAX_SIZE_BYTES[capture.kind])
    check_limit("durationS", capture.duration_s or 0, MAX_VIDEO_DURATION_S)

    with lock_team(team_id):
        if Capture.objects.filter(id=capture.id).exists():
            return get_capture(team_id=team_id, capture_id=capture.id), False
        project = get_destination_project(team_id=team_id, project_id=capture.project_id)
        capture.project_id = project.id
        if capture.checklist_item_id:
            for validator in registry.checklist_item_validators:
                validator(project, capture.checklist_item_id)
        if capture.before_capture_id and not can_pair_with(capture, capture.before_capture_id):
            # A teammate may have deleted the before photo, which is no reason to refuse this one.
            capture.before_capture_id = None
        capture.save(force_insert=True)
        record_capture_change(capture)
        notify_checklist_item(capture, capture.checklist_item_id)
    return capture, True


def can_pair_with(capture: Capture, before_capture_id: UUID) -> bool:
    other_captures = list_live_captures(team_id=capture.team_id).exclude(id=capture.id)
    return other_captures.filter(id=before_capture_id).exists()
