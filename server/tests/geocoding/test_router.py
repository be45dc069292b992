import pytest

STRETCH_QUERY = {"text": "5th Avenue between 44th and 79th Street", "borough": "Manhattan"}
UNKNOWN_QUERY = {"text": "Location to be announced", "borough": "Manhattan"}


def test_stretch(sample_client):
    response = sample_client.get("/v1/geocode", params=STRETCH_QUERY)

    assert response.json() == {
        "lat": pytest.approx(40.76577, abs=2e-5),
        "lon": pytest.approx(-73.97185, abs=2e-5),
        "precision": "street",
        "paths": [[[-73.97991, 40.75475], [-73.96378, 40.7768]]],
        "bearingDeg": 29.1,
        "streetName": "5th Ave",
    }


def test_unknown_location_is_404(sample_client):
    response = sample_client.get("/v1/geocode", params=UNKNOWN_QUERY)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_batch_keeps_the_order_of_its_queries(sample_client):
    park_query = {"text": "Bryant Park: Lawn", "borough": "Manhattan", "facilityIds": ["0"]}

    response = sample_client.post(
        "/v1/geocode/batch", json={"queries": [park_query, UNKNOWN_QUERY, STRETCH_QUERY]}
    )

    precisions = [result and result["precision"] for result in response.json()["results"]]
    assert precisions == ["facility", None, "street"]


def test_address_candidate(sample_client):
    response = sample_client.post("/v1/geocode/address", json={"text": "Bedford and N 7th"})

    assert response.json()["candidates"] == [
        {
            "label": "Bedford Ave & N 7th St, Brooklyn",
            "borough": "Brooklyn",
            "lat": 40.7176,
            "lon": -73.9577,
        }
    ]


def test_routes_are_unavailable_without_a_gazetteer(client):
    responses = [
        client.get("/v1/geocode", params=STRETCH_QUERY),
        client.post("/v1/geocode/batch", json={"queries": [STRETCH_QUERY]}),
        client.post("/v1/geocode/address", json={"text": "350 5th Ave"}),
    ]

    assert [response.status_code for response in responses] == [503, 503, 503]
