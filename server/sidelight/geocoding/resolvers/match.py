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
