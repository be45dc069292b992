import pytest

from sidelight.boroughs import Borough
from sidelight.geocoding.result_cache import RESULT_POINT_COUNT, ResultCache
from sidelight.geocoding.results import create_result
from sidelight.geocoding.schemas import Precision
from tests.geocoding.builders import create_area, create_geocoder, create_park

PARK_RESULT = create_result((-73.98, 40.75), Precision.PARK)


@pytest.mark.parametrize("precision", [Precision.ADDRESS, Precision.INTERSECTION])
def test_possible_home_is_not_cached(precision):
    cache = ResultCache()

    cache.add_result(1, create_result((-73.98, 40.75), precision))

    assert cache.get_result(1) is None


def test_full_cache_is_emptied():
    cache = ResultCache(max_point_count=2 * RESULT_POINT_COUNT)

    for key in range(3):
        cache.add_result(key, PARK_RESULT)

    assert [cache.get_result(key) for key in range(3)] == [None, None, PARK_RESULT]


def test_cached_result_is_not_used_for_another_borough_or_facility():
    geocoder = create_geocoder(
        create_park("Elm Park", (0, 0)), create_area("Lawn", (100, 0), facility_id="7")
    )

    assert geocoder.geocode_text("Elm Park: Pond", Borough.MANHATTAN).precision == "park"
    assert geocoder.geocode_text("Elm Park: Pond", Borough.MANHATTAN, ["7"]).precision == "facility"
    assert geocoder.geocode_text("Elm Park: Pond", Borough.QUEENS) is None
