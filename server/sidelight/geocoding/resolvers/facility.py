"""Resolves a lawn, court or field within a park."""

import re
from collections.abc import Collection
from typing import NamedTuple

from sidelight.gazetteer.records import SiteRecord
from sidelight.geocoding.normalize import Tokens
from sidelight.geocoding.site_index import Park
from sidelight.geocoding.site_names import remove_generic_words, tokenize_site_name
from sidelight.geocoding.street_index import StreetIndex
from sidelight.geocoding.tracing import collect_nodes
from sidelight.geocoding.work_budget import charge_work
from sidelight.geometry import Point, cluster_points, compute_distance_m

# The values of `primary_sport` of the fields that a sport is played on, likeliest first.
SPORT_CODES = {
    "BASEBALL": ("BSB", "SFB"),
    "SOFTBALL": ("SFB", "BSB"),
    "SOCCER": ("SCR", "FTB"),
    "FOOTBALL": ("FTB", "SCR"),
    "BASKETBALL": ("BKB",),
    "BOCCE": ("BOC",),
    "CRICKET": ("CRK",),
    "HANDBALL": ("HDB",),
    "HOCKEY": ("HKY",),
    "NETBALL": ("NTB",),
    "PICKLEBALL": ("PKB",),
    "PLAY AREA": ("MPPA",),
    "RUGBY": ("RBY",),
    "TENNIS": ("TNS",),
    "TRACK": ("TRK",),
    "VOLLEYBALL": ("VLB",),
}
FIELD_PATTERN = re.compile(rf"({'|'.join(SPORT_CODES)}) ?- ?(\d+ ?[A-Z]?)\b")
# Fields within this distance of each other count as one location.
FIELD_GROUP_RADIUS_M = 250
MAX_SECTION_DISTANCE_M = 400


class FieldName(NamedTuple):
    """The parts of a name such as "North Meadow-Baseball-05"."""

    section_name: str
    sport_codes: tuple[str, ...]
    number: str


def normalize_field_number(number: str) -> str:
    return number.replace(" ", "").lstrip("0")


def parse_field_name(facility_name: str) -> FieldName | None:
    match = FIELD_PATTERN.search(facility_name)
    if not match:
        return None
    section_name = facility_name[: match.start()].partition("-")[0]
    return FieldName(section_name, SPORT_CODES[match[1]], normalize_field_number(match[2]))


def find_areas_with_words(parks: list[Park], name: Tokens) -> list[SiteRecord]:
    return [
        area
        for park in parks
        for area_name, area in park.areas_by_name.items()
        if name and name[0] in area_name and set(name).issubset(area_name)
    ]


def find_section_points(
    parks: list[Park], section_name: str, index: StreetIndex
) -> Collection[Point]:
    """Locate a section by the numbered street, or else the permit areas, named like it."""
    name = remove_generic_words(tokenize_site_name(section_name))
    if not name:
        return []
    if name[0].isdigit():
        return collect_nodes(index.find_partial(name[-2:]))
    return [area.point for area in find_areas_with_words(parks, name)]


def find_nearest_field(fields: list[SiteRecord], points: Collection[Point]) -> SiteRecord | None:
    if not points:
        return None
    charge_work(len(fields) * len(points) / 2)
    distances_m = {
        each: min(compute_distance_m(each.point, point) for point in points) for each in fields
    }
    nearest = min(distances_m, key=distances_m.__getitem__, default=None)
    return nearest if nearest and distances_m[nearest] <= MAX_SECTION_DISTANCE_M else None


def find_athletic_field(
    parks: list[Park], name: FieldName, index: StreetIndex
) -> SiteRecord | None:
    """Large parks number the fields of each section from 1, so a number may be ambiguous."""
    fields = [
        each
        for code in name.sport_codes
        for park in parks
        for each in park.fields_by_sport.get(code, ())
    ]
    numbered = [each for each in fields if normalize_field_number(each.name) == name.number]
    points = find_section_points(parks, name.section_name, index)
    if nearest := find_nearest_field(numbered, points) or find_nearest_field(fields, points):
        return nearest

    candidates = numbered or fields
    if not name.section_name:
        candidates = [each for each in candidates if each.sport_code == candidates[0].sport_code]
    groups = cluster_points((each.point for each in candidates), FIELD_GROUP_RADIUS_M)
    return candidates[0] if len(groups) == 1 else None


def resolve_facility(parks: list[Park], facility_name: str, index: StreetIndex) -> list[SiteRecord]:
    """`parks` have one name. A long park may be several properties."""
    name = tokenize_site_name(facility_name)
    if areas := [park.areas_by_name[name] for park in parks if name in park.areas_by_name]:
        return areas
    field_name = parse_field_name(facility_name)
    athletic_field = field_name and find_athletic_field(parks, field_name, index)
    return [athletic_field] if athletic_field else []


def resolve_partial_area_name(parks: list[Park], facility_name: str) -> list[SiteRecord]:
    """Resolve "Unisphere" to "Unisphere Plaza", unless distant areas also have the word."""
    areas = find_areas_with_words(parks, tokenize_site_name(facility_name))
    groups = cluster_points((area.point for area in areas), MAX_SECTION_DISTANCE_M)
    return areas[:1] if len(groups) == 1 else []
