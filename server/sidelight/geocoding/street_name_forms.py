"""The shortened forms of a tokenized street name."""

from sidelight.geocoding.normalize import DIRECTIONS, STREET_TYPES, Tokens, create_key


def remove_leading_direction(tokens: Tokens) -> Tokens:
    """Keep the direction where it is the name itself, as in "West Street"."""
    has_prefix = len(tokens) > 1 and tokens[0] in DIRECTIONS and tokens[1] not in STREET_TYPES
    return tokens[1:] if has_prefix else tokens


def remove_trailing_direction(tokens: Tokens) -> Tokens:
    """Keep the direction where it is the name itself, as in "Avenue N"."""
    return tokens[:-1] if len(tokens) > 2 and tokens[-1] in DIRECTIONS else tokens


def remove_street_type(tokens: Tokens) -> Tokens:
    return tokens[:-1] if len(tokens) > 1 and tokens[-1] in STREET_TYPES else tokens


def create_stem(tokens: Tokens) -> str:
    """Return the distinctive part of a name: "TREMONT" for "East Tremont Avenue"."""
    return create_key(
        remove_street_type(remove_trailing_direction(remove_leading_direction(tokens)))
    )


def create_partial_keys(tokens: Tokens) -> set[str]:
    """Return the keys of a name with its directions or its type omitted."""
    forms = {tokens}
    for shorten in (remove_leading_direction, remove_trailing_direction, remove_street_type):
        forms |= {shorten(form) for form in forms}
    return set(map(create_key, forms))
