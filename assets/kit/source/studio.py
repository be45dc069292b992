"""The backdrop, lights and camera that every item shares, scaled to the item's size."""

import math
from typing import NamedTuple

import bpy
from bpy.types import Object
from mathutils import Vector

from materials import PAPER, Color
from paths import get_polar_point
from shapes import add_revolution

FRAME_FILL = 0.82
CAMERA_DISTANCE = 7
LIGHT_DISTANCE = 5


class Softbox(NamedTuple):
    """An area light; width and height are multiples of the item's bounding radius."""

    azimuth: float
    elevation: float
    width: float
    height: float
    radiance: float
    color: Color = (1, 1, 1)


KEY_LIGHT = Softbox(-68, 32, 3.2, 4.2, 10.5, (1, 0.91, 0.8))
TOP_LIGHT = Softbox(150, 72, 4.5, 2.5, 3.2)
RIM_LIGHT = Softbox(118, 24, 1.1, 4, 9, (0.85, 0.92, 1))
FILL_LIGHT = Softbox(38, 22, 2, 3.6, 3, (0.92, 0.96, 1))
BACKDROP_LIGHT = Softbox(0, 89, 6, 6, 2.6)


def get_direction(azimuth: float, elevation: float) -> Vector:
    radians = math.radians(elevation)
    return get_polar_point(math.cos(radians), azimuth, math.sin(radians))


def add_aimed_object(data: bpy.types.ID, target: Vector, offset: Vector) -> Object:
    aimed = bpy.data.objects.new(data.name, data)
    aimed.location = target + offset
    aimed.rotation_euler = offset.to_track_quat("Z", "Y").to_euler()
    bpy.context.collection.objects.link(aimed)
    return aimed


def add_softbox(softbox: Softbox, target: Vector, radius: float) -> Object:
    light = bpy.data.lights.new("softbox", "AREA")
    light.shape = "RECTANGLE"
    light.size = softbox.width * radius
    light.size_y = softbox.height * radius
    light.energy = softbox.radiance * math.pi * light.size * light.size_y
    light.color = softbox.color
    direction = get_direction(softbox.azimuth, softbox.elevation)
    return add_aimed_object(light, target, direction * radius * LIGHT_DISTANCE)


def add_lights(center: Vector, radius: float) -> None:
    for softbox in (KEY_LIGHT, TOP_LIGHT, RIM_LIGHT, FILL_LIGHT):
        add_softbox(softbox, center, radius)
    backdrop_target = center + Vector((0, radius * 8, 0))
    add_softbox(BACKDROP_LIGHT, backdrop_target, radius).visible_glossy = False
    world = bpy.data.worlds.new("room")
    world.color = (0.15, 0.155, 0.17)
    bpy.context.scene.world = world


def add_camera(points: list[Vector], center: Vector, offset: Vector) -> None:
    """Add a camera whose focal length and shift fit points into FRAME_FILL of the frame."""
    lens = bpy.data.cameras.new("camera")
    camera = add_aimed_object(lens, center, offset)
    to_view = camera.matrix_basis.inverted()
    projected = [view.xy / -view.z for view in (to_view @ point for point in points)]
    xs, ys = zip(*projected, strict=True)
    span = max(max(xs) - min(xs), max(ys) - min(ys)) / FRAME_FILL
    lens.lens = lens.sensor_width / span
    lens.shift_x = (max(xs) + min(xs)) / 2 / span
    lens.shift_y = (max(ys) + min(ys)) / 2 / span
    lens.clip_start = 1
    lens.clip_end = offset.length * 20
    bpy.context.scene.camera = camera


def build_studio(camera_elevation: float) -> None:
    """Build the studio around the meshes already in the scene."""
    parts = [part for part in bpy.data.objects if not part.hide_render]
    points = [vertex.co.copy() for part in parts for vertex in part.data.vertices]
    minimum = Vector([min(axis) for axis in zip(*points, strict=True)])
    maximum = Vector([max(axis) for axis in zip(*points, strict=True)])
    center = (minimum + maximum) / 2
    radius = max((point - center).length for point in points)
    add_revolution([(0, minimum.z), (radius * 14, minimum.z)], PAPER)
    add_lights(center, radius)
    add_camera(points, center, get_direction(0, camera_elevation) * radius * CAMERA_DISTANCE)
