import {
  drawBlock,
  drawChrysler,
  drawClouds,
  drawGround,
  drawWaterTower,
} from '@/components/illustrations/parts/city';
import { drawFigures } from '@/components/illustrations/parts/figures';
import {
  addRimLight,
  castShadow,
  fillPaths,
  type Scene,
  strokePaths,
} from '@/components/illustrations/parts/layers';
import {
  drawCircle,
  drawGrid,
  drawLine,
  drawRect,
  formatPath,
  type Point,
  repeatPath,
} from '@/components/illustrations/parts/shapes';

const INK = '#15142E';
const GLOW = '#FFD58A';
const CAB = '#FFC220';
const VANISHING_POINT: Point = [195, 196];
const CROSSING_Y = 234;

/** A point of the street wall on `side` (-1 or 1), `distance` from the centre line. */
function getWallPoint(side: number, distance: number, slope: number): Point {
  return [VANISHING_POINT[0] + side * distance, VANISHING_POINT[1] - slope * distance];
}

function drawWallPanel(near: number, far: number, topSlope: number, bottomSlope: number): string {
  return [-1, 1]
    .map(
      (side) =>
        `${drawLine(getWallPoint(side, near, topSlope), getWallPoint(side, far, topSlope), getWallPoint(side, far, bottomSlope), getWallPoint(side, near, bottomSlope))}z`,
    )
    .join('');
}

/** The sun setting along a cross street, with a cab and people on the crosswalk. */
export function buildOtherScene(): Scene {
  const windows = repeatPath(9, (columnIndex) => {
    const distance = 92 * 1.09 ** columnIndex;
    return repeatPath(5, (rowIndex) =>
      drawWallPanel(distance * 1.045, distance, 0.09 * rowIndex + 0.055, 0.09 * rowIndex),
    );
  });
  const people =
    drawFigures(
      { x: 132, groundY: CROSSING_Y, height: 56, arms: 'swinging', legs: 'walking', hasCoat: true },
      { x: 196, groundY: CROSSING_Y, height: 60, arms: 'swinging', legs: 'walking' },
      { x: 58, groundY: CROSSING_Y, height: 62, arms: 'atFace', legs: 'braced' },
    ) + 'M64 175h9v2h5v5h-5v2h-9z';
  const stripes = repeatPath(
    11,
    (index) =>
      formatPath`M${195 + 26 * (index - 5) - 7} 226h14L${195 + 44 * (index - 5) + 12} 247h-24z`,
  );

  return {
    skyColors: ['#1B2559', '#37427F', '#C9787A', '#FFC56B'],
    sun: { x: 195, y: 170, radius: 21, color: '#FFF6D9' },
    inkColor: INK,
    layers: [
      fillPaths('#FFC9A829', drawClouds(8)),
      fillPaths(
        '#E59A72',
        drawBlock(150, 150, 18),
        drawBlock(160, 176, 16),
        drawBlock(214, 172, 14),
        drawChrysler(230, 104),
      ),
      fillPaths(
        '#B0676C',
        drawBlock(122, 118, 28),
        drawBlock(127, 108, 17),
        drawBlock(146, 158, 12),
        drawBlock(236, 142, 16),
        drawBlock(246, 124, 26),
      ),
      fillPaths(
        '#74476A',
        drawBlock(96, 134, 34),
        drawBlock(262, 140, 34),
        drawWaterTower(112, 134, 14),
        drawWaterTower(281, 140, 12),
      ),
      fillPaths('#B0676C', drawGround(198)),
      fillPaths('#FFC56B', 'M180 198h30L350 260H40z'),
      fillPaths('#FFE3A6', 'M190 198h10l50 62H140z'),
      fillPaths('#3A2F57', drawWallPanel(200, 88, 0.5, -0.17), drawWaterTower(352, 119, 20)),
      fillPaths(
        '#26204A',
        drawWallPanel(200, 86, 0.52, 0.48),
        drawWallPanel(200, 88, -0.04, -0.17),
      ),
      fillPaths('#F0A56E', windows),
      fillPaths('#FFF6D9B3', stripes),
      castShadow('#3A2F57CC', CROSSING_Y, -0.5, people),
      fillPaths('#3A2F57CC', 'M262 234h104l24 14v12h-96z'),
      ...addRimLight(
        '#FFF6D9',
        -1,
        fillPaths(
          CAB,
          'M258 228v-10q1-5 8-6l20-2l11-12q2-2 6-2h30q4 0 6 3l9 11l16 2q4 1 4 6v10z',
          drawRect(310, 191, 14, 5),
        ),
      ),
      fillPaths(
        INK,
        'M291 210l9-10h15v10zM318 200h16l8 10h-24z',
        drawCircle(280, 228, 8),
        drawCircle(346, 228, 8),
        drawGrid(
          { x: 292, y: 215, columnCount: 8, rowCount: 1, stepX: 5, stepY: 0 },
          (x, y) => drawRect(x, y, 2.5, 2.5) + drawRect(x + 2.5, y + 2.5, 2.5, 2.5),
        ),
        drawRect(256, 224, 14, 4),
        drawRect(356, 224, 14, 4),
      ),
      fillPaths(GLOW, drawCircle(280, 228, 3), drawCircle(346, 228, 3)),
      strokePaths(INK, 2, 'M22 232V128q40-22 128-8M22 142l60-25'),
      ...addRimLight('#FFF6D9', 1, fillPaths(INK, people, drawRect(145, 120, 10, 25))),
      fillPaths('#FF5A4A', drawCircle(150, 125, 2.7)),
      fillPaths('#4A4370', drawCircle(150, 132.5, 2.7), drawCircle(150, 140, 2.7)),
    ],
  };
}
