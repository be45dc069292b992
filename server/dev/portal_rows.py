"""Builds rows in the shape of the portal's datasets."""

from collections.abc import Sequence

from sidelight.boroughs import Borough
from sidelight.gazetteer.datasets import BOROUGHS_BY_CODE, Row
from sidelight.geometry import Point

NUMERIC_BOROUGH_CODES = {value: code for code, value in BOROUGHS_BY_CODE.items() if code.isdigit()}
LETTER_BOROUGH_CODES = {value: code for code, value in BOROUGHS_BY_CODE.items() if code.isalpha()}
# About 20 metres.
SQUARE_RADIUS_DEG = 0.0002


def create_square(center: Point) -> Row:
    lon, lat = center
    corners = [(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)]
    ring = [[lon + x * SQUARE_RADIUS_DEG, lat + y * SQUARE_RADIUS_DEG] for x, y in corners]
    return {"type": "MultiPolygon", "coordinates": [[ring]]}


def create_centerline_row(
    borough: Borough, name: str, points: Sequence[Point], **columns: str
) -> Row:
    return {
        "the_geom": {"type": "MultiLineString", "coordinates": [[list(each) for each in points]]},
        "boroughcode": NUMERIC_BOROUGH_CODES[borough],
        "full_street_name": name,
        "b5sc": name,
        "rw_type": "1",
        **columns,
    }


def create_park_feature_row(borough: Borough, park_id: str, center: Point, **columns: str) -> Row:
    """Build a row of Parks Properties, Parks Permit Areas or Athletic Facilities."""
    return {
        "multipolygon": create_square(center),
        "borough": LETTER_BOROUGH_CODES[borough],
        "gispropnum": park_id,
        **columns,
    }


def create_plaza_row(borough: Borough, name: str, center: Point) -> Row:
    return {
        "the_geom": create_square(center),
        "borocode": NUMERIC_BOROUGH_CODES[borough],
        "plazaname": name,
    }
