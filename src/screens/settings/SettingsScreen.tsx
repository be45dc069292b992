import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { isProAtom } from '@/atoms/entitlementAtoms';
import { settingsAtom } from '@/atoms/settingsAtoms';
import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { TitleHeader } from '@/components/headers/TitleHeader';
import { Icon } from '@/components/icons/Icon';
import { HomePointSheet } from '@/components/location/HomePointSheet';
import { Page } from '@/components/surfaces/Page';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { GUTTER } from '@/lib/theme/layout';

import { LockedProSection } from './LockedProSection';
import { NotificationSection } from './NotificationSection';
import { ProSection } from './ProSection';
import { SubscriptionSection } from './SubscriptionSection';
import { useNotificationAccess } from './useNotificationAccess';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { homePoint } = useAtomValue(settingsAtom);
  const isPro = useAtomValue(isProAtom);
  const access = useNotificationAccess();
  const tabBarInset = useTabBarInset();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isHomeSheetOpen, setIsHomeSheetOpen] = useState(false);

  useScrollToTop(scrollRef);

  function handleSetHomePoint(): void {
    setIsHomeSheetOpen(true);
  }

  const chevron = <Icon name="chevron-right" size={20} color="secondary" />;

  return (
    <Page header={<TitleHeader title="Settings" subtitle="No account. No tracking." />}>
      <ScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom: tabBarInset + GUTTER }}>
        <View className="gap-4 px-4 pt-4">
          <NotificationSection access={access} />
          <FormGroup title="Distance from">
            <FormRow
              label="Home point"
              icon="home-outline"
              value={homePoint?.label ?? 'Not set'}
              onPress={handleSetHomePoint}
            >
              {chevron}
            </FormRow>
          </FormGroup>
          {isPro ? (
            <ProSection access={access} onSetHomePoint={handleSetHomePoint} />
          ) : (
            <LockedProSection />
          )}
          <SubscriptionSection />
          <FormGroup>
            <FormRow
              label="About Sidelight"
              icon="information-outline"
              onPress={() => navigation.navigate('About')}
            >
              {chevron}
            </FormRow>
          </FormGroup>
        </View>
      </ScrollView>
      {isHomeSheetOpen && <HomePointSheet onClose={() => setIsHomeSheetOpen(false)} />}
    </Page>
  );
}
