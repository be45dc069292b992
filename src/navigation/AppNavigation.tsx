import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SheetHost } from '@/components/sheets/SheetHost';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { RootStackParamList } from '@/lib/routes';

import { RootNavigator } from './RootNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';

export function AppNavigation(): ReactElement {
  const colors = useThemeColors();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useNotificationNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </NavigationContainer>
  );
}
