import pytest

from sidelight.boroughs import Borough
from sidelight.gazetteer.records import SiteType
from tests.geocoding.builders import (
    create_area,
    create_field,
    create_park,
    create_site,
    create_street,
    geocode,
    get_position,
)

PARK = create_park("Roy Wilkins Park", (0, 0))
LAWN = create_area("Monument Lawn", (100, 0), facility_id="7")


def test_permit_area_by_name():
    result = geocode("Roy Wilkins Park: Monument Lawn", PARK, LAWN)

    assert (result.precision, get_position(result)) == ("facility", (100, 0))


@pytest.mark.parametrize(("facility_name", "expected"), [("Monument", (100, 0)), ("Lawn", (0, 0))])
def test_part_of_an_area_name_is_used_if_unambiguous(facility_name, expected):
    other_lawn = create_area("North Lawn", (0, 900))

    result = geocode(f"Roy Wilkins Park: {facility_name}", PARK, LAWN, other_lawn)

    assert get_position(result) == expected


def test_unknown_facility_falls_back_to_the_park():
    result = geocode("Roy Wilkins Park: Gazebo", PARK, LAWN)

    assert (result.precision, get_position(result)) == ("park", (0, 0))


@pytest.mark.parametrize("text", ["Renamed Park: Monument Lawn", "Roy Wilkins Park: Renamed Lawn"])
def test_facility_id_finds_the_area_when_one_name_agrees(text):
    assert get_position(geocode(text, PARK, LAWN, facility_ids=["0", "7"])) == (100, 0)


def test_facility_id_is_ignored_when_no_name_agrees():
    assert geocode("Other Park: Gazebo", PARK, LAWN, facility_ids=["7"]) is None


@pytest.mark.parametrize(
    "name",
    [
        "Roy Wilkins Park  (BOOKED BY QUEENS)",
        "Maurice Park / Roy Wilkins Park",
        "Roy Wilkins Recreation Center",
        "Roy Wilkins Park and Orchard Beach",
        "Roy B. Wilkins Park",
        "Roy Wilkens Park",
    ],
)
def test_variant_of_the_park_name(name):
    assert get_position(geocode(f"{name}: Gazebo", PARK)) == (0, 0)


def test_area_name_confirms_a_shortened_park_name():
    assert get_position(geocode("Wilkins Park: Monument Lawn", PARK, LAWN)) == (100, 0)


@pytest.mark.parametrize(
    ("text", "park_name"),
    [
        ("Ella Fitzgerald Playground: Lawn", "Maurice Fitzgerald Playground"),
        ("Playground 115 Uptown: Lawn", "Playground 116 Uptown"),
        ("Astoria", "Astoria Park"),
        ("10 Elm St, Astoria Park", "Astoria Park"),
    ],
)
def test_name_of_something_else_is_not_found(text, park_name):
    assert geocode(text, create_park(park_name, (0, 0))) is None


def test_distant_parks_of_one_name_are_ambiguous():
    other_park = create_park("Roy Wilkins Park", (5000, 0), park_id="P2")

    assert geocode("Roy Wilkins Park: Gazebo", PARK, other_park) is None


def test_facility_selects_among_parks_of_one_name():
    other_park = create_park("Roy Wilkins Park", (5000, 0), park_id="P2")
    field = create_field("SCR", "01", (5100, 0), park_id="P2")

    assert get_position(geocode("Roy Wilkins Park: Soccer-01", PARK, other_park, field)) == (
        5100,
        0,
    )


@pytest.mark.parametrize(("facility_name", "is_found"), [("Monument Lawn", True), ("Pond", False)])
def test_park_of_another_borough_needs_its_facility(facility_name, is_found):
    result = geocode(f"Roy Wilkins Park: {facility_name}", PARK, LAWN, borough=Borough.BRONX)

    assert (result is not None) == is_found


def test_athletic_field_by_sport_and_number():
    fields = [
        create_field("SFB", "3", (100, 0)),
        create_field("SFB", "04", (900, 0)),
        create_field("SCR", "03", (0, 900)),
    ]

    assert get_position(geocode("Roy Wilkins Park: Softball-03", PARK, *fields)) == (100, 0)


@pytest.mark.parametrize(
    ("facility_name", "expected_position"),
    [
        ("North Meadow-Baseball-01", (0, 1000)),
        ("72nd St-Baseball-01", (0, -1000)),
        ("Baseball-01", (0, 0)),
    ],
)
def test_section_selects_among_fields_of_one_number(facility_name, expected_position):
    result = geocode(
        f"Roy Wilkins Park: {facility_name}",
        PARK,
        create_area("North Meadow Lawn", (100, 1000)),
        create_street("W 72 ST", (100, -1000), (300, -1000)),
        create_field("BSB", "01", (0, 1000)),
        create_field("BSB", "01", (0, -1000)),
    )

    assert get_position(result) == expected_position


def test_area_name_with_between_is_not_a_stretch():
    result = geocode(
        "Roy Wilkins Park: Plaza St Between 8th and 9th",
        PARK,
        create_area("Plaza St Between 8th and 9th", (100, 0)),
        create_street("PLAZA ST", (5000, 0), (5200, 0)),
        create_street("8 AVE", (5000, 0), (5000, 100)),
        create_street("9 AVE", (5200, 0), (5200, 100)),
    )

    assert get_position(result) == (100, 0)


def test_plaza_is_the_fallback_of_its_untraceable_stretch():
    plaza = create_site(SiteType.PLAZA, "Corona Plaza", (0, 0), park_id="")

    result = geocode("Corona Plaza: Corona Plaza ELM ST between OAK ST and PINE ST", plaza)

    assert result.precision == "plaza"


def test_venue_is_found_by_its_address():
    street = create_street("W 44 ST", (0, 0), (100, 0), l_low_hn="201", l_high_hn="249")

    assert get_position(geocode("Shubert Theatre: 225 West 44th Street", street)) == (50, 0)
