"""Maintains the columns of Project that derive from its captures. Callers hold the team lock."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Count, F, Max, QuerySet
from django.db.models.functions import Greatest

from captures.models import IS_UPLOADED_AND_LIVE, Capture
from common.errors import InvalidFieldError
from common.models import apply_changes
from projects.models import Project


def refresh_project_summary(project: Project) -> None:
    counters = _list_counted_captures(project.id).aggregate(
        capture_count=Count("*"), last_capture_at=Max("taken_at")
    )
    apply_changes(project, counters)
    refresh_project_cover(project)


def increment_project_counters(capture: Capture) -> None:
    """Count a newly uploaded `capture`, at a cost that does not grow with its project."""
    Project.objects.filter(id=capture.project_id).update(
        capture_count=F("capture_count") + 1,
        last_capture_at=Greatest("last_capture_at", capture.taken_at),
    )


def refresh_project_cover(project: Project) -> None:
    """Display the chosen cover while it is in the project, or else the newest capture."""
    captures = _list_counted_captures(project.id).exclude(preview_key="")
    captures = captures.select_related("annotation").order_by("-taken_at", "-id")
    chosen_id = project.cover_capture_id
    cover = (captures.filter(id=chosen_id).first() if chosen_id else None) or captures.first()
    changes = {
        "displayed_cover_id": cover.id if cover else None,
        "displayed_cover_rendition_key": cover.rendition_key if cover else "",
    }
    apply_changes(project, changes)


def apply_chosen_cover(project: Project, changed_fields: Collection[str]) -> None:
    if "cover_capture_id" not in changed_fields:
        return
    chosen_id = project.cover_capture_id
    if chosen_id and not project.captures.filter(id=chosen_id, deleted_at=None).exists():
        message = f"Capture {chosen_id} is not in project {project.id}"
        raise InvalidFieldError("cover_capture_id", "not_found", message)
    refresh_project_cover(project)


def _list_counted_captures(project_id: UUID) -> QuerySet[Capture]:
    return Capture.objects.filter(IS_UPLOADED_AND_LIVE, project_id=project_id)
