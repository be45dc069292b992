import string

from hypothesis import given
from hypothesis import strategies as st

from sidelight.geocoding.address_parser import parse_typed_address
from sidelight.geocoding.locations import Route, Stretch
from sidelight.geocoding.normalize import tokenize_name
from sidelight.geocoding.parser import parse_locations
from tests.geocoding.strategies import location_texts

street_names = st.builds(
    "{} {} {}".format,
    st.sampled_from(["", "EAST", "W", "Beach"]),
    st.integers(1, 270) | st.sampled_from(["Madison", "St Marks", "O'Brien"]),
    st.sampled_from(["STREET", "Ave", "Pl"]),
)


@given(location_texts)
def test_reading_count_is_linear_in_the_length(text):
    assert len(list(parse_locations(text))) <= 2 * len(text)


@given(location_texts)
def test_typed_address_is_ascii(text):
    assert parse_typed_address(text).text.isascii()


@given(location_texts.filter(str.isascii), st.text(string.whitespace, min_size=1, max_size=3))
def test_case_and_padding_do_not_change_the_readings(text, padding):
    padded_text = padding + text.swapcase().replace(" ", padding) + padding

    assert list(parse_locations(padded_text)) == list(parse_locations(text))


@given(st.lists(st.tuples(street_names, street_names, street_names), min_size=1, max_size=41))
def test_every_stretch_of_a_list_is_parsed_in_order(name_triples):
    text = ",  ".join("{} between {} and {}".format(*names) for names in name_triples)

    route = next(parse_locations(text))

    expected = [Stretch(*map(tokenize_name, names)) for names in name_triples]
    assert isinstance(route, Route)
    assert list(dict.fromkeys(route.stretches)) == list(dict.fromkeys(expected))
