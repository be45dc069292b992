import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { TitleHeader } from '@/components/headers/TitleHeader';
import { Page } from '@/components/surfaces/Page';
import { useTabBarInset } from '@/hooks/useTabBarInset';

/** Stands in for the map in a build without a Maps key. */
export function MapUnavailable(): ReactElement {
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();

  return (
    <Page header={<TitleHeader title="Map" subtitle="All five boroughs" />}>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingBottom: tabBarInset,
        }}
      >
        <EmptyState
          icon="map-marker-off-outline"
          title="This version has no map"
          message="Every assignment still shows its distance and opens in your phone’s maps app."
          action={{
            label: 'See the list',
            onPress: () => navigation.navigate('Tabs', { screen: 'Today' }),
          }}
        />
      </ScrollView>
    </Page>
  );
}
