from collections.abc import Sequence
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from captures.models import Capture
from captures.selectors import list_uploaded_captures
from documents.models import JobState
from documents.selectors import HasIdOutside
from reports.models import Report


def list_reports(*, team_id: UUID, project_id: UUID | None = None) -> QuerySet[Report]:
    """Return the team's reports, annotated with `has_withdrawn_content`."""
    reports = Report.objects.filter(team_id=team_id, project__deleted_at=None)
    if project_id is not None:
        reports = reports.filter(project_id=project_id)
    return reports.select_related("author").annotate(
        has_withdrawn_content=_build_withdrawal_condition(team_id)
    )


def list_linkable_reports(*, team_id: UUID) -> QuerySet[Report]:
    """Return the reports that a link may show to someone who is not signed in."""
    return list_reports(team_id=team_id).exclude(_build_withdrawal_condition(team_id))


def get_report(*, team_id: UUID, report_id: UUID) -> Report:
    return get_object_or_404(list_reports(team_id=team_id), id=report_id)


def list_reportable_captures(
    *, team_id: UUID, project_id: UUID, capture_ids: Sequence[UUID]
) -> list[Capture]:
    """Return the uploaded captures that may leave the team, once each, in the given order."""
    captures = list_uploaded_captures(team_id=team_id).defer("annotation__layer")
    captures_by_id = captures.filter(project_id=project_id, is_internal=False).in_bulk(capture_ids)
    return [
        captures_by_id[capture_id]
        for capture_id in dict.fromkeys(capture_ids)
        if capture_id in captures_by_id
    ]


def _build_withdrawal_condition(team_id: UUID) -> Q:
    reportable_captures = list_uploaded_captures(team_id=team_id).filter(
        project_id=OuterRef("project_id"), is_internal=False
    )
    return Q(state=JobState.READY) & Q(HasIdOutside("capture_ids", reportable_captures))
