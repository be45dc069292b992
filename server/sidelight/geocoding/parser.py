"""Parsing of location texts, in time linear in their length and without the gazetteer."""

import re
from collections.abc import Iterator

from sidelight.geocoding.locations import (
    Address,
    Intersection,
    Location,
    OpenStreet,
    Route,
    Site,
    Stretch,
)
from sidelight.geocoding.normalize import STREET_TYPES, Tokens, fold_text, tokenize_name

BETWEEN_PATTERN = re.compile(r"\b(?:BETWEEN|BETW|BTWN|BTW|BET|B/W|FROM)\b")
OPEN_STREET_SUFFIX_PATTERN = re.compile(r" OPEN STREETS?(?: \d{4})?$")
REMARK_PATTERN = re.compile(r"\([^()]*\)")
STRETCH_SEPARATOR_PATTERN = re.compile(r"\b(?:AND|TO)\b")
INTERSECTION_PREFIX_PATTERN = re.compile(r"^(?:THE )?(?:CORNER|INTERSECTION) OF ")
INTERSECTION_SEPARATOR_PATTERN = re.compile(r"\b(?:AND|AT)\b|[@+/]")
# "350", "22-01", "22 01" before a numbered street, "12A", "12 1/2" or "One".
HOUSE_NUMBER_PATTERN = re.compile(
    r"([1-9]\d{0,5}|ONE)(?:(?: ?- ?| (?=\d\d \d))(\d{1,5}))?(?:-?[A-Z]| 1/2)? (?=.)"
)


def is_permit_text(text: str) -> bool:
    """Return whether `text` cannot be a typed address, even if it ends like one: "Lawn #2"."""
    return ":" in text or text.count(" between ") > 1


def parse_stretch(text: str) -> Stretch | None:
    *street_parts, cross_text = BETWEEN_PATTERN.split(REMARK_PATTERN.sub(" ", text))
    if not street_parts:
        return None
    cross_names = STRETCH_SEPARATOR_PATTERN.split(cross_text, maxsplit=1)
    if len(cross_names) < 2:
        return None
    from_street, to_street = map(tokenize_name, cross_names)
    return Stretch(
        tokenize_name(street_parts[-1]),
        complete_street_type(from_street, to_street),
        to_street,
        text.partition(":")[2].strip(),
    )


def complete_street_type(from_street: Tokens, to_street: Tokens) -> Tokens:
    """Read "44th and 79th Street" as "44th Street and 79th Street"."""
    is_shared = (
        from_street
        and from_street[-1].isdigit()
        and len(to_street) > 1
        and to_street[-2].isdigit()
        and to_street[-1] in STREET_TYPES
    )
    return (*from_street, to_street[-1]) if is_shared else from_street


def parse_address(text: str) -> Address | None:
    match = HOUSE_NUMBER_PATTERN.match(text)
    if not match:
        return None
    house_number = "-".join(filter(None, match.groups())).replace("ONE", "1")
    return Address(house_number, tokenize_name(text[match.end() :]))


def parse_intersection(text: str) -> Intersection | None:
    names = INTERSECTION_SEPARATOR_PATTERN.split(INTERSECTION_PREFIX_PATTERN.sub("", text))
    return Intersection(*map(tokenize_name, names)) if len(names) == 2 else None


def split_items(text: str) -> list[str]:
    """Split a list at its commas, except those inside the name of a park or facility."""
    if "," not in text:
        return [text]
    items: list[list[str]] = []
    is_open = has_colon = False
    for piece in text.split(","):
        is_street_item = bool(
            HOUSE_NUMBER_PATTERN.match(piece.strip()) or BETWEEN_PATTERN.search(piece)
        )
        is_continuation = not has_colon if ":" in piece else not is_street_item
        if is_open and is_continuation:
            items[-1].append(piece)
            has_colon = has_colon or ":" in piece
        else:
            items.append([piece])
            has_colon = ":" in piece
        is_open = not is_street_item and not piece.endswith(" ")
    return [",".join(pieces).strip() for pieces in items]


def parse_item(item: str) -> Iterator[Location | None]:
    name, colon, facility_name = item.partition(":")
    if match := OPEN_STREET_SUFFIX_PATTERN.search(name):
        yield OpenStreet(tokenize_name(name[: match.start()]))
    if colon:
        yield Site(name.strip(), facility_name.strip())
        yield parse_address(facility_name.strip())
    else:
        yield parse_address(item)
        yield parse_intersection(item.partition(",")[0])


def parse_locations(text: str) -> Iterator[Location]:
    """Yield the readings of `text`, in the order in which to try them.

    All stretches form one route, which comes first: the parks and addresses listed with a route
    are its start and finish.
    """
    items = [item for item in dict.fromkeys(split_items(" ".join(fold_text(text).split()))) if item]
    if stretches := tuple(filter(None, map(parse_stretch, items))):
        yield Route(stretches)
    for item in items:
        yield from filter(None, parse_item(item))
    # A later item without a colon is a unit or a neighborhood, which a park may be named after.
    if items and ":" not in items[0]:
        yield Site(items[0])
