import socket

import pytest
from fastapi.testclient import TestClient
from pydantic import MySQLDsn

from dev.database import DatabaseSetupError, create_migrated_database
from dev.server import create_dev_app


def test_browser_preview_may_post_json(settings):
    response = TestClient(create_dev_app(settings)).options(
        "/v1/geocode/batch",
        headers={
            "Origin": "http://localhost:8081",
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": "content-type",
        },
    )

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, "*")


def test_unreachable_mysql_is_reported_in_one_line_without_password():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        port = unlistening_socket.getsockname()[1]

        with pytest.raises(DatabaseSetupError) as error:
            create_migrated_database(MySQLDsn(f"mysql://root:SECRET@127.0.0.1:{port}/sidelight"))

    [line] = str(error.value).splitlines()
    assert line.startswith(f"Cannot use MySQL at 127.0.0.1:{port}.")
    assert "SECRET" not in line
