import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export function EmptyPlan(): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View className={isLargeText ? '' : 'pb-6 pt-16'}>
      <EmptyState
        icon="star-outline"
        title="Star an assignment to plan your day."
        message="Your plan keeps your notes, works offline and tells you when shoots overlap or change."
        action={{
          label: 'Browse assignments',
          onPress: () => navigation.navigate('Tabs', { screen: 'Today' }),
        }}
      />
    </View>
  );
}
