import pytest
from fastapi.testclient import TestClient

from dev.database import replace_database_name
from sidelight.app import create_app
from sidelight.config import Settings


@pytest.fixture
def client_without_database(database_url):
    settings = Settings(database_url=replace_database_name(database_url, "sidelight_missing"))
    with TestClient(create_app(settings, [])) as client:
        yield client


def test_health_needs_no_database(client_without_database):
    response = client_without_database.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_ready_reports_unreachable_database(client_without_database):
    response = client_without_database.get("/ready")

    assert response.status_code == 503
    assert response.json() == {"code": "unavailable", "message": "The database is unreachable."}


def test_ready_reports_missing_gazetteer(client):
    response = client.get("/ready")

    assert response.status_code == 503
    assert "gazetteer" in response.json()["message"]


def test_ready_succeeds_with_gazetteer(sample_client):
    response = sample_client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
