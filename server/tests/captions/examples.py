from uuid import uuid4

from tests.captions.factories import FailedVoiceCaptionFactory, VoiceCaptionFactory
from tests.captions.samples import read_recording
from tests.captures.factories import CaptureFactory
from tests.routes import ExampleRequest


def create_capture(membership):
    return CaptureFactory(project__team=membership.team, author=membership.user)


def create_voice_caption_path(membership, factory=FailedVoiceCaptionFactory):
    return f"/voice-captions/{factory(capture=create_capture(membership)).id}"


EXAMPLES = {
    "createVoiceCaption": lambda membership: ExampleRequest(
        "/voice-captions",
        {
            "id": uuid4(),
            "captureId": create_capture(membership).id,
            "language": "en",
            "sizeBytes": 900,
        },
    ),
    "getVoiceCaption": lambda membership: ExampleRequest(create_voice_caption_path(membership)),
    "deleteVoiceCaption": lambda membership: ExampleRequest(create_voice_caption_path(membership)),
    "retryVoiceCaption": lambda membership: ExampleRequest(
        f"{create_voice_caption_path(membership)}/retry"
    ),
    "uploadVoiceCaptionFile": lambda membership: ExampleRequest(
        f"{create_voice_caption_path(membership, VoiceCaptionFactory)}/file", read_recording()
    ),
    "downloadVoiceCaptionFile": lambda membership: ExampleRequest(
        f"{create_voice_caption_path(membership)}/file"
    ),
}
