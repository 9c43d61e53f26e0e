from uuid import uuid4

from tests.captions.factories import FailedVoiceCaptionFactory, VoiceCaptionFactory
from tests.captions.samples import read_recording
from tests.captures.factories import CaptureFactory
from tests.routes import ExampleRequest


def create_capture(actor):
    return CaptureFactory(project__team=actor.team, author=actor.user)


def create_voice_caption_path(actor, factory=FailedVoiceCaptionFactory):
    return f"/voice-captions/{factory(capture=create_capture(actor)).id}"


EXAMPLES = {
    "createVoiceCaption": lambda actor: ExampleRequest(
        "/voice-captions",
        {"id": uuid4(), "captureId": create_capture(actor).id, "language": "en", "sizeBytes": 900},
    ),
    "getVoiceCaption": lambda actor: ExampleRequest(create_voice_caption_path(actor)),
    "deleteVoiceCaption": lambda actor: ExampleRequest(create_voice_caption_path(actor)),
    "retryVoiceCaption": lambda actor: ExampleRequest(f"{create_voice_caption_path(actor)}/retry"),
    "uploadVoiceCaptionFile": lambda actor: ExampleRequest(
        f"{create_voice_caption_path(actor, VoiceCaptionFactory)}/file", read_recording()
    ),
    "downloadVoiceCaptionFile": lambda actor: ExampleRequest(
        f"{create_voice_caption_path(actor)}/file"
    ),
}
