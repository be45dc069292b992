import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from '@/components/headers/StackHeader';

import { Page } from './Page';

type ReadingPageProps = { title: string; children: ReactNode };

/** A scrolling page of `TextSection`s above the tabs. */
export function ReadingPage({ title, children }: ReadingPageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <Page header={<StackHeader title={title} />}>
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <View className="gap-7 p-4">{children}</View>
      </ScrollView>
    </Page>
  );
}
