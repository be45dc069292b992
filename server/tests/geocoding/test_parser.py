import pytest

from sidelight.boroughs import Borough
from sidelight.geocoding.address_parser import TypedAddress, parse_typed_address
from sidelight.geocoding.locations import Address, Intersection, Route, Site, Stretch
from sidelight.geocoding.parser import parse_locations

ALL_BOROUGHS = tuple(Borough)


def parse_first_location(text):
    return next(parse_locations(text))


@pytest.mark.parametrize(
    "text",
    [
        "5 AVENUE between   44 STREET and   79 STREET",
        "5th Avenue between 44th and 79th Street",
        "Fifth Ave btwn 44th & 79th Streets",
        "5th Ave from 44th St to 79th St",
    ],
)
def test_stretch(text):
    expected = Stretch(("5", "AVENUE"), ("44", "ST"), ("79", "ST"))

    assert parse_first_location(text) == Route((expected,))


def test_stretches_form_one_route_before_other_items():
    text = "1 WHITEHALL STREET, A ST between B ST and C ST,  C ST between A ST and D ST"

    route, address, *_ = parse_locations(text)

    assert [stretch.street for stretch in route.stretches] == [("A", "ST"), ("C", "ST")]
    assert address == Address("1", ("WHITEHALL", "ST"))


def test_list_of_facilities():
    locations = parse_locations("Marine Park: Softball-03   ,Marine Park: Softball-04")

    assert list(locations) == [
        Site("MARINE PARK", "SOFTBALL-03"),
        Site("MARINE PARK", "SOFTBALL-04"),
    ]


def test_commas_within_names_do_not_split_them():
    location = parse_first_location("King, Jr. Playground: Lawn, East")

    assert location == Site("KING, JR. PLAYGROUND", "LAWN, EAST")


@pytest.mark.parametrize(
    "text", ["Bedford and N 7th", "bedford & n7", "Corner of Bedford at North 7th, Williamsburg"]
)
def test_intersection(text):
    assert parse_first_location(text) == Intersection(("BEDFORD",), ("NORTH", "7"))


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("350 31st St", "350"),
        ("22-01 31st St", "22-01"),
        ("22 - 01 31st St", "22-01"),
        ("22 01 31st St", "22-01"),
        ("12A 31st St", "12"),
        ("12 1/2 31st St", "12"),
        ("One 31st St", "1"),
    ],
)
def test_house_number(text, expected_number):
    assert parse_first_location(text) == Address(expected_number, ("31", "ST"))


@pytest.mark.parametrize(
    ("suffix", "expected_boroughs", "expected_zip_code"),
    [
        (" Apt 4B", ALL_BOROUGHS, None),
        (", #4", ALL_BOROUGHS, None),
        (", New York, NY", ALL_BOROUGHS, None),
        (", Brooklyn, N.Y.", (Borough.BROOKLYN,), None),
        (" fl 2 staten island", (Borough.STATEN_ISLAND,), None),
        (" 11215", (Borough.BROOKLYN,), "11215"),
        ("\nNew York, NY 10118-0110, USA", (Borough.MANHATTAN,), "10118"),
        (" NJ", (), None),
        (", Springfield, IL", (), None),
        (" 62701", (), "62701"),
    ],
)
def test_typed_address_suffix(suffix, expected_boroughs, expected_zip_code):
    expected = TypedAddress("350 5TH AVE", expected_boroughs, expected_zip_code)

    assert parse_typed_address(f"350 5th Ave{suffix}") == expected


def test_cross_street_named_like_a_borough_is_kept():
    assert parse_typed_address("Broadway and Manhattan").text == "BROADWAY AND MANHATTAN"
