import json

from sidelight.api import OPENAPI_PATH


def test_committed_document_matches_served_document(client):
    committed_document = json.loads(OPENAPI_PATH.read_text())

    assert committed_document == client.get("/openapi.json").json(), (
        "openapi.json is stale. Run: python -m sidelight.cli export-openapi"
    )
