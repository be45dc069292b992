import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ToastHost } from '@/components/feedback/ToastHost';
import { useAppFonts } from '@/hooks/useAppFonts';
import { AppNavigation } from '@/navigation/AppNavigation';
import { AppLifecycle } from '@/providers/AppLifecycle';
import { ServicesProvider } from '@/providers/ServicesProvider';
import type { Services } from '@/services/services';

export function App({ services }: { services: Services }): ReactElement | null {
  const hasFonts = useAppFonts();

  // The splash screen stays up until something is rendered.
  if (!hasFonts) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ErrorBoundary>
          <ServicesProvider services={services}>
            <AppLifecycle />
            <AppNavigation />
            <ToastHost />
          </ServicesProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
