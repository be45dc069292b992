"""Verifies Google Play purchase tokens with `purchases.subscriptionsv2.get`."""

import asyncio
import logging
import re
from functools import partial
from http import HTTPStatus

import httpx
from google.auth.credentials import TokenState
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, BaseModel, ValidationError

from sidelight.config import Settings
from sidelight.entitlement.service import Subscription
from sidelight.errors import ServiceUnavailableError
from sidelight.schemas import CamelCaseModel

logger = logging.getLogger(__name__)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# Less than the app's own timeout of 8 seconds.
TIMEOUT_SECONDS = 6.0
# Admits no character that could change the path or query of the request URL.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w.-]{20,}", re.ASCII)
INVALID_TOKEN_STATUSES = frozenset({HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE})
# A canceled subscription does not renew, but remains paid for until its expiry time.
ENTITLED_STATES = frozenset(
    {
        "SUBSCRIPTION_STATE_ACTIVE",
        "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
        "SUBSCRIPTION_STATE_CANCELED",
    }
)


class _LineItem(CamelCaseModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class _SubscriptionPurchase(CamelCaseModel):
    subscription_state: str
    line_items: tuple[_LineItem, ...] = ()


class _ErrorDetail(BaseModel):
    reason: str = ""


class _Error(BaseModel):
    errors: tuple[_ErrorDetail, ...] = ()


class _ErrorBody(BaseModel):
    error: _Error


class GooglePlayVerifier:
    def __init__(self, settings: Settings, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._tokens_url = (
            f"{str(settings.google_play_api_url).rstrip('/')}/androidpublisher/v3"
            f"/applications/{settings.app_bundle_id}/purchases/subscriptionsv2/tokens"
        )
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()
        self._refresh_lock = asyncio.Lock()
        self._credentials: Credentials | None = None
        if settings.google_service_account_path:
            self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
                settings.google_service_account_path, scopes=[OAUTH_SCOPE]
            )

    def matches_format(self, receipt: str) -> bool:
        return PURCHASE_TOKEN_PATTERN.fullmatch(receipt) is not None

    async def verify_receipt(self, receipt: str) -> list[Subscription]:
        if self._credentials is None:
            raise ServiceUnavailableError("Google Play verification is not configured.")

        try:
            async with asyncio.timeout(self._timeout_seconds):
                access_token = await self._get_access_token(self._credentials)
                response = await self._fetch_purchase(receipt, access_token)
            return _parse_subscriptions(response)
        except (TimeoutError, GoogleAuthError, httpx.HTTPError, ValidationError) as error:
            # The message of an httpx error contains the URL, and so the purchase token.
            logger.warning("Google Play request failed: %s", _describe_failure(error))
            raise ServiceUnavailableError("Google Play could not be queried.") from error

    async def _get_access_token(self, credentials: Credentials) -> str:
        async with self._refresh_lock:
            if credentials.token_state is not TokenState.FRESH:
                request = partial(Request(), timeout=self._timeout_seconds)
                await asyncio.to_thread(credentials.refresh, request)
            return str(credentials.token)

    async def _fetch_purchase(self, purchase_token: str, access_token: str) -> httpx.Response:
        async with httpx.AsyncClient(
            verify=self._ssl_context, timeout=self._timeout_seconds
        ) as client:
            return await client.get(
                f"{self._tokens_url}/{purchase_token}",
                headers={"Authorization": f"Bearer {access_token}"},
            )


def _parse_subscriptions(response: httpx.Response) -> list[Subscription]:
    if _is_invalid_token_response(response):
        return []

    purchase = _SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
    if purchase.subscription_state not in ENTITLED_STATES:
        return []
    return [
        Subscription(item.product_id, item.expiry_time)
        for item in purchase.line_items
        if item.expiry_time is not None
    ]


def _is_invalid_token_response(response: httpx.Response) -> bool:
    if response.status_code not in INVALID_TOKEN_STATUSES:
        return False
    # A wrong APP_BUNDLE_ID also yields 404, and must not end every subscriber's entitlement.
    details = _ErrorBody.model_validate_json(response.content).error.errors
    return all(detail.reason != "applicationNotFound" for detail in details)


def _describe_failure(error: Exception) -> str:
    if isinstance(error, httpx.HTTPStatusError):
        return f"HTTP {error.response.status_code}"
    return type(error).__name__
