from uuid import uuid4

from django.utils import timezone

from tests.captures.factories import (
    AnnotationFactory,
    CaptureFactory,
    CommentFactory,
    UploadedCaptureFactory,
    build_layer,
)
from tests.mediafiles.samples import build_image
from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest

PHOTO = build_image()


def create_capture(membership, **fields):
    return UploadedCaptureFactory(project__team=membership.team, author=membership.user, **fields)


def create_capture_path(membership, **fields):
    return f"/captures/{create_capture(membership, **fields).id}"


def create_annotation(membership):
    return AnnotationFactory(capture=create_capture(membership))


def build_creation_request(membership):
    body = {
        "id": uuid4(),
        "projectId": ProjectFactory(team=membership.team).id,
        "kind": "photo",
        "takenAt": "2026-05-04T09:30:00-07:00",
        "sizeBytes": len(PHOTO),
    }
    return ExampleRequest("/captures", body)


def build_upload_request(membership):
    capture = CaptureFactory(
        project__team=membership.team, author=membership.user, size_bytes=len(PHOTO)
    )
    return ExampleRequest(f"/captures/{capture.id}/file", PHOTO)


def build_comment_deletion_request(membership):
    comment = CommentFactory(capture=create_capture(membership), author=membership.user)
    return ExampleRequest(f"/captures/{comment.capture_id}/comments/{comment.id}")


EXAMPLES = {
    "createCapture": build_creation_request,
    "getCapture": lambda membership: ExampleRequest(create_capture_path(membership)),
    "updateCapture": lambda membership: ExampleRequest(
        create_capture_path(membership),
        {"caption": "Leak", "projectId": ProjectFactory(team=membership.team).id},
    ),
    "deleteCapture": lambda membership: ExampleRequest(create_capture_path(membership)),
    "restoreCapture": lambda membership: ExampleRequest(
        f"{create_capture_path(membership, deleted_at=timezone.now())}/restore"
    ),
    "uploadCaptureFile": build_upload_request,
    "downloadCaptureFile": lambda membership: ExampleRequest(
        f"{create_capture_path(membership)}/file"
    ),
    "createAnnotation": lambda membership: ExampleRequest(
        f"{create_capture_path(membership)}/annotations", {"id": uuid4(), "layer": build_layer()}
    ),
    "clearAnnotation": lambda membership: ExampleRequest(
        f"/captures/{create_annotation(membership).capture_id}/annotation"
    ),
    "uploadAnnotationFile": lambda membership: ExampleRequest(
        f"/annotations/{create_annotation(membership).id}/file", PHOTO
    ),
    "addComment": lambda membership: ExampleRequest(
        f"{create_capture_path(membership)}/comments", {"id": uuid4(), "text": "Reshoot"}
    ),
    "deleteComment": build_comment_deletion_request,
}
