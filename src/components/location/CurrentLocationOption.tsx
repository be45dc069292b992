import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { requestPositionAtom } from '@/atoms/locationAtoms';
import { Notice } from '@/components/feedback/Notice';
import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { useRuntime } from '@/hooks/useRuntime';
import { useSingleAction } from '@/hooks/useSingleAction';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { HomePoint } from '@/lib/settings/settings';

import { type HomePointFailure, POSITION_FAILURE_TEXT } from './positionFailureText';

type CurrentLocationOptionProps = { onSelect: (homePoint: HomePoint) => void };

export function CurrentLocationOption({ onSelect }: CurrentLocationOptionProps): ReactElement {
  const colors = useThemeColors();
  const { location } = useRuntime().services;
  const requestPosition = useSetAtom(requestPositionAtom);
  const [failure, setFailure] = useState<HomePointFailure | null>(null);

  const { run: handleLocate, isRunning: isLocating } = useSingleAction(async () => {
    setFailure(null);
    const outcome = await requestPosition();
    if (typeof outcome === 'string') setFailure(outcome);
    else if (outcome.isApproximate) setFailure('approximate');
    else onSelect({ lat: outcome.lat, lon: outcome.lon, source: 'gps', label: 'Saved location' });
  });

  function handleOpenSettings(): void {
    setFailure(null);
    void location.openSettings();
  }

  return (
    <>
      <FormGroup>
        <FormRow
          label={isLocating ? 'Finding you…' : 'Use current location'}
          labelColor={isLocating ? 'secondary' : 'accent'}
          icon="crosshairs-gps"
          iconColor={isLocating ? 'secondary' : 'accent'}
          onPress={handleLocate}
        >
          {isLocating && <ActivityIndicator aria-hidden color={colors.secondary} />}
        </FormRow>
      </FormGroup>
      {failure && (
        <Notice
          icon={failure === 'denied' ? 'crosshairs-off' : 'crosshairs-question'}
          {...POSITION_FAILURE_TEXT[failure]}
          action={
            failure === 'noFix' ? undefined : { label: 'Settings', onPress: handleOpenSettings }
          }
        />
      )}
    </>
  );
}
