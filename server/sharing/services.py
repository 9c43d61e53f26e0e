from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db.models import F
from django.utils import timezone

from activity.models import ActivityType
from activity.services import record_activity
from captures.models import Capture
from changes.services import lock_team
from common.errors import ApiError, InvalidFieldError
from common.models import apply_changes
from common.times import get_utc_offset_minutes
from projects.models import Project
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
        )
    return True


def update_share_link(*, team_id: UUID, link_id: UUID, options: Mapping[str, Any]) -> None:
    columns = _build_columns(options)
    with lock_team(team_id):
        link = get_share_link(team_id=team_id, link_id=link_id)
        if link.revoked_at is not None:
            raise ApiError("link_revoked", f"Link {link_id} is revoked.", status_code=409)
        apply_changes(link, columns)
        if "is_whole_project" in columns:
            _set_selected_captures(link, options.get("capture_ids", []))


def revoke_share_link(*, team_id: UUID, link_id: UUID) -> None:
    link = get_share_link(team_id=team_id, link_id=link_id)
    ShareLink.objects.filter(id=link.id, revoked_at=None).update(revoked_at=timezone.now())


def increment_view_count(*, link: ShareLink) -> None:
    ShareLink.objects.filter(id=link.id).update(view_count=F("view_count") + 1)


def increment_download_count(*, link: ShareLink) -> None:
    ShareLink.objects.filter(id=link.id).update(download_count=F("download_count") + 1)


def merge_share_links(*, source_project: Project, target_project: Project) -> None:
    """Move the links of `source_project` to `target_project` without widening any link.

    Each link of either project becomes a selection of the captures that it covers now. Call this
    under the team lock, before the captures move.
    """
    for link in ShareLink.objects.filter(project__in=[source_project, target_project]):
        captures = Capture.objects.all() if link.is_whole_project else link.selected_captures.all()
        link.selected_captures.set(captures.filter(project_id=link.project_id).only("id"))
        apply_changes(link, {"is_whole_project": False})
    _freeze_link_headings(source_project)
    if source_project.address and not target_project.address:
        # The target is about to take the source's address.
        _freeze_link_headings(target_project)
    source_project.share_links.update(project=target_project)


def _freeze_link_headings(project: Project) -> None:
    project.share_links.filter(original_project_name="").update(
        original_project_name=project.name, original_project_address=project.address
    )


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
            f"Capture {min(unknown_ids)} does not belong to project {link.project_id}.",
        )
    link.selected_captures.set(captures)
