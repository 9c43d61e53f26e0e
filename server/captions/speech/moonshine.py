"""Runs the English model in the moonshine-voice package, one token at a time.

The package's own Transcriber decodes greedily and takes no vocabulary, so it cannot favour trade
words.
"""

from collections.abc import Sequence
from io import BytesIO
from pathlib import Path

import numpy as np
import onnxruntime
from moonshine_voice import get_model_path
from numpy.typing import NDArray

from captions.speech.audio import Samples

START_TOKEN_ID = 1
END_TOKEN_ID = 2
ATTENTION_HEAD_COUNT = 8
ATTENTION_HEAD_SIZE = 36
WORD_START_MARK = "\u2581"


class MoonshineModel:
    def __init__(self) -> None:
        model_directory = get_model_path("tiny-en")
        self.encoder = _open_session(model_directory / "encoder_model.ort")
        self.decoder = _open_session(model_directory / "decoder_model_merged.ort")
        self.token_texts = _read_token_texts(model_directory / "tokenizer.bin")


class TokenPredictor:
    """Predicts the next token of several transcripts of one recording."""

    def __init__(self, model: MoonshineModel, samples: Samples) -> None:
        self.decoder = model.decoder
        self.attention_mask = np.ones((1, len(samples)), dtype=np.int64)
        (self.encoded_audio,) = model.encoder.run(
            None, {"input_values": samples[np.newaxis], "attention_mask": self.attention_mask}
        )
        empty_cache = np.zeros((1, ATTENTION_HEAD_COUNT, 0, ATTENTION_HEAD_SIZE), np.float32)
        self.attention_caches = {
            model_input.name: empty_cache
            for model_input in self.decoder.get_inputs()
            if model_input.name.startswith("past_key_values")
        }
        self.is_first_step = True

    def predict_next_tokens(
        self, *, token_ids: Sequence[int], parent_rows: Sequence[int]
    ) -> NDArray[np.float32]:
        """Return a row of log probabilities for each of `token_ids`.

        `token_ids[i]` extends the transcript in row `parent_rows[i]` of the previous result.
        """
        row_count = len(token_ids)
        caches = {name: cache[list(parent_rows)] for name, cache in self.attention_caches.items()}
        logits, *updated_caches = self.decoder.run(
            None,
            {
                "input_ids": np.array(token_ids, dtype=np.int64)[:, np.newaxis],
                "encoder_hidden_states": self.encoded_audio.repeat(row_count, axis=0),
                "encoder_attention_mask": self.attention_mask.repeat(row_count, axis=0),
                "use_cache_branch": np.array([not self.is_first_step]),
                **caches,
            },
        )
        for name, updated_cache in zip(list(caches), updated_caches, strict=True):
            # After the first step, the model returns placeholders for the encoder's caches.
            if self.is_first_step or ".decoder." in name:
                caches[name] = updated_cache
        self.attention_caches = caches
        self.is_first_step = False
        return _compute_log_softmax(logits[:, -1])


def _open_session(path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Celery already runs one process for each core.
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(str(path), options, providers=["CPUExecutionProvider"])


def _read_token_texts(path: Path) -> list[str]:
    """Read the tokens in id order. Each is a length byte followed by UTF-8."""
    stream = BytesIO(path.read_bytes())
    token_texts = []
    while length_byte := stream.read(1):
        text = stream.read(length_byte[0]).decode(errors="ignore")
        is_control_token = text.startswith("<") and text.endswith(">")
        token_texts.append("" if is_control_token else text.replace(WORD_START_MARK, " "))
    return token_texts


def _compute_log_softmax(logits: NDArray[np.float32]) -> NDArray[np.float32]:
    shifted_logits = logits - logits.max(axis=-1, keepdims=True)
    return shifted_logits - np.log(np.exp(shifted_logits).sum(axis=-1, keepdims=True))
