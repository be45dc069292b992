"""Downloads datasets from NYC Open Data (SODA 2.1)."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from itertools import count
from typing import Any

import httpx
import orjson
import stamina

from sidelight.gazetteer.datasets import Dataset, Row
from sidelight.gazetteer.errors import GazetteerImportError

PAGE_SIZE = 10_000
TIMEOUT_SECONDS = 60
MAX_ATTEMPTS = 5
# 202 means that the portal is still running the query.
RETRYABLE_STATUSES = (HTTPStatus.ACCEPTED, HTTPStatus.TOO_MANY_REQUESTS)

logger = logging.getLogger(__name__)


class TransientPortalError(GazetteerImportError):
    """A failure that a later attempt may not have."""


class PortalClient:
    def __init__(self, client: httpx.Client) -> None:
        self._client = client

    def fetch_rows(self, dataset: Dataset[Any]) -> Iterator[Row]:
        for offset in count(0, PAGE_SIZE):
            rows = self._fetch_page(dataset, offset)
            logger.info("%s: downloaded %d rows", dataset.name, offset + len(rows))
            yield from rows
            if len(rows) < PAGE_SIZE:
                return

    @stamina.retry(
        on=TransientPortalError, attempts=MAX_ATTEMPTS, timeout=None, wait_initial=1, wait_max=30
    )
    def _fetch_page(self, dataset: Dataset[Any], offset: int) -> list[Row]:
        context = f"{dataset.name} ({dataset.id}) at offset {offset}"
        parameters: dict[str, str | int] = {
            "$select": dataset.columns,
            "$order": ":id",
            "$limit": PAGE_SIZE,
            "$offset": offset,
        }
        try:
            response = self._client.get(f"resource/{dataset.id}.json", params=parameters)
        except httpx.RequestError as error:
            raise TransientPortalError(f"{context}: the request failed: {error!r}") from error

        status = response.status_code
        if status != HTTPStatus.OK:
            is_transient = status in RETRYABLE_STATUSES or response.is_server_error
            error_type = TransientPortalError if is_transient else GazetteerImportError
            raise error_type(f"{context}: the portal returned HTTP {status}")
        try:
            rows = orjson.loads(response.content)
        except orjson.JSONDecodeError as error:
            raise TransientPortalError(f"{context}: the response is not JSON") from error
        if not isinstance(rows, list):
            raise GazetteerImportError(f"{context}: the response is not a JSON array")
        return rows


def create_http_client(open_data_url: str) -> httpx.Client:
    return httpx.Client(base_url=open_data_url, timeout=TIMEOUT_SECONDS, follow_redirects=True)
