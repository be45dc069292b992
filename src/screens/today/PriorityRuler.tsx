import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useThemeColors } from '@/hooks/useThemeColors';
import {
  BAND_LABELS,
  CLEAR_SCHEDULE_MIN_SCORE,
  getImpactBand,
  MAX_SCORE,
} from '@/lib/scoring/impactBand';

const HEIGHT = 22;
const TICK_STEP = 2;
const TICK_SCORES = Array.from(
  { length: MAX_SCORE / TICK_STEP + 1 },
  (_, index) => index * TICK_STEP,
);

/** Leaves room at both ends for the width of the marker. */
function projectScore(score: number): string {
  return `${0.6 + (score / MAX_SCORE) * 98.8}%`;
}

/** A scale from 0 to 100 in the bands' colours that marks the day's top score. */
export function PriorityRuler({ topScore }: { topScore: number }): ReactElement {
  const colors = useThemeColors();
  const band = getImpactBand(topScore);
  const hasBadge = topScore >= CLEAR_SCHEDULE_MIN_SCORE;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Top score ${topScore} of ${MAX_SCORE}, ${BAND_LABELS[band]}${hasBadge ? '. Clear your schedule' : ''}`}
      className="gap-1"
    >
      <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-baseline gap-1">
          <AppText variant="chip" color="secondary">
            Top score
          </AppText>
          <AppText variant="heading" color={`band-${band}`}>
            {topScore}
          </AppText>
        </View>
        {hasBadge ? (
          <View className="flex-row items-center gap-0.5 rounded-full bg-band-top py-1 pl-2 pr-3">
            <Icon name="flash" size={14} color="on-tint" />
            <AppText variant="chip" color="on-tint">
              Clear your schedule
            </AppText>
          </View>
        ) : (
          <AppText variant="chip" color={`band-${band}`}>
            {BAND_LABELS[band]}
          </AppText>
        )}
      </View>
      <Svg width="100%" height={HEIGHT} strokeLinecap="round">
        {TICK_SCORES.map((score) => (
          <Line
            key={score}
            x1={projectScore(score)}
            x2={projectScore(score)}
            y1={score % 10 === 0 ? 6 : 11}
            y2={HEIGHT - 4}
            stroke={colors[`band-${getImpactBand(score)}`]}
            strokeOpacity={score <= topScore ? 0.85 : 0.25}
            strokeWidth={2}
          />
        ))}
        <Line
          testID="ruler-marker"
          x1={projectScore(topScore)}
          x2={projectScore(topScore)}
          y1={2}
          y2={HEIGHT - 2}
          stroke={colors[`band-${band}`]}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}
