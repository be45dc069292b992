"""Lettering, scales and screws. A text size is its approximate cap height in millimetres."""

import math
import subprocess
from collections.abc import Sequence
from contextlib import AbstractContextManager
from typing import Literal

import bpy
from mathutils import Vector

from materials import BLACK_METAL, FLOCK, WHITE_PAINT, Surface
from paths import Point, get_polar_point
from shapes import ORIGIN, add_box, add_cylinder, add_mesh, deform, transform

FONT_PATH = subprocess.check_output(["fc-match", "-f", "%{file}", "Inter:medium"], text=True)
CAP_HEIGHT_RATIO = 0.5
SURFACE_OFFSET = 0.06


def add_text(
    text: str,
    size: float,
    location: Point = ORIGIN,
    surface: Surface = WHITE_PAINT,
    align: Literal["LEFT", "CENTER", "RIGHT"] = "CENTER",
) -> None:
    """Add text just above the XY plane through location, vertically centred on its first line."""
    curve = bpy.data.curves.new("text", "FONT")
    curve.body = text
    curve.font = bpy.data.fonts.load(FONT_PATH, check_existing=True)
    curve.size = size / CAP_HEIGHT_RATIO
    curve.align_x = align
    curve.space_character = 1.05
    curve.resolution_u = 4
    source = bpy.data.objects.new("text", curve)
    mesh = bpy.data.meshes.new_from_object(source)
    bpy.data.objects.remove(source)
    with transform(Vector(location) + Vector((0, -size / 2, SURFACE_OFFSET))):
        add_mesh(mesh, surface)


def add_barrel_text(
    text: str, size: float, position: Point, surface: Surface = WHITE_PAINT
) -> None:
    """Wrap text around the Z axis, centred on position (radius, angle, z)."""
    radius, angle, z = position
    with deform(
        lambda v: get_polar_point(radius + v.z, angle + math.degrees(v.x / radius), z + v.y)
    ):
        add_text(text, size, surface=surface)


def add_face_text(text: str, size: float, position: Point, surface: Surface = WHITE_PAINT) -> None:
    """Set text clockwise on a ring's end face, centred on position (radius, angle, z)."""
    radius, angle, z = position
    with deform(
        lambda v: get_polar_point(radius + v.y, angle - math.degrees(v.x / radius), z + v.z)
    ):
        add_text(text, size, surface=surface)


def add_scale(
    labels: Sequence[str], size: float, position: Point, step: float, surface: Surface = WHITE_PAINT
) -> None:
    """Space labels step degrees apart around a barrel, centred on position (radius, angle, z)."""
    radius, angle, z = position
    for index, label in enumerate(labels):
        offset = (index - (len(labels) - 1) / 2) * step
        add_barrel_text(label, size, (radius, angle + offset, z), surface)


def transform_to_barrel(radius: float, angle: float, z: float) -> AbstractContextManager[None]:
    """Attach the block's parts to a barrel, with their +Z pointing outward."""
    return transform(get_polar_point(radius, angle, z), (90, 0, angle))


def add_screw(location: Point, radius: float = 1.3, surface: Surface = BLACK_METAL) -> None:
    with transform(location, (0, 0, 25)):
        add_cylinder(radius * 1.2, (-0.2, 0.05), FLOCK)
        add_cylinder(radius, (-0.2, 0.3), surface)
        add_box((radius * 1.3, radius * 0.3, 0.33), ORIGIN, FLOCK, 0.1)
        add_box((radius * 0.3, radius * 1.3, 0.34), ORIGIN, FLOCK, 0.1)
