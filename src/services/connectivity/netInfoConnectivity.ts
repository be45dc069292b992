import NetInfo from '@react-native-community/netinfo';

import { createObservable } from '@/utils/observable';

import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // NetInfo's reachability check would poll a Google host; a failed refresh tells us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = createObservable(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnline.write(isConnected !== false));
  return isOnline;
}
