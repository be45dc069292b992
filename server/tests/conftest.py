from uuid import uuid4

import hypothesis
import pytest
from fastapi.testclient import TestClient

from dev.config import DevSettings
from dev.database import (
    DatabaseSetupError,
    create_migrated_database,
    drop_database,
    replace_database_name,
)
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.sample_gazetteer import import_sample_gazetteer
from sidelight.app import create_app
from sidelight.config import Settings
from sidelight.database import Base, create_database_engine

# Every run generates the same examples, and none is timed.
hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=200,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    """A migrated database that belongs to this test run, on the server of DATABASE_URL."""
    url = replace_database_name(DevSettings().database_url, f"sidelight_test_{uuid4().hex}")
    try:
        create_migrated_database(url)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    yield url
    drop_database(url)


@pytest.fixture
def engine(database_url):
    """An engine on the test database, whose tables are emptied after the test."""
    engine = create_database_engine(database_url)
    yield engine
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture
def sample_client(engine, settings):
    """A client of a server that has loaded the sample gazetteer."""
    import_sample_gazetteer(engine)
    with TestClient(create_app(settings, [FakeReceiptVerifier()])) as client:
        yield client


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings, [FakeReceiptVerifier()])) as client:
        yield client
