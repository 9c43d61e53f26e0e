"""Permanently deletes what has been in the trash for TRASH_RETENTION, with its files."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from activity.services import delete_activities
from attachments.models import Attachment
from captures.models import TRASH_RETENTION, Capture
from changes.models import SyncChange
from changes.services import lock_team
from mediafiles.deletion import delete_with_files
from projects.models import Project

BATCH_SIZE = 200


def purge_expired_trash() -> None:
    cutoff = timezone.now() - TRASH_RETENTION
    expired_projects = Project.objects.filter(deleted_at__lt=cutoff)
    for team_id, project_id in expired_projects.values_list("team_id", "id"):
        _purge_project(team_id, expired_projects.filter(id=project_id))
    for model in (Capture, Attachment):
        expired_rows = model.objects.filter(deleted_at__lt=cutoff)
        for team_id in expired_rows.values_list("team_id", flat=True).distinct():
            _purge_rows(team_id, expired_rows.filter(team_id=team_id))


def _purge_project(team_id: UUID, expired_project: QuerySet[Project]) -> None:
    """`expired_project` is evaluated under the lock, so a project restored meanwhile is kept."""
    with lock_team(team_id):
        SyncChange.objects.filter(team_id=team_id, project_id__in=expired_project).delete()
        delete_with_files(expired_project)


def _purge_rows(team_id: UUID, expired_rows: QuerySet[Any]) -> None:
    while expired_rows.exists():
        with lock_team(team_id):
            row_ids = list(expired_rows.values_list("id", flat=True)[:BATCH_SIZE])
            delete_activities(team_id=team_id, ref_ids=row_ids)
            delete_with_files(expired_rows.filter(id__in=row_ids))
