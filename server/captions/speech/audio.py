from typing import IO

import av
import numpy as np
from numpy.typing import NDArray

from captions.errors import FailureReason, TranscriptionError
from captions.limits import MAX_DURATION_S
from mediafiles.containers import open_media
from mediafiles.errors import InvalidMediaError

# Mono audio at SAMPLE_RATE_HZ, from -1 to 1.
Samples = NDArray[np.float32]

SAMPLE_RATE_HZ = 16_000
# The level ignores the loudest samples, so that a knock on the phone does not set the gain.
LEVEL_PERCENTILE = 99
TARGET_LEVEL = 0.3
MAX_GAIN = 1000


def decode_audio(file: IO[bytes]) -> Samples:
    try:
        with open_media(file) as container:
            return read_samples(container)
    except InvalidMediaError as error:
        raise TranscriptionError(FailureReason.DAMAGED_AUDIO, error.message) from error


def read_samples(container: av.container.InputContainer) -> Samples:
    # The integer format bounds the values, which in a floating-point file can be NaN.
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ)
    blocks = []
    sample_count = 0
    for frame in container.decode(audio=0):
        for resampled_frame in resampler.resample(frame):
            blocks.append(resampled_frame.to_ndarray()[0])
            sample_count += resampled_frame.samples
        # The duration in the header, which the upload checks, can be wrong.
        if sample_count > MAX_DURATION_S * SAMPLE_RATE_HZ:
            message = f"The audio is longer than {MAX_DURATION_S} s"
            raise TranscriptionError(FailureReason.TOO_LONG, message)
    if not blocks:
        raise TranscriptionError(FailureReason.SILENCE, "The audio holds no sample")
    return (np.concatenate(blocks) / np.iinfo(np.int16).max).astype(np.float32)


def normalize_level(samples: Samples) -> Samples:
    level = float(np.percentile(np.abs(samples), LEVEL_PERCENTILE))
    gain = TARGET_LEVEL / max(level, TARGET_LEVEL / MAX_GAIN)
    return np.clip(samples * gain, -1, 1)


def encode_pcm16(samples: Samples) -> bytes:
    return (samples * np.iinfo(np.int16).max).astype(np.int16).tobytes()
