"""Sends requests generated from openapi.json, valid and invalid, to every route in it."""

import json

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from sidelight.api import OPENAPI_PATH
from tests.geocoding.strategies import location_texts

DOCUMENT = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = [
    pytest.param(method, path, operation, id=operation["operationId"])
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)
receipts = st.from_regex(r"dev:[a-z.]{1,30}:[0-9]{1,20}", fullmatch=True)


def create_strategy(schema, is_valid):
    """Generate values of `schema`. Unless `is_valid`, any part may be missing or arbitrary."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return create_strategy(DOCUMENT["components"]["schemas"][name], is_valid)
    if "enum" in schema:
        strategy = st.sampled_from(schema["enum"])
    elif schema["type"] == "array":
        strategy = st.lists(create_strategy(schema["items"], is_valid), max_size=5)
    elif schema["type"] == "object":
        fields = {
            name: create_strategy(each, is_valid) for name, each in schema["properties"].items()
        }
        strategy = (
            st.fixed_dictionaries(fields)
            if is_valid
            else st.fixed_dictionaries({}, optional=fields)
        )
    else:
        strategy = location_texts | receipts
    return strategy if is_valid else strategy | json_values


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"rate_limit_per_minute": 1_000_000})


@pytest.mark.parametrize("is_valid", [True, False], ids=["valid", "invalid"])
@pytest.mark.parametrize(("method", "path", "operation"), OPERATIONS)
@hypothesis_settings(
    max_examples=100,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
def test_status_is_documented(sample_client, method, path, operation, is_valid, data):
    parameters = {
        each["name"]: str(data.draw(create_strategy(each["schema"], is_valid)))
        for each in operation.get("parameters", [])
    }
    body = None
    if "requestBody" in operation:
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        body = json.dumps(data.draw(create_strategy(schema, is_valid)))

    response = sample_client.request(
        method, path, params=parameters, content=body, headers={"Content-Type": "application/json"}
    )

    assert str(response.status_code) in operation["responses"]
