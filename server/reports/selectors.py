from collections.abc import Sequence
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from captures.models import Capture
from captures.selectors import list_uploaded_captures
from reports.models import Report


def list_reports(*, team_id: UUID, project_id: UUID | None = None) -> QuerySet[Report]:
    reports = Report.objects.filter(team_id=team_id, project__deleted_at=None)
    if project_id is not None:
        reports = reports.filter(project_id=project_id)
    return reports.select_related("author")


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
