import pytest

from sidelight.geocoding.normalize import create_key, tokenize_name
from sidelight.geocoding.street_name_format import format_street_name


@pytest.mark.parametrize(
    ("typed_name", "centerline_name"),
    [
        ("EAST   44 STREET", "E 44 ST"),
        ("w. 44th st.", "W 44 ST"),
        ("W44th Street", "W 44 ST"),
        ("West 143 rd street", "W 143 ST"),
        ("24RD STREET", "24 ST"),
        ("Fifth Avenue", "5 AVE"),
        ("West Forty-Second Street", "W 42 ST"),
        ("Thirtieth Road", "30 RD"),
        ("67 Road", "67 RD"),
        ("Saint Mark\N{RIGHT SINGLE QUOTATION MARK}s Place", "ST MARKS PL"),
        ("MacDougal Street", "MAC DOUGAL ST"),
        ("Castlehill Avenue", "CASTLE HILL AVE"),
        ("Beach 108th Street", "BCH 108 ST"),
        ("Louis Niñé Boulevard", "LOUIS NINE BLVD"),
        ("Adam Clayton Powell Boulevard", "ADAM CLAYTON POWELL JR BLVD"),
    ],
)
def test_spellings_of_one_street_have_one_key(typed_name, centerline_name):
    assert create_key(tokenize_name(typed_name)) == create_key(tokenize_name(centerline_name))


@pytest.mark.parametrize(
    ("name", "other_name"), [("1 31 St", "131 St"), ("67 Rd", "67 St"), ("E 7 St", "W 7 St")]
)
def test_different_streets_have_different_keys(name, other_name):
    assert create_key(tokenize_name(name)) != create_key(tokenize_name(other_name))


@pytest.mark.parametrize(
    ("centerline_name", "expected"),
    [
        ("5 AVE", "5th Ave"),
        ("E 42 ST", "E 42nd St"),
        ("W 111 ST", "W 111th St"),
        ("BCH 101 ST", "Beach 101st St"),
        ("AVE OF THE AMERICAS", "Ave of the Americas"),
        ("MC DONALD AVE", "McDonald Ave"),
        ("O'BRIEN PL", "O'Brien Pl"),
        ("6 1/2 AVE", "6½ Ave"),
        ("THE MALL", "The Mall"),
    ],
)
def test_display_name(centerline_name, expected):
    assert format_street_name(centerline_name) == expected
