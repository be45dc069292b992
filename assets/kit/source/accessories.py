"""The mini tripod and the earplugs."""

import math

from markings import add_barrel_text, add_scale, add_screw, transform_to_barrel
from materials import (
    BLACK_METAL,
    BLUE_METAL,
    CHROME,
    FLOCK,
    GUNMETAL,
    RED_METAL,
    RUBBER,
    SILVER,
    Opaque,
    Surface,
)
from shapes import (
    FACE_FRONT,
    add_box,
    add_cylinder,
    add_dial,
    add_helix,
    add_knurl,
    add_lathe,
    add_revolution,
    add_shell,
    subtract_part,
    transform,
)

SILICONE = Opaque((0.93, 0.95, 0.96), 0.3, transmission=0.8)


def add_leg() -> None:
    """Add a leg that runs from its pivot at the origin along +Z, with its outer face on +Y."""
    leg = add_shell([(19, 11, 3, -5), (21, 11, 3, 22), (13, 9, 3, 96)], GUNMETAL, 0.7)
    with transform((0, 10, 0), FACE_FRONT):
        for y, length, width in ((36, 30, 8), (70, 26, 5.5)):
            subtract_part(leg, add_box((width, length, 20), (0, y, 0), GUNMETAL, width / 2))
    add_shell([(14.5, 10.5, 4, 93), (14.5, 11, 5, 104), (10, 8, 3.9, 109)], RUBBER, 1.5)
    for angle in (-90, 90):
        with transform(rotation=(0, angle, 0)):
            add_cylinder(6.5, (9.8, 13), BLACK_METAL)
            add_screw((0, 0, 13.2), 3, CHROME)


def add_ball_head() -> None:
    add_cylinder(18, (0, 8), BLACK_METAL)
    add_scale("I" * 48, 2, (18, 0, 6.4), 7.5)
    add_scale(["90", "60", "30", "0", "30", "60", "90"], 2, (18, 3.75, 3), 30)
    add_cylinder(17.6, (8, 9.6), RED_METAL)
    profile = [(13, 9.6), (18, 9.6), (18, 30), (14.5, 38), (12.5, 38)]
    add_lathe(profile, BLACK_METAL, 1)
    add_barrel_text("LOAD 5 kg", 2, (18, -12, 15))
    arc = [math.radians(angle) for angle in range(0, 181, 6)]
    add_revolution([(13.5 * math.sin(a), 35 + 13.5 * math.cos(a)) for a in arc], SILVER)
    with transform_to_barrel(17, 68, 21):
        add_cylinder(3.5, (0, 6), CHROME)
        add_dial(9, (5, 16), BLACK_METAL, 1.5)
        add_cylinder(6.5, (16, 16.4), SILVER)
    add_cylinder(5, (46, 56), SILVER)
    add_dial(19, (55, 62), BLACK_METAL, 1.5)
    add_cylinder(16.5, (62, 63), RUBBER)
    for radius in (8, 11, 14):
        add_cylinder(radius + 1.4, (63, 63.5), RUBBER, bore=radius)
    add_cylinder(2.8, (62, 69.5), CHROME)
    with transform((0, 0, 63)):
        add_helix(2.7, 0.55, 5, CHROME)


def build_mini_tripod() -> None:
    add_cylinder(17, (-9, 6), BLACK_METAL, fillet=2)
    with transform((0, 0, 6.3)):
        add_ball_head()
    for angle in (-96, 24, 144):
        with transform(rotation=(0, 0, angle)), transform((0, -19, -3), (134, 0, 0)):
            add_leg()


def add_earplug(filter_surface: Surface) -> None:
    """Add a triple-flange plug whose filter is at z = 0 and whose tip points along +Z."""
    profile: list[tuple[float, float]] = [(0.9, 2), (3.5, 2), (3.5, 7), (2.2, 8)]
    for radius, z in ((6.3, 8), (5.2, 12.6), (4.1, 16.8)):
        profile += [(2, z + 1.6), (radius - 0.5, z)]
        arc = [math.radians(angle) for angle in range(0, 71, 10)]
        profile += [(radius * math.cos(a), z + 5 * math.sin(a)) for a in arc]
    add_lathe([*profile, (0.9, 21.5)], SILICONE)
    add_cylinder(3.9, (-1.2, 2.2), filter_surface, bore=1.6)
    add_knurl(3.9, (-0.8, 1.8), filter_surface, 0.6)
    add_cylinder(1.7, (-0.9, 1), FLOCK)
    add_cylinder(1.5, (-1.1, 1), SILVER, bore=0.4)


def add_canister() -> None:
    add_cylinder(11, (0, 33), BLUE_METAL, fillet=1)
    add_knurl(11, (2, 8), BLUE_METAL, 1.2, diamond=True)
    add_barrel_text("−20 dB", 2.8, (11, -4, 22))
    add_barrel_text("HI-FI EARPLUGS", 1.25, (11, -4, 17.5))
    add_cylinder(10.6, (33, 34.2), RUBBER)
    add_cylinder(11, (34.2, 45), BLUE_METAL, fillet=1)
    add_knurl(11, (35.4, 43.4), BLUE_METAL, 1.2, diamond=True)
    with transform((0, 1.8, 47), FACE_FRONT):
        add_cylinder(4.6, (0, 3.6), BLUE_METAL, bore=2.2, fillet=0.7)


def build_earplugs() -> None:
    with (
        transform((-24, 8, 11.4), (0, 0, 32)),
        transform(rotation=(0, 90, 0)),
        transform(rotation=(0, 0, -55)),
    ):
        add_canister()
    with transform((23.5, 37.7, 4.4), (0, 22, 32)):
        add_helix(11.5, 0.65, 1.92, CHROME)
    with transform((-2, -14, 6.3), (90, 0, -68)):
        add_earplug(RED_METAL)
    with transform((10, -16, 6.3), (90, 0, 128)):
        add_earplug(BLUE_METAL)
