"""The routes and their OpenAPI document, which depend on no setting."""

from pathlib import Path
from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from pydantic.alias_generators import to_camel

from sidelight import health
from sidelight.entitlement.router import router as entitlement_router
from sidelight.geocoding.router import router as geocoding_router

API_TITLE = "Sidelight API"
API_VERSION = "1.0.0"
OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

router = APIRouter(generate_unique_id_function=lambda route: to_camel(route.name))
router.include_router(health.router)
router.include_router(geocoding_router)
router.include_router(entitlement_router)


def generate_openapi_document() -> dict[str, Any]:
    return get_openapi(title=API_TITLE, version=API_VERSION, routes=router.routes)
