"""English: a beam search over Moonshine's predictions that favours job-site vocabulary."""

import heapq
import math
import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from captions.speech.audio import SAMPLE_RATE_HZ, Samples
from captions.speech.moonshine import END_TOKEN_ID, START_TOKEN_ID, MoonshineModel, TokenPredictor
from captions.speech.vocabulary import compute_vocabulary_bonus

BEAM_WIDTH = 8
CANDIDATE_TOKEN_COUNT = 50
# Faster than anyone speaks. It ends a decoding loop.
MAX_TOKENS_PER_SECOND = 9
# The encoder's convolutions need about 60 ms of input.
MIN_SEGMENT_SAMPLES = SAMPLE_RATE_HZ // 10

HYPHEN_BETWEEN_LETTERS = re.compile(r"(?<=[a-z])-(?=[a-z])")
SENTENCE_BOUNDARY = re.compile(r"[.?!] ")
# Matches neither "I" nor an acronym.
INITIAL_CAPITAL = re.compile(r"^(A\b|[A-Z](?=[a-z]))")

load_model = cache(MoonshineModel)


@dataclass(frozen=True)
class Hypothesis:
    text: str = ""
    log_probability: float = 0
    last_token_id: int = START_TOKEN_ID
    parent_row: int = 0

    @property
    def is_complete(self) -> bool:
        return self.last_token_id == END_TOKEN_ID


def transcribe_english(segments: list[Samples]) -> str:
    texts = [_search_text(segment) for segment in segments if len(segment) >= MIN_SEGMENT_SAMPLES]
    return format_caption(" ".join(texts))


def _search_text(samples: Samples) -> str:
    model = load_model()
    predictor = TokenPredictor(model, samples)
    beam = [Hypothesis()]
    completed: list[Hypothesis] = []
    for _ in range(math.ceil(len(samples) / SAMPLE_RATE_HZ) * MAX_TOKENS_PER_SECOND):
        predictions = predictor.predict_next_tokens(
            token_ids=[hypothesis.last_token_id for hypothesis in beam],
            parent_rows=[hypothesis.parent_row for hypothesis in beam],
        )
        candidates = [*completed, *_extend_hypotheses(beam, predictions, model.token_texts)]
        best_candidates = heapq.nlargest(BEAM_WIDTH, candidates, key=_compute_score)
        completed = [hypothesis for hypothesis in best_candidates if hypothesis.is_complete]
        beam = [hypothesis for hypothesis in best_candidates if not hypothesis.is_complete]
        if best_candidates[0].is_complete:
            break
    return (completed or beam)[0].text


def _extend_hypotheses(
    beam: list[Hypothesis], predictions: NDArray[np.float32], token_texts: list[str]
) -> Iterator[Hypothesis]:
    for row, (parent, log_probabilities) in enumerate(zip(beam, predictions, strict=True)):
        token_ids = np.argpartition(log_probabilities, -CANDIDATE_TOKEN_COUNT)
        for token_id in token_ids[-CANDIDATE_TOKEN_COUNT:].tolist():
            yield Hypothesis(
                text=parent.text + token_texts[token_id],
                log_probability=parent.log_probability + float(log_probabilities[token_id]),
                last_token_id=token_id,
                parent_row=row,
            )


def _compute_score(hypothesis: Hypothesis) -> float:
    bonus = compute_vocabulary_bonus(hypothesis.text, is_complete=hypothesis.is_complete)
    return hypothesis.log_probability + bonus


def format_caption(text: str) -> str:
    """Return one phrase as a plain label. Several sentences keep their capitals and full stops."""
    # The model hyphenates words at random, and ends a phrase with a comma or a full stop.
    text = " ".join(HYPHEN_BETWEEN_LETTERS.sub(" ", text).split()).strip(" ,.;:")
    if SENTENCE_BOUNDARY.search(text):
        return text if text.endswith(("?", "!")) else f"{text}."
    return INITIAL_CAPITAL.sub(lambda match: match[0].lower(), text.replace(", ", " "))
