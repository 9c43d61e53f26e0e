from typing import Any
from uuid import UUID

from django.db.models import (
    Case,
    Count,
    Func,
    IntegerField,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    Value,
    When,
)
from django.shortcuts import get_object_or_404

from captures.models import Capture
from captures.selectors import list_uploaded_captures
from mediafiles.models import UploadState
from sharing.models import ShareLink

EXCLUSION_REASONS = ("deleted", "moved", "internal", "pending")


def list_visible_captures(*, link: ShareLink) -> QuerySet[Capture]:
    """Return the captures that `link` exposes now. Every public route reads through this."""
    captures = _list_shareable_captures(link.project.team_id).filter(project_id=link.project_id)
    return captures if link.is_whole_project else captures.filter(share_links=link)


def list_share_links(*, team_id: UUID, project_id: UUID | None = None) -> QuerySet[ShareLink]:
    """Return the team's links, annotated with `capture_count` and `cover_capture_id`."""
    links = ShareLink.objects.filter(project__team_id=team_id, project__deleted_at=None)
    if project_id is not None:
        links = links.filter(project_id=project_id)
    captures = _list_shareable_captures(team_id).filter(project_id=OuterRef("project_id"))
    counts = captures.order_by().values(
        count=Func("id", function="COUNT", output_field=IntegerField())
    )
    return links.select_related("project").annotate(
        capture_count=_select_first_in_scope(counts),
        cover_capture_id=_select_first_in_scope(captures.order_by("-taken_at").values("id")),
    )


def get_share_link(*, team_id: UUID, link_id: UUID) -> ShareLink:
    return get_object_or_404(list_share_links(team_id=team_id), id=link_id)


def count_excluded_captures(*, link: ShareLink) -> dict[str, int]:
    """Count the captures that `link` covers but does not show, by EXCLUSION_REASONS."""
    captures = (
        Capture.objects.filter(project_id=link.project_id, deleted_at=None)
        if link.is_whole_project
        else link.selected_captures.all()
    )
    exclusion_reason = Case(
        When(deleted_at__isnull=False, then=Value("deleted")),
        When(~Q(project_id=link.project_id), then=Value("moved")),
        When(is_internal=True, then=Value("internal")),
        When(~Q(upload_state=UploadState.UPLOADED), then=Value("pending")),
    )
    counts = dict(captures.order_by().values_list(exclusion_reason).annotate(Count("id")))
    return {reason: counts.get(reason, 0) for reason in EXCLUSION_REASONS}


def _list_shareable_captures(team_id: UUID) -> QuerySet[Capture]:
    return list_uploaded_captures(team_id=team_id).filter(is_internal=False)


def _select_first_in_scope(project_rows: QuerySet[Capture, Any]) -> Case:
    return Case(
        When(is_whole_project=True, then=Subquery(project_rows[:1])),
        default=Subquery(project_rows.filter(share_links=OuterRef("id"))[:1]),
    )
