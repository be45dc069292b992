import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { CATEGORY_ICONS } from '@/components/icons/categoryIcons';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { TextSection } from '@/components/text/TextSection';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { CATEGORIES, CATEGORY_LABELS } from '@/lib/permits/category';
import {
  BAND_LABELS,
  BAND_MIN_SCORES,
  CLEAR_SCHEDULE_MIN_SCORE,
  IMPACT_BANDS,
  MAX_SCORE,
} from '@/lib/scoring/impactBand';
import { RARITY_WINDOW_DAYS } from '@/lib/scoring/nameHistory';
import {
  BASE_POINTS,
  FULL_CLOSURE_POINTS,
  MAX_DURATION_POINTS,
  PARTIAL_CLOSURE_POINTS,
  RARITY_POINTS,
} from '@/lib/scoring/score';

const CATEGORIES_BY_POINTS = [...CATEGORIES].sort((a, b) => BASE_POINTS[b] - BASE_POINTS[a]);

export function ScoreGuide(): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <TextSection
      heading="How scores work"
      paragraphs={[
        `Each event starts with the points of its category and earns more for its scale and rarity, up to ${MAX_SCORE}.`,
      ]}
    >
      <View className="gap-3 pt-1">
        <View className="flex-row flex-wrap gap-y-3 rounded-2xl bg-surface py-3.5">
          {CATEGORIES_BY_POINTS.map((category) => (
            <View
              key={category}
              accessible
              className={`items-center ${isLargeText ? 'w-1/2' : 'w-1/3'}`}
            >
              <View className="flex-row items-center gap-1.5">
                <Icon name={CATEGORY_ICONS[category]} size={18} color="secondary" />
                <AppText variant="headline">{BASE_POINTS[category]}</AppText>
              </View>
              <AppText variant="metadata" color="secondary">
                {CATEGORY_LABELS[category]}
              </AppText>
            </View>
          ))}
        </View>
        <FormGroup>
          <FormRow label="Full street closure" value={`+${FULL_CLOSURE_POINTS}`} />
          <FormRow label="Partial closure" value={`+${PARTIAL_CLOSURE_POINTS}`} />
          <FormRow label="A point for each hour" value={`up to +${MAX_DURATION_POINTS}`} />
          <FormRow
            label={`Name not seen in ${RARITY_WINDOW_DAYS} days`}
            value={`+${RARITY_POINTS}`}
          />
        </FormGroup>
        <View className="flex-row flex-wrap gap-y-3 pt-1">
          {IMPACT_BANDS.map((band) => (
            <View key={band} accessible className={`px-0.5 ${isLargeText ? 'w-1/2' : 'w-1/4'}`}>
              <View className={`mb-1.5 h-1.5 rounded-full bg-band-${band}`} />
              <AppText variant="heading" color={`band-${band}`}>
                {BAND_MIN_SCORES[band]}+
              </AppText>
              <AppText variant="metadata" color="secondary">
                {BAND_LABELS[band]}
              </AppText>
            </View>
          ))}
        </View>
        <AppText color="secondary">
          A day that reaches {CLEAR_SCHEDULE_MIN_SCORE} says “Clear your schedule”. Routine permits,
          such as league games and private picnics, wait in a group at the end of the day and never
          set off an alert.
        </AppText>
      </View>
    </TextSection>
  );
}
