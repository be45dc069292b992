import { NativeTimePicker } from '@/components/forms/NativeTimePicker';
import { createGoogleMaps } from '@/components/map/googleMaps';
import type { AppConfig } from '@/services/appConfig';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { deviceCalendar } from '@/services/calendar/deviceCalendar';
import { deviceClock } from '@/services/clock/deviceClock';
import { createNetInfoConnectivity } from '@/services/connectivity/netInfoConnectivity';
import { createApiEntitlementClient } from '@/services/entitlement/apiEntitlementClient';
import { createApiGeocoder } from '@/services/geocoder/apiGeocoder';
import { readGoogleMapsConfig } from '@/services/googleMapsConfig';
import { createGoogleStreetImagery } from '@/services/imagery/googleStreetImagery';
import { openEncryptedStore } from '@/services/keyValueStore/encryptedStore';
import { expoLocation } from '@/services/location/expoLocation';
import { createSocrataPermitFetcher } from '@/services/permits/socrataPermitFetcher';
import { createNotifeeScheduler } from '@/services/scheduler/notifeeScheduler';
import type { Services } from '@/services/services';
import { deviceSharing } from '@/services/sharing/deviceSharing';

/** The real adapters, for a phone. */
export function createDeviceServices(config: AppConfig): Services {
  const googleMapsConfig = readGoogleMapsConfig();
  return {
    billing: unavailableBilling,
    calendar: deviceCalendar,
    clock: deviceClock,
    connectivity: createNetInfoConnectivity(),
    entitlementClient: createApiEntitlementClient(config.apiUrl),
    geocoder: createApiGeocoder(config.apiUrl),
    keyValueStore: openEncryptedStore(),
    location: expoLocation,
    maps: createGoogleMaps(googleMapsConfig),
    permitFetcher: createSocrataPermitFetcher({
      baseUrl: config.openDataUrl,
      appToken: config.openDataAppToken,
    }),
    scheduler: createNotifeeScheduler(),
    sharing: deviceSharing,
    streetImagery: createGoogleStreetImagery(googleMapsConfig),
    TimePicker: NativeTimePicker,
  };
}
