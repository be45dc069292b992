import type { Observable } from '@/utils/observable';

/** Whether the device has a network connection. */
export type Connectivity = Observable<boolean>;
