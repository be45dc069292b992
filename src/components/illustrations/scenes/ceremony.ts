import {
  drawBird,
  drawBlock,
  drawClouds,
  drawEmpireState,
  drawFoliage,
  drawGround,
  drawSkyline,
  drawSpecks,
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
  sampleNoise,
} from '@/components/illustrations/parts/shapes';

const INK = '#1E1638';
const MARBLE = '#FFEDE4';
const SHADE = '#B08BB8';
const ARCH_X = 195;
const PLAZA_Y = 218;
const PROCESSION_Y = 236;

/** A candlelit procession past the Washington Square Arch at dawn. */
export function buildCeremonyScene(): Scene {
  const arch = 'M141 218V112h-4v-5h5V90h-2v-4h110v4h-2v17h5v5h-4v106h-29v-66a25 25 0 0 0-50 0v66z';
  const walkers = [34, 62, 96, 122, 268, 296, 330, 356].map((x, index): Figure => ({
    x,
    groundY: PROCESSION_Y,
    height: 42 + 13 * sampleNoise(index + 2),
    arms: 'holding',
    legs: index % 3 === 0 ? 'standing' : 'walking',
    hasCoat: index % 3 !== 1,
    isFacingLeft: x > ARCH_X,
  }));
  const flames = walkers.map(({ x, height, isFacingLeft }): Point => [
    x + (isFacingLeft ? -0.26 : 0.26) * height,
    PROCESSION_Y - 0.88 * height,
  ]);
  const wreathCenter: Point = [ARCH_X, 206];
  const people = drawFigures(...walkers);

  return {
    skyColors: ['#232768', '#454596', '#B878B4', '#FFCFA8'],
    sun: { x: 88, y: 160, radius: 30, color: '#FFF5E6' },
    inkColor: INK,
    layers: [
      fillPaths('#FFDDE62E', drawClouds(3)),
      fillPaths(
        '#8F66A8',
        drawSkyline(170, 192, 29),
        drawEmpireState(ARCH_X, 136),
        drawWaterTower(292, 160, 13),
        drawBlock(274, 160, 36),
      ),
      fillPaths('#FFD9E6', drawSpecks(120, 200, 1.8, 26, 13)),
      strokePaths(
        '#4A3470',
        3,
        'M14 218q4-36-6-62M15 190q8-18 24-30M378 218q-6-40 4-70M375 186q-8-16-26-26',
      ),
      fillPaths(
        '#C8679F',
        drawFoliage(4, 146, 40),
        drawFoliage(42, 152, 20),
        drawFoliage(388, 138, 44),
        drawFoliage(346, 150, 22),
      ),
      fillPaths(
        '#F7A6C4',
        drawFoliage(-2, 132, 30),
        drawFoliage(34, 143, 17),
        drawFoliage(380, 122, 30),
        drawFoliage(343, 143, 15),
      ),
      fillPaths('#F2B9AE', drawGround(PLAZA_Y)),
      castShadow('#8F66A8', PLAZA_Y, 1.1, arch),
      { ...fillPaths('#644C94', arch), transform: 'translate(8 0)' },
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
      castShadow('#4A3470B3', PROCESSION_Y, 1.1, people),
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
