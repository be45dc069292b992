import type { ReactElement } from 'react';
import { View } from 'react-native';

type StepIndicatorProps = { stepIndex: number; stepCount: number };

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Step ${stepIndex + 1} of ${stepCount}`}
      className="flex-row justify-center gap-1.5 py-1"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 rounded-full ${index === stepIndex ? 'w-5 bg-accent' : 'w-1.5 bg-separator'}`}
        />
      ))}
    </View>
  );
}
