import {
  drawBird,
  drawBlock,
  drawClouds,
  drawEmpireState,
  drawFoliage,
  drawGround,
  drawSkyline,
  drawWaterTower,
} from '@/components/illustrations/parts/city';
import { drawFigures, type Figure } from '@/components/illustrations/parts/figures';
import {
  addRimLight,
  castShadow,
  fillPaths,
  type Scene,
  strokePaths,
} from '@/components/illustrations/parts/layers';
import {
  drawArch,
  drawCircle,
  drawRect,
  formatPath,
  getPolarPoint,
  type Point,
  repeatPath,
} from '@/components/illustrations/parts/shapes';

const INK = '#1E1638';
const MARBLE = '#FFEDE4';
const SHADE = '#B99AC4';
const ARCH_X = 195;
const PLAZA_Y = 218;
const PROCESSION_Y = 236;

/** A candlelit procession past the Washington Square Arch at dawn. */
export function buildCeremonyScene(): Scene {
  const arch = 'M141 218V112h-4v-5h5V90h-2v-4h110v4h-2v17h5v5h-4v106h-29v-66a25 25 0 0 0-50 0v66z';
  const walkers = [26, 62, 98, 132, 258, 292, 328, 364].map((x, index): Figure => ({
    x,
    groundY: PROCESSION_Y,
    height: index % 3 === 1 ? 42 : 47,
    arms: 'holding',
    legs: index % 2 === 0 ? 'standing' : 'walking',
    hasCoat: true,
    isFacingLeft: x > ARCH_X,
  }));
  const flames = walkers.map(({ x, height, isFacingLeft }): Point => [
    x + (isFacingLeft ? -0.26 : 0.26) * height,
    PROCESSION_Y - 0.88 * height,
  ]);
  const wreathCenter: Point = [ARCH_X, 206];
  const people = drawFigures(...walkers);

  return {
    skyColors: ['#3A3384', '#6A5AAE', '#D796C0', '#FFDDC2'],
    sun: { x: 84, y: 150, radius: 24, color: '#FFF5E6' },
    inkColor: INK,
    layers: [
      fillPaths('#FFDDE62E', drawClouds(3)),
      fillPaths(
        '#C795C0',
        drawSkyline(166, 192, 29),
        drawEmpireState(ARCH_X, 136),
        drawWaterTower(318, 150, 13),
        drawBlock(300, 150, 36),
      ),
      fillPaths(
        '#F4B3C8',
        drawFoliage(8, 168, 42),
        drawFoliage(112, 188, 28),
        drawFoliage(282, 184, 32),
        drawFoliage(378, 160, 46),
      ),
      fillPaths(
        '#DE8FB6',
        drawFoliage(-2, 190, 34),
        drawFoliage(56, 200, 30),
        drawFoliage(334, 194, 32),
        drawFoliage(394, 186, 34),
        drawRect(0, 204, 150, 16),
        drawRect(240, 204, 150, 16),
      ),
      fillPaths('#E9BCC4', drawGround(PLAZA_Y)),
      castShadow('#A682B8', PLAZA_Y, 1.1, arch),
      { ...fillPaths('#8F73AE', arch), transform: 'translate(8 0)' },
      fillPaths(MARBLE, arch),
      fillPaths(
        SHADE,
        drawRect(141, 112, 108, 2.5),
        drawRect(142, 90, 106, 1.5),
        drawRect(166, 95, 58, 1.4),
        drawRect(172, 99, 46, 1.4),
        repeatPath(13, (index) => drawCircle(147 + 8 * index, 119, 1.7)),
        'M191 123h8l-1.5 8h-5z',
        ...[155.5, 234.5].map(
          (x) =>
            drawRect(x - 14.5, 152, 29, 2) +
            drawArch(x, 198, 8, 36) +
            drawRect(x - 14.5, 205, 29, 1.5),
        ),
      ),
      strokePaths(
        SHADE,
        1.2,
        'M165 152a30 30 0 0 1 60 0',
        drawCircle(154, 137, 6),
        drawCircle(236, 137, 6),
      ),
      fillPaths(
        MARBLE,
        drawFigures(
          ...[155.5, 234.5].map((x): Figure => ({
            x,
            groundY: 198,
            height: 29,
            arms: 'down',
            legs: 'standing',
            hasCoat: true,
          })),
        ),
        drawBird(282, 104, 9),
        drawBird(308, 88, 7),
        drawBird(312, 116, 6),
        drawBird(338, 98, 5),
        drawBird(116, 108, 6),
      ),
      castShadow('#5A458AB3', PROCESSION_Y, 1.1, people),
      strokePaths(
        INK,
        1.1,
        'M184 236l11-40l11 40',
        ...flames.map(([x, y]) => formatPath`M${x} ${y + 2}v4`),
      ),
      strokePaths('#2F6B5E', 6, drawCircle(...wreathCenter, 11)),
      fillPaths(
        '#FFFFFF',
        repeatPath(9, (index) =>
          drawCircle(...getPolarPoint(wreathCenter, 11, 40 * index + 10), 1.8),
        ),
      ),
      fillPaths('#D63A5C', 'M195 215l-7 14l5-1l2-7l2 7l5 1z'),
      ...addRimLight('#FFF5E6', -0.9, fillPaths(INK, people)),
      fillPaths('#FFE9A880', ...flames.map((flame) => drawCircle(...flame, 5.5))),
      fillPaths('#FFFBE8', ...flames.map((flame) => drawCircle(...flame, 1.5, 2.4))),
    ],
  };
}
