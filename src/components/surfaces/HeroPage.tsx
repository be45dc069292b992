import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { GUTTER } from '@/lib/theme/layout';

const SCROLL_THRESHOLD = 8;

type HeroPageProps = {
  /** Fills the hero, behind the status bar too. It must be dark at the top. */
  background: ReactNode;
  hero: ReactNode;
  /** Stays in view, except with large text, where it would leave no room for `children`. */
  footer: ReactNode;
  children: ReactNode;
};

/** A screen that opens with a full-width picture, which takes the height that is left over. */
export function HeroPage({ background, hero, footer, children }: HeroPageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const [isScrolled, setIsScrolled] = useState(false);

  const paddedFooter = (
    <View className="px-4 pt-2" style={{ paddingBottom: Math.max(bottom, GUTTER) }}>
      {footer}
    </View>
  );

  return (
    <View className="flex-1 bg-page">
      {isFocused && !isScrolled && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        contentContainerClassName="grow"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SCROLL_THRESHOLD)
        }
      >
        <View className="grow overflow-hidden rounded-b-[32px]" style={{ paddingTop: top }}>
          <View className="absolute inset-0">{background}</View>
          {hero}
        </View>
        {children}
        {isLargeText && paddedFooter}
      </ScrollView>
      {!isLargeText && paddedFooter}
      {isScrolled && <View className="absolute inset-x-0 top-0 bg-page" style={{ height: top }} />}
    </View>
  );
}
