"""Street names as the app shows them."""

import re
from functools import cache

LOWER_CASE_WORDS = {"OF", "THE", "AND"}
ACRONYMS = {"FDR", "JFK", "RFK", "LGA"}
DISPLAY_WORDS = {"BCH": "Beach", "BRG": "Bridge", "CONC": "Concourse", "HL": "Hill", "PLZ": "Plaza"}
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd"}
MC_PREFIX_PATTERN = re.compile(r"\bMc ?(\w)")


def format_ordinal(number: int) -> str:
    is_teen = number % 100 in (11, 12, 13)
    return f"{number}{'th' if is_teen else ORDINAL_SUFFIXES.get(number % 10, 'th')}"


def format_word(word: str) -> str:
    if word.isdecimal():
        return format_ordinal(int(word))
    if word in LOWER_CASE_WORDS:
        return word.lower()
    return word if word in ACRONYMS else DISPLAY_WORDS.get(word, word.title())


@cache
def format_street_name(name: str) -> str:
    """Turn a centerline name such as "E 44 ST" into "E 44th St"."""
    text = " ".join(map(format_word, name.replace(" 1/2", "½").split()))
    text = MC_PREFIX_PATTERN.sub(lambda match: f"Mc{match[1].upper()}", text)
    return text[:1].upper() + text[1:]
