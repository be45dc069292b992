import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { RootStackParamList } from '@/lib/routes';
export function useNotificationNavigation(
  _navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
  _isReady: boolean,
): void {}
