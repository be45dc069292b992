import pytest
from sqlalchemy import event, text

from dev.sample_gazetteer import create_sample_rows, import_sample_gazetteer
from sidelight.gazetteer import repository
from sidelight.gazetteer.datasets import CENTERLINE_DATASET, SITE_DATASETS
from sidelight.gazetteer.errors import GazetteerImportError
from sidelight.gazetteer.importer import import_gazetteer

DATASETS = [CENTERLINE_DATASET, *SITE_DATASETS.values()]


def read_gazetteer(engine):
    with engine.connect() as connection:
        return (
            repository.get_version(connection),
            list(repository.iterate_segments(connection)),
            list(repository.iterate_sites(connection)),
        )


def import_rows(engine, rows):
    import_gazetteer(engine, lambda dataset: rows[dataset.id])


@pytest.fixture
def previous_gazetteer(engine):
    import_sample_gazetteer(engine)
    return read_gazetteer(engine)


@pytest.fixture
def rows():
    """The sample's rows, with one street renamed."""
    rows = create_sample_rows()
    rows[CENTERLINE_DATASET.id][0]["full_street_name"] = "RENAMED AVE"
    return rows


def test_stored_records_equal_the_converted_rows(engine, rows, previous_gazetteer):
    import_rows(engine, rows)

    version, segments, sites = read_gazetteer(engine)
    assert version > previous_gazetteer[0]
    assert segments == list(map(CENTERLINE_DATASET.convert_row, rows[CENTERLINE_DATASET.id]))
    assert sites == previous_gazetteer[2]


@pytest.mark.parametrize("dataset", DATASETS, ids=lambda dataset: dataset.name)
def test_halved_dataset_is_refused(engine, rows, previous_gazetteer, dataset):
    del rows[dataset.id][::2]

    with pytest.raises(GazetteerImportError, match=f"{dataset.name} .* expected at least"):
        import_rows(engine, rows)

    assert read_gazetteer(engine) == previous_gazetteer


def test_empty_first_import_is_refused(engine):
    with pytest.raises(GazetteerImportError, match="0 usable rows"):
        import_gazetteer(engine, lambda _dataset: [])

    assert read_gazetteer(engine) == (None, [], [])


@pytest.mark.parametrize("dataset", DATASETS, ids=lambda dataset: dataset.name)
@pytest.mark.parametrize("geometry", [None, {}, {"type": "MultiPolygon", "coordinates": []}])
def test_row_with_malformed_geometry_is_skipped(
    engine, rows, previous_gazetteer, dataset, geometry
):
    rows[dataset.id].append(rows[dataset.id][0] | {"the_geom": geometry, "multipolygon": geometry})

    import_rows(engine, rows)

    _, segments, sites = read_gazetteer(engine)
    assert (len(segments), sites) == (len(previous_gazetteer[1]), previous_gazetteer[2])


@pytest.mark.parametrize(
    "interrupted_statement",
    ["INSERT INTO street_segments", "DELETE FROM sites", "INSERT INTO gazetteer_imports"],
)
def test_killed_import_leaves_the_previous_gazetteer(
    engine, rows, previous_gazetteer, interrupted_statement
):
    @event.listens_for(engine, "before_cursor_execute")
    def kill_connection(connection, _cursor, statement, *_arguments):
        if statement.startswith(interrupted_statement):
            connection.execute(text("KILL CONNECTION_ID()"))

    with pytest.raises(GazetteerImportError, match="MySQL"):
        import_rows(engine, rows)

    event.remove(engine, "before_cursor_execute", kill_connection)
    assert read_gazetteer(engine) == previous_gazetteer


def test_readers_see_the_previous_gazetteer_until_the_commit(engine, rows, previous_gazetteer):
    snapshots = []
    event.listen(engine, "commit", lambda _connection: snapshots.append(read_gazetteer(engine)))

    import_rows(engine, rows)

    assert snapshots == [previous_gazetteer]
