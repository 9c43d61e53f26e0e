import io
import os

import numpy as np
import pytest

from captions.errors import TranscriptionError
from captions.limits import MAX_DURATION_S
from captions.speech.audio import SAMPLE_RATE_HZ
from captions.speech.pipeline import transcribe_file, transcribe_samples
from captions.speech.segments import MAX_SEGMENT_SAMPLES, detect_speech_ranges, split_long_segment
from tests.captions.samples import (
    SPOKEN_TEXT,
    build_noise,
    build_silence,
    decode_recording,
    encode_audio,
    read_recording,
)
from tests.mediafiles.samples import build_audio


def transcribe_content(content):
    return transcribe_file(io.BytesIO(content), "en")


def get_failure_reason(content):
    with pytest.raises(TranscriptionError) as error_info:
        transcribe_content(content)
    return error_info.value.reason


@pytest.mark.parametrize(
    ("text", "trade_words"),
    [
        ("new soffit and fascia installed", {"soffit", "fascia"}),
        ("cracked floor joist under the kitchen", {"joist"}),
        ("extend the downspout away from the house", {"downspout"}),
    ],
)
def test_trade_words_are_recognized(text, trade_words):
    assert trade_words <= set(transcribe_content(read_recording(text)).split())


@pytest.mark.parametrize(
    "encoding",
    [
        {"container_format": "mp4", "codec": "aac", "rate_hz": 44_100, "layout": "stereo"},
        {"container_format": "webm", "codec": "libopus", "rate_hz": 48_000},
        {"container_format": "wav", "codec": "pcm_s16le"},
    ],
)
def test_recorder_format_is_transcribed(encoding):
    assert transcribe_content(encode_audio(decode_recording(), **encoding)) == SPOKEN_TEXT


def test_speech_that_peaks_at_minus_50_db_is_transcribed():
    samples = decode_recording()
    samples *= 10 ** (-50 / 20) / np.abs(samples).max()

    assert transcribe_content(encode_audio(samples)) == SPOKEN_TEXT


def test_quiet_speech_after_a_full_scale_click_is_transcribed():
    click = np.ones(40, dtype=np.float32)
    samples = np.concatenate([click, build_silence(duration_s=2), decode_recording() / 200])

    assert transcribe_samples(samples, "en") == SPOKEN_TEXT


def test_speech_after_a_long_pause_is_kept():
    samples = np.concatenate([decode_recording(), build_silence(duration_s=30), decode_recording()])

    assert transcribe_samples(samples, "en").lower().count(SPOKEN_TEXT) == 2


@pytest.mark.parametrize("sample_count", [10, 3 * SAMPLE_RATE_HZ])
def test_noise_fails_with_silence(sample_count):
    content = encode_audio(build_noise(sample_count=sample_count, amplitude=0.2))

    assert get_failure_reason(content) == "silence"


def test_tone_fails_with_silence():
    assert get_failure_reason(build_audio(duration_s=2)) == "silence"


def test_nan_samples_fail_with_silence():
    samples = np.full(SAMPLE_RATE_HZ, np.nan, dtype=np.float32)
    content = encode_audio(samples, container_format="wav", codec="pcm_f32le")

    assert get_failure_reason(content) == "silence"


def test_decoding_stops_at_the_duration_limit():
    content = encode_audio(build_silence(duration_s=MAX_DURATION_S + 1))

    assert get_failure_reason(content) == "too_long"


def test_previous_recording_does_not_affect_speech_detection():
    detect_speech_ranges(decode_recording()[:SAMPLE_RATE_HZ])

    assert detect_speech_ranges(build_silence(duration_s=1)) == []


def test_long_segment_is_split_in_its_pause():
    noise = build_noise(sample_count=12 * SAMPLE_RATE_HZ, amplitude=0.2)

    first_part, _ = split_long_segment(np.concatenate([noise, build_silence(duration_s=1), noise]))

    assert 12 < len(first_part) / SAMPLE_RATE_HZ < 13


def test_split_keeps_every_sample_in_parts_of_bounded_length():
    samples = build_noise(sample_count=MAX_DURATION_S * SAMPLE_RATE_HZ, amplitude=0.2)

    parts = split_long_segment(samples)

    assert max(len(part) for part in parts) <= MAX_SEGMENT_SAMPLES
    assert np.array_equal(np.concatenate(parts), samples)


def test_onnx_runtime_telemetry_is_disabled():
    assert os.environ["ORT_DISABLE_TELEMETRY"] == "1"
