from unittest.mock import create_autospec

import pytest
import vosk

from tests.captions.factories import VoiceCaptionFactory
from tests.captions.samples import read_recording
from tests.captures.factories import CaptureFactory
from tests.mediafiles.transfers import put_file


@pytest.fixture(autouse=True)
def speech_model_root(settings, tmp_path):
    """Hides the Vosk models that the developer has installed."""
    settings.SPEECH_MODEL_ROOT = tmp_path / "speech_models"
    return settings.SPEECH_MODEL_ROOT


@pytest.fixture
def capture(project, member):
    return CaptureFactory(project=project, author=member.user)


@pytest.fixture
def upload_voice_caption(capture, member_client):
    """Uploads `content` for `capture` through the API, which also runs the transcription."""

    def create_uploaded_voice_caption(content=None, **fields):
        content = content or read_recording()
        voice_caption = VoiceCaptionFactory(capture=capture, size_bytes=len(content), **fields)
        response = put_file(member_client, f"/voice-captions/{voice_caption.id}/file", content)
        assert response.status_code == 200, response.json()
        voice_caption.refresh_from_db()
        capture.refresh_from_db()
        return voice_caption

    return create_uploaded_voice_caption


@pytest.fixture
def vosk_recognizer(monkeypatch):
    """Replaces Vosk's classes with mocks of the same signatures, since no package has a model."""
    for class_name in ("Model", "KaldiRecognizer"):
        monkeypatch.setattr(vosk, class_name, create_autospec(getattr(vosk, class_name)))
    recognizer = vosk.KaldiRecognizer.return_value
    recognizer.AcceptWaveform.return_value = 0
    recognizer.FinalResult.return_value = '{"text": "en el techo"}'
    return recognizer
