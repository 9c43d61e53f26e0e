from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from captures.models import Capture
from captures.selectors import list_live_captures
from common.errors import ApiError
from documents.models import JobState
from exports.models import ExportJob
from mediafiles.models import UploadState
from projects.models import Project
from projects.selectors import list_projects
from reports.models import Report
from reports.selectors import list_reports
from teams.models import Membership


def list_exports(*, membership: Membership, project_id: UUID | None = None) -> QuerySet[ExportJob]:
    """Return the member's own exports that have not expired."""
    exports = _list_accessible_exports().filter(
        membership=membership, expires_at__gt=timezone.now()
    )
    return exports if project_id is None else exports.filter(project_id=project_id)


def get_export(*, membership: Membership, export_id: UUID) -> ExportJob:
    export = get_object_or_404(_list_accessible_exports(), membership=membership, id=export_id)
    if export.expires_at <= timezone.now():
        message = f"Export {export_id} expired at {export.expires_at.isoformat()}"
        raise ApiError("export_expired", message, status_code=410)
    return export


def find_downloadable_export(*, token: str) -> ExportJob | None:
    exports = _list_accessible_exports().filter(state=JobState.READY, expires_at__gt=timezone.now())
    return exports.filter(token=token).first()


def list_obsolete_exports() -> QuerySet[ExportJob]:
    return ExportJob.objects.filter(Q(expires_at__lte=timezone.now()) | Q(membership=None))


def list_exported_projects(*, export: ExportJob) -> QuerySet[Project]:
    projects = list_projects(team_id=export.team_id).order_by("address", "name", "created_at")
    return projects.filter(id=export.project_id) if export.project_id else projects


def list_eligible_captures(*, export: ExportJob) -> QuerySet[Capture]:
    """Return the captures that the export may hold, whether or not they are uploaded."""
    captures = _list_captures_in_scope(export)
    return captures if export.with_internal else captures.filter(is_internal=False)


def list_exported_captures(*, export: ExportJob) -> QuerySet[Capture]:
    return list_eligible_captures(export=export).filter(upload_state=UploadState.UPLOADED)


def count_excluded_internal_captures(*, export: ExportJob) -> int:
    if export.with_internal:
        return 0
    return _list_captures_in_scope(export).filter(is_internal=True).count()


def list_exported_reports(*, export: ExportJob) -> QuerySet[Report]:
    reports = list_reports(team_id=export.team_id, project_id=export.project_id)
    reports = reports.filter(state=JobState.READY).order_by("created_at")
    if export.with_internal:
        return reports
    # A PDF keeps a photo that was since marked team-only, deleted or moved to another project.
    exported_ids = ArraySubquery(list_exported_captures(export=export).values("id"))
    return reports.filter(capture_ids__contained_by=exported_ids)


def _list_accessible_exports() -> QuerySet[ExportJob]:
    exports = ExportJob.objects.filter(membership__isnull=False, project__deleted_at=None)
    return exports.select_related("project", "team")


def _list_captures_in_scope(export: ExportJob) -> QuerySet[Capture]:
    captures = list_live_captures(team_id=export.team_id)
    return captures.filter(project_id=export.project_id) if export.project_id else captures
