import pytest
import shapely

from dev.portal_rows import create_centerline_row, create_park_feature_row, create_plaza_row
from sidelight.boroughs import Borough
from sidelight.gazetteer.datasets import (
    convert_centerline_row,
    convert_park_row,
    convert_plaza_row,
    parse_house_number,
)
from sidelight.geometry import unpack_polyline

POINTS = [(-73.98, 40.75), (-73.98, 40.751), (-73.98, 40.752)]


def test_parts_of_a_segment_are_joined():
    row = create_centerline_row(Borough.QUEENS, "E  44 ST", POINTS)
    row["the_geom"]["coordinates"] = [POINTS[:2], POINTS[1:]]

    segment = convert_centerline_row(row)

    assert list(dict.fromkeys(unpack_polyline(segment.polyline))) == POINTS
    assert (segment.street_name, round(segment.length_m)) == ("E 44 ST", 222)


def test_ferry_route_is_skipped():
    row = create_centerline_row(Borough.MANHATTAN, "FERRY RTE", POINTS, rw_type="14")

    assert convert_centerline_row(row) is None


def test_hyphenated_numbers_are_in_street_order_and_distinct_from_plain_ones():
    numbers = [
        parse_house_number(text) for text in ("22001", "9-099", "22-001", "22-099", "23-000")
    ]

    assert numbers == sorted(set(numbers))


def test_point_of_a_concave_park_is_inside_it():
    ring = [[0, 0], [9, 0], [9, 9], [8, 9], [8, 1], [1, 1], [1, 9], [0, 9], [0, 0]]
    row = create_park_feature_row(Borough.BRONX, "X1", (0, 0), signname="Elm Park")
    row["multipolygon"]["coordinates"] = [[ring]]

    assert shapely.Polygon(ring).contains(shapely.Point(convert_park_row(row).point))


def test_plaza_on_a_borough_line_takes_the_first_borough():
    row = create_plaza_row(Borough.QUEENS, "Myrtle Plaza", POINTS[0]) | {"borocode": "3,4"}

    plaza = convert_plaza_row(row)

    assert (plaza.borough, plaza.point) == (Borough.BROOKLYN, pytest.approx(POINTS[0]))
