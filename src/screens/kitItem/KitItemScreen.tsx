import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from '@/components/headers/StackHeader';
import { KitPhoto } from '@/components/kit/KitPhoto';
import { Page } from '@/components/surfaces/Page';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { KIT_ITEMS } from '@/lib/kit/kitItems';
import type { RootStackParamList } from '@/lib/routes';
import { COMPACT_MAX_FONT_SCALE, GUTTER } from '@/lib/theme/layout';

export function KitItemScreen({
  route,
}: StackScreenProps<RootStackParamList, 'KitItem'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { name, category, summary, reason, assignments, tip } = KIT_ITEMS[route.params.id];

  return (
    <Page header={<StackHeader title={category} />}>
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: bottom + GUTTER }}>
        <View className="gap-4 px-4 pt-3">
          <KitPhoto id={route.params.id} className="w-full rounded-3xl" />
          <View>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {name}
            </AppText>
            <AppText variant="subtitle" color="secondary">
              {summary}
            </AppText>
          </View>
          <AppText>{reason}</AppText>
          <View className="gap-1">
            <AppText role="heading" variant="heading">
              Bring it to
            </AppText>
            <AppText>{assignments}</AppText>
          </View>
          <View className="gap-1 rounded-2xl bg-surface p-4">
            <IconText icon="lightbulb-on-outline" variant="subtitle" color="accent">
              On the street
            </IconText>
            <AppText>{tip}</AppText>
          </View>
        </View>
      </ScrollView>
    </Page>
  );
}
