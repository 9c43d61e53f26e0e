from datetime import datetime
from uuid import UUID

from django.utils import timezone

from captures.changes import notify_checklist_item, record_capture_change
from captures.models import Capture
from captures.selectors import get_capture
from captures.services.project_summary import refresh_project_summary
from changes.services import lock_team
from common.models import apply_changes
from projects.selectors import get_writable_project
from teams.models import Membership
from teams.permissions import check_is_author_or_admin


def delete_capture(*, membership: Membership, capture_id: UUID) -> None:
    with lock_team(membership.team_id):
        capture = get_capture(team_id=membership.team_id, capture_id=capture_id)
        check_is_author_or_admin(membership, capture.author_id)
        if capture.deleted_at is None:
            _set_deleted_at(capture, timezone.now())


def restore_capture(*, membership: Membership, capture_id: UUID) -> Capture:
    with lock_team(membership.team_id):
        capture = get_capture(team_id=membership.team_id, capture_id=capture_id)
        check_is_author_or_admin(membership, capture.author_id)
        get_writable_project(team_id=membership.team_id, project_id=capture.project_id)
        if capture.deleted_at is not None:
            _set_deleted_at(capture, None)
    return capture


def _set_deleted_at(capture: Capture, deleted_at: datetime | None) -> None:
    apply_changes(capture, {"deleted_at": deleted_at})
    record_capture_change(capture)
    notify_checklist_item(capture, capture.checklist_item_id)
    refresh_project_summary(capture.project)
