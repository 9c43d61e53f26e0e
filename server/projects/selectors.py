from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from common.errors import ApiError
from projects.models import Project


def list_projects(*, team_id: UUID, status: str | None = None) -> QuerySet[Project]:
    projects = Project.objects.filter(team_id=team_id, deleted_at=None)
    return projects.filter(status=status) if status else projects


def list_deleted_projects(*, team_id: UUID) -> QuerySet[Project]:
    return Project.objects.filter(team_id=team_id, deleted_at__isnull=False)


def get_project(*, team_id: UUID, project_id: UUID) -> Project:
    return get_object_or_404(list_projects(team_id=team_id), id=project_id)


def get_project_including_deleted(*, team_id: UUID, project_id: UUID) -> Project:
    return get_object_or_404(Project, team_id=team_id, id=project_id)


def get_writable_project(*, team_id: UUID, project_id: UUID) -> Project:
    """Distinguish a project in the trash, so that the phone can explain the refusal."""
    project = get_project_including_deleted(team_id=team_id, project_id=project_id)
    if project.deleted_at is not None:
        raise ApiError("project_deleted", f"Project {project_id} is deleted", status_code=409)
    return project


def list_merge_targets(*, team_id: UUID, project_id: UUID) -> QuerySet[Project]:
    """Return the one project that `project_id` was merged into, if any."""
    return Project.objects.filter(team_id=team_id, merged_project_ids__contains=[project_id])


def get_destination_project(*, team_id: UUID, project_id: UUID) -> Project:
    """Return the writable project that takes content sent for `project_id`, following a merge."""
    try:
        return get_writable_project(team_id=team_id, project_id=project_id)
    except Http404:
        target = get_object_or_404(list_merge_targets(team_id=team_id, project_id=project_id))
        return get_writable_project(team_id=team_id, project_id=target.id)
