import uuid

import factory

from captions.errors import FailureReason
from captions.models import TranscribeState, VoiceCaption
from tests.captions.samples import SPOKEN_TEXT, read_recording
from tests.captures.factories import CaptureFactory
from tests.mediafiles.factories import UploadedFileFactory


class VoiceCaptionFactory(factory.django.DjangoModelFactory):
    """A voice caption whose file has not arrived."""

    class Meta:
        model = VoiceCaption

    id = factory.LazyFunction(uuid.uuid4)
    capture = factory.SubFactory(CaptureFactory)
    team = factory.SelfAttribute("capture.team")
    author = factory.SelfAttribute("capture.author")
    language = "en"
    size_bytes = len(read_recording())


class QueuedVoiceCaptionFactory(UploadedFileFactory, VoiceCaptionFactory):
    class Meta:
        model = VoiceCaption

    class Params:
        content = read_recording()

    content_type = "audio/mp4"
    duration_s = 2
    transcribe_state = TranscribeState.QUEUED


class TranscribedVoiceCaptionFactory(QueuedVoiceCaptionFactory):
    transcribe_state = TranscribeState.DONE
    text = SPOKEN_TEXT


class FailedVoiceCaptionFactory(QueuedVoiceCaptionFactory):
    transcribe_state = TranscribeState.FAILED
    failure_reason = FailureReason.SERVER_ERROR
