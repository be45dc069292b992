"""Resolves a list of stretches to its paths and a point on its main street."""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from contextlib import suppress

from sidelight.boroughs import Borough
from sidelight.gazetteer.records import Roadway
from sidelight.geocoding.locations import Route, Stretch
from sidelight.geocoding.network import Segment, Street, StreetNetwork
from sidelight.geocoding.resolvers.stretch import StretchMatch, resolve_stretch
from sidelight.geocoding.results import create_result
from sidelight.geocoding.schemas import GeocodeResult, Precision
from sidelight.geocoding.street_index import StreetIndex
from sidelight.geocoding.street_name_format import format_street_name
from sidelight.geocoding.tracing import Path
from sidelight.geocoding.work_budget import WorkLimitError
from sidelight.geometry import compute_midpoint_bearing_deg, interpolate_point, simplify_polyline

SIMPLIFICATION_TOLERANCE_M = 2
BEARING_RADIUS_M = 50


def find_longest_street(segments: list[Segment]) -> Street:
    """Return the street with the most length in `segments`; a highway only if all are."""
    unique_segments = list(dict.fromkeys(segments))
    lengths_m: dict[Street, float] = defaultdict(float)
    walkable_segments = [each for each in unique_segments if each.roadway is not Roadway.HIGHWAY]
    for segment in walkable_segments or unique_segments:
        lengths_m[segment.street] += segment.length_m
    return max(lengths_m, key=lengths_m.__getitem__)


def find_main_path(paths: list[Path]) -> Path:
    """Return the longest path on the street that carries most of the route."""
    if len(paths) == 1:
        return paths[0]
    street = find_longest_street([segment for path in paths for segment in path.segments])
    return max(
        paths,
        key=lambda path: sum(each.length_m for each in path.segments if each.street is street),
    )


def remove_covered_paths(paths: list[Path]) -> list[Path]:
    """Drop each path whose segments are all on earlier paths."""
    covered: set[Segment] = set()
    remaining = []
    for path in paths:
        if not covered.issuperset(path.segments):
            covered.update(path.segments)
            remaining.append(path)
    return remaining


def trace_in_other_borough(
    stretch: Stretch, network: StreetNetwork, indexes: list[StreetIndex]
) -> list[Path]:
    """Trace `stretch` if exactly one of `indexes` can."""
    matches = [
        paths
        for index in indexes
        if index.find_exact(stretch.street)
        and (paths := resolve_stretch(stretch, network, index).paths)
    ]
    return matches[0] if len(matches) == 1 else []


def iterate_matches(
    route: Route, network: StreetNetwork, index: StreetIndex
) -> Iterator[StretchMatch]:
    """Resolve the stretches of `route` in order, until the work budget is exhausted."""
    with suppress(WorkLimitError):
        for stretch in route.stretches:
            yield resolve_stretch(stretch, network, index)


def resolve_route(
    route: Route, borough: Borough, network: StreetNetwork, indexes: Mapping[Borough, StreetIndex]
) -> GeocodeResult | None:
    """A route may continue in other boroughs, but its point is in `borough`."""
    matches = list(iterate_matches(route, network, indexes[borough]))
    paths = [path for match in matches for path in match.paths]
    if not paths:
        corner = next((match.corner for match in matches if match.corner), None)
        return create_result(corner, Precision.INTERSECTION) if corner else None

    main_path = find_main_path(paths)
    other_indexes = [index for other, index in indexes.items() if other is not borough]
    with suppress(WorkLimitError):
        for stretch, match in zip(route.stretches, matches, strict=False):
            if not match.paths:
                paths += trace_in_other_borough(stretch, network, other_indexes)

    polylines = [
        simplify_polyline(path.points, SIMPLIFICATION_TOLERANCE_M)
        for path in remove_covered_paths([main_path, *paths])
    ]
    return create_result(
        interpolate_point(polylines[0], 0.5),
        Precision.STREET,
        paths=polylines,
        bearing_deg=compute_midpoint_bearing_deg(polylines[0], BEARING_RADIUS_M),
        street_name=format_street_name(find_longest_street(main_path.segments).name),
    )
