"""Bevelled mesh primitives. Vertices are stored in world space, one unit to a millimetre."""

import math
from collections.abc import Callable, Iterator, Sequence
from contextlib import AbstractContextManager, contextmanager
from itertools import pairwise

import bmesh
import bpy
from bpy.types import Mesh, Object
from mathutils import Euler, Matrix, Vector

from materials import Surface, get_material
from paths import (
    Point,
    create_circle,
    create_rectangle,
    get_polar_point,
    iterate_frames,
    round_corners,
)

ORIGIN = (0, 0, 0)
FACE_FRONT = (90, 0, 0)
"""Rotation that turns a part's +Z toward the camera and its +Y upward."""


@contextmanager
def deform(map_vertex: Callable[[Vector], Vector]) -> Iterator[None]:
    """Apply map_vertex to every mesh that is created inside the block."""
    existing = set(bpy.data.objects)
    yield
    for part in set(bpy.data.objects) - existing:
        for vertex in part.data.vertices:
            vertex.co = map_vertex(vertex.co)


def transform(location: Point = ORIGIN, rotation: Point = ORIGIN) -> AbstractContextManager[None]:
    """Rotate (XYZ Euler, degrees) and then translate every mesh created inside the block."""
    euler = Euler([math.radians(angle) for angle in rotation])
    matrix = Matrix.LocRotScale(Vector(location), euler, None)
    return deform(lambda vertex: matrix @ vertex)


def add_mesh(mesh: Mesh, surface: Surface) -> Object:
    mesh.materials.clear()
    mesh.materials.append(get_material(surface))
    part = bpy.data.objects.new("part", mesh)
    bpy.context.collection.objects.link(part)
    return part


def add_loft(
    rings: Sequence[Sequence[Point]], surface: Surface, bevel: float = 0, capped: bool = True
) -> Object:
    """Skin closed rings that have equal point counts."""
    builder = bmesh.new()
    rows = [[builder.verts.new(point) for point in ring] for ring in rings]
    for lower, upper in pairwise(rows):
        for index in range(len(lower)):
            builder.faces.new((lower[index - 1], lower[index], upper[index], upper[index - 1]))
    if capped:
        builder.faces.new(rows[0])
        builder.faces.new(rows[-1])
    bmesh.ops.remove_doubles(builder, verts=builder.verts, dist=0.0005)
    bmesh.ops.recalc_face_normals(builder, faces=builder.faces)
    for face in builder.faces:
        face.smooth = True
    mesh = bpy.data.meshes.new("loft")
    builder.to_mesh(mesh)
    mesh.use_auto_smooth = True
    mesh.auto_smooth_angle = math.radians(40)
    part = add_mesh(mesh, surface)
    if bevel:
        modifier = part.modifiers.new("bevel", "BEVEL")
        modifier.width = bevel
        modifier.segments = 4
        modifier.use_clamp_overlap = False
        part.modifiers.new("normals", "WEIGHTED_NORMAL").keep_sharp = True
    return part


def add_prism(outline: Sequence[Point], height: float, surface: Surface, bevel: float) -> Object:
    """Extrude an XY outline from z = 0 to height."""
    rings = [[(point[0], point[1], z) for point in outline] for z in (0, height)]
    return add_loft(rings, surface, bevel)


def add_box(size: Point, base: Point, surface: Surface, radius: float = 1) -> Object:
    """Add a box whose bottom face is centred on base and whose vertical edges have radius."""
    width, depth, height = size
    bevel = min(radius * 0.4, min(size) * 0.3, 1.4)
    with transform(base):
        return add_prism(create_rectangle(width, depth, radius), height, surface, bevel)


def add_shell(sections: Sequence[Point], surface: Surface, bevel: float = 1.5) -> Object:
    """Skin rounded rectangles, each given as (width, depth, corner radius, z)."""
    return add_loft([create_rectangle(*section) for section in sections], surface, bevel)


def subtract_part(target: Object, cutter: Object) -> None:
    """Cut cutter out of target ahead of its bevel, so that the new edges are bevelled too."""
    modifier = target.modifiers.new("cut", "BOOLEAN")
    modifier.object = cutter
    cutter.modifiers.clear()
    cutter.hide_render = True
    with bpy.context.temp_override(object=target):
        bpy.ops.object.modifier_move_to_index(modifier=modifier.name, index=0)


def add_revolution(profile: Sequence[Point], surface: Surface) -> Object:
    """Revolve an open (radius, z) profile around the Z axis."""
    return add_loft([create_circle(radius, z) for radius, z in profile], surface, capped=False)


def add_lathe(profile: Sequence[Point], surface: Surface, fillet: float = 0.4) -> None:
    """Revolve a closed (radius, z) profile with filleted corners."""
    rounded = round_corners(profile, fillet)
    part = add_revolution([*rounded, rounded[0]], surface)
    part.modifiers.new("normals", "WEIGHTED_NORMAL").keep_sharp = True


def add_cylinder(
    radius: float, z_range: Point, surface: Surface, bore: float = 0, fillet: float = 0.4
) -> None:
    """Add a cylinder, or a ring when the inner radius bore is positive."""
    bottom, top = z_range
    if bore:
        add_lathe([(bore, bottom), (radius, bottom), (radius, top), (bore, top)], surface, fillet)
    else:
        rings = [create_circle(radius, z) for z in z_range]
        add_loft(rings, surface, bevel=min(fillet, (top - bottom) * 0.45))


def add_knurl(
    radius: float, z_range: Point, surface: Surface, pitch: float = 1.2, diamond: bool = False
) -> None:
    """Add a sleeve of straight ribs, or of pyramids if diamond, whose roots lie at radius."""
    bottom, top = z_range
    depth = pitch * 0.4
    pattern = (0, 1) if diamond else (0, 1, 1, 0)
    count = round(math.tau * radius / pitch) * len(pattern)
    row_count = round((top - bottom) / pitch * 2) if diamond else 2
    levels = [
        bottom + depth + (top - bottom - 2 * depth) * row / (row_count - 1)
        for row in range(row_count)
    ]

    def create_ring(z: float, height: float, phase: int) -> list[Vector]:
        offsets = [height * pattern[(index + phase) % len(pattern)] for index in range(count)]
        return [
            get_polar_point(radius + 0.02 + offset, 360 * index / count, z)
            for index, offset in enumerate(offsets)
        ]

    rings = [create_ring(z, depth, row if diamond else 0) for row, z in enumerate(levels)]
    rings = [create_ring(bottom, 0, 0), *rings, create_ring(top, 0, 0)]
    part = add_loft(rings, surface, capped=False)
    part.data.auto_smooth_angle = 0.1
    # A quad's shorter diagonal joins its two root vertices, which forms the groove.
    part.modifiers.new("facets", "TRIANGULATE").quad_method = "SHORTEST_DIAGONAL"


def add_dial(radius: float, z_range: Point, surface: Surface, pitch: float = 1.3) -> None:
    """Add a solid knob with a diamond-knurled rim."""
    add_cylinder(radius, z_range, surface)
    add_knurl(radius, (z_range[0] + 0.5, z_range[1] - 0.5), surface, pitch, diamond=True)


def add_sweep(
    path: Sequence[Vector], section: Sequence[Point], surface: Surface, up: Point = (0, 0, 1)
) -> None:
    """Sweep an XY section along path; the section's Y starts out along up."""
    rings = [
        [point + side * offset[0] + normal * offset[1] for offset in section]
        for point, side, normal in iterate_frames(path, up)
    ]
    add_loft(rings, surface)


def add_tube(path: Sequence[Vector], radius: float, surface: Surface) -> None:
    add_sweep(path, create_circle(radius, segment_count=12), surface, up=(0.1, 0.2, 1))


def add_helix(radius: float, wire_radius: float, turns: float, surface: Surface) -> None:
    """Add a close-wound coil that rests on z = 0: a split ring or a screw thread."""
    angles = range(0, round(turns * 360), 6)
    path = [get_polar_point(radius, angle, wire_radius * (1 + angle / 180)) for angle in angles]
    add_tube(path, wire_radius, surface)
