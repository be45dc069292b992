"""Batteries and memory cards."""

from markings import add_text
from materials import (
    BLACK_PAINT,
    CHROME,
    FLOCK,
    GOLD,
    GUNMETAL,
    ORANGE_PAINT,
    PLASTIC,
    RUBBER,
    WHITE_PAINT,
    Opaque,
)
from paths import close_path, create_rectangle, round_corners
from shapes import (
    FACE_FRONT,
    add_box,
    add_cylinder,
    add_prism,
    add_tube,
    subtract_part,
    transform,
)

BATTERY_LABEL = Opaque((0.022, 0.023, 0.026), 0.3, specular=0.35)
CARD_PLASTIC = Opaque((0.014, 0.015, 0.018), 0.36)
CARD_FOIL = Opaque((0.75, 0.52, 0.2), 0.42, metallic=0.6)
CASE_INSERT = Opaque((0.045, 0.048, 0.053), 0.75, specular=0.2, texture_size=0.5, relief=0.08)
BATTERY_NOTICE = """Use only the specified charger.
Do not short-circuit, crush or heat
above 60 °C. Keep dry. Recycle."""


def add_battery() -> None:
    """Add a battery lying label up, with its contacts on the -Y end."""
    add_box((35.4, 46.4, 2), (0, 0, 3), FLOCK, 2.5)
    add_box((36, 47, 4), (0, 0, 0), PLASTIC, 2.8)
    shell = add_box((36, 47, 11.6), (0, 0, 4.1), PLASTIC, 2.8)
    shell.modifiers["bevel"].width = 0.5
    with transform((0, -23.5, 9), FACE_FRONT):
        for index, label in enumerate("+TS-"):
            x = index * 5 - 11
            subtract_part(shell, add_box((3.6, 5.4, 3), (x, 0, -1), PLASTIC, 0.8))
            add_box((2.8, 4.6, 0.6), (x, 0, -1), GOLD, 0.3)
            add_text(label, 1.5, (x, 4.6, 0))
        add_box((4.5, 4.5, 0.1), (11.5, 0, 0), ORANGE_PAINT, 0.6)
    add_box((31, 41, 0.1), (0, 0, 15.7), BATTERY_LABEL, 1.5)
    with transform((-13, 0, 15.8)):
        add_text("Li-ion", 4.2, (0, 15, 0), align="LEFT")
        add_text("RECHARGEABLE BATTERY", 1.3, (0, 10, 0), align="LEFT")
        add_box((31, 7, 0.04), (13, 3.6, 0), ORANGE_PAINT, 0.1)
        add_text("1260 mAh", 3.2, (0, 3.6, 0.04), BLACK_PAINT, "LEFT")
        add_text("7.2 V   9.1 Wh", 2, (0, -3.4, 0), align="LEFT")
        add_text(BATTERY_NOTICE, 1, (0, -7.6, 0), align="LEFT")
        for index in range(26):
            width = 0.2 + index * index % 7 * 0.06
            add_box((width, 3.2, 0.04), (0.3 + index * 0.7, -16.6, 0), WHITE_PAINT, 0.05)


def build_spare_batteries() -> None:
    with transform((-22, 36, 23.5), (90, 0, -14)):
        add_battery()
    with transform((21, 27, 23.5), (90, 0, -14)):
        add_battery()
    with transform((-6, -30, 0), (0, 0, 28)):
        add_battery()


def add_card_body() -> None:
    outline = [(-12, -16), (12, -16), (12, 12), (8, 16), (-12, 16)]
    add_prism(round_corners(outline, 0.9), 2.1, CARD_PLASTIC, 0.25)
    add_box((1, 3.4, 1.3), (-11.8, 6, 0.5), WHITE_PAINT, 0.3)


def add_card(capacity: str) -> None:
    add_card_body()
    add_box((20, 24, 0.05), (0, -2.4, 2.1), BLACK_PAINT)
    add_box((20, 10, 0.1), (0, -9.4, 2.1), CARD_FOIL)
    add_text(f"{capacity} GB", 3.2, (0, -9.4, 2.2), BLACK_PAINT)
    add_text("300 MB/s", 2.2, (-8.4, 5.6, 2.15), align="LEFT")
    add_text("V90  U3  II", 1.8, (-8.4, 0, 2.15), CARD_FOIL, "LEFT")


def add_reversed_card() -> None:
    add_card_body()
    for index in range(8):
        x = index * 2.4 - 10
        add_box((1.6, 5, 0.1), (x, 12, 2.1), GOLD, 0.2)
        add_box((1.2, 2.4, 0.1), (x + 1, 5.5, 2.1), GOLD, 0.2)


def add_case_half(capacities: tuple[str | None, ...]) -> None:
    """Add a tray with four slots; a capacity of None leaves its slot empty."""
    shell = add_box((76, 88, 8), (0, 0, 0), GUNMETAL, 9)
    subtract_part(shell, add_box((70, 82, 8), (0, 0, 3), GUNMETAL, 6.5))
    add_tube(close_path(create_rectangle(69, 81, 6, 7.4)), 0.8, ORANGE_PAINT)
    insert = add_box((68, 80, 5), (0, 0, 2), CASE_INSERT, 5.5)
    insert.modifiers["bevel"].width = 0.4
    for capacity, x, y in zip(capacities, (-15.5, 15.5) * 2, (19, 19, -19, -19), strict=True):
        subtract_part(insert, add_box((25.4, 33.2, 5), (x, y, 4.8), CASE_INSERT, 1.5))
        if capacity:
            with transform((x, y, 4.8)):
                add_card(capacity)


def build_memory_cards() -> None:
    with transform(rotation=(0, 0, -22)):
        with transform((0, -45.5, 0)):
            add_case_half(("128", "128", "64", None))
            add_box((24, 4, 6), (0, -45, 3), RUBBER, 1.5)
        with transform((0, 0, 8), (62, 0, 0)), transform((0, 45.5, -8)):
            add_case_half(("256", "256", "128", "128"))
        with transform((-24, 0, 7.5), (0, 90, 0)):
            add_cylinder(1.2, (-1, 49), CHROME)
            for z in range(0, 48, 12):
                add_cylinder(2.8, (z, z + 11.6), PLASTIC)
    with transform((38, -82, 0), (0, 0, 14)):
        add_card("64")
    with transform((54, -44, 0), (0, 0, -32)):
        add_reversed_card()
