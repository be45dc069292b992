"""The geocoding routes."""

from typing import Annotated

from fastapi import APIRouter, Query, Request

from sidelight.boroughs import Borough
from sidelight.errors import NotFoundError, describe_errors
from sidelight.geocoding.provider import get_geocoder
from sidelight.geocoding.schemas import (
    MAX_TEXT_LENGTH,
    AddressRequest,
    AddressResponse,
    BatchGeocodeRequest,
    BatchGeocodeResponse,
    GeocodeResult,
)

router = APIRouter(
    prefix="/v1/geocode", tags=["geocoding"], responses=describe_errors(422, 429, 503)
)


# One text takes less time than a switch to the thread pool, so this route is async.
@router.get("", responses=describe_errors(404))
async def geocode_location(
    text: Annotated[str, Query(max_length=MAX_TEXT_LENGTH)],
    borough: Borough,
    request: Request,
) -> GeocodeResult:
    """Resolve a permit's location text, or a street address, within a borough."""
    result = get_geocoder(request).geocode_text(text, borough)
    if result is None:
        raise NotFoundError("The text matches no single location in the borough.")
    return result


@router.post("/batch", responses=describe_errors(413))
def geocode_batch(body: BatchGeocodeRequest, request: Request) -> BatchGeocodeResponse:
    """Resolve the location texts of several permits."""
    geocoder = get_geocoder(request)
    return BatchGeocodeResponse(
        results=[
            geocoder.geocode_text(query.text, query.borough, query.facility_ids)
            for query in body.queries
        ]
    )


@router.post("/address", responses=describe_errors(413))
def geocode_address(body: AddressRequest, request: Request) -> AddressResponse:
    """List the locations in any borough that match a typed address."""
    return AddressResponse(candidates=get_geocoder(request).find_candidates(body.text))
