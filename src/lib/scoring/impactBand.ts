export const IMPACT_BANDS = ['low', 'medium', 'high', 'top'] as const;

export type ImpactBand = (typeof IMPACT_BANDS)[number];

export const MAX_SCORE = 100;

export const BAND_MIN_SCORES: Record<ImpactBand, number> = {
  top: 85,
  high: 70,
  medium: 50,
  low: 0,
};

export const BAND_LABELS: Record<ImpactBand, string> = {
  top: 'Top tier',
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

/** A day whose top score reaches this gets the "Clear your schedule" badge. */
export const CLEAR_SCHEDULE_MIN_SCORE = 95;

export function getImpactBand(score: number): ImpactBand {
  if (score >= BAND_MIN_SCORES.top) return 'top';
  if (score >= BAND_MIN_SCORES.high) return 'high';
  return score >= BAND_MIN_SCORES.medium ? 'medium' : 'low';
}
