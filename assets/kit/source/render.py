"""Renders the Kit pictures named by ITEM_ID, or all of them. Run it with blender -b -P."""

import argparse
import sys
from pathlib import Path

import bpy

# Blender does not put a script's directory on the module search path.
sys.path.insert(0, str(Path(__file__).parent))

import accessories
import cameras
import carrying
import flashes
import lenses
import storage
from materials import get_material
from pipeline import render_picture
from studio import build_studio

# Maps an item id to its builder and the camera's elevation in degrees.
ITEMS = {
    "compact-camera": (cameras.build_compact_camera, 22),
    "wide-prime": (lenses.build_wide_prime, 39),
    "telephoto-zoom": (lenses.build_telephoto_zoom, 26),
    "fast-prime": (lenses.build_fast_prime, 20),
    "flash": (flashes.build_flash, 17),
    "polarizer": (lenses.build_polarizer, 26),
    "spare-batteries": (storage.build_spare_batteries, 28),
    "memory-cards": (storage.build_memory_cards, 38),
    "sling-bag": (carrying.build_sling_bag, 24),
    "wrist-strap": (carrying.build_wrist_strap, 52),
    "mini-tripod": (accessories.build_mini_tripod, 20),
    "earplugs": (accessories.build_earplugs, 30),
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("item_ids", nargs="*", metavar="ITEM_ID", default=list(ITEMS))
    parser.add_argument("--denoiser", type=Path, required=True, help="libOpenImageDenoise path")
    parser.add_argument("--size", type=int, default=1080, help="render size in pixels")
    parser.add_argument("--samples", type=int, default=24)
    parser.add_argument("--output-directory", type=Path, default=Path(__file__).parent.parent)
    arguments = parser.parse_args(sys.argv[sys.argv.index("--") + 1 :] if "--" in sys.argv else [])
    if unknown_ids := sorted(set(arguments.item_ids) - set(ITEMS)):
        parser.error(f"unknown ITEM_ID {', '.join(unknown_ids)}; expected {', '.join(ITEMS)}")
    return arguments


def main() -> None:
    arguments = parse_arguments()
    for item_id in arguments.item_ids:
        bpy.ops.wm.read_factory_settings(use_empty=True)
        get_material.cache_clear()
        build_item, camera_elevation = ITEMS[item_id]
        build_item()
        build_studio(camera_elevation)
        output_path = arguments.output_directory / f"{item_id}.webp"
        render_picture(output_path, arguments.size, arguments.samples, arguments.denoiser)


if __name__ == "__main__":
    main()
