"""Verifies the receipts of the app's fake Billing."""

import re
from datetime import UTC, datetime, timedelta

from sidelight.entitlement.service import Subscription

RECEIPT_PATTERN = re.compile(r"dev:[^:]+:[0-9]{1,14}")
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


class FakeReceiptVerifier:
    """Accepts any receipt of the form `dev:<productId>:<expiresAt in epoch milliseconds>`."""

    def matches_format(self, receipt: str) -> bool:
        return RECEIPT_PATTERN.fullmatch(receipt) is not None

    async def verify_receipt(self, receipt: str) -> list[Subscription]:
        _, product_id, expires_at_ms = receipt.split(":")
        return [Subscription(product_id, UNIX_EPOCH + timedelta(milliseconds=int(expires_at_ms)))]
