"""The response model of the entitlement route."""

from pydantic import AwareDatetime

from sidelight.schemas import CamelCaseModel


class Entitlement(CamelCaseModel):
    """`productId` and `expiresAt` are null unless `pro` is true."""

    pro: bool
    product_id: str | None
    expires_at: AwareDatetime | None
