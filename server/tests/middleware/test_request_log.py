import logging
import re

import pytest

HOME_ADDRESS = "12 Private Lane"


@pytest.fixture(autouse=True)
def capture_info_logs(caplog):
    caplog.set_level(logging.INFO, logger="sidelight")


@pytest.fixture
def failure_response(client):
    @client.app.get("/failure")
    def raise_chained_error(text: str):
        try:
            return {}[text]
        except KeyError as error:
            raise ValueError(text) from error

    return client.get("/failure", params={"text": HOME_ADDRESS})


def test_request_is_logged_by_route(client, caplog):
    client.get("/v1/entitlement?receipt=invalid")

    assert re.fullmatch(r"GET /v1/entitlement 200 \d+\.\d ms", caplog.messages[-1])


def test_unknown_path_is_not_logged(client, caplog):
    client.get(f"/{HOME_ADDRESS}")

    assert caplog.messages[-1].startswith("GET - 404 ")


def test_unhandled_exception_has_error_shape(failure_response):
    assert failure_response.status_code == 500
    assert failure_response.json() == {
        "code": "internal_error",
        "message": "The server failed to handle the request.",
    }


@pytest.mark.usefixtures("failure_response")
def test_traceback_has_frames_and_types_but_no_input(caplog):
    log_text = "\n".join(record.getMessage() for record in caplog.get_records("setup"))

    assert re.search(r"raise_chained_error.*ValueError\nCaused by:.*KeyError", log_text, re.DOTALL)
    assert HOME_ADDRESS not in log_text
