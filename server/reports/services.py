from typing import Any
from uuid import UUID, uuid4

from activity.models import ActivityType
from activity.services import delete_activities, record_activity
from captures.selectors import list_live_captures
from changes.services import lock_team
from common.errors import InvalidFieldError
from common.jobs import enqueue_on_commit
from documents.recovery import retry_failed_job
from documents.runner import run_job
from documents.selectors import list_excluded_captures
from mediafiles.deletion import delete_with_files
from projects.models import Project
from projects.selectors import get_writable_project
from reports import selectors, tasks
from reports.generation import build_report_pdf
from reports.models import Report
from teams.models import Membership


def create_report(
    *,
    membership: Membership,
    report_id: UUID | None,
    project_id: UUID,
    capture_ids: list[UUID],
    pending_captures: list[dict[str, Any]],
    options: dict[str, Any],
) -> tuple[Report, bool]:
    """Queue a report. Return it, and False if `report_id` had been created before."""
    with lock_team(membership.team_id):
        if report_id and Report.objects.filter(id=report_id).exists():
            return selectors.get_report(team_id=membership.team_id, report_id=report_id), False

        project = get_writable_project(team_id=membership.team_id, project_id=project_id)
        report = Report.objects.create(
            id=report_id or uuid4(),
            team_id=membership.team_id,
            project=project,
            author=membership.user,
            **_select_captures(project, capture_ids, pending_captures),
            **{"language": membership.user.locale, **options},
        )
        enqueue_on_commit(tasks.generate_report_task, str(report.id))
        return selectors.get_report(team_id=membership.team_id, report_id=report.id), True


def generate_report(*, report_id: UUID) -> None:
    if report := run_job(jobs=Report.objects.all(), job_id=report_id, build_file=build_report_pdf):
        _record_report_made(team_id=report.team_id, report_id=report.id)


def retry_report(*, team_id: UUID, report_id: UUID) -> Report:
    reports = selectors.list_reports(team_id=team_id)
    retry_failed_job(jobs=reports, job_id=report_id, task=tasks.generate_report_task)
    return selectors.get_report(team_id=team_id, report_id=report_id)


def delete_report(*, team_id: UUID, report_id: UUID) -> None:
    with lock_team(team_id):
        report = selectors.get_report(team_id=team_id, report_id=report_id)
        delete_activities(team_id=team_id, ref_ids=[report.id], type=ActivityType.REPORT_MADE)
        delete_with_files(Report.objects.filter(id=report.id))


def _select_captures(
    project: Project, capture_ids: list[UUID], pending_captures: list[dict[str, Any]]
) -> dict[str, Any]:
    """Return the Report fields that say which captures are included and which are not."""
    captures = list_live_captures(team_id=project.team_id).filter(project=project)
    chosen_captures = captures.filter(id__in=capture_ids)
    known_ids = {capture["id"] for capture in [*chosen_captures.values("id"), *pending_captures]}
    if unknown_ids := set(capture_ids) - known_ids:
        message = f"Capture {min(unknown_ids)} is not in project {project.id}"
        raise InvalidFieldError("capture_ids", "not_found", message)

    included_captures = selectors.list_reportable_captures(
        team_id=project.team_id, project_id=project.id, capture_ids=capture_ids
    )
    included_ids = [capture.id for capture in included_captures]
    if not included_ids:
        message = "Every capture in captureIds is team-only or not uploaded yet"
        raise InvalidFieldError("capture_ids", "no_photos", message)

    # The phone's list can be stale: the upload finished, or a teammate marked it team-only.
    unlisted_ids = {*included_ids, *captures.filter(is_internal=True).values_list("id", flat=True)}
    return {
        "capture_ids": included_ids,
        "excluded_captures": list_excluded_captures(
            captures=captures.filter(is_internal=False),
            pending_captures=[item for item in pending_captures if item["id"] not in unlisted_ids],
        ),
        "excluded_internal_count": chosen_captures.filter(is_internal=True).count(),
    }


def _record_report_made(*, team_id: UUID, report_id: UUID) -> None:
    with lock_team(team_id):
        # The report may have been deleted, or its project merged, while the job ran.
        report = Report.objects.filter(id=report_id).first()
        if report is None:
            return
        record_activity(
            team_id=report.team_id,
            project_id=report.project_id,
            actor_id=report.author_id,
            type=ActivityType.REPORT_MADE,
            ref_id=report.id,
            details={"title": report.title, "captureCount": len(report.capture_ids)},
        )
