from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from dev.sample_gazetteer import create_sample_rows
from sidelight.cli import app
from sidelight.gazetteer import repository
from sidelight.gazetteer.scheduler import create_scheduler

PORTAL_URL = "http://portal.test"


@pytest.fixture(autouse=True)
def environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", str(database_url))
    monkeypatch.setenv("OPEN_DATA_URL", PORTAL_URL)


@pytest.fixture
def sample_portal(respx_mock):
    for dataset_id, rows in create_sample_rows().items():
        respx_mock.get(f"{PORTAL_URL}/resource/{dataset_id}.json").respond(json=rows)


def has_gazetteer(engine):
    with engine.connect() as connection:
        return repository.get_version(connection) is not None


@pytest.mark.usefixtures("sample_portal")
def test_import_command_stores_the_gazetteer(engine):
    result = CliRunner().invoke(app, ["import-gazetteer"])

    assert (result.exit_code, has_gazetteer(engine)) == (0, True)


def test_failed_import_command_prints_the_cause(respx_mock):
    respx_mock.get(url__startswith=PORTAL_URL).respond(404)

    result = CliRunner().invoke(app, ["import-gazetteer"])

    assert result.exit_code == 1
    assert "the portal returned HTTP 404" in result.output


@pytest.mark.usefixtures("sample_portal")
def test_scheduled_job_stores_the_gazetteer(engine, settings):
    [job] = create_scheduler(settings).get_jobs()

    job.func(*job.args)

    assert has_gazetteer(engine)


def test_job_is_scheduled_weekly(settings):
    [job] = create_scheduler(settings).get_jobs()

    first_time = job.trigger.get_next_fire_time(None, datetime(2027, 1, 1, tzinfo=UTC))
    second_time = job.trigger.get_next_fire_time(first_time, first_time + timedelta(seconds=1))

    assert first_time == datetime(2027, 1, 5, 8, tzinfo=UTC)
    assert second_time - first_time == timedelta(weeks=1)
