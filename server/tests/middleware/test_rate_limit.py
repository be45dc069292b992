import pytest
from fastapi.testclient import TestClient

from sidelight.config import Settings
from sidelight.middleware.rate_limit import RateLimiter, hash_client_address

LIMITED_URL = "/v1/entitlement?receipt=invalid"


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, rate_limit_per_minute=1)


def test_request_over_limit_is_rejected(client):
    assert client.get(LIMITED_URL).status_code == 200

    response = client.get(LIMITED_URL)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_clients_are_counted_separately(client):
    client.get(LIMITED_URL)

    other_client = TestClient(client.app, client=("192.0.2.1", 50000))

    assert other_client.get(LIMITED_URL).status_code == 200


def test_forwarded_header_does_not_reset_count(client):
    client.get(LIMITED_URL)

    assert client.get(LIMITED_URL, headers={"X-Forwarded-For": "192.0.2.1"}).status_code == 429


def test_health_is_exempt(client):
    assert [client.get("/health").status_code for _ in range(3)] == [200, 200, 200]


def test_window_ends_60_seconds_after_first_request():
    limiter = RateLimiter(request_limit=2)

    retry_delays = [limiter.record_request(1, now) for now in (100, 110, 120, 159.5, 160)]

    assert retry_delays == [None, None, 40, 1, None]


def test_oldest_client_is_evicted_at_capacity():
    limiter = RateLimiter(request_limit=1, max_clients=2)
    for client_key in (1, 2, 3):
        limiter.record_request(client_key, now=0)

    assert limiter.record_request(2, now=0) == 60
    assert limiter.record_request(1, now=0) is None


@pytest.mark.parametrize(
    ("first_host", "second_host", "is_same_client"),
    [
        ("192.0.2.1", "192.0.2.2", False),
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
    ],
)
def test_client_address_grouping(first_host, second_host, is_same_client):
    assert (hash_client_address(first_host) == hash_client_address(second_host)) is is_same_client
