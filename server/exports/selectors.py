from uuid import UUID

from django.db.models import BooleanField, Case, OuterRef, Q, QuerySet, When
from django.shortcuts import get_object_or_404
from django.utils import timezone

from attachments.models import Attachment
from captures.models import Capture
from captures.selectors import list_live_captures
from common.errors import ApiError
from documents.models import JobState
from documents.selectors import HasIdOutside
from exports.models import ExportJob
from mediafiles.models import UploadState
from projects.models import Project
from projects.selectors import list_projects
from reports.models import Report
from teams.models import Membership


def list_exports(*, membership: Membership, project_id: UUID | None = None) -> QuerySet[ExportJob]:
    """Return the member's own exports that have not expired."""
    exports = _list_own_exports(membership).filter(expires_at__gt=timezone.now())
    return exports if project_id is None else exports.filter(project_id=project_id)


def get_export(*, membership: Membership, export_id: UUID) -> ExportJob:
    export = get_object_or_404(_list_own_exports(membership), id=export_id)
    if export.expires_at <= timezone.now():
        message = f"Export {export_id} expired at {export.expires_at.isoformat()}"
        raise ApiError("export_expired", message, status_code=410)
    return export


def find_downloadable_export(*, token: str) -> ExportJob | None:
    exports = _list_accessible_exports().filter(state=JobState.READY, expires_at__gt=timezone.now())
    return exports.filter(token=token).exclude(_build_withdrawal_condition()).first()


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


def group_capture_ids_by_project(*, export: ExportJob) -> dict[UUID, list[UUID]]:
    """Return the ids of the exported captures, oldest first within each project."""
    captures = list_exported_captures(export=export).order_by("taken_at", "id")
    ids_by_project: dict[UUID, list[UUID]] = {}
    for project_id, capture_id in captures.values_list("project_id", "id").iterator():
        ids_by_project.setdefault(project_id, []).append(capture_id)
    return ids_by_project


def is_report_exportable(*, export: ExportJob, report: Report) -> bool:
    """A PDF keeps a photo that was since marked team-only, deleted or moved to another project."""
    captures = list_exported_captures(export=export).filter(id__in=report.capture_ids)
    return captures.count() == len(report.capture_ids)


def _list_accessible_exports() -> QuerySet[ExportJob]:
    exports = ExportJob.objects.filter(membership__isnull=False, project__deleted_at=None)
    return exports.select_related("project", "team").defer("capture_ids", "attachment_ids")


def _list_own_exports(membership: Membership) -> QuerySet[ExportJob]:
    exports = _list_accessible_exports().filter(membership=membership)
    return exports.annotate(has_withdrawn_content=_build_withdrawal_condition())


def _build_withdrawal_condition() -> Case:
    """Match an export whose ZIP holds a capture or project file that a new one would omit."""
    return Case(
        When(~Q(state=JobState.READY), then=False),
        When(project=None, then=_build_outside_condition(Q(team_id=OuterRef("team_id")))),
        default=_build_outside_condition(Q(project_id=OuterRef("project_id"))),
        output_field=BooleanField(),
    )


def _build_outside_condition(is_in_scope: Q) -> Q:
    is_exportable = is_in_scope & Q(deleted_at=None, project__deleted_at=None)
    captures = Capture.objects.filter(
        is_exportable, Q(is_internal=False) | Q(is_internal=OuterRef("with_internal"))
    )
    attachments = Attachment.objects.filter(is_exportable)
    return Q(HasIdOutside("capture_ids", captures)) | Q(HasIdOutside("attachment_ids", attachments))


def _list_captures_in_scope(export: ExportJob) -> QuerySet[Capture]:
    captures = list_live_captures(team_id=export.team_id)
    return captures.filter(project_id=export.project_id) if export.project_id else captures
