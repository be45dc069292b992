"""Resolves a house number by interpolation within the centerline's address ranges."""

from collections.abc import Iterator

from rapidfuzz import fuzz

from sidelight.boroughs import Borough, find_zip_code_borough
from sidelight.gazetteer.records import encode_hyphenated_house_number
from sidelight.geocoding.locations import Address
from sidelight.geocoding.network import AddressRange, Street
from sidelight.geocoding.normalize import DIRECTIONS, STREET_TYPES, Tokens, tokenize_name
from sidelight.geocoding.resolvers.match import Match
from sidelight.geocoding.schemas import Precision
from sidelight.geocoding.street_index import MAX_NAME_TOKEN_COUNT, StreetIndex, Streets
from sidelight.geocoding.street_name_format import format_street_name
from sidelight.geocoding.street_name_forms import create_stem
from sidelight.geometry import Point, compute_distance_m, interpolate_point, unpack_polyline

# A corner building's number may lie just outside the range of its block.
MAX_HOUSE_NUMBER_GAP = 20
# Ranges of one number closer than this are the roadways of a divided street.
SAME_ADDRESS_RADIUS_M = 300
MIN_SIMILARITY = 85


def list_house_numbers(text: str, borough: Borough) -> list[tuple[int, str]]:
    """Return the numbers that `text` may mean, each with its display form, likeliest first."""
    first, _, second = text.partition("-")
    plain = (int(first), first)
    if second:
        hyphenated = (encode_hyphenated_house_number(int(first), int(second)), text)
        # "12-14" may also be one building with two numbers.
        is_span = 0 <= int(second) - int(first) <= MAX_HOUSE_NUMBER_GAP
        if is_span:
            return [hyphenated, plain]
        # Near Brooklyn, the centerline writes Queens numbers without the hyphen.
        return (
            [hyphenated, (int(first + second), text)] if borough is Borough.QUEENS else [hyphenated]
        )
    if borough is Borough.QUEENS and len(first) > 2:
        block, house = first[:-2], first[-2:]
        return [(encode_hyphenated_house_number(int(block), int(house)), f"{block}-{house}"), plain]
    return [plain]


def remove_trailing_words(text: Tokens, index: StreetIndex) -> Tokens:
    """Return the longest prefix of `text` that is a complete street name, else `text` itself."""
    for count in range(min(len(text), MAX_NAME_TOKEN_COUNT), 0, -1):
        name = text[:count]
        if index.is_complete_name(name) or (name == text and index.find_partial(name)):
            # "Broadway Terrace" and "Park Ave South" are not Broadway and Park Ave.
            rest = text[count:]
            is_other_street = rest and (rest[0] in STREET_TYPES or DIRECTIONS.issuperset(rest))
            return text if is_other_street else name
    return text


def is_misspelling(name: Tokens, street: Street) -> bool:
    """No cross street confirms an address, so only the distinctive part of `name` may differ."""
    street_name = tokenize_name(street.name)
    stem, street_stem = create_stem(name), create_stem(street_name)
    return (
        (STREET_TYPES | DIRECTIONS).intersection(name).issubset(street_name)
        and stem[:1] == street_stem[:1]
        and fuzz.ratio(stem, street_stem) >= MIN_SIMILARITY
    )


def iterate_streets(name: Tokens, index: StreetIndex, *, is_lenient: bool) -> Iterator[Streets]:
    if exact := index.find_exact(name):
        yield exact
        yield index.find_renamed(exact)
    elif partial := index.find_partial(name):
        yield partial
    elif is_lenient:
        yield frozenset(each for each in index.find_similar(name) if is_misspelling(name, each))


def find_ranges(streets: Streets, number: int, max_gap: int) -> list[tuple[Street, AddressRange]]:
    """Return the ranges within `max_gap` of `number`, nearest first, its own side first."""
    candidates = [
        (street, each)
        for street in streets
        for each in street.find_address_ranges(number - max_gap, number + max_gap)
    ]
    return sorted(
        candidates,
        key=lambda pair: (
            max(pair[1].first_number - number, number - pair[1].last_number, 0),
            (pair[1].first_number - number) % 2,
            pair[0].name,
        ),
    )


def interpolate_number(address_range: AddressRange, number: int) -> Point:
    # Each number occupies the width of one lot, so that none falls exactly on a corner.
    fraction = (number - address_range.first_number + 1) / (
        address_range.last_number - address_range.first_number + 2
    )
    return interpolate_point(unpack_polyline(address_range.polyline), min(max(fraction, 0), 1))


def create_matches(
    ranges: list[tuple[Street, AddressRange]], number: int, number_text: str
) -> list[Match]:
    matches: list[Match] = []
    for street, address_range in ranges:
        point = interpolate_number(address_range, number)
        if all(compute_distance_m(point, each.point) > SAME_ADDRESS_RADIUS_M for each in matches):
            label = f"{number_text} {format_street_name(street.name)}"
            matches.append(Match(point, Precision.ADDRESS, label, address_range.zip_code))
    return matches


def find_postal_matches(
    name: Tokens, number: int, number_text: str, borough: Borough, index: StreetIndex
) -> list[Match]:
    """Marble Hill, for example, is in Manhattan but has Bronx postal addresses."""
    ranges = find_ranges(index.find_across_border(name), number, max_gap=0)
    matches = create_matches(ranges, number, number_text)
    return [each for each in matches if find_zip_code_borough(each.zip_code or "") is borough]


def resolve_address(
    address: Address, borough: Borough, index: StreetIndex, *, is_lenient: bool
) -> list[Match]:
    """With `is_lenient`, accept a misspelled street and a number just outside its ranges."""
    name = remove_trailing_words(address.street, index)
    numbers = list_house_numbers(address.house_number, borough)
    for max_gap in (0, MAX_HOUSE_NUMBER_GAP) if is_lenient else (0,):
        for streets in iterate_streets(name, index, is_lenient=is_lenient):
            for number, number_text in numbers:
                if ranges := find_ranges(streets, number, max_gap):
                    return create_matches(ranges, number, number_text)
    return find_postal_matches(name, *numbers[0], borough, index) if is_lenient else []
