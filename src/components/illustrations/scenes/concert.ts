import {
  drawChrysler,
  drawEmpireState,
  drawFoliage,
  drawGround,
  drawSkyline,
  drawSpecks,
} from '@/components/illustrations/parts/city';
import { drawCrowd, drawFigures } from '@/components/illustrations/parts/figures';
import {
  addRimLight,
  fillPaths,
  type Scene,
  strokePaths,
} from '@/components/illustrations/parts/layers';
import {
  drawArch,
  drawCapsule,
  drawCircle,
  drawGrid,
  drawLine,
  drawRect,
  getPolarPoint,
  type Point,
  repeatPath,
  sampleNoise,
} from '@/components/illustrations/parts/shapes';

const INK = '#0A0826';
const STAGE_X = 195;
const STAGE_Y = 212;
const SHELL_COLORS = ['#2A1A6E', '#6A2BB0', '#B23AC4', '#F055B4', '#FF94B8', '#FFDCD6'];

function drawBeam(originX: number, angleDeg: number): string {
  const origin: Point = [originX, STAGE_Y];
  return `${drawLine(origin, getPolarPoint(origin, 440, angleDeg - 4), getPolarPoint(origin, 440, angleDeg + 4))}z`;
}

/** A band in a park's bandshell at night. */
export function buildConcertScene(): Scene {
  const band = drawFigures(
    { x: 156, groundY: STAGE_Y, height: 46, arms: 'holding', legs: 'braced', isFacingLeft: true },
    { x: 193, groundY: STAGE_Y, height: 52, arms: 'atFace', legs: 'braced', isFacingLeft: true },
    { x: 232, groundY: STAGE_Y - 2, height: 42, arms: 'raised', legs: 'standing' },
  );
  const instruments = [
    drawCircle(160, 189, 6.5, 5.5),
    drawCapsule([158, 188], [137, 176], 1.4),
    drawCapsule([178, STAGE_Y], [182, 167], 0.6),
    drawCapsule([182, 167], [186, 165], 1.3),
    drawCircle(232, 203, 9),
    drawRect(217, 192, 9, 6),
    drawRect(239, 192, 9, 6),
    ...[214, 252].map((x) => drawCircle(x, 186, 6, 1) + drawRect(x - 0.4, 186, 0.8, 26)),
  ];
  const windows = drawGrid(
    { x: 3, y: 152, columnCount: 56, rowCount: 5, stepX: 7, stepY: 7 },
    (x, y) => (sampleNoise(x + 3 * y) < 0.22 ? drawRect(x, y, 2, 3) : ''),
  );

  return {
    skyColors: ['#080A2E', '#141557', '#33279A', '#7B3FC0'],
    sun: { x: 356, y: 92, radius: 12, color: '#E6E3FF' },
    inkColor: INK,
    layers: [
      fillPaths('#E6E3FFB3', drawSpecks(-130, 110, 1.1, 70, 3)),
      fillPaths(
        '#1D1868',
        drawSkyline(122, 150, 17),
        drawChrysler(62, 92),
        drawEmpireState(286, 78),
      ),
      fillPaths('#A9B4FFB3', windows),
      fillPaths('#6FE3FF24', drawBeam(130, -118), drawBeam(260, -62)),
      fillPaths('#FF7AD11F', drawBeam(165, -101), drawBeam(225, -79)),
      fillPaths(
        '#120F45',
        drawFoliage(14, 196, 42),
        drawFoliage(74, 206, 36),
        drawFoliage(318, 206, 36),
        drawFoliage(378, 192, 44),
        drawGround(210),
      ),
      ...SHELL_COLORS.map((color, index) =>
        fillPaths(color, drawArch(STAGE_X, STAGE_Y, 106 - 9 * index)),
      ),
      fillPaths(
        '#FFF7F0',
        drawArch(STAGE_X, STAGE_Y, 48),
        repeatPath(19, (index) =>
          drawCircle(...getPolarPoint([STAGE_X, STAGE_Y], 101.5, -9 * (index + 1)), 1.5),
        ),
      ),
      fillPaths(INK, band, ...instruments, drawRect(96, 180, 19, 32), drawRect(275, 180, 19, 32)),
      strokePaths(
        '#6A2BB0',
        1.2,
        ...[105.5, 284.5].map((x) => drawCircle(x, 189, 4) + drawCircle(x, 203, 5.5)),
      ),
      fillPaths('#B23AC4', drawRect(84, STAGE_Y, 222, 30)),
      fillPaths('#FFDCD6', drawRect(84, STAGE_Y, 222, 1.5)),
      fillPaths(
        '#33187A',
        drawCrowd({ headY: 228, headRadius: 4.2, seed: 21, raisedArmRatio: 0.5 }),
      ),
      ...addRimLight(
        '#FF7AD1',
        0,
        fillPaths(INK, drawCrowd({ headY: 246, headRadius: 7, seed: 12, raisedArmRatio: 0.25 })),
      ),
    ],
  };
}
