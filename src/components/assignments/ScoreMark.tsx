import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { getImpactBand } from '@/lib/scoring/impactBand';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';

type ScoreMarkProps = { score: number; isDimmed: boolean; className?: string };

/** The score over a bar of its length, so that its band does not rest on colour alone. */
export function ScoreMark({ score, isDimmed, className = '' }: ScoreMarkProps): ReactElement {
  const color = `band-${isDimmed ? 'low' : getImpactBand(score)}` as const;

  return (
    <View className={`min-w-[46px] items-center ${className}`}>
      <AppText variant="score" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {score}
      </AppText>
      <View className="h-[3px] w-8 overflow-hidden rounded-full bg-separator">
        <View className={`h-full rounded-full bg-${color}`} style={{ width: `${score}%` }} />
      </View>
    </View>
  );
}
