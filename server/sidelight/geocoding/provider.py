"""Keeps a worker's geocoder in step with the stored gazetteer."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError

from sidelight.errors import ServiceUnavailableError
from sidelight.garbage_collection import defer_full_garbage_collection
from sidelight.gazetteer import repository
from sidelight.geocoding.geocoder import Geocoder

POLL_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class GeocoderProvider:
    """Requests use the in-memory geocoder alone, so they succeed while MySQL is down."""

    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._version: int | None = None
        self.geocoder: Geocoder | None = None

    def refresh_geocoder(self) -> None:
        """Load the stored gazetteer if it is new. On failure, keep the current geocoder."""
        try:
            # The three reads share one snapshot, even if an import commits between them.
            with self._engine.connect() as connection:
                connection.execution_options(isolation_level="REPEATABLE READ")
                version = repository.get_version(connection)
                if version is None or version == self._version:
                    return
                with defer_full_garbage_collection():
                    self.geocoder = Geocoder(
                        repository.iterate_segments(connection),
                        repository.iterate_sites(connection),
                    )
        except DBAPIError as error:
            logger.warning("Cannot read the gazetteer: %s", error.orig)
        except Exception:
            logger.exception("Cannot index the gazetteer")
        else:
            self._version = version
            logger.info("Loaded gazetteer version %d", version)

    @asynccontextmanager
    async def poll_gazetteer(self) -> AsyncIterator[None]:
        """Load the gazetteer on entry, and poll for new versions until exit."""

        async def refresh_periodically() -> None:
            while True:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
                await asyncio.to_thread(self.refresh_geocoder)

        await asyncio.to_thread(self.refresh_geocoder)
        task = asyncio.create_task(refresh_periodically())
        try:
            yield
        finally:
            task.cancel()


def get_geocoder(request: Request) -> Geocoder:
    """Routes call this: as a dependency, its 503 would precede the 422 of an invalid request."""
    provider: GeocoderProvider = request.app.state.geocoder_provider
    if provider.geocoder is None:
        raise ServiceUnavailableError("No gazetteer has been loaded.")
    return provider.geocoder
