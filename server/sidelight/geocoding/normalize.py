"""Reduction of street and park names to canonical tokens, applied to queries and records alike."""

import re
import unicodedata

Tokens = tuple[str, ...]

# "ST" stands for both Street and Saint, so both words are reduced to it.
ABBREVIATIONS_BY_STREET_TYPE = {
    "ALLEY": "ALY",
    "AVENUE": "AVE AV AVEN AVENUES AVES",
    "BOULEVARD": "BLVD BL BLV",
    "BRIDGE": "BRG BR BRDG",
    "CIRCLE": "CIR",
    "CONCOURSE": "CONC",
    "COURT": "CT",
    "CRESCENT": "CRES",
    "DRIVE": "DR DRV",
    "EXPRESSWAY": "EXPY EXPWY EXPWAY EXWY EXP EP",
    "HIGHWAY": "HWY",
    "LANE": "LN LA",
    "LOOP": "",
    "OVAL": "",
    "PARKWAY": "PKWY PKY PY",
    "PLACE": "PL",
    "PLAZA": "PLZ",
    "ROAD": "RD",
    "SQUARE": "SQ",
    "ST": "STREET STREETS STS STR SAINT",
    "TERRACE": "TER TERR",
    "TUNNEL": "TUNL",
    "TURNPIKE": "TPKE TPK",
    "WALK": "",
    "WAY": "",
}
ABBREVIATIONS_BY_DIRECTION = {"NORTH": "N", "SOUTH": "S", "EAST": "E", "WEST": "W"}
ABBREVIATIONS_BY_WORD = {
    "BEACH": "BCH",
    "BOARDWALK": "BDWK",
    "BROADWAY": "BWAY BDWY",
    "CENTER": "CTR CENTRE",
    "CROSSING": "XING",
    "DRIVEWAY": "DY DVWY",
    "ESPLANADE": "ESPL",
    "EXTENSION": "EXT",
    "FORT": "FT",
    "FREEWAY": "FWY",
    "GARDENS": "GDNS",
    "GREEN": "GRN",
    "HEIGHTS": "HTS",
    "HILL": "HL",
    "ISLAND": "IS ISL",
    "LAKE": "LK",
    "MONSIGNOR": "MSGR",
    "MOUNT": "MT",
    "PARK": "PK",
    "PLAYGROUND": "PLGD",
    "POINT": "PT",
    "PROMENADE": "PROM",
    "REVEREND": "REV",
    "THRUWAY": "TRWY",
    "TRAIL": "TRL",
}
SPELLED_ORDINALS = (
    "FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH TENTH ELEVENTH TWELFTH THIRTEENTH "
    "FOURTEENTH FIFTEENTH SIXTEENTH SEVENTEENTH EIGHTEENTH NINETEENTH"
)
# From 20 to 90. Each takes the ending "Y" or "IETH".
SPELLED_TENS = "TWENT THIRT FORT FIFT SIXT SEVENT EIGHT NINET"

IGNORED_WORDS = {"JR", "JUNIOR"}

STREET_TYPES = frozenset(ABBREVIATIONS_BY_STREET_TYPE)
DIRECTIONS = frozenset(ABBREVIATIONS_BY_DIRECTION)
NUMBERS_BY_WORD = dict(zip(SPELLED_ORDINALS.split(), range(1, 20), strict=True)) | {
    stem + ending: tens * 10 + units
    for tens, stem in enumerate(SPELLED_TENS.split(), start=2)
    for units, ending in enumerate(["IETH", *(f"Y{word}" for word in SPELLED_ORDINALS.split()[:9])])
}
CANONICAL_TOKENS = {
    abbreviation: word
    for table in (ABBREVIATIONS_BY_STREET_TYPE, ABBREVIATIONS_BY_DIRECTION, ABBREVIATIONS_BY_WORD)
    for word, abbreviations in table.items()
    for abbreviation in abbreviations.split()
} | {word: str(number) for word, number in NUMBERS_BY_WORD.items()}

# A number with an optional ordinal suffix, or a word. A detached "RD" or "ST" is a suffix only
# before a street type: "143 rd street", but "67 RD".
TOKEN_PATTERN = re.compile(
    r"(\d+)(?:(?:ST|ND|RD|TH)\b| (?:ND|TH)\b| (?:ST|RD)(?= (?:ST|STREET|AVE|AVENUE)\b))?|([A-Z]+)"
)
COMPOUND_ORDINAL_PATTERN = re.compile(rf"\b({'|'.join(SPELLED_TENS.split())})Y[ -]")


def fold_text(text: str) -> str:
    """Return `text` in upper-case ASCII, without apostrophes, with "&" spelled out."""
    if not text.isascii():
        text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return text.upper().replace("'", "").replace("&", " AND ")


def tokenize_name(name: str) -> Tokens:
    """Split `name` into canonical tokens: "W. 44th Street" gives ("WEST", "44", "ST")."""
    text = fold_text(name)
    if "TY" in text:
        text = COMPOUND_ORDINAL_PATTERN.sub(r"\1Y", text)
    return tuple(
        [
            CANONICAL_TOKENS.get(word, word) if word else number.lstrip("0") or "0"
            for number, word in TOKEN_PATTERN.findall(text)
            if word not in IGNORED_WORDS
        ]
    )


def create_key(tokens: Tokens) -> str:
    """Join `tokens` so that "MAC DOUGAL" equals "MACDOUGAL", but "1 31 ST" is not "131 ST"."""
    return "".join([f"{token} " if token.isdigit() else token for token in tokens])
