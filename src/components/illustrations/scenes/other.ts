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
  sampleNoise,
} from '@/components/illustrations/parts/shapes';

const INK = '#15142E';
const GLOW = '#FFD58A';
const CAB = '#FFC220';
const VANISHING_POINT: Point = [195, 196];
const CROSSING_Y = 234;

/** A building's front, between two x offsets from the vanishing point. */
type Facade = { near: number; far: number; floorCount: number };

/** A floor's height for each unit of offset from the vanishing point. */
const FLOOR_SLOPE = 0.085;
const NEAR_FACADES: Facade[] = [
  { near: -200, far: -142, floorCount: 6 },
  { near: 200, far: 150, floorCount: 7 },
];
const MIDDLE_FACADES: Facade[] = [
  { near: -142, far: -108, floorCount: 5 },
  { near: 150, far: 110, floorCount: 5 },
];
const FAR_FACADES: Facade[] = [
  { near: -108, far: -80, floorCount: 9 },
  { near: 110, far: 82, floorCount: 10 },
];

function getWallPoint(offsetX: number, floor: number): Point {
  return [
    VANISHING_POINT[0] + offsetX,
    VANISHING_POINT[1] - floor * FLOOR_SLOPE * Math.abs(offsetX),
  ];
}

function drawPanel(near: number, far: number, topFloor: number, bottomFloor: number): string {
  const [left, right] = [Math.min(near, far), Math.max(near, far)];
  return `${drawLine(getWallPoint(left, topFloor), getWallPoint(right, topFloor), getWallPoint(right, bottomFloor), getWallPoint(left, bottomFloor))}z`;
}

/** The front with its cornice, and the side wall that rises behind its near edge. */
function drawFacade({ near, far, floorCount }: Facade): string {
  const [edgeX, roofY] = getWallPoint(near, floorCount);
  return (
    drawPanel(near, far, floorCount, -2) +
    drawPanel(near, far * 0.975, floorCount + 0.2, floorCount - 0.1) +
    drawRect(near < 0 ? edgeX - 30 : edgeX - 0.5, roofY, 30.5, 205 - roofY)
  );
}

function drawFacadeWindows({ near, far, floorCount }: Facade, ratio: number): string {
  const bayWidth = (far - near) / 4;
  return drawGrid(
    {
      x: near + 0.3 * bayWidth,
      y: -1,
      columnCount: 4,
      rowCount: floorCount + 1,
      stepX: bayWidth,
      stepY: 1,
    },
    (offsetX, floor) =>
      sampleNoise(offsetX + 9 * floor) < ratio
        ? drawPanel(offsetX, offsetX + 0.42 * bayWidth, floor + 0.6, floor)
        : '',
  );
}

/** The sun setting along a cross street, with a cab and people on the crosswalk. */
export function buildOtherScene(): Scene {
  const buildings = (
    [
      [FAR_FACADES, '#7F4C6C'],
      [MIDDLE_FACADES, '#563860'],
      [NEAR_FACADES, '#33294F'],
    ] as const
  ).flatMap(([facades, color]) => [
    fillPaths(color, ...facades.map(drawFacade)),
    fillPaths('#15142E66', ...facades.map((facade) => drawFacadeWindows(facade, 1))),
    fillPaths('#FFBE73', ...facades.map((facade) => drawFacadeWindows(facade, 0.35))),
  ]);
  const people =
    drawFigures(
      { x: 148, groundY: CROSSING_Y, height: 56, arms: 'swinging', legs: 'walking', hasCoat: true },
      { x: 198, groundY: CROSSING_Y, height: 60, arms: 'swinging', legs: 'walking' },
      { x: 72, groundY: CROSSING_Y, height: 62, arms: 'atFace', legs: 'braced' },
    ) + 'M78 175h9v2h5v5h-5v2h-9z';
  const stripes = repeatPath(
    11,
    (index) =>
      formatPath`M${195 + 26 * (index - 5) - 7} 226h14L${195 + 44 * (index - 5) + 12} 247h-24z`,
  );

  return {
    skyColors: ['#16265E', '#2F4A94', '#E88F78', '#FFD06B'],
    sun: { x: 195, y: 164, radius: 27, color: '#FFF6D9' },
    inkColor: INK,
    layers: [
      fillPaths('#FFC9A829', drawClouds(8)),
      fillPaths(
        '#E59A72',
        drawBlock(150, 150, 18),
        drawBlock(160, 176, 16),
        drawBlock(214, 172, 14),
        drawChrysler(230, 92),
      ),
      fillPaths(
        '#B0676C',
        drawBlock(122, 118, 28),
        drawBlock(127, 108, 17),
        drawBlock(146, 158, 12),
        drawBlock(236, 142, 16),
        drawBlock(246, 124, 26),
      ),
      fillPaths('#B0676C', drawGround(198)),
      fillPaths('#FFC56B', 'M180 198h30L350 260H40z'),
      fillPaths('#FFE3A6', 'M190 198h10l50 62H140z'),
      fillPaths('#7F4C6C', drawWaterTower(98, 118, 14), drawWaterTower(316, 104, 15)),
      ...buildings,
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
