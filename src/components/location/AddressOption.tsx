import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { FormGroup } from '@/components/forms/FormGroup';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { HomePoint } from '@/lib/settings/settings';
import { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE } from '@/lib/theme/layout';
import { TEXT_STYLES } from '@/lib/theme/typography';

import { AddressResults } from './AddressResults';
import { useAddressSearch } from './useAddressSearch';

const ADDRESS_MAX_LENGTH = 200;

type AddressOptionProps = { onSelect: (homePoint: HomePoint) => void };

export function AddressOption({ onSelect }: AddressOptionProps): ReactElement {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const { text, state, handleChangeText, handleSearch } = useAddressSearch();

  const isBlank = text.trim() === '';

  return (
    <>
      <FormGroup title="Or an address">
        <View className="flex-row items-center gap-3 pl-4">
          <Icon name="magnify" size={20} color="secondary" />
          <BottomSheetTextInput
            accessibilityLabel="Address"
            placeholder={isLargeText ? 'Address' : 'Address or corner'}
            placeholderTextColor={colors.secondary}
            autoCapitalize="words"
            autoComplete="street-address"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={ADDRESS_MAX_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={text}
            onChangeText={handleChangeText}
            onSubmitEditing={handleSearch}
            style={{
              flex: 1,
              minWidth: 0,
              minHeight: 51,
              fontSize: TEXT_STYLES.body.fontSize,
              color: colors.label,
              outlineStyle: 'solid',
              outlineWidth: 0,
            }}
          />
          <Touchable
            accessibilityLabel="Search address"
            disabled={isBlank}
            onPress={handleSearch}
            className="justify-center pr-4"
          >
            <AppText
              variant="subtitle"
              color={isBlank ? 'secondary' : 'accent'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              Search
            </AppText>
          </Touchable>
        </View>
      </FormGroup>
      <AddressResults
        state={state}
        onRetry={handleSearch}
        onSelect={(candidate) => onSelect({ ...candidate, source: 'address' })}
      />
      <AppText variant="metadata" color="secondary" className="-mt-2">
        Searching sends the address to Sidelight’s server, which doesn’t keep it. Your position
        never leaves this phone.
      </AppText>
    </>
  );
}
