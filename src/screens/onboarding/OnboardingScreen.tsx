import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { updateSettingsAtom } from '@/atoms/settingsAtoms';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { ONBOARDING_STEPS } from './onboardingSteps';
import { StepPage } from './StepPage';

/** Mounted only after the first step, as Android's back button must leave the app from there. */
function HardwareBackListener({ onBack }: { onBack: () => void }): null {
  useHardwareBack(onBack);
  return null;
}

export function OnboardingScreen(): ReactElement {
  const updateSettings = useSetAtom(updateSettingsAtom);
  const [stepIndex, setStepIndex] = useState(0);
  const step = ONBOARDING_STEPS[stepIndex];

  function showStep(index: number): void {
    const nextStep = ONBOARDING_STEPS[index];
    if (!nextStep) return updateSettings({ hasCompletedOnboarding: true });
    setStepIndex(index);
    AccessibilityInfo.announceForAccessibility(nextStep.title);
  }

  return (
    <View className="flex-1 bg-page">
      {stepIndex > 0 && <HardwareBackListener onBack={() => showStep(stepIndex - 1)} />}
      {step && <StepPage key={stepIndex} step={step} onFinish={() => showStep(stepIndex + 1)} />}
    </View>
  );
}
