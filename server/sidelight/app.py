"""The application factory."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI

from sidelight.api import API_TITLE, API_VERSION, router
from sidelight.config import Settings
from sidelight.database import create_database_engine
from sidelight.entitlement.service import ReceiptVerifier
from sidelight.errors import add_exception_handlers


def create_app(settings: Settings, receipt_verifiers: Sequence[ReceiptVerifier]) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        app.state.engine = create_database_engine(settings.database_url)
        yield
        app.state.engine.dispose()

    app = FastAPI(title=API_TITLE, version=API_VERSION, lifespan=manage_resources, redoc_url=None)
    app.state.receipt_verifiers = receipt_verifiers
    app.include_router(router)
    add_exception_handlers(app)
    return app
