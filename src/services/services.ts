import type { Billing } from './billing/billing';
import type { Calendar } from './calendar/calendar';
import type { Clock } from './clock/clock';
import type { Connectivity } from './connectivity/connectivity';
import type { EntitlementClient } from './entitlement/entitlementClient';
import type { Geocoder } from './geocoder/geocoder';
import type { StreetImagery } from './imagery/streetImagery';
import type { KeyValueStore } from './keyValueStore/keyValueStore';
import type { DeviceLocation } from './location/deviceLocation';
import type { Maps } from './maps/maps';
import type { PermitFetcher } from './permits/permitFetcher';
import type { Scheduler } from './scheduler/scheduler';
import type { Sharing } from './sharing/sharing';
import type { TimePicker } from './timePicker/timePicker';

/** Everything that touches the network, the clock or a native module. An entry point supplies it. */
export type Services = {
  billing: Billing;
  calendar: Calendar;
  clock: Clock;
  connectivity: Connectivity;
  entitlementClient: EntitlementClient;
  geocoder: Geocoder;
  keyValueStore: KeyValueStore;
  location: DeviceLocation;
  maps: Maps;
  permitFetcher: PermitFetcher;
  scheduler: Scheduler;
  sharing: Sharing;
  streetImagery: StreetImagery;
  TimePicker: TimePicker;
};
