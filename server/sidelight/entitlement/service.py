"""The store-independent rules that turn a receipt into an entitlement."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Protocol

from sidelight.entitlement.schemas import Entitlement

PRO_PRODUCT_IDS = frozenset({"sidelight.pro.monthly", "sidelight.pro.annual"})
NO_ENTITLEMENT = Entitlement(pro=False, product_id=None, expires_at=None)


@dataclass(frozen=True)
class Subscription:
    product_id: str
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def matches_format(self, receipt: str) -> bool:
        """Return whether `receipt` has the format that this verifier's store issues."""

    async def verify_receipt(self, receipt: str) -> list[Subscription]:
        """Return the subscriptions that `receipt` proves; none if it is invalid or revoked.

        Raise `ServiceUnavailableError` if the validity of `receipt` cannot be determined.
        """


async def resolve_entitlement(receipt: str, verifiers: Sequence[ReceiptVerifier]) -> Entitlement:
    """Verify `receipt` with the first of `verifiers` that matches its format."""
    verifier = next((verifier for verifier in verifiers if verifier.matches_format(receipt)), None)
    if verifier is None:
        return NO_ENTITLEMENT

    active_subscriptions = [
        subscription
        for subscription in await verifier.verify_receipt(receipt)
        if subscription.product_id in PRO_PRODUCT_IDS
        and subscription.expires_at > datetime.now(UTC)
    ]
    if not active_subscriptions:
        return NO_ENTITLEMENT

    latest = max(active_subscriptions, key=lambda subscription: subscription.expires_at)
    return Entitlement(pro=True, product_id=latest.product_id, expires_at=latest.expires_at)
