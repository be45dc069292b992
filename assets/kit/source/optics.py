"""Parts shared by every lens. The optical axis is +Z, with the mount at z = 0."""

import math

from markings import add_face_text
from materials import BLACK_METAL, CHROME, FLOCK, PLASTIC, Glass, Opaque, Surface
from paths import get_polar_point
from shapes import add_cylinder, add_loft, add_revolution

IRIS_BLADE = Opaque((0.16, 0.16, 0.17), 0.45, metallic=0.8)
IRIS_BLADE_COUNT = 9
# (radius, depth, sagitta, glass); lengths are fractions of the front element's radius.
ELEMENTS = (
    (1.0, 0.0, 0.24, Glass((0.008, 0.022, 0.018))),
    (0.94, 0.12, 0.3, Glass((0.022, 0.006, 0.036))),
    (0.86, 0.2, -0.2, Glass((0.03, 0.014, 0.002))),
    (0.72, 0.62, 0.14, Glass((0.003, 0.016, 0.05))),
    (0.6, 0.95, 0.2, Glass((0.04, 0.015, 0.012))),
)


def add_element(radius: float, z: float, sagitta: float, surface: Surface) -> None:
    """Add a curved glass surface whose rim is at z and whose vertex is at z + sagitta."""
    fractions = [step / 24 for step in range(25)]
    add_revolution([(radius * t, z + sagitta * (1 - t * t)) for t in fractions], surface)


def add_baffles(start: tuple[float, float], end: tuple[float, float], count: int) -> None:
    """Add a stepped cone between two (radius, z) points."""
    radial_step, axial_step = (end[0] - start[0]) / count, (end[1] - start[1]) / count
    profile = [
        (start[0] + radial_step * ((index + 1) // 2), start[1] + axial_step * (index // 2))
        for index in range(count * 2 + 1)
    ]
    add_revolution(profile, PLASTIC)


def add_iris(radius: float, z: float) -> None:
    for index in range(IRIS_BLADE_COUNT):
        angle = 360 * index / IRIS_BLADE_COUNT
        corners = ((0.45, 0, 0.5), (0.45, 40, 0), (1, 95, 0), (1, 70, 0.3), (1, 45, 0.6))
        blade = [get_polar_point(radius * r, angle + a, z + lift) for r, a, lift in corners]
        add_loft([blade, [(x, y, height - 0.1) for x, y, height in blade]], IRIS_BLADE)


def add_thread(radius: float, z_range: tuple[float, float], surface: Surface) -> None:
    """Add a filter thread of 0.75 mm pitch."""
    count = math.floor((z_range[1] - z_range[0]) / 0.375)
    profile = [(radius + 0.2 * (-1) ** i, z_range[0] + i * 0.375) for i in range(count + 1)]
    add_revolution(profile, surface)


def add_front_group(radius: float, glass_radius: float, z: float, inscription: str) -> None:
    """Fill a barrel of inner radius that ends at z: thread, name ring, elements and iris."""
    ring_width = radius * 0.19
    ring_z = z - 2.6
    rim_z = ring_z - glass_radius * 0.2
    add_thread(radius - 0.2, (ring_z, z - 0.3), BLACK_METAL)
    add_cylinder(radius, (ring_z - 1, ring_z), PLASTIC, bore=radius - ring_width)
    for text, angle in zip(inscription.split("|"), (180, 0), strict=True):
        add_face_text(text, ring_width * 0.42, (radius - ring_width * 0.58, angle, ring_z))
    add_baffles((radius - ring_width, ring_z - 0.8), (glass_radius, rim_z), 6)
    add_baffles((glass_radius, rim_z), (glass_radius * 0.6, rim_z - glass_radius * 0.95), 9)
    for scale, depth, sagitta, glass in ELEMENTS:
        add_element(
            glass_radius * scale, rim_z - glass_radius * depth, glass_radius * sagitta, glass
        )
    add_iris(glass_radius * 0.88, rim_z - glass_radius * 0.45)
    add_cylinder(radius, (rim_z - glass_radius - 1, rim_z - glass_radius), FLOCK)


def add_mount(radius: float) -> None:
    add_cylinder(radius, (-1.6, 0), CHROME)
    add_cylinder(radius - 5, (-5, -1), CHROME)
    add_cylinder(radius - 3.5, (-6, -4.6), CHROME)
