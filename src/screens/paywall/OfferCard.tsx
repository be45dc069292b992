import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Offer } from '@/lib/entitlement/product';

type OfferCardProps = {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
};

export function OfferCard({
  offer,
  isSelected,
  isDisabled,
  onSelect,
}: OfferCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { label, displayPrice, period, savingPercent } = offer;
  const saving = savingPercent > 0 && `Save ${savingPercent}%`;

  function handlePress(): void {
    void selectionAsync();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[label, `${displayPrice} a ${period}`, saving].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={handlePress}
      className={`${isLargeText ? '' : 'flex-1'} rounded-2xl border-2 px-3 py-2.5 ${isSelected ? 'border-accent bg-accent-soft' : 'border-surface bg-surface'}`}
    >
      <View className="flex-row items-center justify-between">
        <AppText variant="subtitle">{label}</AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={20}
          color={isSelected ? 'accent' : 'band-low'}
        />
      </View>
      <AppText variant="score">{displayPrice}</AppText>
      <AppText variant="chip" color="secondary">
        a {period}
        {saving && (
          <AppText variant="chip" color="accent">
            {` · ${saving}`}
          </AppText>
        )}
      </AppText>
    </Touchable>
  );
}
