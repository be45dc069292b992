"""Liveness and readiness routes."""

from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import Engine, select
from sqlalchemy.exc import SQLAlchemyError

from sidelight.errors import ServiceUnavailableError, describe_errors
from sidelight.geocoding.provider import get_geocoder
from sidelight.schemas import CamelCaseModel

router = APIRouter(tags=["health"])


class HealthResponse(CamelCaseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthResponse:
    """Report that the process is alive, without a database query."""
    return HealthResponse(status="ok")


@router.get("/ready", responses=describe_errors(429, 503))
def get_readiness(request: Request) -> HealthResponse:
    """Report that the database is reachable and a gazetteer is loaded."""
    engine: Engine = request.app.state.engine
    try:
        with engine.connect() as connection:
            connection.execute(select(1))
    except SQLAlchemyError as error:
        raise ServiceUnavailableError("The database is unreachable.") from error
    get_geocoder(request)
    return HealthResponse(status="ok")
