import type { Connectivity } from '@/services/connectivity/connectivity';
import { createObservable } from '@/utils/observable';

export function createBrowserConnectivity(): Connectivity {
  const isOnline = createObservable(() => navigator.onLine);
  window.addEventListener('online', () => isOnline.write(true));
  window.addEventListener('offline', () => isOnline.write(false));
  return isOnline;
}
