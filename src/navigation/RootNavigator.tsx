import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { hasCompletedOnboardingAtom } from '@/atoms/settingsAtoms';
import type { RootStackParamList } from '@/lib/routes';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { DetailScreen } from '@/screens/detail/DetailScreen';
import { KitItemScreen } from '@/screens/kitItem/KitItemScreen';
import { LegalScreen } from '@/screens/legal/LegalScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { ShareScreen } from '@/screens/share/ShareScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

/** The default back-swipe zone of iOS would cover the start of the time slider. */
const DETAIL_OPTIONS = { gestureResponseDistance: 20 };

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const hasCompletedOnboarding = useAtomValue(hasCompletedOnboardingAtom);

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Detail" component={DetailScreen} options={DETAIL_OPTIONS} />
          <Stack.Screen name="KitItem" component={KitItemScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Group screenOptions={TransitionPresets.ModalSlideFromBottomIOS}>
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
