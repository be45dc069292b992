import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { StackHeader } from '@/components/headers/StackHeader';
import { useAssignment } from '@/hooks/useAssignment';
import type { RootStackParamList } from '@/lib/routes';

import { ShareComposer } from './ShareComposer';

export function ShareScreen({
  route,
  navigation,
}: StackScreenProps<RootStackParamList, 'Share'>): ReactElement {
  const assignment = useAssignment(route.params);

  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <StackHeader isModal title="Share card" />
        {assignment ? (
          <ShareComposer assignment={assignment} />
        ) : (
          <EmptyState
            icon="calendar-remove-outline"
            title="Nothing to share"
            message="This assignment is no longer listed."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
