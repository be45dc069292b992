import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { requestPositionAtom } from '@/atoms/locationAtoms';
import { toastAtom } from '@/atoms/toastAtoms';
import { RoundButton } from '@/components/buttons/RoundButton';
import { POSITION_FAILURE_TEXT } from '@/components/location/positionFailureText';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import { useRuntime } from '@/hooks/useRuntime';
import { useSingleAction } from '@/hooks/useSingleAction';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Coordinates } from '@/lib/geo/coordinates';

type LocateButtonProps = { onLocate: (position: Coordinates) => void };

export function LocateButton({ onLocate }: LocateButtonProps): ReactElement {
  const colors = useThemeColors();
  const { location } = useRuntime().services;
  const requestPosition = useSetAtom(requestPositionAtom);
  const showToast = useSetAtom(toastAtom);

  const { run: handleLocate, isRunning: isLocating } = useSingleAction(async () => {
    const outcome = await requestPosition();
    if (typeof outcome !== 'string') return onLocate(outcome);
    showToast({
      message: POSITION_FAILURE_TEXT[outcome].title,
      action:
        outcome === 'denied' ? { label: 'Settings', onPress: location.openSettings } : undefined,
    });
  });

  return isLocating ? (
    <TranslucentSurface className="size-11 items-center justify-center rounded-full">
      <ActivityIndicator aria-label="Finding you" color={colors.label} />
    </TranslucentSurface>
  ) : (
    <RoundButton
      icon="crosshairs-gps"
      accessibilityLabel="Show my location"
      onPress={handleLocate}
    />
  );
}
