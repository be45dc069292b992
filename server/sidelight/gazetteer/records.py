"""The records that an import stores and the geocoder indexes."""

from enum import StrEnum
from typing import NamedTuple, TypeVar

from sidelight.boroughs import Borough
from sidelight.geometry import Point

HYPHENATED_HOUSE_NUMBER_OFFSET = 1_000_000


class Roadway(StrEnum):
    STREET = "street"
    HIGHWAY = "highway"
    FOOTPATH = "footpath"


class SegmentRecord(NamedTuple):
    """A street centerline between two adjacent nodes. House numbers rise along `polyline`."""

    borough: Borough
    street_name: str
    street_code: str
    roadway: Roadway
    polyline: bytes
    length_m: float
    left_low: int | None
    left_high: int | None
    left_zip: str | None
    right_low: int | None
    right_high: int | None
    right_zip: str | None


class SiteType(StrEnum):
    PARK = "park"
    PERMIT_AREA = "permit_area"
    ATHLETIC_FIELD = "athletic_field"
    PLAZA = "plaza"


class SiteRecord(NamedTuple):
    """A polygon feature, reduced to one point inside it."""

    type: SiteType
    borough: Borough
    lon: float
    lat: float
    name: str
    alternative_name: str = ""
    park_id: str = ""
    park_name: str = ""
    section_name: str = ""
    facility_id: str = ""
    sport_code: str = ""

    @property
    def point(self) -> Point:
        return self.lon, self.lat


RecordT = TypeVar("RecordT", SegmentRecord, SiteRecord)


def encode_hyphenated_house_number(block: int, house: int) -> int:
    """Map a Queens number such as 22-01 to an integer above all plain numbers, in street order."""
    return HYPHENATED_HOUSE_NUMBER_OFFSET + block * 1000 + house
