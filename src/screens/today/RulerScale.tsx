import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { getImpactBand, IMPACT_BANDS, MAX_SCORE } from '@/lib/scoring/impactBand';

const HEIGHT = 22;
/** The drawing stretches to its parent from this width. */
const WIDTH = 358;
const MARKER_WIDTH = 4;
const TICK_STEP = 2;
const TICK_SCORES = Array.from(
  { length: MAX_SCORE / TICK_STEP + 1 },
  (_, index) => index * TICK_STEP,
);

function projectScore(score: number): number {
  return MARKER_WIDTH / 2 + (score / MAX_SCORE) * (WIDTH - MARKER_WIDTH);
}

function traceTicks(scores: number[]): string {
  return scores
    .map((score) => `M${projectScore(score)} ${score % 10 === 0 ? 6 : 11}V${HEIGHT - 4}`)
    .join('');
}

const BAND_TICKS = IMPACT_BANDS.map((band) => ({
  band,
  path: traceTicks(TICK_SCORES.filter((score) => getImpactBand(score) === band)),
}));

/** Ticks in the bands' colours, faded above the marker. */
export function RulerScale({ topScore }: { topScore: number }): ReactElement {
  const colors = useThemeColors();
  const markerX = projectScore(topScore);

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      strokeLinecap="round"
    >
      {BAND_TICKS.map(({ band, path }) => (
        <Path
          key={band}
          d={path}
          stroke={colors[`band-${band}`]}
          strokeOpacity={0.85}
          strokeWidth={2}
        />
      ))}
      <Path
        d={`M${markerX} 0H${WIDTH}V${HEIGHT}H${markerX}Z`}
        fill={colors.page}
        fillOpacity={0.7}
      />
      <Path
        testID="ruler-marker"
        d={`M${markerX} 2V${HEIGHT - 2}`}
        stroke={colors[`band-${getImpactBand(topScore)}`]}
        strokeWidth={MARKER_WIDTH}
      />
    </Svg>
  );
}
