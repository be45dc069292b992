"""The production entry point: `uvicorn sidelight.main:app`."""

from sidelight.app import create_app
from sidelight.config import Settings
from sidelight.entitlement.app_store import AppStoreVerifier
from sidelight.entitlement.google_play import GooglePlayVerifier
from sidelight.logs import configure_logging

configure_logging()
settings = Settings()
# The App Store verifier comes first: a JWS also matches the format of a purchase token.
app = create_app(settings, [AppStoreVerifier(settings), GooglePlayVerifier(settings)])
