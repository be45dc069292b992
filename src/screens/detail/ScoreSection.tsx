import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Assignment } from '@/lib/permits/assignment';
import { CATEGORY_LABELS } from '@/lib/permits/category';
import { getImpactBand, MAX_SCORE } from '@/lib/scoring/impactBand';

import { DetailSection } from './DetailSection';

export function ScoreSection({ assignment }: { assignment: Assignment }): ReactElement {
  const isLargeText = useIsLargeText();

  const { score, category, scoreParts } = assignment;
  const { base, closure, duration, rarity } = scoreParts;
  const bandClassName = `bg-band-${getImpactBand(score)}`;
  const parts = [
    { label: CATEGORY_LABELS[category], points: base, opacity: 1 },
    { label: closure > 0 ? 'Closure' : 'No closure', points: closure, opacity: 0.75 },
    { label: 'Duration', points: duration, opacity: 0.55 },
    { label: rarity > 0 ? 'Rare' : 'Recurring', points: rarity, opacity: 0.38 },
  ];

  return (
    <DetailSection
      title={`Why ${score}`}
      trailing={
        <AppText variant="chip" color="secondary">
          {parts.map(({ points }) => points).join(' + ')} = {score}
        </AppText>
      }
    >
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {parts
          .filter(({ points }) => points > 0)
          .map(({ label, points, opacity }) => (
            <View key={label} className={bandClassName} style={{ flex: points, opacity }} />
          ))}
        {score < MAX_SCORE && <View className="bg-separator" style={{ flex: MAX_SCORE - score }} />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-y-2">
        {parts.map(({ label, points, opacity }, index) => (
          <View accessible key={label} className={isLargeText ? 'w-1/2' : ''}>
            <View className="flex-row items-center gap-1.5">
              <View
                className={`size-2 rounded-full ${points > 0 ? bandClassName : 'bg-separator'}`}
                style={{ opacity: points > 0 ? opacity : 1 }}
              />
              <AppText variant="heading">{index === 0 ? points : `+${points}`}</AppText>
            </View>
            <AppText variant="metadata" color="secondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </DetailSection>
  );
}
