import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { originAtom } from '@/atoms/locationAtoms';
import { LinkButton } from '@/components/buttons/LinkButton';

import { HomePointSheet } from './HomePointSheet';

/** Shown while distances are unknown for lack of a home point and a GPS fix. */
export function SetLocationLink(): ReactElement {
  const origin = useAtomValue(originAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {!origin && (
        <LinkButton
          label="Set location"
          icon="crosshairs-gps"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <HomePointSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
