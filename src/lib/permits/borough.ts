export const BOROUGHS = ['Manhattan', 'Brooklyn', 'Queens', 'Bronx', 'StatenIsland'] as const;

export type Borough = (typeof BOROUGHS)[number];

export const BOROUGH_LABELS: Record<Borough, string> = {
  Manhattan: 'Manhattan',
  Brooklyn: 'Brooklyn',
  Queens: 'Queens',
  Bronx: 'Bronx',
  StatenIsland: 'Staten Island',
};
