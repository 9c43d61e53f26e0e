from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from captures.changes import record_capture_change
from captures.models import Annotation, Capture, CaptureKind
from captures.selectors import get_editable_capture
from captures.services.project_summary import refresh_project_cover
from changes.services import lock_team
from common.errors import InvalidFieldError
from common.models import apply_changes
from teams.models import Membership


def create_annotation(
    *, membership: Membership, capture_id: UUID, annotation_id: UUID, layer: dict[str, Any]
) -> tuple[Capture, bool]:
    """Return the capture, and whether this call created the annotation.

    A repeated `annotation_id` does not become current again, since a later one may exist.
    """
    with lock_team(membership.team_id):
        capture = get_editable_capture(team_id=membership.team_id, capture_id=capture_id)
        if capture.kind != CaptureKind.PHOTO:
            raise InvalidFieldError("layer", "invalid", f"Capture {capture.id} is not a photo")
        if Annotation.objects.filter(id=annotation_id).exists():
            return get_object_or_404(capture.annotations, id=annotation_id).capture, False
        annotation = capture.annotations.create(
            id=annotation_id, team_id=capture.team_id, author_id=membership.user_id, layer=layer
        )
        _set_current_annotation(capture, annotation)
    return capture, True


def clear_annotation(*, membership: Membership, capture_id: UUID) -> Capture:
    with lock_team(membership.team_id):
        capture = get_editable_capture(team_id=membership.team_id, capture_id=capture_id)
        _set_current_annotation(capture, None)
    return capture


def _set_current_annotation(capture: Capture, annotation: Annotation | None) -> None:
    if apply_changes(capture, {"annotation": annotation}):
        record_capture_change(capture)
        refresh_project_cover(capture.project)
