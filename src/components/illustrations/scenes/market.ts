import {
  drawBird,
  drawClouds,
  drawFireEscape,
  drawFoliage,
  drawGround,
  drawSkyline,
  drawTrim,
  drawWall,
  drawWaterTower,
  drawWindows,
  type Tenement,
} from '@/components/illustrations/parts/city';
import { drawFigureParts, drawFigures } from '@/components/illustrations/parts/figures';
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
  drawRect,
  formatPath,
  repeatPath,
} from '@/components/illustrations/parts/shapes';

const INK = '#2A1410';
const CANVAS = '#FFF6E3';
const STALL_WIDTH = 96;
const STALL_XS = [18, 147, 276];
const SHOPPER_Y = 242;

/** Every second stripe of an awning, from `firstIndex`, with its scalloped edge. */
function drawStripes(x: number, firstIndex: number): string {
  return repeatPath(4, (pairIndex) => {
    const index = 2 * pairIndex + firstIndex;
    return formatPath`M${x + 12 + 9 * index} 156h9L${x + 12 * (index + 1)} 176v3a6 5 0 0 1-12 0v-3z`;
  });
}

/** A pyramid of produce in the crate at `crateIndex` of the stall at `x`. */
function drawProduce(x: number, crateIndex: number): string {
  return repeatPath(3, (rowIndex) =>
    repeatPath(5 - rowIndex, (index) =>
      drawCircle(x + 9 + 29 * crateIndex + 5 * index + 2.5 * rowIndex, 207 - 4 * rowIndex, 2.7),
    ),
  );
}

/** Greenmarket stalls in front of brick tenements, in the morning. */
export function buildMarketScene(): Scene {
  const leftTenement: Tenement = { x: -6, roofY: 118, bayCount: 5, floorCount: 3 };
  const rightTenement: Tenement = { x: 232, roofY: 104, bayCount: 5, floorCount: 4 };
  const brickTenements = [leftTenement, rightTenement];
  const stoneTenements: Tenement[] = [
    { x: 85, roofY: 130, bayCount: 3, floorCount: 3 },
    { x: 323, roofY: 122, bayCount: 4, floorCount: 3 },
  ];
  const vendors = STALL_XS.map((x) =>
    drawFigureParts({
      x: x + 63,
      groundY: 236,
      height: 50,
      arms: 'holding',
      legs: 'standing',
      isFacingLeft: true,
    }),
  );
  const shoppers =
    drawFigures(
      { x: 128, groundY: SHOPPER_Y, height: 60, arms: 'swinging', legs: 'walking', hasCoat: true },
      { x: 250, groundY: SHOPPER_Y, height: 62, arms: 'down', legs: 'walking', isFacingLeft: true },
      {
        x: 268,
        groundY: SHOPPER_Y,
        height: 36,
        arms: 'waving',
        legs: 'walking',
        isFacingLeft: true,
      },
    ) + 'M166 242v-9l-4-7l2-1l4 5h14l3-6l3 1l5 3l-1 3h-4l-2 4v7h-2l-2-5h-11l-3 5z';

  return {
    skyColors: ['#0B5C80', '#1583A0', '#7CCFCB', '#FFF0C4'],
    sun: { x: 186, y: 136, radius: 28, color: '#FFFBE6' },
    inkColor: INK,
    layers: [
      fillPaths('#FFFFFF29', drawClouds(5)),
      fillPaths('#0B5C80', drawBird(150, 102, 6), drawBird(166, 92, 4)),
      fillPaths('#6FB8B8', drawSkyline(140, 160, 41)),
      fillPaths('#E3A56E', ...stoneTenements.map(drawWall)),
      fillPaths('#BF5639', ...brickTenements.map(drawWall)),
      fillPaths(
        '#8A3528',
        drawWaterTower(296, 102, 18),
        drawWaterTower(108, 128, 13),
        ...[...brickTenements, ...stoneTenements].map((tenement) => drawWindows(tenement)),
      ),
      fillPaths('#FFDDB0', ...[...brickTenements, ...stoneTenements].map(drawTrim)),
      strokePaths(INK, 0.8, drawFireEscape(leftTenement, 1), drawFireEscape(rightTenement, 1)),
      fillPaths(
        '#6FAE4E',
        drawFoliage(140, 168, 30),
        drawFoliage(236, 166, 26),
        drawFoliage(390, 158, 32),
      ),
      fillPaths(
        '#3C7F45',
        drawFoliage(128, 196, 28),
        drawFoliage(258, 192, 28),
        drawFoliage(4, 190, 28),
        drawFoliage(386, 194, 28),
        drawGround(204),
      ),
      fillPaths('#F2CF9B', drawGround(220)),
      fillPaths('#5A2A20', ...STALL_XS.map((x) => drawRect(x + 2, 176, STALL_WIDTH - 4, 52))),
      fillPaths('#C98355', ...vendors.map(({ head }) => head)),
      fillPaths('#8FD0D0', ...vendors.map(({ top }) => top)),
      fillPaths(
        '#B9805C80',
        ...STALL_XS.map((x) => formatPath`M${x + 2} 232h92l${(x - 150) * 0.3 + 14} 28h-120z`),
      ),
      fillPaths(
        '#C98A4B',
        ...STALL_XS.map(
          (x) =>
            drawRect(x + 2, 208, STALL_WIDTH - 4, 24) +
            drawRect(x + 1, 176, 2, 56) +
            drawRect(x + 93, 176, 2, 56),
        ),
      ),
      ...['#F0452F', '#FFB22E', '#9BD14B'].map((color, colorIndex) =>
        fillPaths(color, ...STALL_XS.map((x, index) => drawProduce(x, (index + colorIndex) % 3))),
      ),
      fillPaths(
        '#E8B572',
        ...STALL_XS.map((x) =>
          drawGrid(
            { x: x + 5, y: 208, columnCount: 3, rowCount: 4, stepX: 29, stepY: 6 },
            (slatX, slatY) => drawRect(slatX, slatY, 27.5, 4.6),
          ),
        ),
      ),
      fillPaths(CANVAS, ...STALL_XS.map((x) => drawStripes(x, 1))),
      ...STALL_XS.map((x, index) =>
        fillPaths(index === 1 ? '#E0402F' : '#1F7A5C', drawStripes(x, 0)),
      ),
      castShadow('#6B3A2EB3', SHOPPER_Y, -0.9, shoppers),
      ...addRimLight(CANVAS, 0.9, fillPaths(INK, shoppers)),
      strokePaths(INK, 0.7, 'M139 210q22 22 46 18M241 219l3-6l3 6'),
      fillPaths('#E0402F', 'M237 218h14l-1 14h-12z'),
    ],
  };
}
