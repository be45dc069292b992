"""Shortest paths along a street."""

import heapq
from collections.abc import Iterator
from dataclasses import dataclass

from sidelight.gazetteer.records import Roadway
from sidelight.geocoding.network import Segment, StreetNetwork
from sidelight.geocoding.street_index import Streets
from sidelight.geocoding.work_budget import charge_work
from sidelight.geometry import Point, compute_distance_m, unpack_polyline

# A connector is a short segment of another street: across a median, or between offset corners.
MAX_CONNECTOR_LENGTH_M = 60
CONNECTOR_COST_FACTOR = 3
# A gap is where a park, a rail line or a plaza interrupts the street.
MAX_GAP_LENGTH_M = 900
GAP_COST_FACTOR = 10

# The node that a step leaves, and its segment; None across a gap.
Step = tuple[Point, Segment | None]


@dataclass(slots=True)
class Path:
    """Consecutive segments and their points, in the direction of travel."""

    segments: list[Segment]
    points: list[Point]

    @property
    def length_m(self) -> float:
        return sum(segment.length_m for segment in self.segments)


def collect_nodes(streets: Streets) -> set[Point]:
    """Return the nodes of `streets`. The caller must not modify the set."""
    if len(streets) == 1:
        return next(iter(streets)).nodes
    charge_work(sum(len(street.nodes) for street in streets) / 20)
    return set().union(*(street.nodes for street in streets))


class StreetTracer:
    """Finds corners and paths on `streets`, which are treated as one street."""

    def __init__(self, network: StreetNetwork, streets: Streets) -> None:
        self._segments_by_node = network.segments_by_node
        self._streets = streets
        self._nodes = collect_nodes(streets)

    def find_crossings(self, cross_streets: Streets) -> set[Point]:
        """Return the nodes shared with `cross_streets`."""
        cross_nodes = collect_nodes(cross_streets - self._streets)
        charge_work(10 + min(len(self._nodes), len(cross_nodes)) / 10)
        return self._nodes & cross_nodes

    def find_near_crossings(self, cross_streets: Streets) -> set[Point]:
        """Return the nodes that one connector separates from `cross_streets`."""
        cross_nodes = collect_nodes(cross_streets - self._streets)
        charge_work(len(cross_nodes))
        return self._nodes.intersection(
            segment.get_opposite_node(node)
            for node in cross_nodes
            for segment in self._segments_by_node[node]
            if segment.length_m <= MAX_CONNECTOR_LENGTH_M
        )

    def find_dead_ends(self) -> set[Point]:
        """Return the nodes at which the street ends and only footpaths continue."""
        charge_work(3 * len(self._nodes))
        return {
            node
            for node in self._nodes
            if sum(
                segment.street in self._streets or segment.roadway is not Roadway.FOOTPATH
                for segment in self._segments_by_node[node]
            )
            == 1
        }

    def find_bends(self) -> set[Point]:
        """Return the nodes at which the street continues and no other street meets it."""
        charge_work(len(self._nodes) / 2)
        return {node for node in self._nodes if len(self._segments_by_node[node]) == 2}

    def trace_paths(self, sources: set[Point], targets: set[Point]) -> list[Path]:
        """Return the shortest path from any source to any target, split at its gaps."""
        return self._search(sources, targets, allow_gaps=False) or self._search(
            sources, targets, allow_gaps=True
        )

    def _search(self, sources: set[Point], targets: set[Point], *, allow_gaps: bool) -> list[Path]:
        """Run Dijkstra's algorithm."""
        costs = dict.fromkeys(sources, 0.0)
        steps: dict[Point, Step] = {}
        queue = sorted((0.0, source) for source in sources)
        while queue:
            cost, node = heapq.heappop(queue)
            if node in targets:
                return build_paths(node, steps)
            if cost > costs[node]:
                continue
            for neighbor, step_cost, segment in self._iterate_neighbors(node, allow_gaps):
                if cost + step_cost < costs.get(neighbor, float("inf")):
                    costs[neighbor] = cost + step_cost
                    steps[neighbor] = (node, segment)
                    heapq.heappush(queue, (cost + step_cost, neighbor))
        return []

    def _iterate_neighbors(
        self, node: Point, allow_gaps: bool
    ) -> Iterator[tuple[Point, float, Segment | None]]:
        charge_work(5)
        own_segment_count = 0
        for segment in self._segments_by_node[node]:
            neighbor = segment.get_opposite_node(node)
            if segment.street in self._streets:
                own_segment_count += 1
                yield neighbor, segment.length_m, segment
            elif segment.length_m <= MAX_CONNECTOR_LENGTH_M and neighbor in self._nodes:
                yield neighbor, segment.length_m * CONNECTOR_COST_FACTOR, segment
        if allow_gaps and own_segment_count == 1:
            charge_work(len(self._nodes))
            for neighbor in self._nodes:
                distance_m = compute_distance_m(node, neighbor)
                if distance_m <= MAX_GAP_LENGTH_M:
                    yield neighbor, distance_m * GAP_COST_FACTOR, None


def build_paths(target: Point, steps: dict[Point, Step]) -> list[Path]:
    """Follow `steps` back from `target`, starting a new path after each gap."""
    reversed_steps: list[Step] = []
    node = target
    while node in steps:
        reversed_steps.append(steps[node])
        node = steps[node][0]

    paths = [Path([], [])]
    for node, segment in reversed(reversed_steps):
        if segment is None:
            paths.append(Path([], []))
            continue
        points = unpack_polyline(segment.polyline)
        # This also pays for simplifying the points later.
        charge_work(4 * len(points))
        paths[-1].segments.append(segment)
        paths[-1].points[-1:] = points if node == segment.start else reversed(points)
    return [path for path in paths if path.length_m > 0]
