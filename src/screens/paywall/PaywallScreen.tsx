import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';
import { NotificationPreview } from '@/components/previews/NotificationPreview';
import { HeroPage } from '@/components/surfaces/HeroPage';
import { AppText } from '@/components/text/AppText';
import { useHeaderInset } from '@/hooks/useHeaderInset';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';

import { BenefitTiles } from './BenefitTiles';
import { PaywallFooter } from './PaywallFooter';
import { useCloseWhenPro } from './useCloseWhenPro';

const MIN_PICTURE_HEIGHT = 184;

export function PaywallScreen(): ReactElement {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const { top } = useSafeAreaInsets();
  const headerInset = useHeaderInset();

  useCloseWhenPro();

  return (
    <View className="flex-1">
      <HeroPage
        background={
          // A shorter hero crops the picture, so that the stage stays below the title.
          <View className="flex-1" style={{ minHeight: top + MIN_PICTURE_HEIGHT }}>
            <CategoryIllustration category="concert" />
          </View>
        }
        hero={
          <View
            className="gap-3 px-4 pb-4 pt-2.5"
            style={isLargeText && { minHeight: MIN_PICTURE_HEIGHT }}
          >
            <View className="min-h-11 justify-center px-12">
              <AppText
                role="heading"
                variant="headline"
                color="on-sky"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                className="text-center"
              >
                Sidelight Pro
              </AppText>
            </View>
            {!isShortScreen && !isLargeText && (
              <NotificationPreview
                title="Top tier: Music Festival"
                body="Score 88 · 2.4 km from home"
              />
            )}
          </View>
        }
        footer={<PaywallFooter />}
      >
        <View className={`px-4 ${isShortScreen ? 'gap-2 pt-3' : 'gap-4 pb-3 pt-5'}`}>
          <AppText
            role="heading"
            variant={isShortScreen ? 'headline' : 'score'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="text-center"
          >
            Never miss a top-tier shoot
          </AppText>
          <BenefitTiles />
        </View>
      </HeroPage>
      <View className="absolute left-4" style={{ top: headerInset }}>
        <RoundButton icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
      </View>
    </View>
  );
}
