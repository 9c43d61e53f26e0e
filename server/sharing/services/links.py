from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from activity.models import ActivityType
from activity.services import record_activity
from captures.models import Capture
from changes.services import lock_team
from common.errors import ApiError, InvalidFieldError
from common.models import apply_changes
from common.times import get_utc_offset_minutes
from projects.selectors import get_writable_project
from sharing.models import ShareLink
from sharing.selectors import get_share_link
from teams.models import Membership


def create_share_link(
    *, membership: Membership, link_id: UUID, project_id: UUID, options: Mapping[str, Any]
) -> bool:
    """Create a link from validated `options`. Return False if `link_id` already exists."""
    columns = _build_columns(options)
    with lock_team(membership.team_id):
        if ShareLink.objects.filter(id=link_id).exists():
            return False
        project = get_writable_project(team_id=membership.team_id, project_id=project_id)
        link = ShareLink.objects.create(
            id=link_id, project=project, created_by_id=membership.user_id, **columns
        )
        _set_selected_captures(link, options.get("capture_ids", []))
        record_activity(
            team_id=membership.team_id,
            project_id=project.id,
            actor_id=membership.user_id,
            type=ActivityType.LINK_CREATED,
            ref_id=link.id,
            details={"linkLabel": link.label},
        )
    return True


def update_share_link(*, team_id: UUID, link_id: UUID, options: Mapping[str, Any]) -> None:
    columns = _build_columns(options)
    with lock_team(team_id):
        link = get_share_link(team_id=team_id, link_id=link_id)
        if link.revoked_at is not None:
            raise ApiError("link_revoked", f"Link {link_id} is revoked", status_code=409)
        if link.is_frozen and _widens_scope(link, options):
            message = f"Link {link_id} is known to a former member and may gain no capture"
            raise ApiError("link_frozen", message, status_code=409)
        apply_changes(link, columns)
        if "is_whole_project" in columns:
            _set_selected_captures(link, options.get("capture_ids", []))


def revoke_share_link(*, team_id: UUID, link_id: UUID) -> None:
    link = get_share_link(team_id=team_id, link_id=link_id)
    ShareLink.objects.filter(id=link.id, revoked_at=None).update(revoked_at=timezone.now())


def _widens_scope(link: ShareLink, options: Mapping[str, Any]) -> bool:
    selected_ids = set(link.selected_captures.values_list("id", flat=True))
    return bool(options.get("all")) or not selected_ids.issuperset(options.get("capture_ids", []))


def _build_columns(options: Mapping[str, Any]) -> dict[str, Any]:
    """Map request fields to columns. Hashing is slow, so call this outside the team lock."""
    columns = {name: options[name] for name in ("label", "with_captions") if name in options}
    if options.get("all") or options.get("capture_ids"):
        columns["is_whole_project"] = bool(options.get("all"))
    if "password" in options:
        columns["password_hash"] = make_password(options["password"]) if options["password"] else ""
    if "expires_at" in options:
        columns["expires_at"] = options["expires_at"]
    if expires_at := options.get("expires_at"):
        columns["expiry_utc_offset_minutes"] = get_utc_offset_minutes(expires_at)
    return columns


def _set_selected_captures(link: ShareLink, capture_ids: list[UUID]) -> None:
    captures = Capture.objects.filter(project_id=link.project_id, id__in=capture_ids).only("id")
    if unknown_ids := set(capture_ids) - {capture.id for capture in captures}:
        raise InvalidFieldError(
            "capture_ids",
            "not_found",
            f"Capture {min(unknown_ids)} does not belong to project {link.project_id}",
        )
    link.selected_captures.set(captures)
