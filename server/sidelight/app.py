"""The application factory."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware import Middleware

from sidelight.api import API_TITLE, API_VERSION, router
from sidelight.config import Settings
from sidelight.database import create_database_engine
from sidelight.entitlement.service import ReceiptVerifier
from sidelight.errors import add_exception_handlers
from sidelight.geocoding.provider import GeocoderProvider
from sidelight.middleware.body_limit import BodyLimitMiddleware
from sidelight.middleware.no_store import NoStoreMiddleware
from sidelight.middleware.rate_limit import RateLimitMiddleware
from sidelight.middleware.request_log import RequestLogMiddleware

# Limits how long an unresponsive MySQL delays /ready and the gazetteer's polling.
READ_TIMEOUT_SECONDS = 3


def create_app(settings: Settings, receipt_verifiers: Sequence[ReceiptVerifier]) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        # FastAPI builds each route's validators on first use, which would delay the first request.
        app.openapi()
        app.state.engine = create_database_engine(settings.database_url, READ_TIMEOUT_SECONDS)
        app.state.geocoder_provider = GeocoderProvider(app.state.engine)
        async with app.state.geocoder_provider.poll_gazetteer():
            yield
        app.state.engine.dispose()

    app = FastAPI(
        title=API_TITLE,
        version=API_VERSION,
        lifespan=manage_resources,
        redoc_url=None,
        middleware=[
            Middleware(NoStoreMiddleware),
            Middleware(RequestLogMiddleware),
            Middleware(RateLimitMiddleware, requests_per_minute=settings.rate_limit_per_minute),
            Middleware(BodyLimitMiddleware),
        ],
        # OpenTelemetry spans and logs would carry query strings and client addresses.
        telemetry={"tracing": False, "logs": False},
    )
    app.state.receipt_verifiers = receipt_verifiers
    app.include_router(router)
    add_exception_handlers(app)
    return app
