from tests.geocoding.builders import create_street, geocode, get_position

TEXT = "BECK STREET Open Street 2026: BECK STREET Open Street 2026"


def test_short_street_resolves_to_its_middle_without_a_path():
    result = geocode(TEXT, create_street("BECK ST", (0, 0), (0, 400), (0, 900)))

    assert (get_position(result), result.precision, result.paths) == ((0, 400), "street", [])


def test_long_street_has_no_result():
    assert geocode(TEXT, create_street("BECK ST", (0, 0), (0, 1000), (0, 2000))) is None


def test_unknown_street_has_no_result():
    assert geocode(TEXT, create_street("FOX ST", (0, 0), (0, 400))) is None
