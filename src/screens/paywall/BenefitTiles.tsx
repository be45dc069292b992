import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScoreMark } from '@/components/assignments/ScoreMark';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { BAND_MIN_SCORES } from '@/lib/scoring/impactBand';
import { ALERT_RADIUS_KM } from '@/lib/settings/settings';

function RadiusPreview(): ReactElement {
  return (
    <View className="size-11 items-center justify-center rounded-full border-[1.5px] border-accent bg-accent-soft">
      <View className="size-2 rounded-full bg-accent" />
      <View className="absolute right-1/2 h-[1.5px] w-1/2 bg-accent" />
      <View className="absolute right-2 top-1.5 size-2 rounded-full bg-band-top" />
      <View className="absolute -right-3 bottom-0 size-2 rounded-full bg-separator" />
    </View>
  );
}

function FiltersPreview(): ReactElement {
  return (
    <View className="items-center gap-1">
      {[`${BAND_MIN_SCORES.high}+`, 'Queens'].map((label) => (
        <View key={label} className="rounded-full border border-accent bg-accent-soft px-2 py-px">
          <AppText variant="caption" color="accent" allowFontScaling={false}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const BENEFITS = [
  {
    title: 'Priority alerts',
    detail: `Before every ${BAND_MIN_SCORES.top}+\u00A0shoot`,
    preview: <ScoreMark score={88} isDimmed={false} />,
  },
  {
    title: 'Alert radius',
    detail: `${ALERT_RADIUS_KM.min} to ${ALERT_RADIUS_KM.max} km from\u00A0home`,
    preview: <RadiusPreview />,
  },
  { title: 'Saved filters', detail: 'Kept between launches', preview: <FiltersPreview /> },
];

export function BenefitTiles(): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className={isLargeText ? 'gap-4' : 'flex-row gap-1'}>
      {BENEFITS.map(({ title, detail, preview }) => (
        <View key={title} accessible className={`items-center ${isLargeText ? '' : 'flex-1'}`}>
          <View aria-hidden className="mb-1.5 h-11 justify-center">
            {preview}
          </View>
          <AppText variant="subtitle" className="text-center">
            {title}
          </AppText>
          <AppText variant="metadata" color="secondary" className="text-center">
            {detail}
          </AppText>
        </View>
      ))}
    </View>
  );
}
