"""The fixed-lens compact camera."""

from markings import add_face_text, add_scale, add_screw, add_text
from materials import (
    BLACK_METAL,
    BLACK_PAINT,
    CHROME,
    FLOCK,
    GLOSS_PLASTIC,
    LEATHERETTE,
    PLASTIC,
    RED_METAL,
    SILVER,
    Glass,
    Opaque,
)
from optics import add_baffles, add_element, add_front_group
from paths import round_corners
from shapes import (
    FACE_FRONT,
    add_box,
    add_cylinder,
    add_dial,
    add_helix,
    add_knurl,
    add_prism,
    subtract_part,
    transform,
)

FRONT_Y = -17
FLASH_WINDOW = Opaque((0.55, 0.55, 0.52), 0.2, metallic=0.5)


def add_marked_dial(radius: float, height: float, labels: list[str]) -> None:
    add_cylinder(radius - 1.5, (0, 1), FLOCK)
    add_dial(radius, (0.7, height), SILVER)
    for index, label in enumerate(labels):
        add_face_text(label, 1.5, (radius - 2.3, 360 * index / len(labels), height), BLACK_PAINT)


def add_top_plate() -> None:
    plate = add_box((128, 34, 23), (0, 0, 52), SILVER, 10)
    plate.modifiers["bevel"].width = 0.9
    with transform((0, 30, 0), FACE_FRONT):
        step = round_corners([(-80, 68), (-12, 68), (2, 80), (-80, 90)], 2)
        subtract_part(plate, add_prism(step, 60, SILVER, 0))
    with transform((41, FRONT_Y, 64), FACE_FRONT):
        subtract_part(plate, add_box((21, 14.5, 12), (0, 0, -7), SILVER, 2.5))
        frame = add_box((21, 14.5, 6.4), (0, 0, -7), PLASTIC, 2.5)
        subtract_part(frame, add_box((16, 10.5, 12), (0, 0, -6), PLASTIC, 1.5))
        add_baffles((7, -3), (3.5, -5.8), 4)
        add_element(6.5, -4, 2, Glass((0.06, 0.03, 0.12)))
        add_box((20.6, 14.1, 0.1), (0, 0, -0.5), Glass((0.008, 0.012, 0.018)), 2.4)
    with transform((10, FRONT_Y, 66), FACE_FRONT):
        add_box((17, 7, 0.2), (0, 0, 0), GLOSS_PLASTIC, 1.5)
        for index in range(15):
            add_box((1, 5.6, 0.5), (index - 7, 0, 0), FLASH_WINDOW, 0.4)
    with transform((-16, FRONT_Y, 60), FACE_FRONT):
        add_cylinder(2.4, (0, 0.4), CHROME)
        add_cylinder(1.9, (0, 0.6), GLOSS_PLASTIC)


def add_top_controls() -> None:
    with transform((-22, 2, 68)):
        add_marked_dial(11.5, 7, ["A", "B", "15", "30", "60", "125", "250", "500", "1k"])
        add_cylinder(3, (7, 7.8), CHROME)
    with transform((-52, 5, 68)):
        add_marked_dial(8.5, 5, ["0", "+1", "+2", "C", "-2", "-1"])
    with transform((-40, -9, 68)):
        add_dial(5.6, (0, 3.4), SILVER)
        add_cylinder(2.6, (3, 6), CHROME)
        add_cylinder(4.6, (5.6, 7.6), RED_METAL, fillet=1.2)
    with transform((16, 4, 75)):
        add_box((20, 19, 0.6), (0, 0, 0), CHROME)
        add_box((12, 16, 0.9), (0, 0, 0), PLASTIC)
        add_cylinder(1.4, (0, 1.2), CHROME)
        for x in (-8.3, 8.3):
            add_box((3.6, 19, 0.8), (x, 0, 1.6), CHROME, 0.6)
            add_box((1, 19, 2), (x * 1.15, 0, 0), CHROME, 0.3)
    add_text("35 mm  F2", 2.6, (44, -4, 75), BLACK_PAINT)


def add_fixed_lens() -> None:
    add_cylinder(29, (0, 3), SILVER, bore=20)
    add_cylinder(26, (0, 20), FLOCK, bore=22.5)
    add_cylinder(27.5, (3.3, 11.5), SILVER, bore=23)
    add_scale(
        ["A", "16", "11", "8", "5.6", "4", "2.8", "2"], 2.3, (27.5, 160, 7.4), 15, BLACK_PAINT
    )
    add_cylinder(26.8, (12, 19), SILVER, bore=23)
    add_knurl(26.8, (12.5, 18.5), SILVER, diamond=True)
    add_cylinder(24.5, (19, 25), SILVER, bore=22)
    add_front_group(22, 13.5, 25, "ASPHERICAL LENS   f = 35 mm|1:2     ø49")


def build_compact_camera() -> None:
    with transform(rotation=(0, 0, -24)):
        add_box((128, 34, 4.5), (0, 0, 0), SILVER, 10)
        add_box((127.2, 33.2, 50), (0, 0, 3), LEATHERETTE, 10)
        add_box((17, 14, 46), (-50, -13.5, 5), LEATHERETTE, 6.9)
        add_top_plate()
        add_top_controls()
        with transform((8, FRONT_Y + 0.4, 30.5), FACE_FRONT):
            add_fixed_lens()
        with transform((-31, FRONT_Y, 57), FACE_FRONT):
            add_box((4, 15, 1.8), (0, -6, 0.8), SILVER, 1.9)
            add_dial(4.2, (0, 3), SILVER, 0.8)
            add_cylinder(2.4, (3, 3.5), BLACK_METAL)
        for side in (-1, 1):
            with transform((side * 64, 0, 59), (0, side * 90, 0)):
                add_cylinder(2.6, (0, 4.5), CHROME, fillet=1.4)
                add_screw((-6, 4, 0), 1, CHROME)
            with transform((side * 66.5, 0, 53), (0, side * 80, 0)):
                add_helix(6, 0.45, 1.9, CHROME)
