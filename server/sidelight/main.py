"""The production entry point: `uvicorn sidelight.main:app`."""

from sidelight.app import create_app
from sidelight.config import Settings

app = create_app(Settings(), receipt_verifiers=[])
