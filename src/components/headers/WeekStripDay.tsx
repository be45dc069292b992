import { selectionAsync } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { getImpactBand, type ImpactBand } from '@/lib/scoring/impactBand';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';
import { formatDate } from '@/lib/time/formatDate';
import type { IsoDate } from '@/lib/time/isoDate';

/** The mark's width repeats the band for people who cannot tell its colour. */
const MARK_WIDTHS: Record<ImpactBand, number> = { top: 24, high: 16, medium: 9, low: 4 };

type WeekStripDayProps = {
  date: IsoDate;
  topScore: number | null;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
};

export const WeekStripDay = memo(function WeekStripDay({
  date,
  topScore,
  isSelected,
  onSelect,
}: WeekStripDayProps): ReactElement {
  const band = topScore === null ? null : getImpactBand(topScore);
  // Starts with the visible text, as voice control needs.
  const spokenDate = formatDate(date, 'ccc d, cccc');

  function handlePress(): void {
    void selectionAsync();
    onSelect(date);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={band ? `${spokenDate}, top score ${topScore}` : spokenDate}
      onPress={handlePress}
      className={`flex-1 items-center rounded-[13px] pb-1.5 pt-1 ${isSelected ? 'bg-accent' : 'bg-transparent'}`}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'on-tint' : 'secondary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="uppercase tracking-[0.6px]"
      >
        {formatDate(date, 'ccc')}
      </AppText>
      <AppText
        variant="heading"
        color={isSelected ? 'on-tint' : 'label'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatDate(date, 'd')}
      </AppText>
      <View
        className={`mt-0.5 h-1 rounded-full ${isSelected ? 'bg-on-tint' : `bg-band-${band ?? 'low'}`}`}
        style={{ width: band ? MARK_WIDTHS[band] : 0 }}
      />
    </Touchable>
  );
});
