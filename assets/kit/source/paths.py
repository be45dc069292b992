"""Polylines that the shapes are built from. Lengths are millimetres and angles are degrees."""

import math
from collections.abc import Iterator, Sequence
from itertools import pairwise

from mathutils import Vector

Point = Sequence[float]


def get_polar_point(radius: float, angle: float, z: float = 0) -> Vector:
    """Return a point around the Z axis; angle 0 faces the camera (-Y) and 90 faces +X."""
    radians = math.radians(angle)
    return Vector((radius * math.sin(radians), -radius * math.cos(radians), z))


def round_corners(points: Sequence[Point], radius: float, steps: int = 4) -> list[Vector]:
    """Replace each corner of a closed polygon with a near-circular fillet."""
    corners = [Vector(point) for point in points]
    rounded = []
    for index, corner in enumerate(corners):
        edges = (corners[index - 1] - corner, corners[(index + 1) % len(corners)] - corner)
        length = min(radius, *(edge.length * 0.499 for edge in edges))
        start, end = (corner + edge.normalized() * length for edge in edges)
        for step in range(steps + 1):
            t = step / steps
            weights = ((1 - t) ** 2, math.sqrt(2) * t * (1 - t), t**2)
            rounded.append(
                (start * weights[0] + corner * weights[1] + end * weights[2]) / sum(weights)
            )
    return rounded


def create_rectangle(width: float, height: float, radius: float, z: float = 0) -> list[Vector]:
    """Return a rounded rectangle centred on the Z axis."""
    signs = ((-1, -1), (1, -1), (1, 1), (-1, 1))
    return round_corners([(x * width / 2, y * height / 2, z) for x, y in signs], radius, 10)


def create_circle(radius: float, z: float = 0, segment_count: int = 96) -> list[Vector]:
    return [
        get_polar_point(radius, 360 * index / segment_count, z) for index in range(segment_count)
    ]


def close_path(path: Sequence[Vector]) -> list[Vector]:
    return [*path, path[0]]


def smooth_path(points: Sequence[Point]) -> list[Vector]:
    """Return a smooth open curve from the first control point to the last (Chaikin's method)."""
    path = [Vector(point) for point in points]
    for _ in range(5):
        inner = [start.lerp(end, t) for start, end in pairwise(path) for t in (0.25, 0.75)]
        path = [path[0], *inner, path[-1]]
    return path


def resample_path(points: Sequence[Point], spacing: float) -> list[Vector]:
    """Return points at equal distances along a polyline."""
    samples = []
    distance = 0.0
    for start, end in pairwise(Vector(point) for point in points):
        length = (end - start).length
        while distance < length:
            samples.append(start.lerp(end, distance / length))
            distance += spacing
        distance -= length
    return samples


def iterate_frames(path: Sequence[Vector], up: Point) -> Iterator[tuple[Vector, Vector, Vector]]:
    """Yield (point, side, normal) along path, parallel-transporting the initial normal up."""
    normal = Vector(up)
    for index, point in enumerate(path):
        tangent = path[min(index + 1, len(path) - 1)] - path[max(index - 1, 0)]
        side = tangent.cross(normal).normalized()
        normal = side.cross(tangent).normalized()
        yield point, side, normal
