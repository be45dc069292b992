"""Runs against mocks written from the Android Publisher API's description."""

import asyncio
import json
from urllib.parse import parse_qs

import httpx
import jwt
import pytest
import responses
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi.testclient import TestClient

from sidelight.app import create_app
from sidelight.config import Settings
from sidelight.entitlement.google_play import GooglePlayVerifier

API_URL = "https://play.test"
OAUTH_URL = "https://oauth.test/token"
PURCHASE_TOKEN = "abcdefghijklmnopabcdefgh.AO-J1Ox_purchase"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
FUTURE_TIME = "2100-01-01T00:00:00Z"
PAST_TIME = "2020-01-01T00:00:00.123456789Z"
NOT_PRO = {"pro": False, "productId": None, "expiresAt": None}


@pytest.fixture
def settings(database_url, tmp_path):
    private_key_pem = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    service_account = {
        "client_email": "server@sidelight.test",
        "private_key": private_key_pem.decode(),
        "token_uri": OAUTH_URL,
    }
    service_account_path = tmp_path / "service_account.json"
    service_account_path.write_text(json.dumps(service_account))
    return Settings(
        database_url=database_url,
        google_service_account_path=service_account_path,
        google_play_api_url=API_URL,
    )


@pytest.fixture
def client(settings):
    return TestClient(create_app(settings, [GooglePlayVerifier(settings)]))


@pytest.fixture(autouse=True)
def oauth_mock():
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        mock.post(OAUTH_URL, json={"access_token": "access-token", "expires_in": 3600})
        yield mock


@pytest.fixture(autouse=True)
def purchase_route(respx_mock):
    return respx_mock.get(
        f"{API_URL}/androidpublisher/v3/applications/nyc.sidelight.app"
        f"/purchases/subscriptionsv2/tokens/{PURCHASE_TOKEN}",
        headers={"Authorization": "Bearer access-token"},
    ).respond(json=create_purchase("ACTIVE", create_line_item()))


def create_line_item(product_id="sidelight.pro.monthly", expiry_time=FUTURE_TIME):
    return {"productId": product_id, "expiryTime": expiry_time}


def create_purchase(state, *line_items):
    return {"subscriptionState": f"SUBSCRIPTION_STATE_{state}", "lineItems": line_items}


def create_error(status, reason):
    return httpx.Response(status, json={"error": {"code": status, "errors": [{"reason": reason}]}})


def request_entitlement(client, receipt=PURCHASE_TOKEN):
    return client.get("/v1/entitlement", params={"receipt": receipt})


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_state_is_pro_until_expiry(client, purchase_route, state):
    purchase_route.respond(json=create_purchase(state, create_line_item()))

    assert request_entitlement(client).json() == {
        "pro": True,
        "productId": "sidelight.pro.monthly",
        "expiresAt": FUTURE_TIME,
    }


@pytest.mark.parametrize(
    "state", ["UNSPECIFIED", "PENDING", "PAUSED", "ON_HOLD", "EXPIRED", "PENDING_PURCHASE_CANCELED"]
)
def test_unpaid_state_is_not_pro(client, purchase_route, state):
    purchase_route.respond(json=create_purchase(state, create_line_item()))

    assert request_entitlement(client).json() == NOT_PRO


def test_canceled_subscription_is_not_pro_after_expiry(client, purchase_route):
    purchase_route.respond(
        json=create_purchase("CANCELED", create_line_item(expiry_time=PAST_TIME))
    )

    assert request_entitlement(client).json() == NOT_PRO


def test_pro_line_item_with_latest_expiry_is_returned(client, purchase_route):
    line_items = [
        create_line_item("sidelight.pro.monthly", "2099-01-01T00:00:00Z"),
        create_line_item("sidelight.pro.annual", FUTURE_TIME),
        create_line_item("other.product", "2101-01-01T00:00:00Z"),
        {"productId": "sidelight.pro.monthly"},
    ]
    purchase_route.respond(json=create_purchase("ACTIVE", *line_items))

    assert request_entitlement(client).json()["productId"] == "sidelight.pro.annual"


@pytest.mark.parametrize(
    ("status", "reason"),
    [(400, "invalid"), (404, "purchaseTokenNotFound"), (410, "purchaseTokenNoLongerValid")],
)
def test_invalid_token_is_not_pro(client, purchase_route, status, reason):
    purchase_route.mock(create_error(status, reason))

    assert request_entitlement(client).json() == NOT_PRO


@pytest.mark.parametrize(
    "outcome",
    [
        pytest.param(create_error(401, "authError"), id="401"),
        pytest.param(create_error(403, "permissionDenied"), id="403"),
        pytest.param(create_error(404, "applicationNotFound"), id="unknown-package"),
        pytest.param(create_error(429, "rateLimitExceeded"), id="429"),
        pytest.param(create_error(500, "backendError"), id="500"),
        pytest.param(httpx.Response(404, html="<h1>Not Found</h1>"), id="html-404"),
        pytest.param(httpx.Response(200, json={}), id="empty-purchase"),
        pytest.param(httpx.ConnectError("Connection refused"), id="connection-error"),
    ],
)
def test_store_failure_is_unavailable(client, purchase_route, outcome):
    purchase_route.mock(side_effect=[outcome])

    assert request_entitlement(client).status_code == 503


def test_store_failure_is_logged_without_token(client, purchase_route, caplog):
    purchase_route.mock(create_error(403, "permissionDenied"))

    request_entitlement(client)

    assert "Google Play request failed: HTTP 403" in caplog.messages
    assert PURCHASE_TOKEN not in caplog.text


def test_timeout_is_unavailable(settings, purchase_route):
    async def wait_indefinitely(_request):
        await asyncio.Event().wait()

    purchase_route.mock(side_effect=wait_indefinitely)
    client = TestClient(create_app(settings, [GooglePlayVerifier(settings, timeout_seconds=0.2)]))

    assert request_entitlement(client).status_code == 503


def test_rejected_service_account_is_unavailable(client, oauth_mock):
    oauth_mock.replace("POST", OAUTH_URL, status=400, json={"error": "invalid_grant"})

    assert request_entitlement(client).status_code == 503


def test_access_token_has_publisher_scope(client, oauth_mock):
    request_entitlement(client)

    [assertion] = parse_qs(oauth_mock.calls[0].request.body.decode())["assertion"]
    claims = jwt.decode(assertion, options={"verify_signature": False})
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


def test_access_token_is_reused(client, oauth_mock):
    request_entitlement(client)
    request_entitlement(client)

    assert len(oauth_mock.calls) == 1


@pytest.mark.parametrize("suffix", ["/../other", "?alt=media", "#", ":acknowledge", "%2F", "\n"])
def test_token_with_url_syntax_is_not_sent(client, respx_mock, suffix):
    assert request_entitlement(client, PURCHASE_TOKEN + suffix).json() == NOT_PRO
    assert respx_mock.calls.call_count == 0
