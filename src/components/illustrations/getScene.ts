import type { Category } from '@/lib/permits/category';
import { memoize } from '@/utils/memoize';

import type { Scene } from './parts/layers';
import { buildCeremonyScene } from './scenes/ceremony';
import { buildConcertScene } from './scenes/concert';
import { buildFestivalScene } from './scenes/festival';
import { buildFilmShootScene } from './scenes/filmShoot';
import { buildMarketScene } from './scenes/market';
import { buildOtherScene } from './scenes/other';
import { buildParadeScene } from './scenes/parade';
import { buildProtestScene } from './scenes/protest';
import { buildSportScene } from './scenes/sport';

const SCENE_BUILDERS: Record<Category, () => Scene> = {
  parade: buildParadeScene,
  protest: buildProtestScene,
  festival: buildFestivalScene,
  concert: buildConcertScene,
  filmShoot: buildFilmShootScene,
  ceremony: buildCeremonyScene,
  sport: buildSportScene,
  market: buildMarketScene,
  other: buildOtherScene,
};

/** Each scene's paths are computed once, at its first use. */
export const getScene = memoize((category: Category) => SCENE_BUILDERS[category]());
