import type { Category } from '@/lib/permits/category';

import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  parade: 'flag-variant',
  protest: 'bullhorn',
  festival: 'party-popper',
  concert: 'music',
  filmShoot: 'movie-open',
  ceremony: 'candle',
  sport: 'run',
  market: 'storefront',
  other: 'calendar-blank',
};
