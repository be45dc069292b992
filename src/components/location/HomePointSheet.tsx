import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { selectionAsync } from 'expo-haptics';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { Keyboard } from 'react-native';

import { settingsAtom, updateSettingsAtom } from '@/atoms/settingsAtoms';
import { toastAtom } from '@/atoms/toastAtoms';
import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import type { HomePoint } from '@/lib/settings/settings';

import { AddressOption } from './AddressOption';
import { CurrentLocationOption } from './CurrentLocationOption';

/** A choice is saved at once and closes the sheet. */
export function HomePointSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { dismiss } = useBottomSheetModal();
  const { homePoint } = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const showToast = useSetAtom(toastAtom);
  // A GPS fix can arrive seconds after the user has chosen an address or closed the sheet.
  const isClosedRef = useRef(false);

  function handleSelect(newHomePoint: HomePoint | null): void {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    void selectionAsync();
    updateSettings({ homePoint: newHomePoint });
    Keyboard.dismiss();
    dismiss();
  }

  function handleRemove(): void {
    handleSelect(null);
    showToast({
      message: 'Home point removed',
      action: { label: 'Undo', onPress: () => updateSettings({ homePoint }) },
    });
  }

  function handleClose(): void {
    isClosedRef.current = true;
    onClose();
  }

  return (
    <Sheet title="Home point" onClose={handleClose}>
      <AppText variant="callout" color="secondary">
        Distances and alerts are measured from here. Without one, distances follow your position.
      </AppText>
      {homePoint && (
        <FormGroup>
          <FormRow label={homePoint.label} icon="home" />
          <FormRow
            label="Remove home point"
            labelColor="danger"
            icon="close-circle-outline"
            iconColor="danger"
            onPress={handleRemove}
          />
        </FormGroup>
      )}
      <CurrentLocationOption onSelect={handleSelect} />
      <AddressOption onSelect={handleSelect} />
    </Sheet>
  );
}
