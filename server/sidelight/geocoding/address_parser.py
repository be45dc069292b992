"""Separation of a typed address from its unit, borough, state and ZIP code."""

import re
from dataclasses import dataclass

from sidelight.boroughs import Borough, find_zip_code_borough
from sidelight.geocoding.normalize import fold_text

BOROUGHS_BY_NAME = {
    "MANHATTAN": Borough.MANHATTAN,
    "BROOKLYN": Borough.BROOKLYN,
    "BKLYN": Borough.BROOKLYN,
    "BK": Borough.BROOKLYN,
    "QUEENS": Borough.QUEENS,
    "THE BRONX": Borough.BRONX,
    "BRONX": Borough.BRONX,
    "BX": Borough.BRONX,
    "STATEN ISLAND": Borough.STATEN_ISLAND,
    "SI": Borough.STATEN_ISLAND,
}

MAX_SUFFIX_LENGTH = 36
# In "Broadway and Manhattan", the last word is a street.
COUNTRY_PATTERN = re.compile(r"[ ,](?:USA?|UNITED STATES)$")
ZIP_CODE_PATTERN = re.compile(r"[ ,](\d{5})(?:-\d{4})?$")
OTHER_STATE_PATTERN = re.compile(
    r"[ ,](?:NJ|NEW JERSEY|CONNECTICUT)$|,[A-Z ]{3,30}, ?(?!NY)[A-Z]{2}$"
)
CITY_PATTERN = re.compile(r"(?<! AND)[ ,](?:NYC?|NEW YORK(?: CITY)?)$")
BOROUGH_PATTERN = re.compile(rf"(?<! AND)[ ,](?:IN )?({'|'.join(BOROUGHS_BY_NAME)})$")
UNIT_PATTERN = re.compile(
    r"(?:#|\b(?:APT|APARTMENT|UNIT|SUITE|STE|FLOOR|FL|RM)\b)"
    r"(?: ?#? ?(?:[A-Z]{0,2}-?\d[\w-]{0,3}|[A-Z]{1,2})\b)?"
)


@dataclass(frozen=True, slots=True)
class TypedAddress:
    """`boroughs` are those that the text allows; none if it names a location outside the city."""

    text: str
    boroughs: tuple[Borough, ...]
    zip_code: str | None


def remove_suffix(text: str, pattern: re.Pattern[str]) -> tuple[str, re.Match[str] | None]:
    match = pattern.search(text, max(len(text) - MAX_SUFFIX_LENGTH, 0))
    return (text[: match.start()].rstrip(" ,") if match else text), match


def parse_typed_address(typed_text: str) -> TypedAddress:
    text = " ".join(fold_text(typed_text).replace(".", "").replace("\n", ",").split())
    text = UNIT_PATTERN.sub("", text).strip(" ,")
    text, _ = remove_suffix(text, COUNTRY_PATTERN)
    text, zip_match = remove_suffix(text, ZIP_CODE_PATTERN)
    text, other_state_match = remove_suffix(text, OTHER_STATE_PATTERN)
    # Once for the state and once for the city. Neither selects a borough.
    text, _ = remove_suffix(text, CITY_PATTERN)
    text, _ = remove_suffix(text, CITY_PATTERN)
    text, borough_match = remove_suffix(text, BOROUGH_PATTERN)

    boroughs = tuple(Borough)
    if other_state_match:
        boroughs = ()
    elif borough_match:
        boroughs = (BOROUGHS_BY_NAME[borough_match[1]],)
    elif zip_match:
        zip_borough = find_zip_code_borough(zip_match[1])
        boroughs = (zip_borough,) if zip_borough else ()
    return TypedAddress(text, boroughs, zip_match[1] if zip_match else None)
