"""The entitlement route."""

from typing import Annotated

from fastapi import APIRouter, Query, Request

from sidelight.entitlement.schemas import Entitlement
from sidelight.entitlement.service import resolve_entitlement
from sidelight.errors import describe_errors

MAX_RECEIPT_LENGTH = 12_000

router = APIRouter(prefix="/v1/entitlement", tags=["entitlement"])


@router.get("", responses=describe_errors(422, 429, 503))
async def get_entitlement(
    request: Request, receipt: Annotated[str, Query(max_length=MAX_RECEIPT_LENGTH)]
) -> Entitlement:
    """Verify an App Store signed transaction or a Google Play purchase token.

    An invalid receipt is not Pro. The status is 503 when the store cannot be queried.
    """
    return await resolve_entitlement(receipt, request.app.state.receipt_verifiers)
