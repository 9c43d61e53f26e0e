from tests.captures.factories import CaptureFactory
from tests.routes import ExampleRequest
from tests.tags.factories import create_capture_tag


def create_tag_path(membership):
    return (
        f"/tags/{create_capture_tag(membership, CaptureFactory(project__team=membership.team)).id}"
    )


def create_capture_tags_path(membership):
    capture = CaptureFactory(project__team=membership.team)
    create_capture_tag(membership, capture, "Leak")
    return f"/captures/{capture.id}/tags"


EXAMPLES = {
    "renameTag": lambda membership: ExampleRequest(create_tag_path(membership), {"name": "Drip"}),
    "deleteTag": lambda membership: ExampleRequest(create_tag_path(membership)),
    "addCaptureTag": lambda membership: ExampleRequest(
        create_capture_tags_path(membership), {"name": "Rot"}
    ),
    "removeCaptureTag": lambda membership: ExampleRequest(
        f"{create_capture_tags_path(membership)}?name=Leak"
    ),
}
