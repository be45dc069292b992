"""The speedlight, with its head swivelled so that both the lens and the controls show."""

from markings import add_face_text, add_screw, add_text
from materials import (
    BLACK_PAINT,
    CHROME,
    FLOCK,
    GLOSS_PLASTIC,
    PLASTIC,
    RUBBER,
    WHITE_PAINT,
    Glass,
    Opaque,
)
from paths import Point, get_polar_point
from shapes import (
    FACE_FRONT,
    add_box,
    add_cylinder,
    add_dial,
    add_knurl,
    add_shell,
    subtract_part,
    transform,
)

DISPLAY = Opaque((0.27, 0.35, 0.24), 0.2, emission=0.2)
READY_LAMP = Opaque((0.9, 0.04, 0.01), 0.2, emission=1.5)
FRESNEL_LENS = Opaque((0.42, 0.44, 0.46), 0.16, metallic=0.9)
FLASH_TUBE = Opaque((0.66, 0.63, 0.54), 0.2, metallic=0.8)


def add_button(label: str, location: Point) -> None:
    with transform(location):
        add_box((10.6, 5.6, 0.2), (0, 0, 0), FLOCK, 2)
        add_box((10, 5, 1.3), (0, 0, 0), RUBBER, 1.8)
        add_text(label, 1.7, (0, 0, 1.3))


def add_control_panel() -> None:
    add_box((52, 34, 0.6), (0, 20, 0), GLOSS_PLASTIC, 3)
    add_box((45, 27, 0.1), (0, 20, 0.6), DISPLAY)
    add_text("M", 4.5, (-20, 28.5, 0.7), BLACK_PAINT, "LEFT")
    add_text("Zoom 28mm", 2.6, (20, 29, 0.7), BLACK_PAINT, "RIGHT")
    add_text("1/16", 7, (-20, 19, 0.7), BLACK_PAINT, "LEFT")
    add_text("F8", 4.5, (20, 18, 0.7), BLACK_PAINT, "RIGHT")
    add_text("0.7   1   1.5   2   3   5 m", 2, (0, 10, 0.7), BLACK_PAINT)
    for index, label in enumerate(("MODE", "ZOOM", "SYNC", "Fn")):
        add_button(label, (index * 12.6 - 18.9, -2.5, 0))
    with transform((0, -20, 0)):
        add_dial(11, (0, 2.2), PLASTIC)
        for angle in range(0, 360, 15):
            with transform(get_polar_point(8.6, angle, 2), (0, 0, angle)):
                add_box((0.9, 3.6, 0.7), (0, 0, 0), PLASTIC, 0.3)
        add_cylinder(5, (2, 3.2), GLOSS_PLASTIC, fillet=0.8)
        add_text("SET", 2, (0, 0, 3.2))
    with transform((-19, -22, 0)):
        add_cylinder(2.8, (0, 1.4), READY_LAMP, fillet=1)
        add_text("TEST", 1.7, (0, 6, 0))
    add_text("ON", 1.7, (19, -12, 0))
    add_box((5, 11, 0.2), (19, -20, 0), FLOCK, 2)
    add_box((4.2, 5, 2), (19, -17.5, 0), PLASTIC)
    add_text("OFF", 1.7, (19, -28, 0))


def add_head() -> None:
    """Add the head with its hinge at the origin, firing along +Z."""
    add_shell(
        [(48, 30, 12, -20), (54, 43, 12, -10), (56, 45, 11, 18), (73, 47, 10, 36), (76, 49, 9, 68)],
        PLASTIC,
        3,
    )
    add_shell([(74, 47, 9, 67), (74, 47, 9, 70)], FLOCK, 0.2)
    bezel = add_box((76.5, 49.5, 13), (0, 0, 68.6), PLASTIC, 9)
    subtract_part(bezel, add_box((66, 34, 8), (0, -2.5, 78), PLASTIC, 4))
    for index in range(14):
        y = index * 2.4 - 18.1
        surface = FLASH_TUBE if 6 <= index <= 7 else FRESNEL_LENS
        with transform((-33.5, y, 78.5), (0, 90, 0)):
            add_cylinder(1.4, (0, 67), surface)
    add_box((66, 34, 0.1), (0, -2.5, 80.4), Glass((0.04, 0.04, 0.04), (1, 1, 1)), 4)
    add_box((56, 3.4, 0.2), (0, 19, 81.5), FLOCK)
    add_box((52, 1.1, 1), (0, 19.6, 81.5), WHITE_PAINT, 0.4)


def add_hinge() -> None:
    add_cylinder(21, (24, 33), PLASTIC, fillet=2.5)
    add_cylinder(11.5, (33, 33.1), FLOCK)
    add_cylinder(11, (33, 34.2), RUBBER, fillet=0.8)
    add_text("PUSH", 2.6, (0, 0, 34.2))
    for index, label in enumerate(("0", "45", "60", "75", "90")):
        add_face_text(label, 2.1, (15.2, 250 - index * 26, 33))


def add_foot() -> None:
    add_box((58, 72, 5), (0, 0, 0), PLASTIC, 14)
    add_box((28, 28, 4), (0, 0, 5), PLASTIC, 3)
    add_box((19, 20, 4), (0, 0, 8), CHROME)
    add_cylinder(16, (12, 18), PLASTIC)
    add_knurl(16, (12.4, 17.6), PLASTIC, 2)


def build_flash() -> None:
    with transform(rotation=(0, 0, 14)):
        add_foot()
        add_shell([(40, 32, 9, 18), (64, 46, 7, 26), (64, 46, 7, 104)], PLASTIC, 2)
        with transform((0, -23, 63), FACE_FRONT):
            add_control_panel()
        with transform((-32, 0, 62), (90, 0, -90)):
            add_box((30, 60, 0.1), (0, 0, 0), FLOCK, 3)
            add_box((29, 59, 0.6), (0, 0, 0), PLASTIC, 3)
            add_screw((0, 36, 0))
            for y in range(-22, -10, 3):
                add_box((16, 1.2, 1.2), (0, y, 0), PLASTIC, 0.5)
        add_cylinder(21, (103, 106), FLOCK)
    with transform((0, 0, 131), (0, 0, -48)):
        add_shell([(56, 40, 14, -25.5), (64, 42, 10, -18), (64, 40, 8, -4)], PLASTIC)
        for angle in (-90, 90):
            with transform(rotation=(90, 0, angle)):
                add_hinge()
        with transform(rotation=(76, 0, 0)):
            add_head()
