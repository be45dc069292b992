"""Runs the production command, `uvicorn sidelight.main:app`, in a subprocess."""

import os
import re
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
import pytest

SERVER_DIRECTORY = Path(__file__).parent.parent
DEV_RECEIPT = "dev:sidelight.pro.annual:4102444800000"


@contextmanager
def run_production_server(database_url, log_lines):
    """Yield a client of the server. On exit, `log_lines` has the output since start-up."""
    with subprocess.Popen(
        [sys.executable, "-m", "uvicorn", "sidelight.main:app", "--port", "0"],
        cwd=SERVER_DIRECTORY,
        env={"PATH": os.environ["PATH"], "DATABASE_URL": str(database_url)},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            matches = (re.search(r"Uvicorn running on (\S+)", line) for line in process.stdout)
            base_url = next(match[1] for match in matches if match)
            with httpx.Client(base_url=base_url, trust_env=False) as client:
                yield client
        finally:
            process.terminate()
            log_lines.extend(process.stdout)


@pytest.fixture(scope="module")
def production_client(database_url):
    with run_production_server(database_url, log_lines=[]) as client:
        yield client


def test_dev_receipt_is_not_pro(production_client):
    response = production_client.get("/v1/entitlement", params={"receipt": DEV_RECEIPT})

    assert response.json() == {"pro": False, "productId": None, "expiresAt": None}


@pytest.mark.parametrize(
    ("receipt", "store_name"), [("eyJhbGci.e30.c2ln", "App Store"), ("a" * 100, "Google Play")]
)
def test_unconfigured_store_is_unavailable(production_client, receipt, store_name):
    response = production_client.get("/v1/entitlement", params={"receipt": receipt})

    assert response.status_code == 503
    assert response.json()["message"] == f"{store_name} verification is not configured."


def test_cross_origin_access_is_not_allowed(production_client):
    response = production_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_log_has_no_input_or_client_address(database_url):
    log_lines = []
    with run_production_server(database_url, log_lines) as client:
        client.get("/v1/entitlement?receipt=SECRET")
        client.get("/v1/geocode?text=SECRET&borough=SECRET")
        client.post("/v1/geocode/address", json={"text": "SECRET"})
        client.get("/SECRET", headers={"X-Forwarded-For": "192.0.2.1"})

    log_text = "".join(log_lines)
    assert len(re.findall(r"(GET|POST) \S+ \d{3} ", log_text)) == 4
    assert re.findall(r"SECRET|127\.0\.0\.1|192\.0\.2\.1", log_text) == []
