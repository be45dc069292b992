"""Verifies StoreKit 2 signed transactions offline."""

import re
from typing import Literal

from cryptography import x509
from pydantic import AwareDatetime, ValidationError

from sidelight.config import Settings
from sidelight.entitlement.apple_jws import ApplePayload, InvalidJwsError, decode_verified_payload
from sidelight.entitlement.service import Subscription
from sidelight.errors import ServiceUnavailableError

# "eyJ" is the base64url encoding of the start of a JSON object.
JWS_PATTERN = re.compile(r"eyJ[\w-]*\.[\w-]*\.[\w-]*", re.ASCII)


class _SubscriptionTransaction(ApplePayload):
    type: Literal["Auto-Renewable Subscription"]
    # App Review purchases in the sandbox with the production build.
    environment: Literal["Production", "Sandbox"]
    bundle_id: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False


class AppStoreVerifier:
    def __init__(self, settings: Settings) -> None:
        self._bundle_id = settings.app_bundle_id
        path = settings.apple_root_certificate_path
        self._root_certificate = x509.load_der_x509_certificate(path.read_bytes()) if path else None

    def matches_format(self, receipt: str) -> bool:
        return JWS_PATTERN.fullmatch(receipt) is not None

    async def verify_receipt(self, receipt: str) -> list[Subscription]:
        if self._root_certificate is None:
            raise ServiceUnavailableError("App Store verification is not configured.")

        try:
            payload = decode_verified_payload(receipt, self._root_certificate)
            transaction = _SubscriptionTransaction.model_validate(payload)
        except (InvalidJwsError, ValidationError):
            return []

        if (
            transaction.bundle_id != self._bundle_id
            or transaction.revocation_date is not None
            or transaction.is_upgraded
        ):
            return []
        return [Subscription(transaction.product_id, transaction.expires_date)]
