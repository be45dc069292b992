"""Expands sample_gazetteer.toml to the portal's rows, and stores their records."""

import tomllib
from collections import defaultdict
from collections.abc import Iterator
from itertools import pairwise
from pathlib import Path
from typing import Any

from sqlalchemy import Connection, Engine, exists, select

from dev.portal_rows import create_centerline_row, create_park_feature_row, create_plaza_row
from sidelight.boroughs import Borough
from sidelight.gazetteer import repository
from sidelight.gazetteer.datasets import CENTERLINE_DATASET, SITE_DATASETS, Dataset, Row
from sidelight.gazetteer.importer import fetch_records
from sidelight.gazetteer.models import StreetSegment
from sidelight.gazetteer.records import RecordT, SiteType
from sidelight.geometry import Point

SAMPLE_PATH = Path(__file__).with_suffix(".toml")
# A cross street without an entry of its own gets one segment of about 80 metres.
CROSS_STREET_LENGTH_DEG = 0.001


def convert_to_point(lat_lon: list[float]) -> Point:
    return lat_lon[1], lat_lon[0]


def iterate_street_rows(borough: Borough, streets: dict[str, list[list[Any]]]) -> Iterator[Row]:
    for name, corners in streets.items():
        for start, end in pairwise(corners):
            numbers = {"l_low_hn": start[3], "l_high_hn": end[3]} if len(start) > 3 else {}
            points = [convert_to_point(start[1:3]), convert_to_point(end[1:3])]
            yield create_centerline_row(borough, name, points, **numbers)
        for cross_name, lat, lon, *_ in corners:
            if cross_name not in streets:
                points = [(lon, lat), (lon + CROSS_STREET_LENGTH_DEG, lat)]
                yield create_centerline_row(borough, cross_name, points)


def iterate_park_rows(borough: Borough, parks: dict[str, Any]) -> Iterator[tuple[SiteType, Row]]:
    for name, park in parks.items():
        features = [(SiteType.PARK, park["point"], {"signname": name})]
        features += [
            (SiteType.PERMIT_AREA, point, {"name": area_name, "propertyname": name})
            for area_name, point in park.get("areas", {}).items()
        ]
        features += [
            (SiteType.ATHLETIC_FIELD, point, {"primary_sport": sport, "field_number": number})
            for sport, fields in park.get("fields", {}).items()
            for number, point in fields.items()
        ]
        for site_type, point, columns in features:
            yield (
                site_type,
                create_park_feature_row(borough, name, convert_to_point(point), **columns),
            )


def create_sample_rows() -> dict[str, list[Row]]:
    """Return the rows of each dataset by its id."""
    sample = tomllib.loads(SAMPLE_PATH.read_text())
    rows: dict[str, list[Row]] = defaultdict(list)
    for borough in Borough:
        rows[CENTERLINE_DATASET.id] += iterate_street_rows(borough, sample["streets"][borough])
        for site_type, row in iterate_park_rows(borough, sample["parks"][borough]):
            rows[SITE_DATASETS[site_type].id].append(row)
        rows[SITE_DATASETS[SiteType.PLAZA].id] += [
            create_plaza_row(borough, name, convert_to_point(point))
            for name, point in sample["plazas"].get(borough, {}).items()
        ]
    return rows


def has_real_gazetteer(connection: Connection) -> bool:
    """A sample street's code is its name, whereas the city's codes are numbers."""
    is_sample_segment = StreetSegment.street_code == StreetSegment.street_name
    has_sample = connection.scalar(select(exists().where(is_sample_segment)))
    has_other = connection.scalar(select(exists().where(~is_sample_segment)))
    return bool(has_other or (repository.get_version(connection) and not has_sample))


def import_sample_gazetteer(engine: Engine) -> None:
    """Store the sample, unless the database has the same sample or a real gazetteer."""
    rows = create_sample_rows()

    def convert_rows(dataset: Dataset[RecordT]) -> list[RecordT]:
        # Unlike a real dataset, the sample may shrink by any amount.
        return fetch_records(dataset, lambda _: rows[dataset.id], stored_count=0)

    segments = convert_rows(CENTERLINE_DATASET)
    sites = [site for dataset in SITE_DATASETS.values() for site in convert_rows(dataset)]
    with engine.begin() as connection:
        if has_real_gazetteer(connection):
            return
        stored_segments = list(repository.iterate_segments(connection))
        if (stored_segments, list(repository.iterate_sites(connection))) != (segments, sites):
            repository.replace_gazetteer(connection, segments, sites)
