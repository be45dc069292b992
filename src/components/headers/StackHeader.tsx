import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useHeaderInset } from '@/hooks/useHeaderInset';

import { BarHeader } from './BarHeader';

type StackHeaderProps = { title: string; isModal?: boolean };

/** The header of a screen above the tabs: a close button for a modal, else a back button. */
export function StackHeader({ title, isModal = false }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const headerInset = useHeaderInset();

  return (
    <View className="bg-page" style={{ paddingTop: headerInset }}>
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
