"""Scores a transcript for the job-site vocabulary that it contains."""

import re
from itertools import pairwise
from pathlib import Path

# Each bonus is added to the natural logarithm of a transcript's probability.
TRADE_WORD_BONUS = 9.0
JOB_SITE_WORD_BONUS = 3.0
WORD_PAIR_BONUS = 3.0
WORD_SEPARATOR = re.compile(r"[^a-z']+")


def _read_lines(filename: str) -> list[str]:
    lines = Path(__file__).with_name(filename).read_text().splitlines()
    return [line for line in lines if line and not line.startswith("#")]


def _read_words(filename: str) -> list[str]:
    return " ".join(_read_lines(filename)).split()


def _compute_prefix_bonuses(word_bonuses: dict[str, float]) -> dict[str, float]:
    """Give each prefix its share of a word's bonus, so that a partial word stays in the beam."""
    prefix_bonuses: dict[str, float] = {}
    for word, bonus in word_bonuses.items():
        for length in range(1, len(word) + 1):
            prefix = word[:length]
            prefix_bonuses[prefix] = max(prefix_bonuses.get(prefix, 0), bonus * length / len(word))
    return prefix_bonuses


WORD_BONUSES = {
    **dict.fromkeys(_read_words("job_site_words.txt"), JOB_SITE_WORD_BONUS),
    **dict.fromkeys(_read_words("trade_words.txt"), TRADE_WORD_BONUS),
}
PREFIX_BONUSES = _compute_prefix_bonuses(WORD_BONUSES)
WORD_PAIRS = {tuple(line.split()) for line in _read_lines("job_site_word_pairs.txt")}


def compute_vocabulary_bonus(text: str, *, is_complete: bool) -> float:
    """Unless `is_complete`, the last word of `text` counts as the prefix of a longer one."""
    words = WORD_SEPARATOR.split(text.lower())
    prefix_bonus = 0 if is_complete else PREFIX_BONUSES.get(words.pop(), 0)
    # A word counts once, because a bonus for each repetition would reward a decoding loop.
    word_bonus = sum(WORD_BONUSES[word] for word in WORD_BONUSES.keys() & words)
    pair_bonus = WORD_PAIR_BONUS * len(WORD_PAIRS.intersection(pairwise(words)))
    return prefix_bonus + word_bonus + pair_bonus
