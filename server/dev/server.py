"""The development server: the production app with sample data, fake receipts and CORS."""

import sys

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.config import DevSettings
from dev.database import DatabaseSetupError, create_migrated_database
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.sample_gazetteer import import_sample_gazetteer
from sidelight.app import create_app
from sidelight.config import Settings
from sidelight.database import create_database_engine
from sidelight.logs import configure_logging


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, receipt_verifiers=[FakeReceiptVerifier()])
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["GET", "POST"], allow_headers=["*"]
    )
    return app


def run_dev_server() -> None:
    configure_logging()
    settings = DevSettings()
    try:
        create_migrated_database(settings.database_url)
    except DatabaseSetupError as error:
        sys.exit(str(error))
    engine = create_database_engine(settings.database_url)
    import_sample_gazetteer(engine)
    engine.dispose()
    uvicorn.run(create_dev_app(settings), host=settings.host, port=settings.port)
