export const CATEGORIES = [
  'parade',
  'protest',
  'festival',
  'concert',
  'filmShoot',
  'ceremony',
  'sport',
  'market',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  parade: 'Parade',
  protest: 'Protest',
  festival: 'Festival',
  concert: 'Concert',
  filmShoot: 'Film shoot',
  ceremony: 'Ceremony',
  sport: 'Sport',
  market: 'Market',
  other: 'Other',
};
