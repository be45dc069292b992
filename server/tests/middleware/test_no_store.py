import pytest


@pytest.mark.parametrize(
    "url",
    ["/v1/entitlement?receipt=invalid", "/v1/entitlement", "/v1/geocode?text=a&borough=Queens"],
)
def test_response_is_not_cacheable(client, url):
    assert client.get(url).headers["Cache-Control"] == "no-store"
