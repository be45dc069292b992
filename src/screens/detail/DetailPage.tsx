import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { BarHeader } from '@/components/headers/BarHeader';
import { HeaderFade } from '@/components/surfaces/HeaderFade';
import { useHeaderInset } from '@/hooks/useHeaderInset';
import { SKY_COLORS } from '@/lib/theme/colors';
import { MIN_TOUCH_TARGET, TRANSITION_MS } from '@/lib/theme/layout';
import { IMAGE_SIZE } from '@/services/imagery/streetImagery';

/** Dark enough for a white status bar over a white map. */
const SCRIM_COLORS = ['#00000094', '#00000085', '#00000047', '#00000014', '#00000000'] as const;
const SCRIM_OVERHANG = 72;
const TOP_EDGE = { position: 'absolute', top: 0, left: 0, right: 0 } as const;

type DetailPageProps = { title: string; hero: ReactNode; children: ReactNode };

/** A page under a full-bleed image. A title bar replaces the image once it has scrolled away. */
export function DetailPage({ title, hero, children }: DetailPageProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const headerInset = useHeaderInset();
  const { width } = useWindowDimensions();
  const [isPastHero, setIsPastHero] = useState(false);

  const heroHeight = (width * IMAGE_SIZE.height) / IMAGE_SIZE.width;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsPastHero(nativeEvent.contentOffset.y > heroHeight - headerInset - MIN_TOUCH_TARGET);
  }

  return (
    <View className="flex-1 bg-page">
      {isFocused && !isPastHero && <StatusBar animated style="light" />}
      <View className="absolute left-4 z-10" style={{ top: headerInset }}>
        <RoundButton icon="chevron-left" accessibilityLabel="Back" onPress={navigation.goBack} />
      </View>
      <ScrollView testID="detail-scroll" scrollEventThrottle={16} onScroll={handleScroll}>
        {/* Keeps the status bar on a dark ground while iOS overscrolls. */}
        <View
          className="absolute inset-x-0 -top-[600px] h-[600px]"
          style={{ backgroundColor: SKY_COLORS.night }}
        />
        <View style={{ height: heroHeight, backgroundColor: SKY_COLORS.horizon }}>{hero}</View>
        <View className="gap-6 px-4 pt-3.5" style={{ paddingBottom: bottom + 24 }}>
          {children}
        </View>
      </ScrollView>
      {isPastHero ? (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_MS)}
          exiting={FadeOut.duration(TRANSITION_MS)}
          style={TOP_EDGE}
        >
          <View className="bg-page pb-1" style={{ paddingTop: headerInset }}>
            <BarHeader title={title} leading={<View className="size-11" />} />
          </View>
          <HeaderFade />
        </Animated.View>
      ) : (
        <LinearGradient
          colors={SCRIM_COLORS}
          style={{ ...TOP_EDGE, height: top + SCRIM_OVERHANG, pointerEvents: 'none' }}
        />
      )}
    </View>
  );
}
