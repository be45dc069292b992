import pytest

from sidelight.boroughs import Borough
from tests.geocoding.builders import create_geocoder, create_street, geocode, get_position


def create_block(name, low, high, *, y=0, zip_code="10118", **columns):
    return create_street(
        name, (0, y), (100, y), l_low_hn=low, l_high_hn=high, l_zip=zip_code, **columns
    )


def find_labels(text, *record_lists):
    return [each.label for each in create_geocoder(*record_lists).find_candidates(text)]


MANHATTAN_BLOCK = create_block("5 AVE", "326", "374")
BROOKLYN_BLOCK = create_block(
    "5 AVE", "340", "360", y=9000, zip_code="11215", borough=Borough.BROOKLYN
)
QUEENS_BLOCK = create_block("31 ST", "22-001", "22-099", zip_code="11105", borough=Borough.QUEENS)
MANHATTAN_LABEL = "350 5th Ave, Manhattan 10118"
BROOKLYN_LABEL = "350 5th Ave, Brooklyn 11215"


@pytest.mark.parametrize(("number", "expected_x"), [(330, 10), (350, 50), (370, 90)])
def test_number_is_interpolated_along_its_block(number, expected_x):
    result = geocode(f"{number} 5th Ave", MANHATTAN_BLOCK)

    assert (result.precision, get_position(result)) == ("address", (expected_x, 0))


def test_number_is_on_the_side_of_its_parity():
    odd_side = create_block("5 AVE", "325", "375", y=40)

    assert get_position(geocode("351 5th Ave", MANHATTAN_BLOCK, odd_side)) == (50, 40)


def test_number_just_outside_a_range_is_at_its_end():
    assert get_position(geocode("380 5th Ave", MANHATTAN_BLOCK)) == (100, 0)


@pytest.mark.parametrize(
    "text", ["900 5th Ave", "350 5th St", "350 5th Ave South", "350 5th Ave, Brooklyn"]
)
def test_other_address_is_not_found(text):
    assert geocode(text, MANHATTAN_BLOCK) is None


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("350 fifth avenue", [MANHATTAN_LABEL, BROOKLYN_LABEL]),
        ("350 5th Ave Apt 4B, Brooklyn, NY", [BROOKLYN_LABEL]),
        ("350 5th Ave Park Slope 11215", [BROOKLYN_LABEL]),
        ("Empire State Building, 350 5th Ave, New York, NY 10001", [MANHATTAN_LABEL]),
        ("350-352 5th Ave, Manhattan", [MANHATTAN_LABEL]),
        ("350 5th Ave, Hoboken, NJ", []),
        ("", []),
    ],
)
def test_candidates(text, expected_labels):
    assert find_labels(text, MANHATTAN_BLOCK, BROOKLYN_BLOCK) == expected_labels


@pytest.mark.parametrize("number", ["22-01", "2201"])
def test_queens_number_with_or_without_hyphen(number):
    manhattan_block = create_block("E 31 ST", "2", "48")

    labels = find_labels(f"{number} 31st St", QUEENS_BLOCK, manhattan_block)

    assert labels == ["22-01 31st St, Queens 11105"]


def test_missing_direction_gives_both_candidates_and_no_single_result():
    blocks = [create_block("E 44 ST", "200", "298"), create_block("W 44 ST", "200", "298", y=900)]

    assert find_labels("200 44th St", *blocks) == [
        "200 E 44th St, Manhattan 10118",
        "200 W 44th St, Manhattan 10118",
    ]
    assert geocode("200 44th St", *blocks) is None


def test_zip_code_selects_between_two_matches():
    east_block = create_block("E 44 ST", "200", "298", zip_code="10017")
    west_block = create_block("W 44 ST", "200", "298", y=900, zip_code="10036")

    assert get_position(geocode("249 44th St 10036", east_block, west_block)) == (50, 900)


def test_street_that_exists_without_direction_is_not_the_one_with_it():
    blocks = [create_block("69 ST", "1", "99"), create_block("E 69 ST", "1201", "1299", y=9000)]

    assert geocode("1225 69th St", *blocks) is None


@pytest.mark.parametrize(
    ("text", "expected_count"), [("20 Bedfrod Ave", 1), ("20 Bedford Pl", 0), ("20 Medford Ave", 0)]
)
def test_misspelling_keeps_the_type_and_initial(text, expected_count):
    assert len(find_labels(text, create_block("BEDFORD AVE", "2", "98"))) == expected_count


def test_alias_finds_the_address():
    labels = find_labels("1211 6th Ave", create_block("AVE OF THE AMERICAS", "1201", "1219"))

    assert labels == ["1211 Ave of the Americas, Manhattan 10118"]


def test_address_is_found_in_the_borough_of_its_zip_code():
    marble_hill = create_block("BROADWAY", "5181", "5199", zip_code="10463")
    bronx_street = create_street("W 230 ST", (100, 0), (100, 100), borough=Borough.BRONX)

    labels = find_labels("5193 Broadway, Bronx", marble_hill, bronx_street)

    assert labels == ["5193 Broadway, Bronx 10463"]
