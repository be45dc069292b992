"""Resolves "Park: Facility" to the facility or, failing that, to the park or plaza."""

from collections.abc import Sequence

from sidelight.boroughs import Borough
from sidelight.gazetteer.records import SiteRecord, SiteType
from sidelight.geocoding.locations import Site
from sidelight.geocoding.resolvers.facility import resolve_facility, resolve_partial_area_name
from sidelight.geocoding.resolvers.match import Match
from sidelight.geocoding.schemas import Precision
from sidelight.geocoding.site_index import NamedSite, SiteIndex
from sidelight.geocoding.site_names import remove_generic_words, tokenize_site_name
from sidelight.geocoding.street_index import StreetIndex
from sidelight.geocoding.work_budget import charge_work
from sidelight.geometry import cluster_points

PRECISIONS = {
    SiteType.PARK: Precision.PARK,
    SiteType.PLAZA: Precision.PLAZA,
    SiteType.PERMIT_AREA: Precision.FACILITY,
    SiteType.ATHLETIC_FIELD: Precision.FACILITY,
}
# Sites of one name within this distance are parcels of one park.
SAME_SITE_RADIUS_M = 500


def create_matches(records: list[SiteRecord]) -> list[Match]:
    if len(cluster_points((record.point for record in records), SAME_SITE_RADIUS_M)) == 1:
        records = records[:1]
    return [Match(record.point, PRECISIONS[record.type], record.name) for record in records]


def find_named_sites(site: Site, borough: Borough, index: SiteIndex) -> list[NamedSite]:
    if sites := index.find_sites(site.name, borough):
        return sites
    words = set(remove_generic_words(tokenize_site_name(site.name)))
    # "Astoria" alone is a neighborhood, but "Union Square" and "Astoria: Lawn" are parks.
    if not site.facility_name and len(words) < 2:
        return []
    # The exact name of a permit area confirms a park that has most of the words.
    return index.find_similar_sites(site.name, borough) or [
        area
        for area in index.find_areas(site.facility_name, borough)
        if len(words.intersection(tokenize_site_name(area.park.record.name))) * 2 >= len(words) > 0
    ]


def resolve_site(
    site: Site,
    borough: Borough,
    facility_ids: Sequence[str],
    index: SiteIndex,
    street_index: StreetIndex,
) -> list[Match]:
    """`facility_ids` belong to the whole text, so an area must also agree with `site` by name."""
    charge_work(2 * len(site.facility_name) + 10 * len(facility_ids))
    areas = list(filter(None, map(index.find_area, facility_ids)))
    facility_name = tokenize_site_name(site.facility_name) if areas else ()
    for area in areas:
        if tokenize_site_name(area.record.name) == facility_name:
            return create_matches([area.record])

    sites = find_named_sites(site, borough, index)
    if not sites:
        # A park on a borough line is booked by either borough. The facility confirms the park.
        parks = [each.park for other in Borough for each in index.find_sites(site.name, other)]
        return create_matches(resolve_facility(parks, site.facility_name, street_index))

    parks = [each.park for each in sites]
    return create_matches(
        resolve_facility(parks, site.facility_name, street_index)
        or [area.record for area in areas if area.park in parks][:1]
        or resolve_partial_area_name(parks, site.facility_name)
        # Of several parks with one name, permits are for those that have permit areas.
        or [each.record for each in sites if each.park.areas_by_name]
        or [each.record for each in sites]
    )
