"""Work is counted in function calls, independently of the units that the geocoder charges."""

import asyncio
import cProfile
import pstats

import httpx
import pytest

from sidelight.boroughs import Borough
from sidelight.geocoding.schemas import MAX_TEXT_LENGTH
from tests.geocoding.builders import (
    create_area,
    create_geocoder,
    create_park,
    create_street,
    get_paths,
)

BLOCK_COUNT = 600
MAX_CALL_RATIO = 10
PARADE_TEXT = ", ".join(f"Broadway between {n} St and {n + 1} St" for n in range(1, 42))


@pytest.fixture
def geocoder():
    """Broadway crosses every numbered street. Elm St does too, but is interrupted at each block."""
    numbers = range(1, BLOCK_COUNT)
    return create_geocoder(
        create_street("BROADWAY", *((0, n * 80) for n in numbers)),
        *(create_street(f"{n} ST", (0, n * 80), (300, n * 80)) for n in numbers),
        *(create_street("ELM ST", (300, n * 80), (300, n * 80 + 40)) for n in numbers),
        create_park("Oak Park", (900, 0)),
        create_area("Lawn", (900, 0), facility_id="7"),
    )


def create_longest_text(fragment):
    return "".join(fragment.format(n) for n in range(1, 1000))[:MAX_TEXT_LENGTH]


COSTLY_QUERY = {"text": create_longest_text("a{} bet b and c,"), "borough": "Manhattan"}


def count_calls(geocoder, text, facility_ids=()):
    with cProfile.Profile() as profile:
        geocoder.geocode_text(text, Borough.MANHATTAN, facility_ids)
    return pstats.Stats(profile).total_calls


@pytest.mark.parametrize(
    ("fragment", "facility_ids"),
    [
        pytest.param("Broadway between {} St and 599 St,", [], id="long stretches"),
        pytest.param("Elm St between {} St and 599 St,", [], id="gaps"),
        pytest.param("Broadway between {} St and dead end,", [], id="dead ends"),
        pytest.param("Brodway bet {} Ave and Elmm,", [], id="misspellings"),
        pytest.param("Pine {} Park: Pond ,", ["7"] * 2500, id="facility ids"),
    ],
)
def test_work_of_a_text_is_a_small_multiple_of_a_parade(geocoder, fragment, facility_ids):
    call_count = count_calls(geocoder, create_longest_text(fragment), facility_ids)

    assert call_count < MAX_CALL_RATIO * count_calls(geocoder, PARADE_TEXT)


def test_parade_is_traced_in_full(geocoder):
    assert len(geocoder.geocode_text(PARADE_TEXT, Borough.MANHATTAN).paths) == 41


def test_route_past_the_limit_keeps_its_first_stretches(geocoder):
    text = create_longest_text("Broadway between {} St and 599 St,")

    result = geocoder.geocode_text(text, Borough.MANHATTAN)

    assert get_paths(result) == [[(0, 80), (0, 599 * 80)]]


def test_batch_past_the_limit_is_refused(sample_client):
    response = sample_client.post("/v1/geocode/batch", json={"queries": [COSTLY_QUERY] * 200})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert response.json()["message"].endswith("Send smaller batches.")


def test_health_answers_during_a_batch(sample_client):
    queries = [COSTLY_QUERY] * 20

    async def count_health_responses():
        transport = httpx.ASGITransport(sample_client.app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            batch = asyncio.create_task(client.post("/v1/geocode/batch", json={"queries": queries}))
            response_count = 0
            while not batch.done():
                response_count += (await client.get("/health")).is_success
                await asyncio.sleep(0)
            return response_count

    assert asyncio.run(count_health_responses()) >= len(queries)
