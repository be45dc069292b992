import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import {
  BAND_LABELS,
  CLEAR_SCHEDULE_MIN_SCORE,
  getImpactBand,
  MAX_SCORE,
} from '@/lib/scoring/impactBand';

import { RulerScale } from './RulerScale';

/** A scale from 0 to 100 in the bands' colours that marks the day's top score. */
export function PriorityRuler({ topScore }: { topScore: number }): ReactElement {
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
      <RulerScale topScore={topScore} />
    </View>
  );
}
