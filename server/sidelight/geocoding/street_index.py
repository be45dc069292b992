"""Look-up of one borough's streets by name."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator

from rapidfuzz import fuzz, process

from sidelight.boroughs import Borough
from sidelight.geocoding.aliases import STREET_ALIASES
from sidelight.geocoding.network import Street
from sidelight.geocoding.normalize import (
    Tokens,
    create_key,
    tokenize_name,
)
from sidelight.geocoding.street_name_forms import (
    create_partial_keys,
    create_stem,
    remove_leading_direction,
    remove_street_type,
    remove_trailing_direction,
)
from sidelight.geocoding.work_budget import charge_work

Streets = frozenset[Street]

NO_STREETS: Streets = frozenset()
MAX_NAME_TOKEN_COUNT = 8
MIN_SIMILARITY = 80
# Elsewhere, "East 7 Street" and "West 7 Street" are parallel streets far apart.
BOROUGHS_WITH_EAST_WEST_HALVES = (Borough.MANHATTAN, Borough.BRONX)
DIGIT_PATTERN = re.compile(r"\d")


def add_streets(index: dict[str, Streets], key: str, streets: Iterable[Street]) -> None:
    index[key] = index.get(key, NO_STREETS).union(streets)


class StreetIndex:
    def __init__(
        self, borough: Borough, streets: Iterable[Street], border_streets: Iterable[Street]
    ) -> None:
        self._by_key: dict[str, Streets] = {}
        self._by_partial_key: dict[str, Streets] = {}
        self._by_stem: dict[str, Streets] = {}
        self._by_code: dict[str, Streets] = {}
        self._continuations: dict[Street, set[Street]] = defaultdict(set)

        self._border_streets_by_key: dict[str, Streets] = {}
        for street in border_streets:
            for key in create_partial_keys(tokenize_name(street.name)):
                add_streets(self._border_streets_by_key, key, [street])

        halves: dict[str, Streets] = {}
        for street in streets:
            tokens = tokenize_name(street.name)
            self._add_name(tokens, [street])
            for code in street.codes:
                add_streets(self._by_code, code, [street])
            tokens = remove_trailing_direction(tokens)
            if borough in BOROUGHS_WITH_EAST_WEST_HALVES or not DIGIT_PATTERN.search(street.name):
                tokens = remove_leading_direction(tokens)
            add_streets(halves, create_key(tokens), [street])

        for group in (*halves.values(), *self._by_code.values(), *self._add_aliases(borough)):
            if len(group) > 1:
                for street in group:
                    self._continuations[street] |= group
        self._stems = [stem for stem in self._by_stem if not DIGIT_PATTERN.search(stem)]

    def _add_name(self, tokens: Tokens, streets: Iterable[Street]) -> None:
        add_streets(self._by_key, create_key(tokens), streets)
        add_streets(self._by_stem, create_stem(tokens), streets)
        for key in create_partial_keys(tokens):
            add_streets(self._by_partial_key, key, streets)

    def _add_aliases(self, borough: Borough) -> list[Streets]:
        """Index each alias that is no street's own name, and return the groups of streets."""
        groups = []
        for names in STREET_ALIASES[borough]:
            aliases = [tokenize_name(name) for name in names]
            group = NO_STREETS.union(*map(self.find_exact, aliases))
            groups.append(group)
            for alias in aliases:
                if group and not self.find_exact(alias):
                    self._add_name(alias, group)
        return groups

    def find_exact(self, name: Tokens) -> Streets:
        return self._by_key.get(create_key(name), NO_STREETS)

    def find_partial(self, name: Tokens) -> Streets:
        """Return the streets named `name`, or `name` plus a direction or a type."""
        return self._by_partial_key.get(create_key(name), NO_STREETS)

    def find_similar(self, name: Tokens) -> Streets:
        """Return the streets that `name` may misspell. A numbered street has none."""
        stem = create_stem(name)
        if len(name) > MAX_NAME_TOKEN_COUNT or DIGIT_PATTERN.search(stem):
            return NO_STREETS
        charge_work(len(self._stems) / 10)
        matches = process.extract(stem, self._stems, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY)
        return NO_STREETS.union(*(self._by_stem[match] for match, _, _ in matches))

    def find_across_border(self, name: Tokens) -> Streets:
        """Return the streets of that name in other boroughs that touch this one."""
        return self._border_streets_by_key.get(create_key(name), NO_STREETS)

    def find_renamed(self, streets: Streets) -> Streets:
        """Return the streets that share a street code, and so house numbers, with `streets`."""
        codes = {code for street in streets for code in street.codes}
        return NO_STREETS.union(*(self._by_code[code] for code in codes))

    def add_continuations(self, streets: Streets) -> Streets:
        """Return `streets` and the streets that continue them under another name."""
        return streets.union(*(self._continuations.get(street, ()) for street in streets))

    def iterate_candidates(self, name: Tokens) -> Iterator[Streets]:
        """Yield the streets that `name` may mean, from the most to the least certain."""
        charge_work(10 + len(name))
        exact = self.find_exact(name)
        if exact:
            yield exact
        related = self.add_continuations(
            self.find_partial(name) or self.find_partial(remove_trailing_direction(name))
        ) | self.find_across_border(name)
        if related != exact:
            yield related
        similar = self.add_continuations(self.find_similar(name))
        if not similar <= related:
            yield similar

    def is_complete_name(self, name: Tokens) -> bool:
        """Return whether `name` names a street and omits at most its direction."""
        has_type = remove_street_type(name) != name
        return bool(self.find_exact(name) or (has_type and self.find_partial(name)))
