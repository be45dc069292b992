"""Look-up of parks, plazas and their facilities."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field

from rapidfuzz import fuzz, process

from sidelight.boroughs import Borough
from sidelight.gazetteer.records import SiteRecord, SiteType
from sidelight.geocoding.normalize import Tokens, create_key
from sidelight.geocoding.site_names import (
    is_variant,
    remove_generic_words,
    split_name,
    tokenize_site_name,
)
from sidelight.geocoding.work_budget import charge_work

MIN_VARIANT_SIMILARITY = 75


@dataclass(eq=False, slots=True)
class Park:
    """A park or plaza, with the facilities in it."""

    record: SiteRecord
    areas_by_name: dict[Tokens, SiteRecord] = field(default_factory=dict)
    fields_by_sport: dict[str, list[SiteRecord]] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class NamedSite:
    """The site that has a name, which is `park` itself or a part of it."""

    park: Park
    record: SiteRecord


class NameTable:
    """The sites of one borough by name, at most one for each park."""

    def __init__(self) -> None:
        self._sites_by_key: dict[str, dict[Park, NamedSite]] = defaultdict(dict)
        self._keys_by_name: dict[Tokens, str] = {}

    def add_site(self, name: Tokens, site: NamedSite) -> None:
        if key := create_key(name):
            self._keys_by_name[name] = key
            self._sites_by_key[key].setdefault(site.park, site)

    def find_sites(self, name: Tokens) -> list[NamedSite]:
        return list(self._sites_by_key.get(create_key(name), {}).values())

    def find_variant_sites(self, name: Tokens) -> list[NamedSite]:
        charge_work(len(self._keys_by_name) / 5)
        matches = process.extract(
            create_key(name),
            self._keys_by_name,
            scorer=fuzz.ratio,
            score_cutoff=MIN_VARIANT_SIMILARITY,
        )
        for _, similarity, other_name in matches:
            if is_variant(name, other_name, similarity):
                return self.find_sites(other_name)
        return []


class SiteIndex:
    def __init__(self, records: Iterable[SiteRecord]) -> None:
        self._parks_by_id: dict[str, Park] = {}
        self._areas_by_facility_id: dict[str, NamedSite] = {}
        self._park_names = {borough: NameTable() for borough in Borough}
        self._area_names = {borough: NameTable() for borough in Borough}
        self._park_stems = {borough: NameTable() for borough in Borough}
        # Parks come first, so that each facility finds its park.
        for record in sorted(records, key=lambda each: each.type is not SiteType.PARK):
            self._add_record(record)

    def _add_record(self, record: SiteRecord) -> None:
        park = Park(record)
        if record.park_id:
            park = self._parks_by_id.setdefault(record.park_id, park)
        site = NamedSite(park, record)
        if record.type is SiteType.ATHLETIC_FIELD:
            park.fields_by_sport.setdefault(record.sport_code, []).append(record)
        elif record.type is SiteType.PERMIT_AREA:
            park.areas_by_name.setdefault(tokenize_site_name(record.name), record)
            self._areas_by_facility_id[record.facility_id] = site
            self._add_park_name(record.park_name, NamedSite(park, park.record))
            for name in (record.name, record.section_name):
                self._area_names[record.borough].add_site(tokenize_site_name(name), site)
        else:
            for name in (record.name, record.alternative_name):
                self._add_park_name(name, site)

    def _add_park_name(self, name: str, site: NamedSite) -> None:
        self._park_names[site.record.borough].add_site(tokenize_site_name(name), site)
        for part in split_name(name):
            self._park_stems[site.record.borough].add_site(remove_generic_words(part), site)

    def find_area(self, facility_id: str) -> NamedSite | None:
        return self._areas_by_facility_id.get(facility_id)

    def find_areas(self, name: str, borough: Borough) -> list[NamedSite]:
        return self._area_names[borough].find_sites(tokenize_site_name(name)) if name else []

    def find_sites(self, name: str, borough: Borough) -> list[NamedSite]:
        """Return the parks, or else the permit areas, that have `name`."""
        charge_work(10 + len(name))
        parts = split_name(name)
        for table in (self._park_names[borough], self._area_names[borough]):
            for part in parts:
                if sites := table.find_sites(part):
                    return sites
        return []

    def find_similar_sites(self, name: str, borough: Borough) -> list[NamedSite]:
        """Return the parks that have a variant of `name`, such as "X Park" for "X Playground"."""
        # "A Park and B Beach" is booked as one park.
        for part in (*split_name(name), tokenize_site_name(name.partition(" AND ")[0])):
            if sites := self._park_stems[borough].find_sites(remove_generic_words(part)):
                return sites
        return self._park_names[borough].find_variant_sites(tokenize_site_name(name))
