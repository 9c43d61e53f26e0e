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


def create_capture(actor, **fields):
    return UploadedCaptureFactory(project__team=actor.team, author=actor.user, **fields)


def create_capture_path(actor, **fields):
    return f"/captures/{create_capture(actor, **fields).id}"


def create_annotation(actor):
    return AnnotationFactory(capture=create_capture(actor))


def build_creation_request(actor):
    body = {
        "id": uuid4(),
        "projectId": ProjectFactory(team=actor.team).id,
        "kind": "photo",
        "takenAt": "2026-05-04T09:30:00-07:00",
        "sizeBytes": len(PHOTO),
    }
    return ExampleRequest("/captures", body)


def build_upload_request(actor):
    capture = CaptureFactory(project__team=actor.team, author=actor.user, size_bytes=len(PHOTO))
    return ExampleRequest(f"/captures/{capture.id}/file", PHOTO)


def build_comment_deletion_request(actor):
    comment = CommentFactory(capture=create_capture(actor), author=actor.user)
    return ExampleRequest(f"/captures/{comment.capture_id}/comments/{comment.id}")


EXAMPLES = {
    "createCapture": build_creation_request,
    "getCapture": lambda actor: ExampleRequest(create_capture_path(actor)),
    "updateCapture": lambda actor: ExampleRequest(
        create_capture_path(actor),
        {"caption": "Leak", "projectId": ProjectFactory(team=actor.team).id},
    ),
    "deleteCapture": lambda actor: ExampleRequest(create_capture_path(actor)),
    "restoreCapture": lambda actor: ExampleRequest(
        f"{create_capture_path(actor, deleted_at=timezone.now())}/restore"
    ),
    "uploadCaptureFile": build_upload_request,
    "downloadCaptureFile": lambda actor: ExampleRequest(f"{create_capture_path(actor)}/file"),
    "createAnnotation": lambda actor: ExampleRequest(
        f"{create_capture_path(actor)}/annotations", {"id": uuid4(), "layer": build_layer()}
    ),
    "clearAnnotation": lambda actor: ExampleRequest(
        f"/captures/{create_annotation(actor).capture_id}/annotation"
    ),
    "uploadAnnotationFile": lambda actor: ExampleRequest(
        f"/annotations/{create_annotation(actor).id}/file", PHOTO
    ),
    "addComment": lambda actor: ExampleRequest(
        f"{create_capture_path(actor)}/comments", {"id": uuid4(), "text": "Reshoot"}
    ),
    "deleteComment": build_comment_deletion_request,
}
