import {
  drawClouds,
  drawGround,
  drawSkyline,
  drawTrim,
  drawWall,
  drawWaterTower,
  drawWindows,
  type Tenement,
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
  drawArch,
  drawCapsule,
  drawCircle,
  drawRect,
  drawTiltedRect,
  formatPath,
  getPolarPoint,
  repeatPath,
} from '@/components/illustrations/parts/shapes';

const INK = '#04181E';
const LAMP = '#FFEFC2';
const SIDEWALK_Y = 222;
const STREET_Y = 240;

function drawStoop(x: number): string {
  return repeatPath(5, (index) =>
    drawRect(x - 8 - 1.5 * index, 204 + 3.7 * index, 16 + 3 * index, 2.7),
  );
}

/** A night shoot in front of a row of brownstones. */
export function buildFilmShootScene(): Scene {
  const houses = [128, 120, 126, 116, 122, 114, 124].map((roofY, index): Tenement => ({
    x: 57 * index - 4,
    roofY,
    bayCount: 3,
    floorCount: 3,
  }));
  const doorXs = houses.map(({ x }) => x + 45);
  const actors = drawFigures(
    { x: 284, groundY: STREET_Y, height: 60, arms: 'holding', legs: 'walking' },
    {
      x: 316,
      groundY: STREET_Y,
      height: 56,
      arms: 'down',
      legs: 'standing',
      hasCoat: true,
      isFacingLeft: true,
    },
  );
  const crew = drawFigures(
    { x: 100, groundY: 254, height: 76, arms: 'holding', legs: 'braced' },
    { x: 196, groundY: 248, height: 66, arms: 'overhead', legs: 'braced' },
  );
  const camera = [
    drawRect(118, 186, 28, 17),
    drawCircle(123, 177, 9),
    drawCircle(141, 177, 9),
    'M146 191l13-5v17l-13-5z',
    drawRect(108, 187, 12, 4),
    drawRect(127, 202, 10, 7),
  ];

  return {
    skyColors: ['#052A38', '#0A4A5C', '#23949A', '#9FE0C8'],
    sun: { x: 300, y: 84, radius: 15, color: '#E4FFF1' },
    inkColor: INK,
    layers: [
      fillPaths('#9FE0C81F', drawClouds(6)),
      fillPaths('#14687366', drawSkyline(102, 124, 23)),
      fillPaths(
        '#0E4450',
        ...houses.map(drawWall),
        drawWaterTower(196, 114, 16),
        drawWaterTower(362, 122, 13),
      ),
      fillPaths('#15555E', ...houses.filter((_, index) => index % 2 === 1).map(drawWall)),
      fillPaths('#F0813FD9', 'M52 128L390 138V260H236L46 142z'),
      fillPaths('#FFC980A6', 'M52 131L390 176V260H330L48 139z'),
      fillPaths('#082D3799', ...houses.map((house) => drawTrim(house) + drawWindows(house))),
      fillPaths('#FFD98C', ...houses.map((house) => drawWindows(house, 0.2))),
      fillPaths('#082D37A6', ...doorXs.map((x) => drawArch(x, 204, 7.5, 28) + drawStoop(x))),
      strokePaths(
        '#082D37A6',
        0.8,
        ...doorXs.map(
          (x) =>
            formatPath`M${x - 8} 197l-7 17v8M${x + 8} 197l7 17v8M${x - 41} 212h25` +
            repeatPath(7, (index) => formatPath`M${x - 40 + 4 * index} 210v12`),
        ),
      ),
      fillPaths('#15555E', drawGround(SIDEWALK_Y)),
      fillPaths('#E8A867', 'M175 222H390V260H236z'),
      fillPaths('#FFD9A0', drawCircle(304, 241, 68, 13)),
      castShadow('#0A3540CC', STREET_Y, 1.6, actors),
      ...addRimLight(LAMP, -1.2, fillPaths('#9E1426', actors)),
      strokePaths(
        INK,
        2,
        'M132 207l-17 48M132 207v46M132 207l18 48M34 146v88l-15 22M34 234l15 22M172 178l112-20',
      ),
      ...addRimLight(
        '#7FD6C8',
        -1,
        fillPaths(
          INK,
          crew,
          ...camera,
          drawCapsule([283, 159], [294, 164], 3.4),
          drawTiltedRect([34, 132], 26, 24, 14),
          'M48 122l14-7l-10 13zM43 146l11 12l-6-16z',
        ),
      ),
      fillPaths(
        '#7FD6C8',
        ...[123, 141].map((x) =>
          repeatPath(5, (index) => drawCircle(...getPolarPoint([x, 177], 5, 72 * index), 1.7)),
        ),
      ),
      fillPaths(LAMP, drawCapsule([51, 126], [46.5, 144], 3)),
    ],
  };
}
