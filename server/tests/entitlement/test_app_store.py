import asyncio
from base64 import b64encode
from datetime import UTC, datetime

import jwt
import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from sidelight.config import Settings
from sidelight.entitlement.app_store import AppStoreVerifier
from sidelight.entitlement.service import Subscription
from tests.entitlement.certificate_chain import (
    create_identity,
    create_intermediate,
    create_leaf,
    encode_x5c,
)

ROOT = create_identity("Root")
INTERMEDIATE = create_intermediate(ROOT)
LEAF = create_leaf(INTERMEDIATE)
CHAIN = (LEAF, INTERMEDIATE, ROOT)

TRANSACTION = {
    "transactionId": "2000000000000001",
    "bundleId": "nyc.sidelight.app",
    "productId": "sidelight.pro.annual",
    "type": "Auto-Renewable Subscription",
    "environment": "Production",
    "signedDate": 1735689600000,  # 2025-01-01
    "expiresDate": 4102444800000,  # 2100-01-01
}
SUBSCRIPTION = Subscription("sidelight.pro.annual", datetime(2100, 1, 1, tzinfo=UTC))


@pytest.fixture(scope="module")
def verify_receipt(tmp_path_factory, database_url):
    root_path = tmp_path_factory.mktemp("apple") / "root.cer"
    root_path.write_bytes(ROOT.der)
    verifier = AppStoreVerifier(
        Settings(database_url=database_url, apple_root_certificate_path=root_path)
    )

    def verify_receipt(receipt):
        assert verifier.matches_format(receipt)
        return asyncio.run(verifier.verify_receipt(receipt))

    return verify_receipt


def sign_transaction(chain=CHAIN, *, headers=None, **overrides):
    payload = {key: value for key, value in (TRANSACTION | overrides).items() if value is not None}
    headers = {"x5c": encode_x5c(chain)} if headers is None else headers
    return jwt.encode(payload, chain[0].private_key, "ES256", headers)


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_valid_transaction_is_accepted(verify_receipt, environment):
    assert verify_receipt(sign_transaction(environment=environment)) == [SUBSCRIPTION]


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"bundleId": None},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"type": "Consumable"},
        {"expiresDate": None},
        {"revocationDate": 1735776000000},
        {"isUpgraded": True},
        {"signedDate": "yesterday"},
        {"signedDate": -1e14},
        {"signedDate": 1e300},
    ],
    ids=str,
)
def test_invalid_claim_is_rejected(verify_receipt, overrides):
    assert verify_receipt(sign_transaction(**overrides)) == []


def test_chain_of_other_root_with_same_name_is_rejected(verify_receipt):
    root = create_identity("Root")
    intermediate = create_intermediate(root)

    assert verify_receipt(sign_transaction([create_leaf(intermediate), intermediate, root])) == []


def test_root_in_header_is_ignored(verify_receipt):
    chain = [LEAF, INTERMEDIATE, create_identity("Other root")]

    assert verify_receipt(sign_transaction(chain)) == [SUBSCRIPTION]


@pytest.mark.parametrize(
    "leaf",
    [
        pytest.param(create_leaf(INTERMEDIATE, oid=None), id="missing-oid"),
        pytest.param(create_leaf(ROOT), id="issued-by-root"),
        pytest.param(create_leaf(create_intermediate(ROOT)), id="issued-by-other-intermediate"),
        pytest.param(
            create_leaf(INTERMEDIATE, valid_until=datetime(2024, 12, 31, tzinfo=UTC)),
            id="expired-before-signing",
        ),
    ],
)
def test_invalid_leaf_is_rejected(verify_receipt, leaf):
    assert verify_receipt(sign_transaction([leaf, INTERMEDIATE, ROOT])) == []


@pytest.mark.parametrize("options", [{"oid": None}, {"is_ca": False}], ids=str)
def test_invalid_intermediate_is_rejected(verify_receipt, options):
    intermediate = create_intermediate(ROOT, **options)

    assert verify_receipt(sign_transaction([create_leaf(intermediate), intermediate, ROOT])) == []


def test_leaf_that_expired_after_signing_is_accepted(verify_receipt):
    leaf = create_leaf(INTERMEDIATE, valid_until=datetime(2025, 1, 2, tzinfo=UTC))

    assert verify_receipt(sign_transaction([leaf, INTERMEDIATE, ROOT])) == [SUBSCRIPTION]


def test_chain_is_validated_at_current_time_without_signed_date(verify_receipt):
    leaf = create_leaf(INTERMEDIATE, valid_until=datetime(2025, 1, 2, tzinfo=UTC))

    assert verify_receipt(sign_transaction([leaf, INTERMEDIATE, ROOT], signedDate=None)) == []


@pytest.mark.parametrize(
    "headers",
    [
        pytest.param({}, id="missing"),
        pytest.param({"x5c": encode_x5c(CHAIN[:2])}, id="two-certificates"),
        pytest.param({"x5c": encode_x5c([*CHAIN, ROOT])}, id="four-certificates"),
        pytest.param({"x5c": ["AAAA"] * 3}, id="not-der"),
        pytest.param({"x5c": [1, 2, 3]}, id="not-strings"),
    ],
)
def test_invalid_x5c_is_rejected(verify_receipt, headers):
    assert verify_receipt(sign_transaction(headers=headers)) == []


def test_modified_payload_is_rejected(verify_receipt):
    header, _, signature = sign_transaction(expiresDate=1735776000000).split(".")
    _, extended_payload, _ = sign_transaction().split(".")

    assert verify_receipt(f"{header}.{extended_payload}.{signature}") == []


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
def test_other_algorithm_is_rejected(verify_receipt, algorithm, key):
    receipt = jwt.encode(TRANSACTION, key, algorithm, {"x5c": encode_x5c(CHAIN)})

    assert verify_receipt(receipt) == []


@hypothesis_settings(derandomize=True, deadline=None)
@given(index=st.integers(0, 300), bit_mask=st.integers(1, 255))
def test_corrupt_leaf_is_rejected(verify_receipt, index, bit_mask):
    leaf_der = bytearray(LEAF.der)
    leaf_der[index] ^= bit_mask
    x5c = [b64encode(leaf_der).decode(), *encode_x5c(CHAIN[1:])]

    assert verify_receipt(sign_transaction(headers={"x5c": x5c})) == []
