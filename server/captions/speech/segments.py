"""Finds the speech in a recording, in any language."""

from functools import cache

import numpy as np
from moonshine_voice import ModelArch, Transcriber, get_model_path

from captions.limits import MAX_DURATION_S
from captions.speech.audio import SAMPLE_RATE_HZ, Samples

# A longer segment gives the model more context, but Moonshine repeats itself beyond about 30 s.
MAX_SEGMENT_SAMPLES = 20 * SAMPLE_RATE_HZ
MIN_SPLIT_SAMPLES = 5 * SAMPLE_RATE_HZ
MAX_PAUSE_SAMPLES = SAMPLE_RATE_HZ
SPLIT_WINDOW_SAMPLES = SAMPLE_RATE_HZ // 5
DETECTOR_OPTIONS = {
    "skip_transcription": "true",
    "return_audio_data": "false",
    "vad_threshold": 0.3,
    # The detector's own limit would split inside a word.
    "vad_max_segment_duration": 2 * MAX_DURATION_S,
}


def extract_speech_segments(samples: Samples) -> list[Samples]:
    """Return the parts of `samples` that hold speech. Silence and noise have none."""
    return [
        segment
        for speech_range in detect_speech_ranges(samples)
        for segment in split_long_segment(samples[speech_range])
    ]


def detect_speech_ranges(samples: Samples) -> list[slice]:
    detector = _load_detector()
    # The detector keeps state from the previous recording, and a second of silence clears it.
    detector.transcribe_without_streaming([0.0] * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ)
    speech_ranges: list[slice] = []
    for line in detector.transcribe_without_streaming(samples.tolist(), SAMPLE_RATE_HZ).lines:
        start = max(0, round(line.start_time * SAMPLE_RATE_HZ))
        end = start + round(line.duration * SAMPLE_RATE_HZ)
        if speech_ranges and start - speech_ranges[-1].stop <= MAX_PAUSE_SAMPLES:
            start = speech_ranges.pop().start
        speech_ranges.append(slice(start, end))
    return speech_ranges


def split_long_segment(samples: Samples) -> list[Samples]:
    """Split `samples` at its quietest windows into parts of at most MAX_SEGMENT_SAMPLES."""
    if len(samples) <= MAX_SEGMENT_SAMPLES:
        return [samples]
    search_range = samples[MIN_SPLIT_SAMPLES : MAX_SEGMENT_SAMPLES - MIN_SPLIT_SAMPLES]
    energies = np.square(search_range).reshape(-1, SPLIT_WINDOW_SAMPLES).sum(axis=1)
    split_index = MIN_SPLIT_SAMPLES + round((energies.argmin() + 0.5) * SPLIT_WINDOW_SAMPLES)
    return [samples[:split_index], *split_long_segment(samples[split_index:])]


@cache
def _load_detector() -> Transcriber:
    return Transcriber(get_model_path("tiny-en"), ModelArch.TINY, options=DETECTOR_OPTIONS)
