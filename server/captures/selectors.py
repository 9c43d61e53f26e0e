from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django.shortcuts import get_object_or_404

from captures import registry
from captures.models import Annotation, Capture, Comment
from common.errors import ApiError
from mediafiles.models import UploadState
from projects.models import Project
from projects.selectors import list_deleted_projects
from teams.models import Membership, Role


def list_live_captures(*, team_id: UUID) -> QuerySet[Capture]:
    """Return the captures that are not in the trash, by themselves or with their project."""
    return Capture.objects.filter(team_id=team_id, deleted_at=None, project__deleted_at=None)


def list_uploaded_captures(*, team_id: UUID) -> QuerySet[Capture]:
    captures = list_live_captures(team_id=team_id).filter(upload_state=UploadState.UPLOADED)
    return captures.select_related("author", "annotation")


def list_synced_captures(*, team_id: UUID) -> QuerySet[Capture]:
    return prefetch_entity_fields(Capture.objects.filter(team_id=team_id, deleted_at=None))


def prefetch_entity_fields(captures: QuerySet[Capture]) -> QuerySet[Capture]:
    """Load all that CaptureSerializer reads, in a fixed number of queries."""
    # Without to_attr, Django builds a QuerySet for each capture and relation.
    return captures.select_related("author", "annotation").prefetch_related(
        Prefetch(
            "comments", Comment.objects.select_related("author"), to_attr="prefetched_comments"
        ),
        *(field.prefetch for field in registry.entity_fields.values()),
    )


def list_restorable_captures(*, membership: Membership) -> QuerySet[Capture]:
    captures = Capture.objects.filter(
        team_id=membership.team_id,
        upload_state=UploadState.UPLOADED,
        deleted_at__isnull=False,
        project__deleted_at=None,
    )
    if membership.has_role(Role.ADMIN):
        return captures
    return captures.filter(author_id=membership.user_id)


def list_restorable_projects(*, membership: Membership) -> QuerySet[Project]:
    if not membership.has_role(Role.ADMIN):
        return Project.objects.none()
    return list_deleted_projects(team_id=membership.team_id).order_by("-deleted_at")


def get_capture(*, team_id: UUID, capture_id: UUID) -> Capture:
    """Return the capture even if it is in the trash."""
    return get_object_or_404(Capture, team_id=team_id, id=capture_id)


def get_editable_capture(*, team_id: UUID, capture_id: UUID) -> Capture:
    capture = get_capture(team_id=team_id, capture_id=capture_id)
    if capture.deleted_at is not None:
        raise ApiError("capture_deleted", f"Capture {capture_id} is in the trash", status_code=409)
    return capture


def get_annotation(*, team_id: UUID, annotation_id: UUID) -> Annotation:
    return get_object_or_404(Annotation, team_id=team_id, id=annotation_id)
