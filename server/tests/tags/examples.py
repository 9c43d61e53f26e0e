from tests.captures.factories import CaptureFactory
from tests.routes import ExampleRequest
from tests.tags.factories import create_capture_tag


def create_tag_path(actor):
    return f"/tags/{create_capture_tag(actor, CaptureFactory(project__team=actor.team)).id}"


def create_capture_tags_path(actor):
    capture = CaptureFactory(project__team=actor.team)
    create_capture_tag(actor, capture, "Leak")
    return f"/captures/{capture.id}/tags"


EXAMPLES = {
    "renameTag": lambda actor: ExampleRequest(create_tag_path(actor), {"name": "Drip"}),
    "deleteTag": lambda actor: ExampleRequest(create_tag_path(actor)),
    "addCaptureTag": lambda actor: ExampleRequest(create_capture_tags_path(actor), {"name": "Rot"}),
    "removeCaptureTag": lambda actor: ExampleRequest(
        f"{create_capture_tags_path(actor)}?name=Leak"
    ),
}
