import pytest

LONG_TEXT = "x" * 4001
TEXT_TOO_LONG_MESSAGE = "String should have at most 4000 characters"
QUERY = {"text": "Broadway", "borough": "Manhattan"}


def assert_invalid_request(response, expected_message):
    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": expected_message}


def test_long_query_text_is_rejected(client):
    response = client.get("/v1/geocode", params={**QUERY, "text": LONG_TEXT})

    assert_invalid_request(response, f"query.text: {TEXT_TOO_LONG_MESSAGE}")


def test_long_address_is_rejected(client):
    response = client.post("/v1/geocode/address", json={"text": LONG_TEXT})

    assert_invalid_request(response, f"body.text: {TEXT_TOO_LONG_MESSAGE}")


def test_long_batch_text_is_rejected_with_its_index(client):
    queries = [QUERY, {**QUERY, "text": LONG_TEXT}]

    response = client.post("/v1/geocode/batch", json={"queries": queries})

    assert_invalid_request(response, f"body.queries.1.text: {TEXT_TOO_LONG_MESSAGE}")


def test_batch_of_501_is_rejected(client):
    response = client.post("/v1/geocode/batch", json={"queries": [QUERY] * 501})

    assert_invalid_request(
        response, "body.queries: List should have at most 500 items after validation, not 501"
    )


def test_batch_at_limits_passes_validation(client):
    queries = [QUERY] * 499 + [{**QUERY, "text": "x" * 4000}]

    response = client.post("/v1/geocode/batch", json={"queries": queries})

    assert response.json()["code"] == "unavailable"


def test_unknown_borough_lists_valid_values_without_input(client):
    response = client.get("/v1/geocode", params={**QUERY, "borough": "12 Private Lane"})

    assert_invalid_request(
        response,
        "query.borough: Input should be "
        "'Manhattan', 'Brooklyn', 'Queens', 'Bronx' or 'StatenIsland'",
    )


def test_message_lists_at_most_five_errors(client):
    response = client.post("/v1/geocode/batch", json={"queries": [{}] * 500})

    assert response.json()["message"].count("Field required") == 5


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param(b'{"text": "12 Private', "invalid_request", id="truncated"),
        pytest.param(b'{"text": "12 Private \\ud800"}', "invalid_request", id="lone-surrogate"),
        pytest.param(b'{"text": "12 Private \xff"}', "bad_request", id="invalid-utf-8"),
        pytest.param(b"[" * 100_000, "bad_request", id="deeply-nested"),
    ],
)
def test_malformed_body_is_rejected_without_input(client, body, expected_code):
    response = client.post(
        "/v1/geocode/address", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == expected_code
    assert "Private" not in response.text


@pytest.mark.parametrize(
    ("url", "expected_code"),
    [("/missing", "not_found"), ("/v1/geocode/batch", "method_not_allowed")],
)
def test_routing_error_has_error_shape(client, url, expected_code):
    assert client.get(url).json()["code"] == expected_code
