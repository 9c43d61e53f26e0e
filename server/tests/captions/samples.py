import io
from pathlib import Path

import av
import numpy as np

from captions.speech.audio import SAMPLE_RATE_HZ, decode_audio
from captions.speech.vosk_models import MODEL_NAMES

RECORDING_DIRECTORY = Path(__file__).with_name("recordings")
SPOKEN_TEXT = "water stain on ceiling"


def read_recording(text=SPOKEN_TEXT):
    """Returns `text` as AAC audio, spoken by the flite synthesiser."""
    return (RECORDING_DIRECTORY / f"{text.replace(' ', '-')}.m4a").read_bytes()


def decode_recording(text=SPOKEN_TEXT):
    return decode_audio(io.BytesIO(read_recording(text)))


def build_silence(*, duration_s):
    return np.zeros(round(duration_s * SAMPLE_RATE_HZ), dtype=np.float32)


def build_noise(*, sample_count, amplitude):
    return amplitude * np.random.default_rng(0).standard_normal(sample_count, dtype=np.float32)


def encode_audio(samples, *, container_format="mp4", codec="aac", rate_hz=16_000, layout="mono"):
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    content = io.BytesIO()
    with av.open(content, "w", container_format) as output:
        stream = output.add_stream(codec, rate_hz, layout=layout)
        output.mux([*stream.encode(frame), *stream.encode(None)])
    return content.getvalue()


def write_vosk_model(root, language):
    """Writes a model directory that has Vosk's layout but no usable data."""
    acoustic_model_path = root / MODEL_NAMES[language] / "am" / "final.mdl"
    acoustic_model_path.parent.mkdir(parents=True)
    acoustic_model_path.write_bytes(b"acoustic model")
