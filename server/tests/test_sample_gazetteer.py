import json
from pathlib import Path

import pytest

from dev.sample_gazetteer import import_sample_gazetteer
from sidelight.gazetteer import repository

FIXTURE_PATH = Path(__file__).parents[2] / "dev" / "fixtures" / "permits.json"


@pytest.fixture
def results_by_text(sample_client):
    queries = [
        {"text": row["event_location"], "borough": row["event_borough"].replace(" ", "")}
        for row in json.loads(FIXTURE_PATH.read_text())
    ]
    results = sample_client.post("/v1/geocode/batch", json={"queries": queries}).json()["results"]
    return {query["text"]: result for query, result in zip(queries, results, strict=True)}


def test_only_the_unannounced_fixture_location_is_not_found(results_by_text):
    missing_texts = [text for text, result in results_by_text.items() if result is None]

    assert missing_texts == ["Location to be announced"]


def test_every_fixture_stretch_has_a_path(results_by_text):
    path_counts = {
        text: len(result["paths"]) for text, result in results_by_text.items() if "between" in text
    }

    assert path_counts == {text: text.count("between") for text in path_counts}


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("350 5th Ave", ["350 5th Ave, Manhattan", "350 5th Ave, Brooklyn"]),
        ("Bedford and N 7th", ["Bedford Ave & N 7th St, Brooklyn"]),
        ("85-08 37th Ave", ["85-08 37th Ave, Queens"]),
    ],
)
def test_sample_addresses_are_found(sample_client, text, expected_labels):
    response = sample_client.post("/v1/geocode/address", json={"text": text})

    assert [each["label"] for each in response.json()["candidates"]] == expected_labels


def test_sample_does_not_replace_a_stored_gazetteer(engine):
    import_sample_gazetteer(engine)
    with engine.connect() as connection:
        first_version = repository.get_version(connection)

    import_sample_gazetteer(engine)

    with engine.connect() as connection:
        assert repository.get_version(connection) == first_version
