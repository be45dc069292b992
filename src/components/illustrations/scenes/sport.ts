import {
  drawBlock,
  drawClouds,
  drawGround,
  drawSkyline,
  drawWaterTower,
  drawWindows,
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
  drawCapsule,
  drawCircle,
  drawRect,
  formatPath,
  repeatPath,
} from '@/components/illustrations/parts/shapes';

const INK = '#06211B';
const STEEL = '#1C6650';
const CHALK = '#FFF6D6';
const COURT_Y = 218;
const PLAYER_Y = 238;

/** A dunk on a fenced court under the elevated train. */
export function buildSportScene(): Scene {
  const dunker: Figure = { x: 236, groundY: 200, height: 78, arms: 'dunking', legs: 'leaping' };
  const defenders = drawFigures(
    { x: 126, groundY: PLAYER_Y, height: 60, arms: 'holding', legs: 'braced' },
    { x: 58, groundY: PLAYER_Y, height: 58, arms: 'swinging', legs: 'walking' },
  );
  const hoop = ['M318 238V128l-17-12l2-4l20 13v113z', drawRect(298, 90, 4, 42)];
  const carXs = [-30, 32, 94];
  const fence = repeatPath(
    43,
    (index) => formatPath`M${10 * index - 36} ${COURT_Y}l34-34m-34 0l34 34`,
  );

  return {
    skyColors: ['#063F42', '#0B665F', '#5FB08C', '#FFE08F'],
    sun: { x: 246, y: 152, radius: 60, color: CHALK },
    inkColor: INK,
    layers: [
      fillPaths('#E5F7B01F', drawClouds(7)),
      fillPaths(
        '#4C9877',
        drawSkyline(184, 200, 33),
        drawBlock(338, 140, 52),
        drawWaterTower(362, 140, 19),
        drawBlock(20, 122, 40),
        drawBlock(66, 132, 30),
        drawWaterTower(81, 132, 11),
      ),
      fillPaths('#D5E6CF', ...carXs.map((x) => formatPath`M${x} 164v-16q0-4 4-4h52q4 0 4 4v16z`)),
      fillPaths(
        STEEL,
        ...carXs.map((x) =>
          repeatPath(5, (index) => drawRect(x + 4 + 11 * index, 149, 8, index % 2 === 0 ? 6 : 13)),
        ),
        drawRect(0, 165, 172, 2.5),
        drawRect(0, 175, 172, 2),
        drawBlock(156, 128, 34),
        drawRect(154, 126, 38, 3),
        drawWaterTower(171, 126, 13),
        ...[22, 118].map((x) => formatPath`M${x - 8} 176h20q-8 2-8 10v34h-4v-34q0-8-8-10z`),
      ),
      strokePaths(
        STEEL,
        1,
        repeatPath(10, (index) => formatPath`M${16 * index} 175l8-8l8 8`),
      ),
      fillPaths('#F6E58A', drawWindows({ x: 153, roofY: 126, bayCount: 2, floorCount: 3 })),
      strokePaths('#0F4A3A80', 0.5, fence, 'M0 184H390'),
      fillPaths('#D8693A', drawGround(COURT_Y)),
      fillPaths('#1F7A5C', 'M226 228H390v24H196z'),
      strokePaths(
        CHALK,
        1.3,
        'M0 220H390M390 228H226l-30 24H390M226 228c-60 0-90 24-30 24M150 220C70 230 30 246 36 260',
      ),
      castShadow('#06211B73', PLAYER_Y, -1.3, defenders),
      fillPaths('#06211B73', drawCircle(222, 242, 24, 2.6), 'M318 238h5l-36 22h-7z'),
      strokePaths(INK, 0.7, 'M274 122l5 20l4-20l4 20l4-20l2 20l4-20M276 131h19M279 141h14'),
      ...addRimLight(CHALK, 1, fillPaths(INK, defenders, drawFigures(dunker), ...hoop)),
      fillPaths('#F0642A', drawCircle(261, 106, 8), drawCapsule([273, 121], [298, 121], 1.5)),
      strokePaths(INK, 0.7, 'M254 103q8 0 14 6M264 98.600q-6 6-6 15'),
    ],
  };
}
