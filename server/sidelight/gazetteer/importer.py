"""Replaces the stored gazetteer in one transaction."""

import logging
from collections.abc import Callable, Iterable
from typing import Any

from shapely.errors import ShapelyError
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError

from sidelight.config import Settings
from sidelight.database import create_database_engine
from sidelight.gazetteer import repository
from sidelight.gazetteer.datasets import CENTERLINE_DATASET, SITE_DATASETS, Dataset, Row
from sidelight.gazetteer.errors import GazetteerImportError
from sidelight.gazetteer.portal import PortalClient, create_http_client
from sidelight.gazetteer.records import RecordT, SiteRecord

RowFetcher = Callable[[Dataset[Any]], Iterable[Row]]

# The city's tables change by a few percent a year, so a larger loss is a faulty export.
MIN_RETAINED_FRACTION = 0.9

logger = logging.getLogger(__name__)


def fetch_records(
    dataset: Dataset[RecordT], fetch_rows: RowFetcher, stored_count: int
) -> list[RecordT]:
    """Convert the rows of `dataset`, skipping malformed ones, and check that enough remain."""
    records = []
    malformed_count = 0
    for row in fetch_rows(dataset):
        try:
            record = dataset.convert_row(row)
        except (AttributeError, LookupError, ShapelyError, TypeError, ValueError):
            malformed_count += 1
            continue
        if record:
            records.append(record)
    if malformed_count:
        logger.warning("%s: skipped %d malformed rows", dataset.name, malformed_count)

    min_count = max(int(stored_count * MIN_RETAINED_FRACTION), malformed_count, 1)
    if len(records) < min_count:
        raise GazetteerImportError(
            f"{dataset.name} ({dataset.id}) has {len(records)} usable rows; "
            f"expected at least {min_count}"
        )
    return records


def import_gazetteer(engine: Engine, fetch_rows: RowFetcher) -> None:
    """Readers see the previous gazetteer until the commit, and keep it after a failure."""
    try:
        with engine.connect() as connection:
            segment_count = repository.count_segments(connection)
            site_counts = {each: repository.count_sites(connection, each) for each in SITE_DATASETS}

        segments = fetch_records(CENTERLINE_DATASET, fetch_rows, segment_count)
        sites: list[SiteRecord] = []
        for site_type, dataset in SITE_DATASETS.items():
            sites += fetch_records(dataset, fetch_rows, site_counts[site_type])

        logger.info("Storing %d street segments and %d sites", len(segments), len(sites))
        with engine.begin() as connection:
            repository.replace_gazetteer(connection, segments, sites)
    except DBAPIError as error:
        raise GazetteerImportError(f"MySQL reported an error: {error.orig}") from error
    logger.info("Imported the gazetteer")


def import_from_portal(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    try:
        with create_http_client(str(settings.open_data_url)) as client:
            import_gazetteer(engine, PortalClient(client).fetch_rows)
    finally:
        engine.dispose()
