from typing import Any
from uuid import UUID

from django.utils import timezone

from changes.services import lock_team, record_change
from common.errors import InvalidFieldError
from common.models import apply_changes
from projects.hooks import project_created_hooks, project_updated_hooks
from projects.models import Project
from projects.selectors import (
    get_destination_project,
    get_project_including_deleted,
    get_writable_project,
    list_merge_targets,
)
from teams.models import Membership


def create_project(
    *, membership: Membership, project_id: UUID, fields: dict[str, Any]
) -> tuple[Project, bool]:
    """Return the project and whether it was created. A repeat returns the stored project."""
    _check_pin(fields.get("lat"), fields.get("lng"))
    with lock_team(membership.team_id):
        if list_merge_targets(team_id=membership.team_id, project_id=project_id).exists():
            return get_destination_project(team_id=membership.team_id, project_id=project_id), False
        project, is_created = Project.objects.get_or_create(
            id=project_id,
            defaults={"team": membership.team, "created_by": membership.user, **fields},
        )
        if not is_created:
            return get_writable_project(team_id=membership.team_id, project_id=project_id), False
        for hook in project_created_hooks:
            hook(project)
        record_change(project)
    return project, True


def update_project(*, team_id: UUID, project_id: UUID, fields: dict[str, Any]) -> Project:
    with lock_team(team_id):
        project = get_writable_project(team_id=team_id, project_id=project_id)
        _check_pin(fields.get("lat", project.lat), fields.get("lng", project.lng))
        _save_project(project, fields)
    return project


def delete_project(*, team_id: UUID, project_id: UUID) -> None:
    """Move the project to the trash. Its contents stay as they are until it is purged."""
    with lock_team(team_id):
        project = get_project_including_deleted(team_id=team_id, project_id=project_id)
        _save_project(project, {"deleted_at": project.deleted_at or timezone.now()})


def restore_project(*, team_id: UUID, project_id: UUID) -> Project:
    with lock_team(team_id):
        project = get_project_including_deleted(team_id=team_id, project_id=project_id)
        _save_project(project, {"deleted_at": None})
    return project


def set_content_version(project_id: UUID, version: int) -> None:
    Project.objects.filter(id=project_id).update(content_version=version, version=version)


def _save_project(project: Project, fields: dict[str, Any]) -> None:
    changed_fields = apply_changes(project, fields)
    if not changed_fields:
        return
    for hook in project_updated_hooks:
        hook(project, changed_fields)
    # A hook may have updated the row through another instance.
    project.refresh_from_db()
    record_change(project)


def _check_pin(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        missing_field = "lat" if lat is None else "lng"
        raise InvalidFieldError(missing_field, "required", "lat and lng must be set together")
