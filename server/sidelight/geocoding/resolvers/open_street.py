"""Resolves an Open Street, whose permits name the street but not the blocks that are closed."""

from sidelight.geocoding.locations import OpenStreet
from sidelight.geocoding.resolvers.match import Match
from sidelight.geocoding.schemas import Precision
from sidelight.geocoding.street_index import StreetIndex
from sidelight.geocoding.street_name_format import format_street_name
from sidelight.geocoding.tracing import collect_nodes
from sidelight.geocoding.work_budget import charge_work
from sidelight.geometry import compute_centroid, compute_distance_m

# The middle of a longer street may be kilometres from the closed blocks.
MAX_STREET_RADIUS_M = 750


def resolve_open_street(open_street: OpenStreet, index: StreetIndex) -> list[Match]:
    """Return the street's middle node, if all of the street is near it."""
    streets = index.find_exact(open_street.street)
    nodes = sorted(collect_nodes(streets))
    if not nodes:
        return []
    charge_work(2 * len(nodes))
    centroid = compute_centroid([nodes[0], nodes[-1]])
    middle = min(nodes, key=lambda node: compute_distance_m(node, centroid))
    if any(compute_distance_m(node, middle) > MAX_STREET_RADIUS_M for node in nodes):
        return []
    label = format_street_name(min(street.name for street in streets))
    return [Match(middle, Precision.STREET, label)]
