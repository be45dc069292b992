"""Parsing of location texts, in time linear in their length and without the gazetteer."""

import re

from sidelight.geocoding.locations import Address, Intersection, Location, Route, Site, Stretch
from sidelight.geocoding.normalize import STREET_TYPES, Tokens, fold_text, tokenize_name

BETWEEN_PATTERN = re.compile(r"\b(?:BETWEEN|BETW|BTWN|BTW|BET|B/W|FROM)\b")
STRETCH_SEPARATOR_PATTERN = re.compile(r"\b(?:AND|TO)\b")
INTERSECTION_PREFIX_PATTERN = re.compile(r"^(?:THE )?(?:CORNER|INTERSECTION) OF ")
INTERSECTION_SEPARATOR_PATTERN = re.compile(r"\b(?:AND|AT)\b|[@+/]")
# The number may carry a letter or a half: "12A", "12 1/2".
HOUSE_NUMBER_PATTERN = re.compile(r"(\d{1,6}(?: ?- ?\d{1,5})?)(?:-?[A-Z]| 1/2)? (?=.)")


def parse_stretch(text: str) -> Stretch | None:
    *street_parts, cross_text = BETWEEN_PATTERN.split(text)
    cross_names = STRETCH_SEPARATOR_PATTERN.split(cross_text, maxsplit=1)
    if not street_parts or len(cross_names) < 2:
        return None
    from_street, to_street = map(tokenize_name, cross_names)
    return Stretch(
        tokenize_name(street_parts[-1]), complete_street_type(from_street, to_street), to_street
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
    return Address(match[1].replace(" ", ""), tokenize_name(text[match.end() :]))


def parse_intersection(text: str) -> Intersection | None:
    names = INTERSECTION_SEPARATOR_PATTERN.split(INTERSECTION_PREFIX_PATTERN.sub("", text))
    return Intersection(*map(tokenize_name, names)) if len(names) == 2 else None


def split_items(text: str) -> list[str]:
    """Split a list at its commas, except those inside the name of a park or facility."""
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


def parse_item(item: str) -> list[Location | None]:
    name, colon, facility_name = item.partition(":")
    if colon:
        facility_name = facility_name.strip()
        return [Site(name.strip(), facility_name), parse_address(facility_name)]
    return [parse_address(item), parse_intersection(item.partition(",")[0])]


def parse_locations(text: str) -> list[Location]:
    """Return the readings of `text`, in the order in which to try them.

    All stretches form one route, which comes first: the parks and addresses listed with a route
    are its start and finish.
    """
    items = [item for item in dict.fromkeys(split_items(" ".join(fold_text(text).split()))) if item]
    stretches = tuple(filter(None, map(parse_stretch, items)))
    locations: list[Location] = [Route(stretches)] if stretches else []
    locations.extend(location for item in items for location in parse_item(item) if location)
    # A later item without a colon is a unit or a neighborhood, which a park may be named after.
    if items and ":" not in items[0]:
        locations.append(Site(items[0]))
    return locations
