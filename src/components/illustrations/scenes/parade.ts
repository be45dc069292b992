import {
  drawChrysler,
  drawClouds,
  drawEmpireState,
  drawGround,
  drawSkyline,
  drawSpecks,
  drawTrim,
  drawWall,
  drawWaterTower,
  drawWindows,
  type Tenement,
} from '@/components/illustrations/parts/city';
import {
  drawCrowd,
  drawFigureParts,
  drawFigures,
  type Figure,
} from '@/components/illustrations/parts/figures';
import {
  addRimLight,
  castShadow,
  fillPaths,
  type Scene,
  SCENE_WIDTH,
  strokePaths,
} from '@/components/illustrations/parts/layers';
import {
  drawCapsule,
  drawCircle,
  drawLine,
  drawRect,
  formatPath,
  getPolarPoint,
  type Point,
  repeatPath,
} from '@/components/illustrations/parts/shapes';

const INK = '#101B45';
const RED = '#E23B3B';
const CREAM = '#FFF4DF';
const BRASS = '#FFC94D';
const STREET_Y = 236;
const BALLOON_CENTER: Point = [268, 108];

function drawStar(outerRadius: number, innerRadius: number): string {
  const points = Array.from({ length: 10 }, (_, index) =>
    getPolarPoint(BALLOON_CENTER, index % 2 === 0 ? outerRadius : innerRadius, 36 * index - 78),
  );
  return `${drawLine(...points)}z`;
}

function drawTrumpet(x: number): string {
  return formatPath`M${x + 5} 182l14-3q5-1 7-6l2 11q-4-3-8-2l-15 2z`;
}

/** A marching band on the avenue, under a giant balloon. */
export function buildParadeScene(): Scene {
  const tenements: Tenement[] = [
    { x: -10, roofY: 124, bayCount: 3, floorCount: 4 },
    { x: 338, roofY: 132, bayCount: 3, floorCount: 4 },
  ];
  const marchers = (
    ['holding', 'atFace', 'holding', 'atFace', 'atFace', 'holding', 'waving'] as const
  ).map((arms, index): Figure => ({
    x: 36 + 48 * index,
    groundY: STREET_Y,
    height: 60,
    arms,
    legs: 'marching',
  }));
  const parts = marchers.map(drawFigureParts);
  const hats = marchers.map(({ x }) => formatPath`M${x - 2} 178l-1-9h9l-1 7l3 2z`);

  return {
    skyColors: ['#123C8F', '#1F63C0', '#6DB1E6', '#FFE3BC'],
    sun: { x: 78, y: 150, radius: 22, color: '#FFF7DC' },
    inkColor: INK,
    layers: [
      fillPaths('#FFFFFF1F', drawClouds(1)),
      fillPaths(
        '#86A9DA',
        drawSkyline(150, 180, 3),
        drawEmpireState(160, 72),
        drawChrysler(204, 112),
      ),
      fillPaths('#B7C3E0', drawSkyline(182, 200, 8)),
      fillPaths('#3F5FA8', ...tenements.map(drawWall), drawWaterTower(366, 130, 15)),
      fillPaths(
        '#2C4688',
        ...tenements.map(drawTrim),
        ...tenements.map((tenement) => drawWindows(tenement)),
      ),
      fillPaths('#FFE3BC', ...tenements.map((tenement) => drawWindows(tenement, 0.25))),
      strokePaths(
        '#FFF4DFAA',
        0.6,
        'M250 132Q240 180 214 214M278 138Q286 180 304 214M266 128 260 214',
      ),
      fillPaths(
        '#6582C0',
        drawCrowd({ headY: 210, headRadius: 3.2, seed: 4, raisedArmRatio: 0.3 }),
      ),
      strokePaths('#F09A2E', 11, drawStar(32, 18)),
      { ...strokePaths(BRASS, 8, drawStar(32, 18)), transform: 'translate(-1.4 -1)' },
      fillPaths(BRASS, drawStar(32, 18)),
      strokePaths(CREAM, 2.4, 'M241 95l15-1l9-10'),
      fillPaths('#F3C9A0', drawGround(222)),
      fillPaths(
        '#FFF4DF',
        drawRect(0, 222, SCENE_WIDTH, 1.6),
        repeatPath(7, (index) => drawRect(62 * index - 8, 248, 32, 2)),
      ),
      castShadow('#3A4A92B3', STREET_Y, 1.5, drawFigures(...marchers)),
      strokePaths(INK, 1.3, 'M50 204V140M335 172l9-18'),
      fillPaths(RED, 'M49 141q-10 6-21 2t-22 4l3 26q10-8 21-4t19-3z'),
      fillPaths(CREAM, 'M49 150q-10 6-20 2t-22 4l1 8q10-8 21-4t20-3z'),
      fillPaths(INK, ...parts.map(({ head, legs }) => head + legs)),
      fillPaths(BRASS, 'M268 196q-7-14 4-30l6 3q-8 12-4 22z', drawCircle(280, 161, 9, 12)),
      ...addRimLight(CREAM, -1, fillPaths(RED, ...parts.map(({ top }) => top), ...hats)),
      fillPaths(
        CREAM,
        drawCircle(149, 202, 11),
        ...marchers.map(({ x }) => drawCapsule([x + 2, 168], [x + 1, 163], 1, 2)),
      ),
      strokePaths(RED, 2.2, drawCircle(149, 202, 11), drawCircle(149, 202, 2.5)),
      fillPaths(
        BRASS,
        ...[84, 180, 228].map(drawTrumpet),
        drawCircle(344, 154, 2.6),
        drawSpecks(92, 190, 2.6, 30, 7),
      ),
      fillPaths('#B8741A', drawCircle(282, 161, 5, 8)),
      fillPaths(RED, drawSpecks(96, 180, 2.8, 24, 31)),
      fillPaths(CREAM, drawSpecks(84, 180, 2.6, 34, 57)),
    ],
  };
}
