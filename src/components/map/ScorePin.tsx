import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { getImpactBand } from '@/lib/scoring/impactBand';

import { MarkerFrame } from './MarkerFrame';

type ScorePinProps = { score: number; count?: number };

/** A score on its band's colour. With `count` above 1, a badge counts the other assignments. */
export function ScorePin({ score, count = 1 }: ScorePinProps): ReactElement {
  const band = getImpactBand(score);
  const isTopTier = band === 'top';

  return (
    <MarkerFrame>
      <View
        className={`items-center justify-center rounded-full border-2 border-surface bg-band-${band} ${isTopTier ? 'h-8 min-w-11' : 'h-7 min-w-9'}`}
      >
        <AppText variant={isTopTier ? 'heading' : 'chip'} color="on-tint" allowFontScaling={false}>
          {score}
        </AppText>
      </View>
      {count > 1 && (
        <View className="absolute right-0 top-1 rounded-full bg-label px-1">
          <AppText variant="caption" color="page" allowFontScaling={false}>
            +{count - 1}
          </AppText>
        </View>
      )}
    </MarkerFrame>
  );
}
