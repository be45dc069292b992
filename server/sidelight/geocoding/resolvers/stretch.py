"""Resolves "A between B and C" to paths along the centerline."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from sidelight.geocoding.locations import Stretch
from sidelight.geocoding.network import StreetNetwork
from sidelight.geocoding.normalize import Tokens, create_key
from sidelight.geocoding.resolvers.intersection import CORNER_RADIUS_M
from sidelight.geocoding.street_index import MAX_NAME_TOKEN_COUNT, StreetIndex, Streets
from sidelight.geocoding.tracing import Path, StreetTracer
from sidelight.geocoding.work_budget import charge_work
from sidelight.geometry import Point, cluster_points, compute_centroid, compute_distance_m

BEND_KEY = "BEND"
# The words for a street's end, or for a feature at which it ends.
DEAD_END_PATTERN = re.compile(
    r"^END$|DEADEND|CULDESAC|SHORELINE|BULKHEAD|BOARDWALK$|RIVER$|CREEK$|CANAL$|RAILROAD$|^LIRR"
)
# A dead end or bend farther along the street than this is not the one that the text means.
MAX_UNNAMED_END_DISTANCE_M = 600
MAX_CRESCENT_SPAN_M = 600


@dataclass(slots=True)
class StretchMatch:
    """The paths of a stretch or, where it cannot be traced, a corner at one of its ends."""

    paths: list[Path]
    corner: Point | None = None


def is_unnamed_end(name: Tokens) -> bool:
    key = create_key(name)
    return key == BEND_KEY or bool(DEAD_END_PATTERN.search(key))


def find_corner_nodes(name: Tokens, tracer: StreetTracer, index: StreetIndex) -> set[Point]:
    rejected: list[Streets] = []
    for cross_streets in index.iterate_candidates(name):
        if nodes := tracer.find_crossings(cross_streets):
            return nodes
        rejected.append(cross_streets)
    return next(filter(None, map(tracer.find_near_crossings, rejected)), set())


def trace_to_unnamed_end(tracer: StreetTracer, sources: set[Point], name: Tokens) -> list[Path]:
    ends = tracer.find_bends() if create_key(name) == BEND_KEY else tracer.find_dead_ends()
    paths = tracer.trace_paths(sources, ends - sources)
    is_nearby = len(paths) == 1 and paths[0].length_m <= MAX_UNNAMED_END_DISTANCE_M
    return paths if is_nearby else []


def trace_between(tracer: StreetTracer, sources: set[Point], targets: set[Point]) -> list[Path]:
    if sources == targets:
        # A crescent leaves a street and returns to it.
        source = min(sources)
        span_m, target = max((compute_distance_m(source, each), each) for each in targets)
        return tracer.trace_paths({source}, {target}) if span_m <= MAX_CRESCENT_SPAN_M else []
    if targets < sources:
        return tracer.trace_paths(sources - targets, targets)
    return tracer.trace_paths(sources, targets - sources)


def iterate_tracers(
    street_text: Tokens, network: StreetNetwork, index: StreetIndex
) -> Iterator[StreetTracer]:
    """Try `street_text` itself and then, unless it is a street's name, each suffix that is."""
    for streets in index.iterate_candidates(street_text):
        yield StreetTracer(network, streets)
    if index.find_exact(street_text):
        return
    for count in range(min(len(street_text) - 1, MAX_NAME_TOKEN_COUNT), 0, -1):
        if index.is_complete_name(street_text[-count:]):
            for streets in index.iterate_candidates(street_text[-count:]):
                yield StreetTracer(network, streets)


def resolve_stretch(stretch: Stretch, network: StreetNetwork, index: StreetIndex) -> StretchMatch:
    charge_work(50)
    corners: list[list[Point]] = []
    for tracer in iterate_tracers(stretch.street, network, index):
        sources = find_corner_nodes(stretch.from_street, tracer, index)
        targets = find_corner_nodes(stretch.to_street, tracer, index)
        other_end = stretch.to_street if sources else stretch.from_street
        paths = []
        if sources and targets:
            paths = trace_between(tracer, sources, targets)
        elif is_unnamed_end(other_end):
            paths = trace_to_unnamed_end(tracer, sources or targets, other_end)
        if paths:
            return StretchMatch(paths)
        corners = corners or cluster_points(sources or targets, CORNER_RADIUS_M)
    return StretchMatch([], compute_centroid(corners[0]) if len(corners) == 1 else None)
