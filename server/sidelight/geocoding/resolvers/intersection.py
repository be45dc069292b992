"""Resolves "A and B" to the corners at which two streets meet."""

from sidelight.geocoding.locations import Intersection
from sidelight.geocoding.network import StreetNetwork
from sidelight.geocoding.resolvers.match import Match
from sidelight.geocoding.schemas import Precision
from sidelight.geocoding.street_index import StreetIndex, Streets
from sidelight.geocoding.street_name_format import format_street_name
from sidelight.geocoding.tracing import StreetTracer
from sidelight.geometry import Point, cluster_points, compute_centroid

# Divided streets meet at up to four nodes, which count as one corner.
CORNER_RADIUS_M = 150


def format_name_at(node: Point, streets: Streets) -> str:
    return format_street_name(min(street.name for street in streets if node in street.nodes))


def resolve_intersection(
    intersection: Intersection, network: StreetNetwork, index: StreetIndex
) -> list[Match]:
    for streets in index.iterate_candidates(intersection.street):
        tracer = StreetTracer(network, streets)
        for cross_streets in index.iterate_candidates(intersection.cross_street):
            if nodes := tracer.find_crossings(cross_streets):
                return [
                    Match(
                        compute_centroid(corner),
                        Precision.INTERSECTION,
                        f"{format_name_at(corner[0], streets)} & "
                        f"{format_name_at(corner[0], cross_streets - streets)}",
                    )
                    for corner in cluster_points(nodes, CORNER_RADIUS_M)
                ]
    return []
