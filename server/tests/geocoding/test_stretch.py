import pytest

from sidelight.boroughs import Borough
from tests.geocoding.builders import create_street, geocode, get_paths, get_position

MAIN_STREET = create_street("MAIN ST", (0, 0), (100, 0), (200, 0))
FRANKLIN_AVENUE = create_street("FRANKLIN AVE", (0, 0), (0, 100))
OAK_AVENUE = create_street("OAK AVE", (200, 0), (200, 100))
BLOCK = (MAIN_STREET, FRANKLIN_AVENUE, OAK_AVENUE)
BLOCK_TEXT = "MAIN STREET between FRANKLIN AVENUE and OAK AVENUE"


def test_stretch_has_its_midpoint_simplified_path_and_name():
    result = geocode(BLOCK_TEXT, *BLOCK)

    assert (result.precision, result.street_name) == ("street", "Main St")
    assert get_position(result) == (100, 0)
    assert get_paths(result) == [[(0, 0), (200, 0)]]


def test_coordinates_have_five_decimals():
    assert geocode(BLOCK_TEXT, *BLOCK).paths == [[(-73.98, 40.75), (-73.97763, 40.75)]]


@pytest.mark.parametrize(
    ("ends", "expected_bearing_deg"), [("5 Ave and 6 Ave", 299.1), ("6 Ave and 5 Ave", 119.1)]
)
def test_bearing_is_from_true_north_in_the_order_of_the_text(ends, expected_bearing_deg):
    result = geocode(
        f"W 44 St between {ends}",
        create_street("W 44 ST", (0, 0), (-262.1, 145.9)),
        create_street("5 AVE", (0, 0), (40, 70)),
        create_street("AVE OF THE AMERICAS", (-262.1, 145.9), (-220, 215)),
    )

    assert result.bearing_deg == expected_bearing_deg


def test_bearing_is_that_of_the_street_at_the_point():
    street = create_street("MAIN ST", (0, 0), (0, -400), (200, -400), (200, 0))

    result = geocode(BLOCK_TEXT, street, FRANKLIN_AVENUE, OAK_AVENUE)

    assert (get_position(result), result.bearing_deg) == ((100, -400), 90)


def test_bearing_ignores_an_offset_corner_at_the_point():
    result = geocode(
        BLOCK_TEXT,
        create_street("MAIN ST", (0, 0), (100, 0)),
        create_street("ELM AVE", (100, 0), (100, 20)),
        create_street("MAIN ST", (100, 20), (200, 20)),
        FRANKLIN_AVENUE,
        create_street("OAK AVE", (200, 20), (200, 100)),
    )

    assert (len(result.paths), result.bearing_deg) == (1, 90)


@pytest.mark.parametrize(
    "text",
    [
        "Main between Franklin and Oak",
        "Main St (south side) between Franklin Ave and Oak Ave (curb lane)",
        "MAIN STREET between FRANKKLIN AVENUE and OAK AVENUE",
        "MAINE STREET between FRANKLIN AVENUE and OAK AVENUE",
        "MAIN STREET between FRANKLIN AVENUE and OAK STREET",
        "Elm Plaza: Elm Plaza MAIN STREET between FRANKLIN AVENUE and OAK AVENUE",
        "151 MAIN STREET between FRANKLIN AVENUE and OAK AVENUE",
        f"{BLOCK_TEXT}, New York, NY",
    ],
)
def test_inexact_text_is_traced(text):
    assert get_paths(geocode(text, *BLOCK)) == [[(0, 0), (200, 0)]]


@pytest.mark.parametrize(
    "text",
    [
        "MAIN STREET between ELM AVENUE and PINE AVENUE",
        "ELM STREET between FRANKLIN AVENUE and OAK AVENUE",
        "between FRANKLIN AVENUE and OAK AVENUE",
        "MAIN STREET between DEAD END and DEAD END",
        "MAIN STREET",
    ],
)
def test_text_without_a_known_corner_is_not_found(text):
    assert geocode(text, *BLOCK) is None


def test_stretch_of_another_borough_is_not_found():
    assert geocode(BLOCK_TEXT, *BLOCK, borough=Borough.QUEENS) is None


def test_one_known_end_gives_its_corner_without_a_path():
    result = geocode("MAIN STREET between ELM AVENUE and OAK AVENUE", *BLOCK)

    assert (result.precision, get_position(result)) == ("intersection", (200, 0))
    assert (result.paths, result.bearing_deg) == ([], None)


def test_numbered_street_is_never_taken_for_a_misspelling():
    streets = [
        create_street("121 ST", (0, 0), (0, 100)),
        create_street("122 ST", (200, 0), (200, 100)),
    ]

    assert geocode("Main St between 1211 St and 1222 St", MAIN_STREET, *streets) is None


def test_manhattan_street_continues_from_east_to_west():
    result = geocode(
        "EAST 9 STREET between OAK AVENUE and FRANKLIN AVENUE",
        create_street("W 9 ST", (0, 0), (100, 0)),
        create_street("E 9 ST", (100, 0), (200, 0)),
        FRANKLIN_AVENUE,
        OAK_AVENUE,
    )

    assert get_paths(result) == [[(200, 0), (0, 0)]]


def test_brooklyn_east_street_is_not_the_west_street():
    result = geocode(
        "KINGS HIGHWAY between EAST 7 STREET and EAST 8 STREET",
        create_street("KINGS HWY", (0, 0), (100, 0), borough=Borough.BROOKLYN),
        create_street("W 7 ST", (0, 0), (0, 100), borough=Borough.BROOKLYN),
        create_street("W 8 ST", (100, 0), (100, 100), borough=Borough.BROOKLYN),
        create_street("E 7 ST", (900, 500), (900, 600), borough=Borough.BROOKLYN),
        borough=Borough.BROOKLYN,
    )

    assert result is None


def test_street_continues_under_another_name_with_its_code():
    result = geocode(
        BLOCK_TEXT,
        create_street("MAIN ST", (0, 0), (100, 0), b5sc="1"),
        create_street("HERO BLVD", (100, 0), (200, 0), b5sc="1"),
        FRANKLIN_AVENUE,
        OAK_AVENUE,
    )

    assert get_paths(result) == [[(0, 0), (200, 0)]]


def test_cross_street_may_belong_to_the_adjacent_borough():
    oak_avenue = create_street("OAK AVE", (200, 0), (200, 100), borough=Borough.BRONX)

    result = geocode(BLOCK_TEXT, MAIN_STREET, FRANKLIN_AVENUE, oak_avenue)

    assert get_paths(result) == [[(0, 0), (200, 0)]]


@pytest.mark.parametrize(
    ("end_name", "expected_end"),
    [("DEAD END", (200, 0)), ("East River Shoreline", (200, 0)), ("BEND", (100, 0))],
)
def test_stretch_to_an_unnamed_end(end_name, expected_end):
    result = geocode(f"Main St between Franklin Ave and {end_name}", MAIN_STREET, FRANKLIN_AVENUE)

    assert get_paths(result) == [[(0, 0), expected_end]]


def test_distant_dead_end_is_not_traced():
    street = create_street("MAIN ST", (0, 0), (3000, 0))

    assert geocode("Main St between Franklin Ave and DEAD END", street, FRANKLIN_AVENUE).paths == []


def test_of_two_crossings_the_nearer_ends_the_stretch():
    result = geocode(
        BLOCK_TEXT,
        create_street("MAIN ST", (0, 0), (200, 0), (900, 0)),
        FRANKLIN_AVENUE,
        create_street("OAK AVE", (200, 0), (500, 300), (900, 0)),
    )

    assert get_paths(result) == [[(0, 0), (200, 0)]]


def test_crescent_runs_between_two_corners_with_one_street():
    crescent = create_street("ELM CRES", (0, 0), (100, 80), (200, 0))

    result = geocode("Elm Crescent between Main St and Main St", crescent, MAIN_STREET)

    assert get_paths(result) == [[(0, 0), (100, 80), (200, 0)]]


def test_gap_in_the_street_is_not_drawn():
    result = geocode(
        BLOCK_TEXT,
        create_street("MAIN ST", (0, 0), (80, 0)),
        create_street("MAIN ST", (160, 0), (200, 0)),
        FRANKLIN_AVENUE,
        OAK_AVENUE,
    )

    assert get_paths(result) == [[(0, 0), (80, 0)], [(160, 0), (200, 0)]]
    assert get_position(result) == (40, 0)
