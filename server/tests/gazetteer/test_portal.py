import httpx
import pytest
import stamina

from sidelight.gazetteer.datasets import CENTERLINE_DATASET
from sidelight.gazetteer.errors import GazetteerImportError
from sidelight.gazetteer.portal import MAX_ATTEMPTS, PAGE_SIZE, PortalClient, create_http_client

PORTAL_URL = "http://portal.test"
ROW = {"b5sc": "1"}


@pytest.fixture
def route(respx_mock):
    with stamina.set_testing(True, attempts=MAX_ATTEMPTS):
        yield respx_mock.get(f"{PORTAL_URL}/resource/{CENTERLINE_DATASET.id}.json")


def fetch_rows():
    with create_http_client(PORTAL_URL) as client:
        return list(PortalClient(client).fetch_rows(CENTERLINE_DATASET))


def test_pages_are_requested_in_a_total_order_until_one_is_short(route):
    route.side_effect = [httpx.Response(200, json=[ROW] * count) for count in (PAGE_SIZE, 1)]

    rows = fetch_rows()

    parameters = [call.request.url.params for call in route.calls]
    assert len(rows) == PAGE_SIZE + 1
    assert [(each["$order"], int(each["$offset"])) for each in parameters] == [
        (":id", 0),
        (":id", PAGE_SIZE),
    ]


@pytest.mark.parametrize(
    "failure",
    [
        pytest.param(httpx.Response(202, json=[]), id="202"),
        pytest.param(httpx.Response(429), id="429"),
        pytest.param(httpx.Response(503), id="503"),
        pytest.param(httpx.Response(200, text='[{"b5'), id="truncated"),
        pytest.param(httpx.ReadTimeout, id="timeout"),
    ],
)
def test_transient_failure_is_retried(route, failure):
    route.side_effect = [failure, httpx.Response(200, json=[ROW])]

    assert fetch_rows() == [ROW]


@pytest.mark.parametrize(("status", "expected_call_count"), [(503, MAX_ATTEMPTS), (404, 1)])
def test_persistent_failure_names_the_dataset_and_status(route, status, expected_call_count):
    route.respond(status)

    with pytest.raises(GazetteerImportError, match=f"Centerline .* HTTP {status}"):
        fetch_rows()

    assert route.call_count == expected_call_count


def test_json_object_is_refused(route):
    route.respond(json={"error": True})

    with pytest.raises(GazetteerImportError, match="not a JSON array"):
        fetch_rows()
