import { SCENE_HEIGHT, SCENE_WIDTH } from './layers';
import {
  drawCapsule,
  drawCircle,
  drawGrid,
  drawLine,
  drawRect,
  formatPath,
  repeatPath,
  sampleNoise,
} from './shapes';

/** A full-width band from `y` to the bottom edge. */
export function drawGround(y: number): string {
  return drawBlock(0, y, SCENE_WIDTH);
}

/** A rectangle from `roofY` to the bottom edge. */
export function drawBlock(x: number, roofY: number, width: number): string {
  return drawRect(x, roofY, width, SCENE_HEIGHT - roofY);
}

/** Towers with setbacks across the frame, whose roofs lie between `minRoofY` and `maxRoofY`. */
export function drawSkyline(minRoofY: number, maxRoofY: number, seed: number): string {
  return repeatPath(24, (index) => {
    const x = index * 17 - 6;
    const width = 17.5 + 6 * sampleNoise(seed + index);
    const roofY = minRoofY + (maxRoofY - minRoofY) * sampleNoise(2 * seed + index);
    const setback = index % 3 === 1 ? '' : drawRect(x + 3, roofY - 5, width - 6, 6);
    const mast = index % 5 === 2 ? drawRect(x + width / 2, roofY - 14, 1, 15) : '';
    return drawBlock(x, roofY, width) + setback + mast;
  });
}

export function drawEmpireState(centerX: number, tipY: number): string {
  const tiers = [
    [1, 0],
    [3.5, 14],
    [6, 25],
    [11, 30],
    [16, 35],
    [21, 44],
    [28, 88],
  ] as const;
  return tiers
    .map(([width, depth]) => drawBlock(centerX - width / 2, tipY + depth, width))
    .join('');
}

export function drawChrysler(centerX: number, tipY: number): string {
  return (
    formatPath`M${centerX} ${tipY}q0 18 3 22q3 3 3 9q3 3 3 11h-18q0-8 3-11q0-6 3-9q3-4 3-22z` +
    drawBlock(centerX - 9, tipY + 41, 18)
  );
}

/** A rooftop water tank, `size` wide, on legs that stand on `roofY`. */
export function drawWaterTower(centerX: number, roofY: number, size: number): string {
  const left = centerX - size / 2;
  const deckY = roofY - 0.55 * size;
  const eavesY = deckY - size;
  return (
    formatPath`M${left - 1.5} ${eavesY}L${centerX} ${eavesY - 0.42 * size}L${left + size + 1.5} ${eavesY}z` +
    drawRect(centerX - 0.5, eavesY - 0.55 * size, 1, 0.2 * size) +
    drawRect(left, eavesY - 0.5, size, size + 0.5) +
    drawRect(left - 1.5, deckY, size + 3, 1.4) +
    repeatPath(3, (index) => drawRect(left + (index * (size - 1.3)) / 2, deckY, 1.3, 0.6 * size)) +
    drawCapsule([left + 1, deckY + 1], [left + size - 1, roofY], 0.4) +
    drawCapsule([left + size - 1, deckY + 1], [left + 1, roofY], 0.4)
  );
}

const FLOOR_HEIGHT = 22;
const BAY_WIDTH = 17;

export type Tenement = { x: number; roofY: number; bayCount: number; floorCount: number };

export function drawWall({ x, roofY, bayCount }: Tenement): string {
  return drawBlock(x, roofY, bayCount * BAY_WIDTH + 6);
}

/** The bracketed cornice and the lintels. */
export function drawTrim(tenement: Tenement): string {
  const { x, roofY, bayCount } = tenement;
  return (
    drawRect(x - 2, roofY - 3, bayCount * BAY_WIDTH + 10, 4) +
    repeatPath(2 * bayCount + 1, (index) =>
      drawRect(x + 2 + (index * BAY_WIDTH) / 2, roofY, 2, 4.5),
    ) +
    drawBays(tenement, (bayX, bayY) => drawRect(bayX - 1.5, bayY - 2.5, 11, 2))
  );
}

/** Sash windows. The same `ratio` always selects the same subset of them. */
export function drawWindows(tenement: Tenement, ratio = 1): string {
  return drawBays(tenement, (x, y) =>
    sampleNoise(x + 7 * y) < ratio ? drawRect(x, y, 8, 6) + drawRect(x, y + 6.8, 8, 6) : '',
  );
}

function drawBays(
  { x, roofY, bayCount, floorCount }: Tenement,
  draw: (x: number, y: number) => string,
): string {
  return drawGrid(
    {
      x: x + 7.5,
      y: roofY + 11,
      columnCount: bayCount,
      rowCount: floorCount,
      stepX: BAY_WIDTH,
      stepY: FLOOR_HEIGHT,
    },
    draw,
  );
}

/** Lines to stroke: a railed landing on each floor across two bays, joined by stairs. */
export function drawFireEscape({ x, roofY, floorCount }: Tenement, firstBayIndex: number): string {
  const left = x + 4 + firstBayIndex * BAY_WIDTH;
  return repeatPath(floorCount, (floorIndex) => {
    const y = roofY + 25 + floorIndex * FLOOR_HEIGHT;
    const landing =
      formatPath`M${left} ${y}h32m0 1h-32m0-8h32` +
      repeatPath(9, (index) => formatPath`M${left + 4 * index} ${y}v-7`);
    if (floorIndex === 0) return landing;
    return (
      landing +
      repeatPath(2, (index) =>
        drawLine([left + 5 + 4 * index, y], [left + 23 + 4 * index, y - FLOOR_HEIGHT]),
      )
    );
  });
}

export function drawFoliage(x: number, y: number, radius: number): string {
  return repeatPath(13, (index) => {
    const distance = 0.21 * radius * Math.sqrt(index);
    const leafRadius = radius * (0.46 - 0.014 * index);
    return drawCircle(
      x + distance * Math.cos(2.4 * index + x),
      y + 0.8 * distance * Math.sin(2.4 * index + x),
      leafRadius,
    );
  });
}

/** Clear of the status bar in the frame, and of the share card's heading in a square crop. */
const CLOUD_YS = [-62, -28, 60, 86];

/** Long flat clouds, which also fill the extra sky of a square crop. */
export function drawClouds(seed: number): string {
  return CLOUD_YS.map((y, index) => {
    const x = ((index * 163 + seed * 47) % 380) - 30;
    const width = 60 + 60 * sampleNoise(seed + index);
    return (
      drawCapsule([x, y], [x + width, y], 3.5) +
      drawCapsule([x + 0.3 * width, y - 6], [x + 0.7 * width, y - 6], 3.5) +
      drawCapsule([x + 0.55 * width, y + 6], [x + 1.25 * width, y + 6], 2.6)
    );
  }).join('');
}

/** Small squares scattered over a band of the frame: stars, confetti or distant windows. */
export function drawSpecks(
  minY: number,
  maxY: number,
  size: number,
  count: number,
  seed: number,
): string {
  return repeatPath(count, (index) => {
    const x = SCENE_WIDTH * sampleNoise(seed + index);
    const y = minY + (maxY - minY) * sampleNoise(5 * seed + 3 * index);
    const tilt = size * (sampleNoise(index + 1) - 0.5) * 2;
    return formatPath`M${x} ${y}l${size} ${tilt}l${-0.6 * tilt} ${0.6 * size}l${-size} ${-tilt}z`;
  });
}

export function drawBird(x: number, y: number, size: number): string {
  return formatPath`M${x - size} ${y - 0.5 * size}q${0.7 * size} ${-0.2 * size} ${size} ${0.35 * size}q${0.3 * size} ${-0.7 * size} ${size} ${-0.65 * size}q${-0.6 * size} ${0.3 * size} ${-0.95 * size} ${1.05 * size}q${-0.4 * size} ${-0.6 * size} ${-1.05 * size} ${-0.75 * size}z`;
}
