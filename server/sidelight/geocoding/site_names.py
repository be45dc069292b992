"""Tokenization and comparison of the names of parks and facilities."""

import re

from sidelight.geocoding.normalize import Tokens, tokenize_name

MIN_MISSPELLING_SIMILARITY = 92
MIN_VARIANT_WORD_COUNT = 2
FILLER_WORDS = {"THE", "AND", "OF"}
GENERIC_WORDS = {
    "BALLFIELD",
    "BALLFIELDS",
    "CENTER",
    "FIELD",
    "FIELDS",
    "PARK",
    "PLAYGROUND",
    "PLAZA",
    "POOL",
    "RECREATION",
}
NAME_SEPARATOR_PATTERN = re.compile(r"[()/]| - ")


def tokenize_site_name(name: str) -> Tokens:
    return tuple([token for token in tokenize_name(name) if token not in FILLER_WORDS])


def remove_generic_words(name: Tokens) -> Tokens:
    return tuple(token for token in name if token not in GENERIC_WORDS)


def split_name(name: str) -> list[Tokens]:
    """Return "A Park / B Park (PS 1)" as a whole and, after it, each of its alternative names."""
    parts = dict.fromkeys((name, *NAME_SEPARATOR_PATTERN.split(name)))
    return list(filter(None, map(tokenize_site_name, parts)))


def is_variant(name: Tokens, other_name: Tokens, similarity: float) -> bool:
    """Return whether one name misspells the other, or has all of its distinctive words."""
    words, other_words = set(remove_generic_words(name)), set(remove_generic_words(other_name))
    if any(word.isdigit() for word in words ^ other_words):
        return False
    is_nested = words <= other_words or other_words <= words
    return similarity >= MIN_MISSPELLING_SIMILARITY or (
        is_nested and len(words & other_words) >= MIN_VARIANT_WORD_COUNT
    )
