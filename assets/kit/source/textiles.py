"""Sewn and braided parts: padded panels, seams, zips, webbing and rope."""

import math
from collections.abc import Sequence

from mathutils import Vector

from materials import BRASS, LEATHER, THREAD, Opaque, Surface
from paths import Point, close_path, create_rectangle, iterate_frames, resample_path
from shapes import add_box, add_helix, add_loft, add_sweep, add_tube, transform

WEBBING = Opaque(
    (0.016, 0.016, 0.017),
    0.7,
    specular=0.2,
    texture="weave",
    texture_size=1.6,
    relief=0.6,
    mottle=0.5,
)


def create_outline(width: float, height: float, radius: float, z: float) -> list[Vector]:
    """Return a closed rounded rectangle with enough points to be deformed."""
    return close_path(resample_path(close_path(create_rectangle(width, height, radius, z)), 2))


def add_pouch(size: Point, radius: float, surface: Surface) -> None:
    """Add a finely divided rounded box from z = 0 to the depth in size, with a piped seam."""
    width, height, depth = size
    outline = create_outline(width, height, radius, 0)
    levels = [(1.0, depth * step / 30) for step in range(30)]
    levels += [(1 - step / 60, depth + 4 * (1 - 0.7**step)) for step in range(60)]
    add_loft(
        [[(p.x * scale, p.y * scale, z) for p in outline[:-1]] for scale, z in levels], surface
    )
    add_tube(create_outline(width, height, radius, depth), 1.9, surface)
    add_stitches(create_outline(width - 11, height - 11, radius - 5, depth + 2.9), 4.5, 0.4)


def add_stitches(path: Sequence[Point], pitch: float, radius: float) -> None:
    points = resample_path(path, pitch / 5)
    for index in range(0, len(points) - 4, 5):
        add_tube(points[index : index + 5], radius, THREAD)


def add_strap(path: Sequence[Point], width: float, up: Point) -> None:
    add_sweep(resample_path(path, 2), create_rectangle(width, 2.2, 1), WEBBING, up)


def add_zip(path: Sequence[Point], up: Point) -> None:
    add_strap(path, 13, up)
    for index, (point, side, normal) in enumerate(iterate_frames(resample_path(path, 1.5), up)):
        center = point + normal * 1.3 + side * 0.8 * (-1) ** index
        add_tube([center - side * 2, center + side * 2], 0.68, BRASS)


def add_zip_pull() -> None:
    """Add a slider at the origin with a leather tab that hangs along -Y."""
    add_box((12, 8, 4), (0, 0, 0), BRASS, 3)
    with transform((0, -5, 3)):
        add_helix(4.5, 0.9, 1, BRASS)
    add_box((9, 32, 2.6), (0, -24, 3.5), LEATHER, 3.5)
    add_stitches([(0, -13, 6.1), (0, -37, 6.1)], 4, 0.4)


def add_rope(points: Sequence[Point], radius: float, yarns: Sequence[Surface]) -> None:
    """Braid one strand for each of yarns; alternate strands wind in opposite directions."""
    spacing = 0.5
    path = resample_path(points, spacing)
    frames = list(iterate_frames(path, (0, 0, 1)))
    add_tube(path, radius * 0.85, yarns[0])
    for strand_index, yarn in enumerate(yarns):
        direction = (-1) ** strand_index
        strand = []
        for index, (point, side, normal) in enumerate(frames):
            twist = index * spacing / (radius * 1.25)
            angle = direction * twist + math.tau * strand_index / len(yarns)
            lift = math.sin(twist * len(yarns) / 4 + math.pi * (strand_index // 2)) * direction
            offset = side * math.cos(angle) + normal * math.sin(angle)
            strand.append(point + offset * radius * (0.88 + 0.08 * lift))
        add_tube(strand, radius * 0.17, yarn)
