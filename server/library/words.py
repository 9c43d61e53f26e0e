"""Text normalization for search. tools/domain/searchText.js holds the same rules for the app."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass

WORD_PATTERN = re.compile(r"[^\W_]+")
LETTER_OR_DIGIT_RUN_PATTERN = re.compile(r"[0-9]+|[^0-9]+")
LIGATURES = str.maketrans({"œ": "oe", "æ": "ae", "ß": "ss"})
MAX_WORD_LENGTH = 64
MIN_INFLECTED_WORD_LENGTH = 3

# Singular and plural endings in English, Spanish and French.
NUMBER_SUFFIX_PAIRS = [
    ("", "s"),
    ("", "es"),
    ("y", "ies"),
    ("f", "ves"),
    ("fe", "ves"),
    ("foot", "feet"),
    ("z", "ces"),
    ("u", "ux"),
    ("al", "aux"),
    ("ail", "aux"),
]


@dataclass(frozen=True)
class SearchTerm:
    """Matches a word that starts with one of `prefixes` or equals one of `inflections`."""

    prefixes: frozenset[str]
    inflections: frozenset[str]

    def matches_word(self, word: str) -> bool:
        return word in self.inflections or word.startswith(tuple(self.prefixes))


def list_index_words(texts: Iterable[str | None]) -> set[str]:
    """Return the words by which `texts` are found. "PANEL-4" and "panel4" give all three forms."""
    words: set[str] = set()
    for token in " ".join(filter(None, texts)).split():
        parts = _split_words(token)
        joined_parts = "".join(parts)
        words.update(parts, [joined_parts], LETTER_OR_DIGIT_RUN_PATTERN.findall(joined_parts))
    return {word[:MAX_WORD_LENGTH] for word in words if word}


def parse_search_terms(search: str) -> list[SearchTerm]:
    """Return a term for each word. Both terms of "re-roof" also match "reroof"."""
    terms = []
    for token in search.split():
        parts = _split_words(token)
        for part in parts:
            prefixes = frozenset(word[:MAX_WORD_LENGTH] for word in (part, "".join(parts)))
            terms.append(SearchTerm(prefixes, _list_inflections(part)))
    return list(dict.fromkeys(terms))


def _split_words(text: str) -> list[str]:
    characters = unicodedata.normalize("NFKD", text).lower().translate(LIGATURES)
    base_characters = (char for char in characters if unicodedata.category(char)[0] != "M")
    return WORD_PATTERN.findall("".join(base_characters))


def _list_inflections(word: str) -> frozenset[str]:
    """Return the other-number forms of `word` that a prefix match would miss."""
    forms = (
        word.removesuffix(suffix) + other_suffix
        for pair in NUMBER_SUFFIX_PAIRS
        for suffix, other_suffix in (pair, pair[::-1])
        if word.endswith(suffix)
    )
    return frozenset(
        form
        for form in forms
        if min(len(word), len(form)) >= MIN_INFLECTED_WORD_LENGTH and not form.startswith(word)
    )
