import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { entitlementAtom } from '@/atoms/entitlementAtoms';
import { Touchable } from '@/components/buttons/Touchable';
import { SkyGradient } from '@/components/surfaces/SkyGradient';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SKY_COLORS } from '@/lib/theme/colors';

const UPGRADE_TEXT = {
  title: 'Never miss a top-tier shoot',
  message: 'Alerts for every 85+ in your range.',
  action: 'Upgrade',
};
const RENEW_TEXT = {
  title: 'Your Pro plan has ended',
  message: 'Renew to get your alerts back.',
  action: 'Renew',
};

/** Shown to a user without Pro, who may have had it before. */
export function UpgradeBanner({ onPress }: { onPress: () => void }): ReactElement {
  const hasLapsed = Boolean(useAtomValue(entitlementAtom)?.expiresAtMs);
  const isLargeText = useIsLargeText();

  const { title, message, action } = hasLapsed ? RENEW_TEXT : UPGRADE_TEXT;

  return (
    <Touchable accessibilityLabel={`${title}. ${message} ${action}`} onPress={onPress}>
      <SkyGradient />
      <View
        className={`gap-3 px-4 py-3.5 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}
      >
        <View className="shrink grow">
          <AppText variant="heading" color="on-sky">
            {title}
          </AppText>
          <AppText variant="metadata" color="on-sky">
            {message}
          </AppText>
        </View>
        <View className="rounded-full bg-on-sky px-3.5 py-2">
          <AppText variant="subtitle" style={{ color: SKY_COLORS.horizon }}>
            {action}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}
