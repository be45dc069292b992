"""Request and response models of the geocoding routes."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

from sidelight.boroughs import Borough
from sidelight.schemas import CamelCaseModel

MAX_TEXT_LENGTH = 4000
MAX_BATCH_SIZE = 500

LocationText = Annotated[str, Field(max_length=MAX_TEXT_LENGTH)]


class Precision(StrEnum):
    """The type of feature that a text resolved to."""

    STREET = "street"
    INTERSECTION = "intersection"
    FACILITY = "facility"
    PARK = "park"
    PLAZA = "plaza"
    ADDRESS = "address"


class LocationQuery(CamelCaseModel):
    text: LocationText
    borough: Borough


class GeocodeQuery(LocationQuery):
    facility_ids: list[str] = Field(
        default_factory=list, fail_fast=True, description="The permit's `cemsid` values."
    )


class GeocodeResult(CamelCaseModel):
    lat: float
    lon: float
    precision: Precision
    paths: list[list[tuple[float, float]]] = Field(
        description="Polylines of [lon, lat] pairs. Empty unless a street stretch was traced."
    )
    bearing_deg: float | None = Field(
        description="Bearing of the main stretch, in degrees clockwise from true north."
    )
    street_name: str | None = Field(
        description="Display name of the main stretch's street.", examples=["5th Ave"]
    )


class BatchGeocodeRequest(CamelCaseModel):
    queries: list[GeocodeQuery] = Field(max_length=MAX_BATCH_SIZE)


class BatchGeocodeResponse(CamelCaseModel):
    results: list[GeocodeResult | None] = Field(
        description="One item for each query, in order; null where the location was not found."
    )


class AddressRequest(CamelCaseModel):
    text: LocationText


class AddressCandidate(CamelCaseModel):
    label: str
    borough: Borough
    lat: float
    lon: float


class AddressResponse(CamelCaseModel):
    candidates: list[AddressCandidate] = Field(description="Empty if the address was not found.")
