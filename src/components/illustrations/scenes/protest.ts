import { drawClouds, drawSkyline } from '@/components/illustrations/parts/city';
import { drawCrowd } from '@/components/illustrations/parts/figures';
import {
  addRimLight,
  fillPaths,
  type Scene,
  strokePaths,
} from '@/components/illustrations/parts/layers';
import {
  drawCapsule,
  drawLine,
  drawRect,
  drawTiltedRect,
  formatPath,
  getPolarPoint,
  listWirePoints,
  type Point,
  repeatPath,
} from '@/components/illustrations/parts/shapes';

const INK = '#240810';
const PAPER = '#FFF1DC';
const RED = '#C9252D';
const TOWER_X = 195;

const PLACARDS: { center: Point; width: number; angleDeg: number }[] = [
  { center: [38, 180], width: 44, angleDeg: -8 },
  { center: [104, 196], width: 36, angleDeg: 6 },
  { center: [288, 186], width: 42, angleDeg: -5 },
  { center: [354, 172], width: 46, angleDeg: 9 },
];

/** Wound anticlockwise, so that it cuts a hole in the tower's path. */
function drawGothicOpening(centerX: number): string {
  return formatPath`M${centerX - 12} 230h24V134q0-18-12-28q-12 10-12 28z`;
}

/** The main cable on the right of the tower, or on its left for a `direction` of -1. */
function listCablePoints(direction: number): Point[] {
  return listWirePoints([TOWER_X + 40 * direction, 88], [TOWER_X + 200 * direction, 168], 22, 16);
}

function drawStays(direction: number): string {
  const top: Point = [TOWER_X + 40 * direction, 88];
  return (
    listCablePoints(direction)
      .map(([x, y]) => drawLine([x, y], [x, 232]))
      .join('') +
    repeatPath(8, (index) => drawLine(top, [top[0] + 24 * (index + 1) * direction, 232]))
  );
}

/** A march with placards across the Brooklyn Bridge. */
export function buildProtestScene(): Scene {
  const cables = [-1, 1].map((direction) => drawLine(...listCablePoints(direction)));
  const boards = PLACARDS.map(({ center, width, angleDeg }) =>
    drawTiltedRect(center, width, 0.66 * width, angleDeg),
  );
  const sticks = PLACARDS.map(({ center, angleDeg }) =>
    drawCapsule(center, getPolarPoint(center, 70, 90 + angleDeg), 1.3),
  );
  const slogans = PLACARDS.map(({ center, width, angleDeg }) =>
    repeatPath(3, (index) =>
      drawTiltedRect(
        getPolarPoint(center, 0.17 * width * (index - 1), 90 + angleDeg),
        width * (index === 1 ? 0.5 : 0.72),
        0.09 * width,
        angleDeg,
      ),
    ),
  );

  return {
    skyColors: ['#4A0B26', '#8E1630', '#E2452F', '#FFB56B'],
    sun: { x: TOWER_X, y: 160, radius: 66, color: '#FFDFA3' },
    inkColor: INK,
    layers: [
      fillPaths('#FF9A7026', drawClouds(4)),
      fillPaths('#C43A32', drawSkyline(168, 204, 11), 'M312 260V140l4-22h5v-18h1v18h5l4 22v120z'),
      strokePaths('#5E1224B3', 0.55, drawStays(-1), drawStays(1)),
      strokePaths('#5E1224', 2.2, ...cables),
      ...addRimLight(
        '#FFC98A',
        1.4,
        fillPaths(
          '#6B1526',
          'M153 230V88h-3v-6h4v-4h82v4h4v6h-3v142z',
          drawGothicOpening(TOWER_X - 19),
          drawGothicOpening(TOWER_X + 19),
        ),
      ),
      fillPaths(
        '#4F0E1F',
        drawRect(153, 88, 84, 3),
        drawRect(153, 97, 84, 1.4),
        ...[153, 191.5, 230].map((x) => drawRect(x, 91, 7, 139) + drawRect(x - 1.2, 136, 9.4, 2.5)),
      ),
      fillPaths(
        '#FFC98A',
        drawTiltedRect([140, 200], 17, 12, -9),
        drawTiltedRect([246, 198], 18, 12, 8),
        drawTiltedRect([72, 206], 15, 10, 4),
      ),
      fillPaths(
        '#8C1D2A',
        drawCrowd({ headY: 218, headRadius: 4, seed: 6, raisedArmRatio: 0.4 }),
        'M139.5 206h1v16h-1zM245 204h1v16h-1z',
      ),
      fillPaths(INK, ...sticks),
      fillPaths(PAPER, ...boards),
      fillPaths(RED, ...slogans.filter((_, index) => index % 2 === 0)),
      fillPaths(INK, ...slogans.filter((_, index) => index % 2 === 1)),
      ...addRimLight(
        '#FF9A5C',
        0.8,
        fillPaths(INK, drawCrowd({ headY: 238, headRadius: 7.5, seed: 9, raisedArmRatio: 0.45 })),
      ),
    ],
  };
}
