"""Construction of results, rounded so that a phone can cache thousands of them."""

from collections.abc import Sequence

from sidelight.boroughs import Borough
from sidelight.geocoding.resolvers.match import Match
from sidelight.geocoding.schemas import AddressCandidate, GeocodeResult, Precision
from sidelight.geometry import Point, Polyline

# About one metre.
COORDINATE_DECIMALS = 5


def round_point(point: Point) -> Point:
    return round(point[0], COORDINATE_DECIMALS), round(point[1], COORDINATE_DECIMALS)


def create_candidate(borough: Borough, match: Match) -> AddressCandidate:
    lon, lat = round_point(match.point)
    label = f"{match.label}, {borough.display_name} {match.zip_code or ''}".rstrip()
    return AddressCandidate(label=label, borough=borough, lat=lat, lon=lon)


def create_result(
    point: Point,
    precision: Precision,
    *,
    paths: Sequence[Polyline] = (),
    bearing_deg: float | None = None,
    street_name: str | None = None,
) -> GeocodeResult:
    lon, lat = round_point(point)
    return GeocodeResult(
        lat=lat,
        lon=lon,
        precision=precision,
        paths=[list(map(round_point, path)) for path in paths],
        bearing_deg=None if bearing_deg is None else round(bearing_deg, 1) % 360,
        street_name=street_name,
    )
