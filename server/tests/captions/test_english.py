import pytest

from captions.speech.english import format_caption
from captions.speech.vocabulary import (
    JOB_SITE_WORD_BONUS,
    TRADE_WORD_BONUS,
    WORD_BONUSES,
    WORD_PAIR_BONUS,
    WORD_SEPARATOR,
    compute_vocabulary_bonus,
)


@pytest.mark.parametrize(
    ("text", "expected_bonus"),
    [
        ("The Soffit.", TRADE_WORD_BONUS),
        ("soffit soffit soffit", TRADE_WORD_BONUS),
        ("the ceiling", JOB_SITE_WORD_BONUS),
        ("drip edge", WORD_PAIR_BONUS),
        ("the sof", 0),
    ],
)
def test_complete_transcript_gets_the_bonus_of_its_whole_words(text, expected_bonus):
    assert compute_vocabulary_bonus(text, is_complete=True) == expected_bonus


def test_partial_trade_word_gets_its_share_of_the_bonus():
    assert compute_vocabulary_bonus("the sof", is_complete=False) == TRADE_WORD_BONUS / 2


def test_every_listed_word_can_match_a_lowercase_transcript():
    assert [word for word in WORD_BONUSES if WORD_SEPARATOR.search(word)] == []


@pytest.mark.parametrize(
    ("text", "expected_caption"),
    [
        (" Water-stain, on ceiling,", "water stain on ceiling"),
        (" A leak at panel B-4.", "a leak at panel B-4"),
        (" I paid 1,200.", "I paid 1,200"),
        (" PVC pipe.", "PVC pipe"),
        (" . ", ""),
    ],
)
def test_one_phrase_becomes_a_plain_label(text, expected_caption):
    assert format_caption(text) == expected_caption


def test_several_sentences_keep_their_punctuation():
    assert format_caption(" Roof leaks.  Call Sam, today,") == "Roof leaks. Call Sam, today."
