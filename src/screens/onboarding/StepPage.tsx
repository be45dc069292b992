import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/buttons/Button';
import { HeroPage } from '@/components/surfaces/HeroPage';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSingleAction } from '@/hooks/useSingleAction';
import { COMPACT_MAX_FONT_SCALE, TRANSITION_MS } from '@/lib/theme/layout';

import { ONBOARDING_STEPS, type OnboardingStep } from './onboardingSteps';
import { StepIndicator } from './StepIndicator';
import { useRequestPermission } from './useRequestPermission';

/** Every step has its buttons at the same position, so a double tap would also answer the next. */
const INPUT_DELAY_MS = 300;

type StepPageProps = { step: OnboardingStep; onFinish: () => void };

export function StepPage({ step, onFinish }: StepPageProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const requestPermission = useRequestPermission();
  const { title, message, actionLabel, permission, background, hero } = step;

  const [isInputEnabled, setIsInputEnabled] = useState(permission === undefined);

  useEffect(() => {
    const timer = setTimeout(() => setIsInputEnabled(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const action = useSingleAction(async () => {
    if (permission) await requestPermission(permission);
    onFinish();
  });

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={{ flex: 1 }}>
      <HeroPage
        background={background}
        hero={<View className="min-h-60">{hero}</View>}
        footer={
          <>
            <Button
              label={actionLabel}
              isBusy={action.isRunning}
              isDisabled={!isInputEnabled}
              onPress={action.run}
            />
            <View className="min-h-[51px] justify-center">
              {permission ? (
                <Button
                  label="Not now"
                  variant="plain"
                  isDisabled={!isInputEnabled || action.isRunning}
                  onPress={onFinish}
                />
              ) : (
                <AppText variant="subtitle" color="secondary" className="text-center">
                  No account. No tracking.
                </AppText>
              )}
            </View>
          </>
        }
      >
        <View className="gap-2 px-6 pb-3 pt-5">
          <StepIndicator
            stepIndex={ONBOARDING_STEPS.indexOf(step)}
            stepCount={ONBOARDING_STEPS.length}
          />
          <AppText
            role="heading"
            variant={isShortScreen && !isLargeText ? 'headline' : 'title'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="text-center"
          >
            {title}
          </AppText>
          <AppText color="secondary" className="text-center">
            {message}
          </AppText>
        </View>
      </HeroPage>
    </Animated.View>
  );
}
