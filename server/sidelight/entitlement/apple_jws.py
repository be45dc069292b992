"""Verifies the certificate chain and signature of a JWS issued by the App Store."""

from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import (
    Criticality,
    ExtensionPolicy,
    PolicyBuilder,
    Store,
    VerificationError,
)
from pydantic import AwareDatetime, Base64Bytes, BaseModel, ConfigDict

from sidelight.schemas import CamelCaseModel

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
WWDR_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class InvalidJwsError(Exception):
    pass


class ApplePayload(CamelCaseModel):
    """The base of App Store payloads, whose dates are epoch milliseconds."""

    model_config = ConfigDict(val_temporal_unit="milliseconds")

    signed_date: AwareDatetime | None = None


class _Header(BaseModel):
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


def decode_verified_payload(jws: str, root_certificate: x509.Certificate) -> dict[str, Any]:
    """Return the payload of `jws`. Raise `InvalidJwsError` unless it chains to the root."""
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        # The root in x5c is ignored: only the server's own copy is trusted.
        leaf_der, intermediate_der, _root_der = _Header.model_validate(unverified["header"]).x5c
        # An annual subscription can outlast the leaf certificate that signed it.
        signed_date = ApplePayload.model_validate(unverified["payload"]).signed_date
        public_key = verify_certificate_chain(
            x509.load_der_x509_certificate(leaf_der),
            x509.load_der_x509_certificate(intermediate_der),
            root_certificate,
            validation_time=signed_date or datetime.now(UTC),
        )
        return jwt.decode(jws, public_key, algorithms=["ES256"])
    except (jwt.PyJWTError, ValueError, x509.InvalidVersion) as error:
        raise InvalidJwsError("The JWS is malformed or its signature is invalid.") from error


def verify_certificate_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root: x509.Certificate,
    validation_time: datetime,
) -> EllipticCurvePublicKey:
    """Return the key of `leaf`. Raise `InvalidJwsError` unless it is a receipt signing key."""
    # The default policies are those of TLS, which a receipt signing chain does not follow.
    ca_policy = ExtensionPolicy.permit_all().require_present(
        x509.BasicConstraints, Criticality.AGNOSTIC, None
    )
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(validation_time)
        .extension_policies(ca_policy=ca_policy, ee_policy=ExtensionPolicy.permit_all())
        .build_client_verifier()
    )
    try:
        chain = verifier.verify(leaf, [intermediate]).chain
    except VerificationError as error:
        raise InvalidJwsError("The certificate chain is untrusted or expired.") from error
    if chain != [leaf, intermediate, root]:
        raise InvalidJwsError("The leaf certificate was not issued by the intermediate.")

    # The same root also certifies developers' own keys. Only these OIDs identify the App Store.
    _require_extension(leaf, RECEIPT_SIGNING_OID)
    _require_extension(intermediate, WWDR_INTERMEDIATE_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidJwsError("The leaf certificate has no elliptic curve key.")
    return public_key


def _require_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if all(extension.oid != oid for extension in certificate.extensions):
        raise InvalidJwsError(f"A certificate lacks the extension {oid.dotted_string}.")
