import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';

import { BarHeader } from './BarHeader';

type StackHeaderProps = { title: string; isModal?: boolean };

/** The header of a screen above the tabs: a close button for a modal, else a back button. */
export function StackHeader({ title, isModal = false }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View className="bg-page" style={{ paddingTop: top + 10 }}>
      <BarHeader
        title={title}
        leading={
          <RoundButton
            icon={isModal ? 'close' : 'chevron-left'}
            accessibilityLabel={isModal ? 'Close' : 'Back'}
            onPress={navigation.goBack}
          />
        }
      />
    </View>
  );
}
