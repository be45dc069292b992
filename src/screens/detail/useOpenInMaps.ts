import { useSetAtom } from 'jotai';
import { Linking, Platform } from 'react-native';

import { toastAtom } from '@/atoms/toastAtoms';
import { useGeocode } from '@/hooks/useGeocode';
import { useSingleAction } from '@/hooks/useSingleAction';
import { buildMapsUrls } from '@/lib/external/mapsUrls';
import { getGeocodedPoint } from '@/lib/geo/geocode';
import type { Assignment } from '@/lib/permits/assignment';

/** Opens the platform's maps app, or Google Maps in the browser when the phone has none. */
export function useOpenInMaps(assignment: Assignment): () => Promise<void> {
  const point = getGeocodedPoint(useGeocode(assignment));
  const setToast = useSetAtom(toastAtom);

  return useSingleAction(async () => {
    try {
      const { apple, android, web } = buildMapsUrls(assignment, point);
      const appUrl = Platform.select({ android, default: apple });
      await Linking.openURL(appUrl).catch(() => Linking.openURL(web));
    } catch {
      setToast({ message: 'Couldn’t open a maps app or a browser on this phone.' });
    }
  }).run;
}
