"""The sling bag and the wrist strap."""

import math
from dataclasses import replace

from mathutils import Vector, noise

from materials import BRASS, CHROME, GUNMETAL, LEATHER, PLASTIC, Opaque
from paths import round_corners, smooth_path
from shapes import (
    FACE_FRONT,
    add_box,
    add_cylinder,
    add_helix,
    add_prism,
    add_shell,
    add_tube,
    deform,
    subtract_part,
    transform,
)
from textiles import (
    add_pouch,
    add_rope,
    add_stitches,
    add_strap,
    add_zip,
    add_zip_pull,
    create_outline,
)

CANVAS = Opaque(
    (0.06, 0.064, 0.042),
    0.72,
    specular=0.2,
    texture="weave",
    texture_size=1.5,
    relief=0.5,
    mottle=0.75,
)
RED_YARN = Opaque((0.22, 0.012, 0.012), 0.55, specular=0.2, relief=0.15, mottle=0.2)
CREAM_YARN = replace(RED_YARN, color=(0.5, 0.42, 0.32))


def soften_bag(vertex: Vector) -> Vector:
    """Map a vertex of the rigid bag (Y up, Z forward) to its stuffed, creased position."""
    x, y, z = vertex
    fullness = max(0, 1 - (x / 150) ** 2) * max(0, 1 - (y / 92) ** 2)
    shaped = Vector(
        (
            x * (1 - y / 1100 + 0.035 * math.sin(z / 32)),
            y + (y + 85) / 170 * (7 * math.sin(z / 32) - 10 * (x / 140) ** 2),
            z * (1 - y / 520) + fullness * z * 0.17 - 14 * (x / 140) ** 2,
        )
    )
    sag = noise.noise_vector(vertex / 65) * 4
    folds = noise.noise(Vector((x / 19 + y / 50, y / 45, z / 40))) * 4.2 * (1 - 0.75 * fullness)
    return shaped + sag + Vector((x / 200, y / 120, 0.8)) * folds


def add_bag_body() -> None:
    add_pouch((280, 170, 95), 42, CANVAS)
    add_tube(create_outline(280, 170, 42, 0), 2.2, CANVAS)
    add_zip(create_outline(280.5, 170.5, 42, 62), (0, -1, 0))
    for z in (52, 72):
        add_stitches(create_outline(280.3, 170.3, 42, z), 4.5, 0.4)
    with transform((0, -14, 97)):
        add_pouch((232, 112, 13), 26, CANVAS)
        add_zip([(-96, 30, 17), (96, 30, 17)], (0, 0, 1))
        for y in (21, 39):
            add_stitches([(-98, y, 17), (98, y, 17)], 4.5, 0.4)
        with transform((-62, 30, 18.5), (0, 0, 10)):
            add_zip_pull()
        with transform((68, -22, 17.5)):
            add_box((44, 26, 2.4), (0, 0, 0), LEATHER, 4)
            add_stitches(create_outline(38, 20, 2, 2.4), 3.5, 0.4)
    for x, angle in ((40, -14), (56, 20)):
        with transform((x, 86.5, 62), (-90, angle, 0)):
            add_zip_pull()
    handle = [
        (-62, 85, 26),
        (-42, 86, 26),
        (-28, 112, 24),
        (28, 112, 24),
        (42, 86, 26),
        (62, 85, 26),
    ]
    add_strap(smooth_path(handle), 22, (0, 1, 0))
    for x in (-62, 62):
        with transform((x, 86, 26), (-90, 0, 0)):
            add_box((26, 28, 2.6), (0, 0, 0), LEATHER, 4)
            add_cylinder(3.5, (2, 4), BRASS, fillet=1)


def add_buckle() -> None:
    socket = add_box((42, 38, 12), (0, 0, -6), GUNMETAL, 5)
    for side in (-1, 1):
        subtract_part(socket, add_box((20, 16, 20), (2, side * 20, -10), GUNMETAL, 7))
        add_box((17, 9, 7), (2, side * 13.5, -3.5), PLASTIC, 3)
        loop = add_box((16, 39, 10), (side * 29.3, 0, -5), GUNMETAL, 3)
        subtract_part(loop, add_box((6, 32, 20), (side * 30, 0, -10), GUNMETAL, 1.5))


def add_shoulder_strap() -> None:
    for side in (-1, 1):
        with transform((side * 140, -32, 112), (90, 0, side * 90)):
            add_box((40, 44, 4), (0, 0, 0), LEATHER, 7)
            add_stitches(create_outline(33, 37, 4, 4), 4, 0.4)
            add_cylinder(4, (3, 5.5), BRASS, fillet=1)
    half = [(141, -32, 104), (150, -36, 72), (158, -66, 22), (164, -130, 16), (120, -184, 15)]
    path = [*half, (40, -186, 15), (-80, -186, 15), *[(-x, y, z) for x, y, z in half[::-1]]]
    add_strap(smooth_path(path), 34, (1, 0, 0))
    with transform((-20, -186, 16), FACE_FRONT):
        add_buckle()


def build_sling_bag() -> None:
    with transform(rotation=(0, 0, -20)):
        with transform((0, 0, 86), FACE_FRONT), deform(soften_bag):
            add_bag_body()
        add_shoulder_strap()


def add_rope_end() -> None:
    """Add the leather sleeve, tab and split ring, running from the origin along +X."""
    with transform((0, 0, 5.6), (90, 0, 90)):
        add_shell([(22, 11.6, 5.7, 0), (22, 11.6, 5.7, 20), (17, 6, 2.9, 32)], LEATHER, 0.6)
    for x in (3, 18):
        with transform((x, 0, 5.6), (90, 0, 90)):
            add_stitches(create_outline(22.1, 11.7, 5.7, 0), 2.8, 0.38)
    with transform((0, 0, 3.4)):
        tab = round_corners([(26, -8.4), (60, -5.5), (60, 5.5), (26, 8.4)], 3)
        add_prism(tab, 4.4, LEATHER, 0.8)
        for side in (-1, 1):
            add_stitches([(33, side * 5.9, 4.4), (57, side * 3.7, 4.4)], 2.8, 0.35)
    with transform((41, 0, 7.6)):
        add_cylinder(3, (0, 1.4), BRASS, fillet=1)
    with transform((65.5, 0, 2.6), (0, 12, 0)):
        add_helix(9, 0.65, 1.92, CHROME)


def build_wrist_strap() -> None:
    loop = [(8, 4.8), (-16, 4.8), (-40, 24), (-66, 56), (-112, 54), (-134, 12), (-112, -34)]
    loop += [(-66, -34), (-38, -8), (-16, -4.8), (8, -4.8)]
    yarns = [CREAM_YARN if index == 3 else RED_YARN for index in range(16)]
    with transform(rotation=(0, 0, -48)):
        add_rope(smooth_path([(x, y, 5) for x, y in loop]), 4.6, yarns)
        add_rope_end()
