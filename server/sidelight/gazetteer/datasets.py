"""The portal's datasets, and the conversion of their rows to records."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic

import orjson
import shapely

from sidelight.boroughs import Borough
from sidelight.gazetteer.records import (
    RecordT,
    Roadway,
    SegmentRecord,
    SiteRecord,
    SiteType,
    encode_hyphenated_house_number,
)
from sidelight.geometry import compute_length_m, pack_polyline

Row = dict[str, Any]

BOROUGHS_BY_CODE = {
    "1": Borough.MANHATTAN,
    "2": Borough.BRONX,
    "3": Borough.BROOKLYN,
    "4": Borough.QUEENS,
    "5": Borough.STATEN_ISLAND,
    "M": Borough.MANHATTAN,
    "X": Borough.BRONX,
    "B": Borough.BROOKLYN,
    "Q": Borough.QUEENS,
    "R": Borough.STATEN_ISLAND,
}
ROADWAYS_BY_TYPE = {
    "2": Roadway.HIGHWAY,
    "4": Roadway.HIGHWAY,  # tunnel
    "9": Roadway.HIGHWAY,  # ramp
    "5": Roadway.FOOTPATH,  # boardwalk
    "6": Roadway.FOOTPATH,
    "7": Roadway.FOOTPATH,  # steps
}
FERRY_ROADWAY_TYPE = "14"
HOUSE_NUMBER_PATTERN = re.compile(r"(\d{1,6})(?:-(\d{1,3}))?")


@dataclass(frozen=True)
class Dataset(Generic[RecordT]):
    """A portal table. `convert_row` returns None for a row that the geocoder has no use for."""

    id: str
    name: str
    columns: str
    convert_row: Callable[[Row], RecordT | None]


def parse_house_number(text: str) -> int | None:
    """Parse "350" or "22-001"."""
    match = HOUSE_NUMBER_PATTERN.fullmatch(text)
    if not match:
        return None
    if match[2]:
        return encode_hyphenated_house_number(int(match[1]), int(match[2]))
    return int(match[1])


def convert_centerline_row(row: Row) -> SegmentRecord | None:
    if row["rw_type"] == FERRY_ROADWAY_TYPE:
        return None
    polyline = [(lon, lat) for line in row["the_geom"]["coordinates"] for lon, lat in line]
    if len(polyline) < 2:
        raise ValueError(f"the_geom has {len(polyline)} points; expected at least 2")
    return SegmentRecord(
        borough=BOROUGHS_BY_CODE[row["boroughcode"]],
        street_name=" ".join(row["full_street_name"].split()),
        street_code=row["b5sc"],
        roadway=ROADWAYS_BY_TYPE.get(row["rw_type"], Roadway.STREET),
        polyline=pack_polyline(polyline),
        length_m=compute_length_m(polyline),
        left_low=parse_house_number(row.get("l_low_hn", "")),
        left_high=parse_house_number(row.get("l_high_hn", "")),
        left_zip=row.get("l_zip"),
        right_low=parse_house_number(row.get("r_low_hn", "")),
        right_high=parse_house_number(row.get("r_high_hn", "")),
        right_zip=row.get("r_zip"),
    )


def create_site(site_type: SiteType, borough_code: str, geometry: Row, **names: str) -> SiteRecord:
    """Locate a site in its largest polygon, whose centroid may lie outside it."""
    polygon = max(
        shapely.get_parts(shapely.from_geojson(orjson.dumps(geometry))), key=lambda part: part.area
    )
    point = polygon.centroid if polygon.contains(polygon.centroid) else polygon.point_on_surface()
    return SiteRecord(site_type, BOROUGHS_BY_CODE[borough_code], point.x, point.y, **names)


def convert_park_row(row: Row) -> SiteRecord:
    return create_site(
        SiteType.PARK,
        row["borough"],
        row["multipolygon"],
        name=row["signname"],
        alternative_name=row.get("name311", ""),
        park_id=row["gispropnum"],
    )


def convert_permit_area_row(row: Row) -> SiteRecord:
    return create_site(
        SiteType.PERMIT_AREA,
        row["borough"],
        row["multipolygon"],
        name=row["name"],
        park_id=row["gispropnum"],
        park_name=row.get("propertyname", ""),
        section_name=row.get("subpropertyname", ""),
        facility_id=row.get("cemsid", ""),
    )


def convert_athletic_field_row(row: Row) -> SiteRecord | None:
    if not {"borough", "gispropnum", "primary_sport"} <= row.keys():
        return None
    return create_site(
        SiteType.ATHLETIC_FIELD,
        row["borough"],
        row["multipolygon"],
        name=row.get("field_number", ""),
        park_id=row["gispropnum"],
        sport_code=row["primary_sport"],
    )


def convert_plaza_row(row: Row) -> SiteRecord:
    # A plaza on a borough line lists both: "3,4".
    borough_code = row["borocode"].partition(",")[0]
    return create_site(SiteType.PLAZA, borough_code, row["the_geom"], name=row["plazaname"])


CENTERLINE_DATASET = Dataset(
    "inkn-q76z",
    "Centerline",
    "the_geom,boroughcode,full_street_name,b5sc,rw_type,"
    "l_low_hn,l_high_hn,l_zip,r_low_hn,r_high_hn,r_zip",
    convert_centerline_row,
)
SITE_DATASETS = {
    SiteType.PARK: Dataset(
        "enfh-gkve",
        "Parks Properties",
        "multipolygon,borough,gispropnum,signname,name311",
        convert_park_row,
    ),
    SiteType.PERMIT_AREA: Dataset(
        "c5vm-g2dk",
        "Parks Permit Areas",
        "multipolygon,borough,gispropnum,name,propertyname,subpropertyname,cemsid",
        convert_permit_area_row,
    ),
    SiteType.ATHLETIC_FIELD: Dataset(
        "qnem-b8re",
        "Athletic Facilities",
        "multipolygon,borough,gispropnum,primary_sport,field_number",
        convert_athletic_field_row,
    ),
    SiteType.PLAZA: Dataset(
        "k5k6-6jex", "Pedestrian Plazas", "the_geom,borocode,plazaname", convert_plaza_row
    ),
}
