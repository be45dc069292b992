import pytest

FUTURE_MS = 4102444800000


def test_active_subscription_is_pro(client):
    response = client.get(f"/v1/entitlement?receipt=dev:sidelight.pro.monthly:{FUTURE_MS}")

    assert response.json() == {
        "pro": True,
        "productId": "sidelight.pro.monthly",
        "expiresAt": "2100-01-01T00:00:00Z",
    }


@pytest.mark.parametrize(
    "receipt",
    [
        pytest.param("dev:sidelight.pro.monthly:1000", id="expired"),
        pytest.param(f"dev:other.product:{FUTURE_MS}", id="other-product"),
        pytest.param("not a receipt", id="unknown-format"),
        pytest.param("", id="empty"),
    ],
)
def test_receipt_is_not_pro(client, receipt):
    response = client.get("/v1/entitlement", params={"receipt": receipt})

    assert response.json() == {"pro": False, "productId": None, "expiresAt": None}


def test_long_receipt_is_rejected(client):
    response = client.get("/v1/entitlement", params={"receipt": "a" * 12_001})

    assert response.status_code == 422
