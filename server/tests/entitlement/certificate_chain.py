"""Generates certificate chains with the structure of the App Store's."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2100, 1, 1, tzinfo=UTC)
ASN1_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Identity:
    certificate: x509.Certificate
    private_key: ec.EllipticCurvePrivateKey

    @property
    def der(self):
        return self.certificate.public_bytes(Encoding.DER)


def create_identity(name, *, issuer=None, is_ca=True, oid=None, valid_until=VALID_UNTIL):
    private_key = ec.generate_private_key(ec.SECP384R1() if is_ca else ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=private_key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=VALID_FROM,
        not_valid_after=valid_until,
    ).add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), ASN1_NULL)
        builder = builder.add_extension(extension, critical=False)
    signing_key = issuer.private_key if issuer else private_key
    return Identity(builder.sign(signing_key, hashes.SHA384()), private_key)


def create_intermediate(issuer, *, oid=INTERMEDIATE_OID, is_ca=True):
    return create_identity("Intermediate", issuer=issuer, is_ca=is_ca, oid=oid)


def create_leaf(issuer, *, oid=LEAF_OID, valid_until=VALID_UNTIL):
    return create_identity("Leaf", issuer=issuer, is_ca=False, oid=oid, valid_until=valid_until)


def encode_x5c(chain):
    return [b64encode(identity.der).decode() for identity in chain]
