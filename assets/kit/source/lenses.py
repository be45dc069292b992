"""The three lenses and the polarizing filter."""

from markings import (
    add_barrel_text,
    add_face_text,
    add_scale,
    add_screw,
    add_text,
    transform_to_barrel,
)
from materials import (
    BLACK_METAL,
    BLACK_PAINT,
    CHROME,
    FLOCK,
    GOLD,
    ORANGE_PAINT,
    PLASTIC,
    RED_PAINT,
    RUBBER,
    SILVER,
    WHITE_PAINT,
    Glass,
    Opaque,
)
from optics import add_element, add_front_group, add_mount, add_thread
from shapes import add_box, add_cylinder, add_dial, add_knurl, add_lathe, transform

IVORY_ENAMEL = Opaque((0.5, 0.48, 0.42), 0.33, texture_size=0.6, relief=0.04)
POLARIZING_GLASS = Glass((0.035, 0.05, 0.075), tint=(0.2, 0.215, 0.24))
F_STOPS = ["1.4", "2", "2.8", "4", "5.6", "8", "11", "16"]


def add_switch(label: str, y: float) -> None:
    add_text(label, 1.7, (0, y + 4.4, 0))
    add_box((11, 4.2, 0.1), (0, y, 0), FLOCK, 2)
    add_box((6.5, 3.6, 0.9), (-2, y, 0), PLASTIC, 1.7)
    add_box((0.5, 2.6, 1), (-2, y, 0), WHITE_PAINT, 0.2)


def build_wide_prime() -> None:
    add_mount(25)
    add_cylinder(24.5, (0, 38), FLOCK, bore=22)
    add_cylinder(26.5, (0, 12), BLACK_METAL, bore=22)
    for angle in (-82, 82):
        with transform_to_barrel(26.2, angle, 6):
            add_screw((0, 0, 0.2), 1, CHROME)
    with transform_to_barrel(26, -58, 5):
        add_cylinder(1.4, (0, 1.4), RED_PAINT, fillet=0.6)
    add_scale(["16", "11", "8", "4", "", "4", "8", "11", "16"], 2, (26.5, 0, 5.5), 10)
    add_scale("I" * 9, 2.8, (26.5, 0, 9.6), 10)
    add_cylinder(27.2, (12.3, 28), SILVER, bore=22)
    add_knurl(27.2, (21.5, 27.6), SILVER, 1.5)
    add_scale(["∞", "5", "3", "2", "1.5", "1", "0.7", "m"], 2.1, (27.2, 8.5, 14.9), 17, BLACK_PAINT)
    add_scale(["", "15", "10", "7", "5", "3", "2.5", "ft"], 2.1, (27.2, 8.5, 18.8), 17, RED_PAINT)
    add_cylinder(25.8, (28.3, 36), SILVER, bore=22)
    add_scale(F_STOPS[1:], 2.6, (25.8, 0, 32.3), 16, BLACK_PAINT)
    add_cylinder(25, (36.3, 43), SILVER, bore=23)
    add_knurl(25, (40.2, 42.6), SILVER, 0.8)
    add_barrel_text("•", 3.2, (25, 0, 38.2), RED_PAINT)
    add_front_group(23, 14.5, 43, "28 mm  1:2  ASPHERICAL|MULTI-COATED   ø46")


def build_fast_prime() -> None:
    with transform(rotation=(90, 0, -36)):
        add_mount(31)
        add_cylinder(37, (10, 80), FLOCK, bore=36.6)
        add_lathe([(20, 0), (33, 0), (33, 4), (39, 11), (39, 17), (20, 17)], BLACK_METAL)
        add_cylinder(40, (17.4, 31), BLACK_METAL, bore=36.5)
        add_knurl(40, (17.8, 24), BLACK_METAL, 1.3, diamond=True)
        add_scale(F_STOPS, 2.8, (40, 127.5, 27.6), 13)
        add_cylinder(40.5, (31.4, 46), BLACK_METAL, bore=36.5)
        add_barrel_text("I", 3.4, (40.5, 147, 34), ORANGE_PAINT)
        add_barrel_text("85", 6.5, (40.5, 147, 41))
        with transform_to_barrel(39.6, 100, 38):
            add_box((17, 13, 1.6), (0, 0.6, -0.4), PLASTIC, 3)
            with transform((0, 0, 1.2)):
                add_switch("AF  MF", -1.5)
        add_cylinder(41.3, (46.4, 76), RUBBER, bore=36.5, fillet=0.8)
        add_knurl(41.3, (48.5, 74), RUBBER, 1.7)
        add_cylinder(41.2, (76.4, 77.8), GOLD, bore=36.5)
        add_lathe([(38, 78), (41.6, 78), (41.6, 85), (40, 86), (40, 91), (38, 91)], BLACK_METAL)
        add_front_group(38, 29.5, 91, "85 mm  1:1.4   MULTI-COATED|0.8 m / 2.6 ft     ø77")


def add_tripod_collar() -> None:
    add_cylinder(40, (34, 56), IVORY_ENAMEL, bore=30, fillet=1.5)
    for z in (32.6, 55.4):
        add_cylinder(40.4, (z, z + 1.6), BLACK_METAL, bore=30)
    add_barrel_text("I", 4, (40, 180, 52), BLACK_PAINT)
    add_box((22, 22, 20), (0, -47, 35), BLACK_METAL, 5)
    add_box((32, 9, 82), (0, -58, 32), BLACK_METAL, 3)
    with transform_to_barrel(39, 70, 45):
        add_cylinder(6, (0, 5), IVORY_ENAMEL)
        add_dial(8, (5, 14), PLASTIC, 1.6)


def build_telephoto_zoom() -> None:
    with transform(rotation=(90, 0, -50)):
        add_mount(31)
        add_cylinder(36, (20, 140), FLOCK, bore=35)
        add_lathe([(20, 0), (32, 0), (32, 9), (38, 18), (38, 33.6), (20, 33.6)], IVORY_ENAMEL, 1)
        add_cylinder(32.4, (0, 8), RUBBER, bore=20)
        add_tripod_collar()
        add_cylinder(41, (56.5, 86), IVORY_ENAMEL, bore=35, fillet=1)
        add_barrel_text("70–200 mm  1:2.8", 3.4, (41, 160, 70), BLACK_PAINT)
        add_barrel_text("I", 4, (41, 150, 82), BLACK_PAINT)
        with transform_to_barrel(41.6, 100, 71):
            add_box((20, 25, 3), (0, 0.5, -3), PLASTIC, 3)
            add_switch("AF  MF", 4)
            add_switch("ON  OFF", -7)
        add_cylinder(42.5, (86.5, 132), IVORY_ENAMEL, bore=35, fillet=1)
        add_scale(["200", "135", "100", "70"], 3.8, (42.5, 117, 91.5), 22, BLACK_PAINT)
        add_cylinder(43, (96.5, 129), RUBBER, bore=40)
        add_knurl(43, (97.5, 128), RUBBER, 2.8)
        add_lathe([(41, 132.5), (42, 132.5), (44, 143), (44, 186), (41, 186)], IVORY_ENAMEL, 1)
        add_cylinder(44.4, (149, 175), RUBBER, bore=42)
        add_knurl(44.4, (150, 174), RUBBER, 1.8)
        add_cylinder(44.2, (180, 181.6), BLACK_METAL, bore=42)
        add_lathe(
            [(39, 186), (43.5, 186), (43.5, 190), (41.5, 191), (41.5, 198), (39, 198)], BLACK_METAL
        )
        add_front_group(39, 30.5, 198, "ZOOM  70–200 mm  1:2.8|STABILIZED     ø77")


def add_filter() -> None:
    add_cylinder(32.6, (0, 2.2), BLACK_METAL, bore=31)
    add_thread(32.8, (0.2, 2.2), BLACK_METAL)
    add_cylinder(34.5, (2.2, 6), BLACK_METAL, bore=31)
    add_barrel_text("CIRCULAR POLARIZER   67 mm", 1.9, (34.5, -4, 4.1))
    add_cylinder(34.2, (6, 6.6), GOLD, bore=31, fillet=0.1)
    add_cylinder(34.5, (6.6, 10), BLACK_METAL, bore=33.2)
    add_knurl(34.5, (6.9, 9.7), BLACK_METAL, 0.9)
    add_thread(33, (7.8, 9.8), BLACK_METAL)
    add_cylinder(33.2, (6, 7.8), PLASTIC, bore=29.4)
    add_face_text("CPL   67 mm   SLIM", 1.7, (31, 180, 7.8))
    add_element(31, 6, 0.9, POLARIZING_GLASS)


def build_polarizer() -> None:
    with transform((-14, 34, 34.9), (90, 0, -30)):
        add_filter()
    with transform((20, -24, 0)):
        add_filter()
