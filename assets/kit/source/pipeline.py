"""Renders the current scene with Cycles, denoises it and encodes it as WebP."""

import subprocess
from array import array
from pathlib import Path
from tempfile import TemporaryDirectory

import bpy

from denoiser import denoise_pixels

OUTPUT_SIZE = 720
WEBP_QUALITY = 88
# Maps each denoiser input to the render pass that feeds it.
DENOISER_PASSES = {"color": "Image", "albedo": "Denoising Albedo", "normal": "Denoising Normal"}


def configure_renderer(size: int, sample_count: int) -> None:
    scene = bpy.context.scene
    scene.render.engine = "CYCLES"
    scene.render.resolution_x = scene.render.resolution_y = size
    scene.cycles.samples = sample_count
    scene.cycles.use_denoising = False
    scene.cycles.adaptive_threshold = 0.03
    scene.cycles.adaptive_min_samples = 8
    scene.cycles.max_bounces = 10
    scene.cycles.glossy_bounces = 4
    scene.cycles.diffuse_bounces = 2
    scene.cycles.transparent_max_bounces = 16
    scene.cycles.caustics_reflective = False
    scene.cycles.filter_width = 1.3
    scene.view_settings.view_transform = "Filmic"
    scene.view_settings.look = "High Contrast"
    bpy.context.view_layer.cycles.denoising_store_passes = True


def render_passes(directory: Path) -> None:
    """Write each of DENOISER_PASSES to directory as NAME0001.exr."""
    scene = bpy.context.scene
    scene.use_nodes = True
    tree = scene.node_tree
    output = tree.nodes.new("CompositorNodeOutputFile")
    output.base_path = str(directory)
    output.format.file_format = "OPEN_EXR"
    output.format.color_mode = "RGB"
    for name, render_pass in DENOISER_PASSES.items():
        tree.links.new(
            tree.nodes["Render Layers"].outputs[render_pass], output.file_slots.new(name)
        )
    bpy.ops.render.render()


def denoise_passes(directory: Path, library_path: Path) -> Path:
    """Denoise the passes in directory and return the path of the tone-mapped PNG."""
    images = {
        name: bpy.data.images.load(str(directory / f"{name}0001.exr")) for name in DENOISER_PASSES
    }
    passes = {name: array("f", image.pixels[:]) for name, image in images.items()}
    settings = bpy.context.scene.render
    pixels = denoise_pixels(library_path, passes, settings.resolution_x, settings.threads)
    images["color"].pixels.foreach_set(pixels)
    png_path = directory / "denoised.png"
    images["color"].save_render(str(png_path))
    return png_path


def render_picture(output_path: Path, size: int, sample_count: int, denoiser_path: Path) -> None:
    configure_renderer(size, sample_count)
    with TemporaryDirectory() as name:
        directory = Path(name)
        render_passes(directory)
        png_path = denoise_passes(directory, denoiser_path)
        options = ["-resize", f"{OUTPUT_SIZE}>", "-alpha", "off", "-strip"]
        options += ["-quality", str(WEBP_QUALITY), "-define", "webp:method=6"]
        subprocess.run(["convert", png_path, *options, output_path], check=True)
