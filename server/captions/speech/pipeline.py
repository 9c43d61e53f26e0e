from typing import IO

from captions.errors import FailureReason, TranscriptionError
from captions.speech.audio import Samples, decode_audio, normalize_level
from captions.speech.english import transcribe_english
from captions.speech.segments import extract_speech_segments
from captions.speech.vosk_engine import transcribe_with_vosk


def transcribe_file(file: IO[bytes], language: str) -> str:
    """Return the text spoken in `file`, or raise TranscriptionError."""
    text = transcribe_samples(decode_audio(file), language)
    if not text:
        raise TranscriptionError(FailureReason.SILENCE, "The audio holds no speech")
    return text


def transcribe_samples(samples: Samples, language: str) -> str:
    segments = extract_speech_segments(normalize_level(samples))
    if not segments:
        return ""
    if language == "en":
        return transcribe_english(segments)
    return transcribe_with_vosk(segments, language)
