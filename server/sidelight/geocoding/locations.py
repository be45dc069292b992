"""The typed locations that the parser produces."""

from dataclasses import dataclass

from sidelight.geocoding.normalize import Tokens


@dataclass(frozen=True, slots=True)
class Stretch:
    """Part of a street. `street` may start with other words, such as the name of a plaza.

    `facility_name` is the text after a colon, which may instead be the name of a permit area.
    """

    street: Tokens
    from_street: Tokens
    to_street: Tokens
    facility_name: str = ""


@dataclass(frozen=True, slots=True)
class Route:
    """One or more stretches."""

    stretches: tuple[Stretch, ...]


@dataclass(frozen=True, slots=True)
class Intersection:
    street: Tokens
    cross_street: Tokens


@dataclass(frozen=True, slots=True)
class Address:
    """`house_number` is "350" or "22-01". `street` may end with other words, such as a unit."""

    house_number: str
    street: Tokens


@dataclass(frozen=True, slots=True)
class Site:
    """A park or plaza and, optionally, a facility in it."""

    name: str
    facility_name: str = ""


@dataclass(frozen=True, slots=True)
class OpenStreet:
    """A street in the city's Open Streets program, without cross streets."""

    street: Tokens


PointLocation = Intersection | Address | Site | OpenStreet
Location = Route | PointLocation
