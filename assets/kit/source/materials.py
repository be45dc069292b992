"""Procedural materials. Colours are linear RGB and texture sizes are millimetres."""

from dataclasses import dataclass
from functools import cache
from typing import Literal

import bpy
from bpy.types import Material, Node, NodeSocket, NodeTree

Color = tuple[float, float, float]


@dataclass(frozen=True)
class Opaque:
    color: Color
    roughness: float
    metallic: float = 0
    specular: float = 0.5
    texture: Literal["grain", "pebble", "weave"] = "grain"
    texture_size: float = 0.25
    relief: float = 0
    mottle: float = 0
    transmission: float = 0
    emission: float = 0


@dataclass(frozen=True)
class Glass:
    """One coated air-glass interface: it reflects coating and transmits tint unrefracted."""

    coating: Color
    tint: Color = (0.9, 0.9, 0.9)


Surface = Opaque | Glass

PAPER = Opaque((0.42, 0.41, 0.40), 0.9, specular=0.1)
BLACK_METAL = Opaque((0.035, 0.035, 0.038), 0.36, metallic=0.85, relief=0.008)
GUNMETAL = Opaque((0.13, 0.135, 0.145), 0.33, metallic=1, relief=0.006)
SILVER = Opaque((0.56, 0.555, 0.54), 0.28, metallic=1, relief=0.005)
CHROME = Opaque((0.75, 0.75, 0.76), 0.14, metallic=1)
GOLD = Opaque((0.9, 0.6, 0.2), 0.28, metallic=1)
BRASS = Opaque((0.62, 0.43, 0.18), 0.3, metallic=1, mottle=0.2)
RED_METAL = Opaque((0.55, 0.03, 0.015), 0.3, metallic=1)
BLUE_METAL = Opaque((0.025, 0.17, 0.33), 0.32, metallic=1, relief=0.004)
PLASTIC = Opaque((0.012, 0.012, 0.013), 0.42, specular=0.35, texture_size=0.4, relief=0.035)
GLOSS_PLASTIC = Opaque((0.004, 0.004, 0.005), 0.1)
RUBBER = Opaque((0.011, 0.011, 0.012), 0.55, specular=0.25)
FLOCK = Opaque((0.003, 0.003, 0.003), 0.7, specular=0.08)
WHITE_PAINT = Opaque((0.8, 0.8, 0.77), 0.6)
BLACK_PAINT = Opaque((0.006, 0.006, 0.006), 0.6, specular=0.1)
ORANGE_PAINT = Opaque((0.85, 0.27, 0.015), 0.5, specular=0.2)
RED_PAINT = Opaque((0.55, 0.015, 0.01), 0.45, specular=0.2)
LEATHERETTE = Opaque(
    (0.009, 0.009, 0.009), 0.4, specular=0.5, texture="pebble", texture_size=1.4, relief=0.4
)
LEATHER = Opaque(
    (0.2, 0.065, 0.018),
    0.43,
    specular=0.35,
    texture="pebble",
    texture_size=0.8,
    relief=0.06,
    mottle=0.5,
)
THREAD = Opaque((0.55, 0.45, 0.3), 0.8, specular=0.1)


def add_node(
    tree: NodeTree, node_type: str, inputs: dict[str | int, object], **properties: object
) -> Node:
    """Add a shader node; each value of inputs is a socket to link or a constant."""
    node = tree.nodes.new(f"ShaderNode{node_type}")
    for name, value in properties.items():
        setattr(node, name, value)
    for key, value in inputs.items():
        if isinstance(value, NodeSocket):
            tree.links.new(value, node.inputs[key])
        else:
            node.inputs[key].default_value = value
    return node


def add_texture(tree: NodeTree, texture: str, size: float) -> NodeSocket:
    """Return a height field in the range 0 to 1, mapped in world space."""
    position = add_node(tree, "NewGeometry", {}).outputs["Position"]
    inputs: dict[str | int, object] = {"Vector": position, "Scale": 1 / size}
    if texture == "grain":
        return add_node(tree, "TexNoise", {**inputs, "Detail": 1}).outputs["Fac"]
    randomness = 0.35 if texture == "weave" else 1
    cells = add_node(tree, "TexVoronoi", {**inputs, "Randomness": randomness})
    return add_node(tree, "Math", {0: 1, 1: cells.outputs[0]}, operation="SUBTRACT").outputs[0]


def add_opaque_shader(tree: NodeTree, surface: Opaque) -> Node:
    color = (*surface.color, 1)
    inputs: dict[str | int, object] = {
        "Base Color": color,
        "Roughness": surface.roughness,
        "Metallic": surface.metallic,
        "Specular": surface.specular,
        "Transmission": surface.transmission,
        "Emission": color,
        "Emission Strength": surface.emission,
    }
    if surface.relief:
        height = add_texture(tree, surface.texture, surface.texture_size)
        bump = add_node(tree, "Bump", {"Height": height, "Distance": surface.relief})
        inputs["Normal"] = bump.outputs[0]
    if surface.mottle:
        size = surface.texture_size * 0.8 if surface.texture == "weave" else 9
        grain = add_texture(tree, "grain", size)
        spread = surface.mottle * 1.5
        value = add_node(tree, "MapRange", {0: grain, "To Min": 1 - spread, "To Max": 1 + spread})
        shade = add_node(tree, "HueSaturation", {"Color": color, "Value": value.outputs[0]})
        inputs["Base Color"] = shade.outputs[0]
    return add_node(tree, "BsdfPrincipled", inputs)


def add_glass_shader(tree: NodeTree, surface: Glass) -> Node:
    facing = add_node(tree, "LayerWeight", {"Blend": 0.15}).outputs["Facing"]
    color = add_node(tree, "MixRGB", {0: facing, 1: (*surface.coating, 1), 2: (0.2, 0.2, 0.22, 1)})
    reflection = add_node(tree, "BsdfGlossy", {"Color": color.outputs[0], "Roughness": 0.04})
    transmission = add_node(tree, "BsdfTransparent", {"Color": (*surface.tint, 1)})
    return add_node(tree, "AddShader", {0: reflection.outputs[0], 1: transmission.outputs[0]})


@cache
def get_material(surface: Surface) -> Material:
    material = bpy.data.materials.new("surface")
    material.use_nodes = True
    tree = material.node_tree
    tree.nodes.clear()
    if isinstance(surface, Glass):
        shader = add_glass_shader(tree, surface)
    else:
        shader = add_opaque_shader(tree, surface)
    add_node(tree, "OutputMaterial", {"Surface": shader.outputs[0]})
    return material
