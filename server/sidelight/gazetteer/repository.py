"""All SQL on the gazetteer's tables. The caller owns the transaction."""

from collections.abc import Iterator, Sequence

from sqlalchemy import Connection, delete, func, insert, select

from sidelight.database import Base
from sidelight.gazetteer.models import GazetteerImport, Site, StreetSegment
from sidelight.gazetteer.records import RecordT, SegmentRecord, SiteRecord, SiteType

BATCH_SIZE = 5000


def get_version(connection: Connection) -> int | None:
    """Return the id of the latest import, or None if there has been none."""
    return connection.scalar(select(func.max(GazetteerImport.id)))


def count_segments(connection: Connection) -> int:
    return connection.execute(select(func.count()).select_from(StreetSegment)).scalar_one()


def count_sites(connection: Connection, site_type: SiteType) -> int:
    return connection.execute(select(func.count()).where(Site.type == site_type)).scalar_one()


def iterate_segments(connection: Connection) -> Iterator[SegmentRecord]:
    return _iterate_records(connection, StreetSegment, SegmentRecord)


def iterate_sites(connection: Connection) -> Iterator[SiteRecord]:
    return _iterate_records(connection, Site, SiteRecord)


def replace_gazetteer(
    connection: Connection, segments: Sequence[SegmentRecord], sites: Sequence[SiteRecord]
) -> None:
    _replace_records(connection, StreetSegment, segments)
    _replace_records(connection, Site, sites)
    connection.execute(insert(GazetteerImport).values(completed_at=func.utc_timestamp()))


def _iterate_records(
    connection: Connection, model: type[Base], record_type: type[RecordT]
) -> Iterator[RecordT]:
    columns = model.__table__.columns
    query = select(*(columns[name] for name in record_type._fields)).order_by(columns.id)
    with connection.execute(query.execution_options(yield_per=BATCH_SIZE)) as rows:
        yield from map(record_type._make, rows)


def _replace_records(connection: Connection, model: type[Base], records: Sequence[RecordT]) -> None:
    # TRUNCATE would commit the transaction.
    connection.execute(delete(model))
    for offset in range(0, len(records), BATCH_SIZE):
        batch = enumerate(records[offset : offset + BATCH_SIZE], start=offset + 1)
        connection.execute(
            insert(model), [{"id": row_id, **record._asdict()} for row_id, record in batch]
        )
