"""The geocoding routes."""

from fastapi import APIRouter, Request

from sidelight.errors import NotFoundError, describe_errors
from sidelight.geocoding.batch import geocode_queries
from sidelight.geocoding.provider import get_geocoder
from sidelight.geocoding.schemas import (
    AddressRequest,
    AddressResponse,
    BatchGeocodeRequest,
    BatchGeocodeResponse,
    GeocodeResult,
    LocationQuery,
)
from sidelight.query_parameters import describe_query_parameters, parse_query_parameters

router = APIRouter(
    prefix="/v1/geocode", tags=["geocoding"], responses=describe_errors(422, 429, 503)
)


# The work of one text is limited, and usually less than a switch to the thread pool, so these
# routes are async.
@router.get(
    "", responses=describe_errors(404), openapi_extra=describe_query_parameters(LocationQuery)
)
async def geocode_location(request: Request) -> GeocodeResult:
    """Resolve a permit's location text, or a street address, within a borough."""
    query = parse_query_parameters(LocationQuery, request)
    result = get_geocoder(request).geocode_text(query.text, query.borough)
    if result is None:
        raise NotFoundError("The text matches no single location in the borough.")
    return result


@router.post("/batch", responses=describe_errors(413))
async def geocode_batch(body: BatchGeocodeRequest, request: Request) -> BatchGeocodeResponse:
    """Resolve the location texts of several permits."""
    return BatchGeocodeResponse(results=await geocode_queries(get_geocoder(request), body.queries))


@router.post("/address", responses=describe_errors(413))
async def geocode_address(body: AddressRequest, request: Request) -> AddressResponse:
    """List the locations in any borough that match a typed address."""
    return AddressResponse(candidates=get_geocoder(request).find_candidates(body.text))
