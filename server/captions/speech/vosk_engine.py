"""Spanish and French."""

import json
from collections.abc import Iterator
from functools import cache
from pathlib import Path

import vosk

from captions.errors import FailureReason, TranscriptionError
from captions.speech.audio import SAMPLE_RATE_HZ, Samples, encode_pcm16
from captions.speech.vosk_models import get_model_directory

CHUNK_SAMPLES = SAMPLE_RATE_HZ // 4
WARNING_LOG_LEVEL = -1


def transcribe_with_vosk(segments: list[Samples], language: str) -> str:
    model = load_model(get_model_directory(language))
    results = [result for segment in segments for result in _recognize_utterances(model, segment)]
    return " ".join(filter(None, (json.loads(result)["text"] for result in results)))


def _recognize_utterances(model: vosk.Model, samples: Samples) -> Iterator[str]:
    """Yield Vosk's JSON result for each utterance in `samples`."""
    recognizer = vosk.KaldiRecognizer(model, SAMPLE_RATE_HZ)
    for start in range(0, len(samples), CHUNK_SAMPLES):
        if recognizer.AcceptWaveform(encode_pcm16(samples[start : start + CHUNK_SAMPLES])):
            yield recognizer.Result()
    yield recognizer.FinalResult()


@cache
def load_model(model_directory: Path) -> vosk.Model:
    vosk.SetLogLevel(WARNING_LOG_LEVEL)
    try:
        # Without model_path, Vosk would download a model.
        return vosk.Model(model_path=str(model_directory))
    except Exception as error:  # Vosk raises no narrower type.
        message = f"{model_directory} holds no usable model; run manage.py install_speech_models"
        raise TranscriptionError(FailureReason.MODEL_MISSING, message) from error
