"""Builds small gazetteers. Coordinates are metres east and north of an origin in Midtown."""

from itertools import pairwise

from dev.portal_rows import create_centerline_row
from sidelight.boroughs import Borough
from sidelight.gazetteer.datasets import convert_centerline_row
from sidelight.gazetteer.records import SiteRecord, SiteType
from sidelight.geocoding.geocoder import Geocoder
from sidelight.geometry import METERS_PER_DEGREE_LAT, METERS_PER_DEGREE_LON

ORIGIN_LON, ORIGIN_LAT = -73.98, 40.75


def to_point(x, y):
    return ORIGIN_LON + x / METERS_PER_DEGREE_LON, ORIGIN_LAT + y / METERS_PER_DEGREE_LAT


def to_position(lon, lat):
    """Round to five metres, which hides the rounding of the result's coordinates."""
    x, y = (lon - ORIGIN_LON) * METERS_PER_DEGREE_LON, (lat - ORIGIN_LAT) * METERS_PER_DEGREE_LAT
    return round(x / 5) * 5, round(y / 5) * 5


def get_position(result):
    return to_position(result.lon, result.lat)


def get_paths(result):
    return [[to_position(*point) for point in path] for path in result.paths]


def create_street(name, *positions, borough=Borough.MANHATTAN, **columns):
    """Return one segment between each pair of `positions`."""
    return [
        convert_centerline_row(
            create_centerline_row(borough, name, [to_point(*start), to_point(*end)], **columns)
        )
        for start, end in pairwise(positions)
    ]


def create_site(site_type, name, position, borough=Borough.MANHATTAN, park_id="P1", **fields):
    return [SiteRecord(site_type, borough, *to_point(*position), name, park_id=park_id, **fields)]


def create_park(name, position, **fields):
    return create_site(SiteType.PARK, name, position, **fields)


def create_area(name, position, **fields):
    return create_site(SiteType.PERMIT_AREA, name, position, **fields)


def create_field(sport_code, number, position, **fields):
    return create_site(SiteType.ATHLETIC_FIELD, number, position, sport_code=sport_code, **fields)


def create_geocoder(*record_lists):
    records = [record for records in record_lists for record in records]
    return Geocoder(
        [record for record in records if not isinstance(record, SiteRecord)],
        [record for record in records if isinstance(record, SiteRecord)],
    )


def geocode(text, *record_lists, borough=Borough.MANHATTAN, facility_ids=()):
    return create_geocoder(*record_lists).geocode_text(text, borough, facility_ids)
