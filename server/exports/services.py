from typing import Any
from uuid import UUID, uuid4

from changes.services import lock_team
from common.errors import ApiError
from common.jobs import enqueue_on_commit
from documents.models import UNFINISHED_STATES
from documents.recovery import retry_failed_job
from documents.runner import run_job
from documents.selectors import list_excluded_captures
from exports import selectors, tasks
from exports.generation import build_export_zip
from exports.models import ExportJob
from exports.pending_files import list_pending_files
from mediafiles.deletion import delete_with_files
from projects.selectors import get_writable_project
from teams.models import Membership

# Each export copies its projects in full, and occupies a worker while it does.
MAX_UNFINISHED_EXPORT_COUNT = 5


def create_export(
    *,
    membership: Membership,
    export_id: UUID | None,
    project_id: UUID | None,
    pending_captures: list[dict[str, Any]],
    pending_files: list[dict[str, Any]],
    options: dict[str, Any],
) -> tuple[ExportJob, bool]:
    """Queue an export. Return it, and False if `export_id` had been created before."""
    with lock_team(membership.team_id):
        if export_id and ExportJob.objects.filter(id=export_id).exists():
            return selectors.get_export(membership=membership, export_id=export_id), False

        _check_unfinished_export_count(membership)
        export = ExportJob(
            id=export_id or uuid4(),
            team=membership.team,
            requested_by=membership.user,
            membership=membership,
            **{"language": membership.user.locale, **options},
        )
        if project_id:
            export.project = get_writable_project(team_id=membership.team_id, project_id=project_id)
        export.excluded_captures = list_excluded_captures(
            captures=selectors.list_eligible_captures(export=export),
            pending_captures=pending_captures,
        )
        export.excluded_files = list_pending_files(export=export, reported_files=pending_files)
        export.excluded_internal_count = selectors.count_excluded_internal_captures(export=export)
        export.save(force_insert=True)
        enqueue_on_commit(tasks.generate_export_task, str(export.id))
        return selectors.get_export(membership=membership, export_id=export.id), True


def generate_export(*, export_id: UUID) -> None:
    run_job(jobs=ExportJob.objects.all(), job_id=export_id, build_file=build_export_zip)


def retry_export(*, membership: Membership, export_id: UUID) -> ExportJob:
    exports = selectors.list_exports(membership=membership)
    retry_failed_job(jobs=exports, job_id=export_id, task=tasks.generate_export_task)
    return selectors.get_export(membership=membership, export_id=export_id)


def delete_export(*, membership: Membership, export_id: UUID) -> None:
    export = selectors.get_export(membership=membership, export_id=export_id)
    delete_with_files(ExportJob.objects.filter(id=export.id))


def delete_obsolete_exports() -> None:
    delete_with_files(selectors.list_obsolete_exports())


def _check_unfinished_export_count(membership: Membership) -> None:
    exports = selectors.list_exports(membership=membership)
    unfinished_count = exports.filter(state__in=UNFINISHED_STATES).count()
    if unfinished_count >= MAX_UNFINISHED_EXPORT_COUNT:
        message = f"A member may have at most {MAX_UNFINISHED_EXPORT_COUNT} unfinished exports"
        raise ApiError("too_many_exports", message, status_code=429)
