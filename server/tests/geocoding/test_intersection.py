from tests.geocoding.builders import create_geocoder, create_street, geocode, get_position

BEDFORD_AVENUE = create_street("BEDFORD AVE", (0, 0), (20, 0), (900, 0))


def test_corner_with_a_divided_street_is_between_its_roadways():
    cross_street = create_street("N 7 ST", (0, 100), (0, 0), (20, 0), (20, 100))

    result = geocode("Bedford and N 7th", BEDFORD_AVENUE, cross_street)

    assert (result.precision, get_position(result)) == ("intersection", (10, 0))


def test_streets_that_do_not_meet_are_not_found():
    cross_street = create_street("N 7 ST", (0, 100), (0, 200))

    assert geocode("Bedford and N 7th", BEDFORD_AVENUE, cross_street) is None


def test_streets_that_meet_twice_give_two_candidates_and_no_single_result():
    streets = [BEDFORD_AVENUE, create_street("N 7 ST", (0, 0), (400, 300), (900, 0))]

    candidates = create_geocoder(*streets).find_candidates("Bedford and N 7th")

    assert [get_position(each) for each in candidates] == [(0, 0), (900, 0)]
    assert geocode("Bedford and N 7th", *streets) is None
