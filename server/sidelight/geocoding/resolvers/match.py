"""What the resolvers of point locations return."""

from typing import NamedTuple

from sidelight.geocoding.schemas import Precision
from sidelight.geometry import Point


class Match(NamedTuple):
    """One reading of a location. A location with several matches is ambiguous."""

    point: Point
    precision: Precision
    label: str
    zip_code: str | None = None


def filter_by_zip_code(matches: list[Match], zip_code: str | None) -> list[Match]:
    """Keep all matches if none has `zip_code`: a large building has a ZIP code of its own."""
    return [match for match in matches if zip_code and match.zip_code == zip_code] or matches
