// Every closed shape winds clockwise, so that overlapping shapes in one path form their union.

export type Point = [x: number, y: number];

/** A template tag for SVG path data that rounds its numbers to one decimal. */
export function formatPath(strings: TemplateStringsArray, ...values: number[]): string {
  return values.reduce<string>(
    (path, value, index) => `${path}${Math.round(value * 10) / 10}${strings[index + 1]}`,
    strings[0] ?? '',
  );
}

/** A deterministic pseudo-random number in [0, 1). */
export function sampleNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

export function repeatPath(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function drawRect(x: number, y: number, width: number, height: number): string {
  return formatPath`M${x} ${y}h${width}v${height}h${-width}z`;
}

export function drawCircle(x: number, y: number, radius: number, radiusY = radius): string {
  return formatPath`M${x - radius} ${y}a${radius} ${radiusY} 0 0 1 ${2 * radius} 0a${radius} ${radiusY} 0 0 1 ${-2 * radius} 0z`;
}

export function drawLine(...points: Point[]): string {
  return `M${points.map(([x, y]) => formatPath`${x} ${y}`).join('L')}`;
}

/** A bar with round ends that tapers from `startRadius` to `endRadius`. */
export function drawCapsule(
  [startX, startY]: Point,
  [endX, endY]: Point,
  startRadius: number,
  endRadius = startRadius,
): string {
  const length = Math.hypot(endX - startX, endY - startY);
  const normalX = (endY - startY) / length;
  const normalY = (startX - endX) / length;
  return (
    formatPath`M${startX - normalX * startRadius} ${startY - normalY * startRadius}` +
    formatPath`a${startRadius} ${startRadius} 0 0 1 ${2 * normalX * startRadius} ${2 * normalY * startRadius}` +
    formatPath`L${endX + normalX * endRadius} ${endY + normalY * endRadius}` +
    formatPath`a${endRadius} ${endRadius} 0 0 1 ${-2 * normalX * endRadius} ${-2 * normalY * endRadius}z`
  );
}

/** A rectangle around a centre, rotated clockwise by `angleDeg`. */
export function drawTiltedRect(
  center: Point,
  width: number,
  height: number,
  angleDeg: number,
): string {
  const radius = Math.hypot(width, height) / 2;
  const cornerDeg = (Math.atan2(height, width) * 180) / Math.PI;
  const angles = [cornerDeg, 180 - cornerDeg, 180 + cornerDeg, -cornerDeg];
  return `${drawLine(...angles.map((angle) => getPolarPoint(center, radius, angle + angleDeg)))}z`;
}

/** A rectangle with a semicircular top, standing on `baseY`. */
export function drawArch(centerX: number, baseY: number, radius: number, height = radius): string {
  return formatPath`M${centerX - radius} ${baseY}v${radius - height}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${baseY}z`;
}

export function getPolarPoint([x, y]: Point, radius: number, angleDeg: number): Point {
  const angle = (angleDeg * Math.PI) / 180;
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/** `count + 1` points on a wire that hangs `sag` below the line from `start` to `end`. */
export function listWirePoints(start: Point, end: Point, sag: number, count: number): Point[] {
  return Array.from({ length: count + 1 }, (_, index) => {
    const ratio = index / count;
    return [
      start[0] + (end[0] - start[0]) * ratio,
      start[1] + (end[1] - start[1]) * ratio + 4 * sag * ratio * (1 - ratio),
    ];
  });
}

type Grid = {
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
  stepX: number;
  stepY: number;
};

export function drawGrid(
  { x, y, columnCount, rowCount, stepX, stepY }: Grid,
  draw: (x: number, y: number) => string,
): string {
  return repeatPath(columnCount * rowCount, (index) =>
    draw(x + (index % columnCount) * stepX, y + Math.floor(index / columnCount) * stepY),
  );
}
