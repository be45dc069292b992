import json
from pathlib import Path

import pytest

from dev.sample_gazetteer import create_sample_rows, import_sample_gazetteer
from sidelight.gazetteer import repository
from sidelight.gazetteer.datasets import CENTERLINE_DATASET
from sidelight.gazetteer.importer import import_gazetteer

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


def get_version(engine):
    with engine.connect() as connection:
        return repository.get_version(connection)


def test_current_sample_is_not_stored_again(engine):
    import_sample_gazetteer(engine)
    version = get_version(engine)

    import_sample_gazetteer(engine)

    assert get_version(engine) == version


def test_outdated_sample_is_replaced_even_by_a_smaller_one(engine):
    rows = create_sample_rows()
    expected_count = len(rows[CENTERLINE_DATASET.id])
    rows[CENTERLINE_DATASET.id] *= 2
    import_gazetteer(engine, lambda dataset: rows[dataset.id])

    import_sample_gazetteer(engine)

    with engine.connect() as connection:
        assert repository.count_segments(connection) == expected_count


def test_real_import_is_not_replaced(engine):
    rows = create_sample_rows()
    for row in rows[CENTERLINE_DATASET.id]:
        row["b5sc"] = "110410"
    import_gazetteer(engine, lambda dataset: rows[dataset.id])
    version = get_version(engine)

    import_sample_gazetteer(engine)

    assert get_version(engine) == version
