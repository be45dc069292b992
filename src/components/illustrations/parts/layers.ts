/** One SVG path: filled, or stroked when it has a `strokeWidth`. */
export type Layer = { path: string; color: string; strokeWidth?: number; transform?: string };

/** Drawn in a 390 by 260 frame. A taller crop shows more sky, at negative y. */
export type Scene = {
  /** The gradient's stops, from the zenith to the horizon. */
  skyColors: [string, string, string, string];
  sun: { x: number; y: number; radius: number; color: string };
  /** The darkest colour, on which white text has a contrast above 12. */
  inkColor: string;
  /** From back to front. */
  layers: Layer[];
};

export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 260;

export function fillPaths(color: string, ...paths: string[]): Layer {
  return { color, path: paths.join('') };
}

export function strokePaths(color: string, strokeWidth: number, ...paths: string[]): Layer {
  return { color, strokeWidth, path: paths.join('') };
}

/** Mirrors shapes that stand on `groundY` onto the ground. `slant` is the x shift per unit of height. */
export function castShadow(
  color: string,
  groundY: number,
  slant: number,
  ...paths: string[]
): Layer {
  const depth = 0.6;
  const transform = `matrix(1 0 ${-slant} ${-depth} ${slant * groundY} ${(1 + depth) * groundY})`;
  return { ...fillPaths(color, ...paths), transform };
}

/** `layer` over a copy shifted by `offsetX` towards the light, which shows as a lit edge. */
export function addRimLight(color: string, offsetX: number, layer: Layer): Layer[] {
  return [{ ...layer, color, transform: `translate(${offsetX} -0.6)` }, layer];
}
