"""The geocoding routes."""

from typing import Annotated

from fastapi import APIRouter, Query

from sidelight.errors import ServiceUnavailableError, describe_errors
from sidelight.geocoding.schemas import (
    MAX_TEXT_LENGTH,
    AddressRequest,
    AddressResponse,
    BatchGeocodeRequest,
    BatchGeocodeResponse,
    Borough,
    GeocodeResult,
)

NO_GAZETTEER_MESSAGE = "No gazetteer has been imported."

router = APIRouter(
    prefix="/v1/geocode", tags=["geocoding"], responses=describe_errors(422, 429, 503)
)


@router.get("", responses=describe_errors(404))
def geocode_location(
    text: Annotated[str, Query(max_length=MAX_TEXT_LENGTH)],  # noqa: ARG001
    borough: Borough,  # noqa: ARG001
) -> GeocodeResult:
    """Resolve a permit's location text, or a street address, within a borough."""
    raise ServiceUnavailableError(NO_GAZETTEER_MESSAGE)


@router.post("/batch", responses=describe_errors(413))
def geocode_batch(body: BatchGeocodeRequest) -> BatchGeocodeResponse:  # noqa: ARG001
    """Resolve the location texts of several permits."""
    raise ServiceUnavailableError(NO_GAZETTEER_MESSAGE)


@router.post("/address", responses=describe_errors(413))
def geocode_address(body: AddressRequest) -> AddressResponse:  # noqa: ARG001
    """List the locations in any borough that match a typed address."""
    raise ServiceUnavailableError(NO_GAZETTEER_MESSAGE)
