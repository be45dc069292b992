import {
  drawBlock,
  drawClouds,
  drawFireEscape,
  drawSkyline,
  drawTrim,
  drawWall,
  drawWaterTower,
  drawWindows,
  type Tenement,
} from '@/components/illustrations/parts/city';
import { drawCrowd } from '@/components/illustrations/parts/figures';
import {
  addRimLight,
  fillPaths,
  type Scene,
  strokePaths,
} from '@/components/illustrations/parts/layers';
import {
  drawArch,
  drawCircle,
  drawLine,
  formatPath,
  getPolarPoint,
  listWirePoints,
  type Point,
  repeatPath,
} from '@/components/illustrations/parts/shapes';

const INK = '#1F0A2B';
const CREAM = '#FFF0CF';
const PINK = '#FF5C8A';
const TEAL = '#35C9C0';
const HUB: Point = [195, 156];
const WHEEL_RADIUS = 58;

function drawPennants(points: Point[], colorIndex: number): string {
  return points
    .filter((_, index) => index % 3 === colorIndex)
    .map(([x, y]) => formatPath`M${x - 5} ${y}h10l-5 12z`)
    .join('');
}

/** A street fair between tenements, with a Ferris wheel and bunting. */
export function buildFestivalScene(): Scene {
  const leftTenement: Tenement = { x: -8, roofY: 116, bayCount: 4, floorCount: 4 };
  const rightTenement: Tenement = { x: 326, roofY: 106, bayCount: 4, floorCount: 5 };
  const nearTenements = [leftTenement, rightTenement];
  const farTenements: Tenement[] = [
    { x: 64, roofY: 156, bayCount: 2, floorCount: 3 },
    { x: 286, roofY: 148, bayCount: 2, floorCount: 3 },
  ];
  const rimPoints = Array.from({ length: 12 }, (_, index) =>
    getPolarPoint(HUB, WHEEL_RADIUS, 30 * index + 15),
  );
  const wires = [
    listWirePoints([66, 120], [150, 119], 14, 7),
    listWirePoints([240, 119], [326, 112], 14, 7),
    listWirePoints([66, 166], [326, 164], 22, 19),
  ];
  const pennantPoints = wires.flatMap((wire) => wire.slice(1, -1));
  const tentXs = [118, 272];

  return {
    skyColors: ['#33156B', '#6A2690', '#E2527A', '#FFB04F'],
    sun: { x: 195, y: 162, radius: 38, color: CREAM },
    inkColor: INK,
    layers: [
      fillPaths('#FFB3C724', drawClouds(2)),
      fillPaths('#D9627A', drawSkyline(186, 208, 5)),
      strokePaths(
        '#5B1D5E',
        0.9,
        ...rimPoints.map((point) => drawLine(HUB, point)),
        drawCircle(...HUB, 46),
        drawCircle(...HUB, 20),
      ),
      strokePaths(
        '#5B1D5E',
        2.4,
        drawCircle(...HUB, WHEEL_RADIUS),
        drawLine([168, 240], HUB, [222, 240]),
        drawCircle(...HUB, 2.5),
      ),
      fillPaths(
        '#5B1D5E',
        ...rimPoints.map(
          ([x, y]) => drawArch(x, y + 4, 5) + formatPath`M${x - 5} ${y + 7}h10q0 5-5 5t-5-5z`,
        ),
      ),
      fillPaths(
        CREAM,
        repeatPath(36, (index) => drawCircle(...getPolarPoint(HUB, WHEEL_RADIUS, 10 * index), 0.9)),
      ),
      fillPaths(
        '#7A2A68',
        ...farTenements.map(drawWall),
        ...farTenements.map(drawTrim),
        drawWaterTower(86, 154, 14),
      ),
      fillPaths('#5B1D5E', ...farTenements.map((tenement) => drawWindows(tenement))),
      ...addRimLight(
        '#FF9F6B',
        -1.2,
        fillPaths('#4A1852', ...nearTenements.map(drawWall), drawWaterTower(358, 104, 19)),
      ),
      fillPaths(
        '#31103D',
        ...nearTenements.map((tenement) => drawTrim(tenement) + drawWindows(tenement)),
      ),
      fillPaths(
        '#FFC56E',
        ...[...nearTenements, ...farTenements].map((tenement) => drawWindows(tenement, 0.4)),
      ),
      strokePaths(
        INK,
        0.9,
        drawFireEscape(leftTenement, 2),
        drawFireEscape(rightTenement, 0),
        ...wires.map((wire) => drawLine(...wire)),
      ),
      ...[CREAM, TEAL, PINK].map((color, index) =>
        fillPaths(color, drawPennants(pennantPoints, index)),
      ),
      fillPaths('#FFC56E', ...tentXs.map((x) => drawBlock(x - 25, 214, 50))),
      fillPaths(PINK, ...tentXs.map((x) => formatPath`M${x} 194q10 13 29 18v5h-58v-5q19-5 29-18z`)),
      fillPaths(
        CREAM,
        ...tentXs.map((x) => formatPath`M${x} 194l-7 18v5h-11v-5zM${x} 194l18 18v5h-11v-5z`),
      ),
      fillPaths('#5B1D5E', drawCrowd({ headY: 229, headRadius: 4, seed: 2, raisedArmRatio: 0.12 })),
      ...addRimLight(
        '#FF9F6B',
        0,
        fillPaths(INK, drawCrowd({ headY: 244, headRadius: 6, seed: 14, raisedArmRatio: 0.12 })),
      ),
    ],
  };
}
