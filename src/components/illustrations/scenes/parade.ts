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
const BALLOON_CENTER: Point = [250, 100];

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
    { x: -10, roofY: 112, bayCount: 4, floorCount: 4 },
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
    sun: { x: 104, y: 142, radius: 24, color: '#FFF7DC' },
    inkColor: INK,
    layers: [
      fillPaths('#FFFFFF1F', drawClouds(1)),
      fillPaths('#8FB4E2', drawSkyline(150, 180, 3)),
      ...addRimLight(
        CREAM,
        -1.2,
        fillPaths('#5A86CC', drawEmpireState(160, 72), drawChrysler(198, 112)),
      ),
      fillPaths('#C9D3EC', drawSkyline(178, 196, 8)),
      fillPaths(
        '#3F5FA8',
        ...tenements.map(drawWall),
        drawWaterTower(366, 130, 15),
        drawWaterTower(46, 110, 12),
      ),
      fillPaths(
        '#2C4688',
        ...tenements.map(drawTrim),
        ...tenements.map((tenement) => drawWindows(tenement)),
      ),
      fillPaths('#FFE3BC', ...tenements.map((tenement) => drawWindows(tenement, 0.25))),
      strokePaths(
        '#FFF4DFAA',
        0.6,
        'M232 124Q228 180 212 214M260 130Q262 180 256 214M246 120 240 214',
      ),
      fillPaths(
        '#6582C0',
        drawCrowd({ headY: 210, headRadius: 3.2, seed: 4, raisedArmRatio: 0.3 }),
      ),
      strokePaths('#F09A2E', 11, drawStar(32, 18)),
      { ...strokePaths(BRASS, 8, drawStar(32, 18)), transform: 'translate(-1.4 -1)' },
      fillPaths(BRASS, drawStar(32, 18)),
      strokePaths(CREAM, 2.4, 'M223 87l15-1l9-10'),
      fillPaths('#F3C9A0', drawGround(222)),
      fillPaths(
        '#FFF4DF',
        drawRect(0, 222, SCENE_WIDTH, 1.6),
        repeatPath(7, (index) => drawRect(62 * index - 8, 248, 32, 2)),
      ),
      castShadow('#3A4A92B3', STREET_Y, 1.5, drawFigures(...marchers)),
      strokePaths(INK, 1.3, 'M50 204V123M335 172l9-18'),
      fillPaths(INK, 'M50 126q-7 4-14 3v27q7 1 14-3z'),
      fillPaths('#F57A2A', 'M23 125q-8-1-15 4l2 27q6-5 13-4z'),
      fillPaths(CREAM, 'M36 129q-6-1-13-4v27q7 3 13 4z'),
      fillPaths(INK, drawCircle(29.5, 141, 3.6), ...parts.map(({ head, legs }) => head + legs)),
      fillPaths(BRASS, 'M266 198q-8-20 6-38l10 8q-12 10-8 26z', drawCircle(283, 157, 12, 15)),
      ...addRimLight(CREAM, -1, fillPaths(RED, ...parts.map(({ top }) => top), ...hats)),
      strokePaths(BRASS, 4.5, 'M268 190q4 18 18 16'),
      strokePaths(CREAM, 1.6, ...marchers.map(({ x }) => formatPath`M${x - 4} 206h9`)),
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
      fillPaths('#B8741A', drawCircle(286, 157, 7, 11)),
      fillPaths(RED, drawSpecks(96, 180, 2.8, 24, 31)),
      fillPaths(CREAM, drawSpecks(84, 180, 2.6, 34, 57)),
    ],
  };
}
