import { useAtom } from 'jotai';
import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { toastAtom } from '@/atoms/toastAtoms';
import { LinkButton } from '@/components/buttons/LinkButton';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { GUTTER } from '@/lib/theme/layout';

const TOAST_DURATION_MS = 7000;

export function ToastHost(): ReactElement | null {
  const tabBarInset = useTabBarInset();
  const isLargeText = useIsLargeText();
  const [latestToast, setToast] = useAtom(toastAtom);
  // The control that raised the toast responds first.
  const toast = useDeferredValue(latestToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={{
        position: 'absolute',
        left: GUTTER,
        right: GUTTER,
        bottom: tabBarInset + 8,
        borderRadius: 24,
        boxShadow: '0 4px 20px rgba(0, 0, 0, 0.22)',
      }}
    >
      <TranslucentSurface
        role="status"
        className={`rounded-3xl px-5 ${isLargeText ? 'items-start py-3' : 'flex-row items-center gap-4'}`}
      >
        <View className={isLargeText ? '' : 'flex-1 py-3.5'}>
          <AppText variant="subtitle">{toast.message}</AppText>
        </View>
        {toast.action && <LinkButton label={toast.action.label} onPress={handleActionPress} />}
      </TranslucentSurface>
    </Animated.View>
  );
}
