import { SCENE_HEIGHT, SCENE_WIDTH } from './layers';
import {
  drawArch,
  drawCapsule,
  drawCircle,
  drawLine,
  type Point,
  repeatPath,
  sampleNoise,
} from './shapes';

/** The middle and end joints of a limb, for a figure 100 tall that faces right, with y upwards. */
type Limb = [jointX: number, jointY: number, endX: number, endY: number];

const ARMS = {
  down: [
    [-7, 63, -6, 47],
    [7, 63, 10, 48],
  ],
  swinging: [
    [-11, 64, -15, 49],
    [7, 63, 19, 53],
  ],
  raised: [
    [-15, 92, -19, 109],
    [15, 92, 21, 108],
  ],
  waving: [
    [-9, 63, -8, 48],
    [14, 90, 19, 107],
  ],
  holding: [
    [4, 63, 20, 66],
    [12, 66, 26, 74],
  ],
  atFace: [
    [9, 68, 13, 86],
    [17, 72, 20, 88],
  ],
  overhead: [
    [-10, 93, -6, 110],
    [12, 95, 14, 113],
  ],
  dunking: [
    [-16, 70, -30, 74],
    [12, 96, 24, 113],
  ],
} satisfies Record<string, Limb[]>;

const LEGS = {
  standing: [
    [-4, 26, -6, 2],
    [5, 26, 5, 2],
  ],
  walking: [
    [-5, 27, -19, 5],
    [10, 28, 16, 2],
  ],
  marching: [
    [-2, 26, -4, 2],
    [21, 42, 18, 18],
  ],
  braced: [
    [-11, 27, -18, 2],
    [13, 28, 16, 2],
  ],
  leaping: [
    [-13, 29, -35, 20],
    [23, 47, 12, 25],
  ],
} satisfies Record<string, Limb[]>;

export type Figure = {
  x: number;
  groundY: number;
  height: number;
  arms: keyof typeof ARMS;
  legs: keyof typeof LEGS;
  isFacingLeft?: boolean;
  hasCoat?: boolean;
};

export function drawFigureParts(figure: Figure): { head: string; top: string; legs: string } {
  const unit = figure.height / 100;
  const unitX = figure.isFacingLeft ? -unit : unit;
  const toPoint = (x: number, y: number): Point => [
    figure.x + x * unitX,
    figure.groundY - y * unit,
  ];

  function drawLimb(root: Point, [jointX, jointY, endX, endY]: Limb, radius: number): string {
    const joint = toPoint(jointX, jointY);
    return (
      drawCapsule(root, joint, radius * unit, 0.72 * radius * unit) +
      drawCapsule(joint, toPoint(endX, endY), 0.72 * radius * unit, 0.48 * radius * unit)
    );
  }

  function drawLeg(limb: Limb): string {
    const [, , footX, footY] = limb;
    const shoe = drawCapsule(
      toPoint(footX, footY),
      toPoint(footX + 6, footY - 1),
      2.4 * unit,
      1.6 * unit,
    );
    return drawLimb(toPoint(0, 50), limb, 6.2) + shoe;
  }

  const coatPoints = [toPoint(-7.5, 60), toPoint(7.5, 60), toPoint(13, 29), toPoint(-16, 30)];
  // Mirroring reverses the winding.
  if (figure.isFacingLeft) coatPoints.reverse();
  const torso =
    drawCapsule(toPoint(1, 74), toPoint(0, 54), 9.4 * unit, 7.8 * unit) +
    (figure.hasCoat ? `${drawLine(...coatPoints)}z` : '');
  return {
    head:
      drawCircle(...toPoint(2.5, 93), 6.2 * unit, 7 * unit) +
      drawCapsule(toPoint(2, 90), toPoint(1, 82), 3 * unit),
    top: torso + ARMS[figure.arms].map((arm) => drawLimb(toPoint(1, 78), arm, 4.4)).join(''),
    legs: LEGS[figure.legs].map(drawLeg).join(''),
  };
}

export function drawFigures(...figures: Figure[]): string {
  return figures.flatMap((figure) => Object.values(drawFigureParts(figure))).join('');
}

type Crowd = { headY: number; headRadius: number; seed: number; raisedArmRatio?: number };

/** A row of heads and shoulders across the frame, down to its bottom edge. */
export function drawCrowd({ headY, headRadius, seed, raisedArmRatio = 0 }: Crowd): string {
  const step = headRadius * 3.3;
  return repeatPath(Math.ceil(SCENE_WIDTH / step) + 1, (index) => {
    const x = (index + 0.5 * sampleNoise(seed + index) - 0.25) * step;
    const y = headY + (2 * sampleNoise(2 * seed + index) - 1) * headRadius * 0.9;
    const baseY = SCENE_HEIGHT + 2 * headRadius;
    const body =
      drawCircle(x, y, headRadius * 0.9, headRadius * 1.08) +
      drawArch(x, baseY, headRadius * 2, baseY - y - headRadius * 0.85);
    if (sampleNoise(3 * seed + index) >= raisedArmRatio) return body;

    const reach = index % 2 === 0 ? headRadius : -headRadius;
    const elbow: Point = [x + 2.2 * reach, y - 0.2 * headRadius];
    const hand: Point = [x + (1.5 + sampleNoise(index)) * reach, y - 2.9 * headRadius];
    return (
      body +
      drawCapsule(
        [x + 1.2 * reach, y + 2.2 * headRadius],
        elbow,
        0.6 * headRadius,
        0.44 * headRadius,
      ) +
      drawCapsule(elbow, hand, 0.44 * headRadius, 0.28 * headRadius) +
      drawCircle(...hand, 0.46 * headRadius, 0.55 * headRadius)
    );
  });
}
