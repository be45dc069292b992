import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { PermissionStatus } from '@/lib/permissionStatus';
import { MINUTE_MS } from '@/lib/time/duration';

import type { DeviceLocation, PositionFix } from './deviceLocation';

export const POSITION_TIMEOUT_MS = 10_000;

/** Distances show tenths of a kilometre, so a fix this recent and accurate needs no new one. */
const RECENT_FIX_OPTIONS = { maxAge: MINUTE_MS, requiredAccuracy: 100 };

/** Half the smallest alert radius. */
const MAX_PRECISE_ERROR_M = 500;

function toPositionFix({ coords }: LocationObject): PositionFix {
  const isApproximate = (coords.accuracy ?? 0) > MAX_PRECISE_ERROR_M;
  return { lat: coords.latitude, lon: coords.longitude, isApproximate };
}

/** Android reports a first refusal as denied, though it allows another prompt. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: LocationPermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestFix(): Promise<LocationObject> {
  return (
    (await getLastKnownPositionAsync(RECENT_FIX_OPTIONS)) ??
    // The position is also read at launch, where Android's settings dialog must not appear.
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
  );
}

export const expoLocation: DeviceLocation = {
  getPermission: async () => toPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestForegroundPermissionsAsync()),
  getPosition: () =>
    new Promise((resolve, reject) => {
      // expo-location has no timeout option, and a request can hang indoors.
      const timeoutId = setTimeout(
        () => reject(new Error(`No position fix within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      requestFix()
        .then((fix) => resolve(toPositionFix(fix)), reject)
        .finally(() => clearTimeout(timeoutId));
    }),
  openSettings: () => Linking.openSettings(),
};
