import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { TitleHeader } from '@/components/headers/TitleHeader';
import { KitPhoto } from '@/components/kit/KitPhoto';
import { Page } from '@/components/surfaces/Page';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { KIT_ITEM_IDS, KIT_ITEMS } from '@/lib/kit/kitItems';
import { GUTTER } from '@/lib/theme/layout';

export function KitScreen(): ReactElement {
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const isLargeText = useIsLargeText();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useScrollToTop(scrollRef);

  return (
    <Page header={<TitleHeader title="Kit" subtitle="What earns its weight in New York" />}>
      <ScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom: tabBarInset + GUTTER }}>
        <View className="flex-row flex-wrap gap-y-4 px-2.5 pt-3">
          {KIT_ITEM_IDS.map((id) => (
            <Touchable
              key={id}
              accessibilityLabel={`${KIT_ITEMS[id].name}, ${KIT_ITEMS[id].category}`}
              onPress={() => navigation.navigate('KitItem', { id })}
              className={`px-1.5 ${isLargeText ? 'w-full' : 'w-1/2'}`}
            >
              <KitPhoto id={id} className="mb-2 w-full rounded-2xl" />
              <AppText variant="rowName">{KIT_ITEMS[id].name}</AppText>
              <AppText variant="metadata" color="secondary">
                {KIT_ITEMS[id].category}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </Page>
  );
}
