"""The geocoder: parses a text and passes each reading to the resolver of its type."""

from collections.abc import Iterable, Sequence
from itertools import islice, product

from sidelight.boroughs import Borough
from sidelight.gazetteer.records import SegmentRecord, SiteRecord
from sidelight.geocoding.address_parser import parse_typed_address
from sidelight.geocoding.locations import (
    Address,
    Intersection,
    OpenStreet,
    PointLocation,
    Route,
    Site,
)
from sidelight.geocoding.network import StreetNetwork
from sidelight.geocoding.parser import is_permit_text, parse_locations
from sidelight.geocoding.resolvers.address import resolve_address
from sidelight.geocoding.resolvers.intersection import resolve_intersection
from sidelight.geocoding.resolvers.match import Match, filter_by_zip_code
from sidelight.geocoding.resolvers.open_street import resolve_open_street
from sidelight.geocoding.resolvers.route import resolve_route
from sidelight.geocoding.resolvers.site import resolve_site
from sidelight.geocoding.result_cache import ResultCache
from sidelight.geocoding.results import create_candidate, create_result
from sidelight.geocoding.schemas import AddressCandidate, GeocodeResult
from sidelight.geocoding.site_index import SiteIndex
from sidelight.geocoding.street_index import StreetIndex
from sidelight.geocoding.work_budget import WorkBudget, charge_work, limit_work

MAX_CANDIDATE_COUNT = 10
MAX_READING_COUNT = 20


class Geocoder:
    """An in-memory index of one gazetteer."""

    def __init__(self, segments: Iterable[SegmentRecord], sites: Iterable[SiteRecord]) -> None:
        self._network = StreetNetwork(segments)
        border_streets = self._network.find_border_streets()
        self._street_indexes = {
            borough: StreetIndex(borough, streets.values(), border_streets[borough])
            for borough, streets in self._network.streets.items()
        }
        self._site_index = SiteIndex(sites)
        self._cache = ResultCache()

    def geocode_text(
        self,
        text: str,
        borough: Borough,
        facility_ids: Sequence[str] = (),
        budget: WorkBudget | None = None,
    ) -> GeocodeResult | None:
        """Return the first reading of `text` that has exactly one location, within `budget`."""
        key = hash((text, borough, *facility_ids))
        result = self._cache.get_result(key)
        if result is None:
            with limit_work(budget or WorkBudget()):
                result = self._resolve_text(text, borough, facility_ids)
            if result:
                self._cache.add_result(key, result)
        return result

    def find_candidates(self, text: str) -> list[AddressCandidate]:
        """Return the locations of the first reading of `text` that has any, in all boroughs."""
        with limit_work(WorkBudget()):
            return self._resolve_candidates(text)
        return []

    def _resolve_text(
        self, text: str, borough: Borough, facility_ids: Sequence[str]
    ) -> GeocodeResult | None:
        charge_work(len(text))
        zip_code = None
        if not is_permit_text(text):
            typed_address = parse_typed_address(text)
            if borough not in typed_address.boroughs:
                return None
            text, zip_code = typed_address.text, typed_address.zip_code
        for location in islice(parse_locations(text), MAX_READING_COUNT):
            if isinstance(location, Route):
                if result := self._resolve_route(location, borough):
                    return result
                continue
            matches = self._find_matches(location, borough, facility_ids, is_lenient=True)
            matches = filter_by_zip_code(matches, zip_code)
            if len(matches) == 1:
                return create_result(matches[0].point, matches[0].precision)
        return None

    def _resolve_candidates(self, text: str) -> list[AddressCandidate]:
        charge_work(len(text))
        typed_address = parse_typed_address(text)
        locations = islice(parse_locations(typed_address.text), MAX_READING_COUNT)
        for is_lenient, location in product((False, True), locations):
            if isinstance(location, Route):
                continue
            candidates = [
                create_candidate(borough, match)
                for borough in typed_address.boroughs
                for match in filter_by_zip_code(
                    self._find_matches(location, borough, is_lenient=is_lenient),
                    typed_address.zip_code,
                )
            ]
            if candidates:
                return candidates[:MAX_CANDIDATE_COUNT]
        return []

    def _resolve_route(self, route: Route, borough: Borough) -> GeocodeResult | None:
        stretches = tuple(
            stretch
            for stretch in route.stretches
            if not self._site_index.find_areas(stretch.facility_name, borough)
        )
        return resolve_route(Route(stretches), borough, self._network, self._street_indexes)

    def _find_matches(
        self,
        location: PointLocation,
        borough: Borough,
        facility_ids: Sequence[str] = (),
        *,
        is_lenient: bool,
    ) -> list[Match]:
        charge_work(50)
        street_index = self._street_indexes[borough]
        match location:
            case Address():
                return resolve_address(location, borough, street_index, is_lenient=is_lenient)
            case Intersection():
                return resolve_intersection(location, self._network, street_index)
            case OpenStreet():
                return resolve_open_street(location, street_index)
            case Site():
                return resolve_site(location, borough, facility_ids, self._site_index, street_index)
