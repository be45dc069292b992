import { useIsFocused, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { isProAtom } from '@/atoms/entitlementAtoms';
import { toastAtom } from '@/atoms/toastAtoms';
import { formatBillingMessage } from '@/lib/entitlement/billingOutcome';

/** Returns to the previous screen once Pro is on, also when a background retry turned it on. */
export function useCloseWhenPro(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useAtomValue(isProAtom);
  const setToast = useSetAtom(toastAtom);

  useEffect(() => {
    if (!isPro || !isFocused) return;
    void notificationAsync(NotificationFeedbackType.Success);
    setToast({ message: formatBillingMessage('activated') });
    navigation.goBack();
  }, [isPro, isFocused, navigation, setToast]);
}
