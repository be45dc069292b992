import './overflow.css';

import { createMMKV } from 'react-native-mmkv';
import { enableScreens } from 'react-native-screens';
import { InteractionManager } from 'react-native-web';

import { deviceClock } from '@/services/clock/deviceClock';
import { createApiEntitlementClient } from '@/services/entitlement/apiEntitlementClient';
import { createApiGeocoder } from '@/services/geocoder/apiGeocoder';
import { createSocrataPermitFetcher } from '@/services/permits/socrataPermitFetcher';
import type { Services } from '@/services/services';

import { createFakeCalendar } from '../../test/fakes/fakeCalendar';
import { createFakeLocation } from '../../test/fakes/fakeLocation';
import { createFakeScheduler } from '../../test/fakes/fakeScheduler';
import { createFakeSharing } from '../../test/fakes/fakeSharing';
import { createFakeStreetImagery } from '../../test/fakes/fakeStreetImagery';
import { createMemoryStore } from '../../test/fakes/memoryStore';
import { createFakeBilling } from '../fakeBilling';
import { createFixturePermitFetcher } from '../fixturePermitFetcher';
import { applyScenario, createScenarioClock, getDevApiUrl } from '../scenario';
import { createBrowserConnectivity } from './browserConnectivity';
import { BrowserTimePicker } from './BrowserTimePicker';
import { emulateFontScale } from './emulateFontScale';
import { polyfillTextInput } from './polyfillTextInput';
import { createSvgMaps } from './svgMaps';

/** Stand-ins for everything native, in the scenario of the page's query string. */
export function createDevServices(): Services {
  // As on a phone, this takes inactive screens out of the layout and the focus order.
  enableScreens();
  // As on a phone, a list then renders its batches from a timer. Without a deadline it waits for an
  // idle callback, which Chromium can withhold after a scroll.
  InteractionManager.setDeadline(1);

  polyfillTextInput();
  const scenario = new URLSearchParams(location.search);
  const apiUrl = scenario.get('api') ?? getDevApiUrl(location.hostname);
  const portalUrl = scenario.get('portal') ?? process.env.EXPO_PUBLIC_OPEN_DATA_URL;
  const clock = createScenarioClock(scenario, deviceClock);
  if (scenario.has('fontScale')) emulateFontScale(Number(scenario.get('fontScale')));

  const services = applyScenario(scenario, {
    billing: createFakeBilling(scenario, clock),
    calendar: createFakeCalendar(scenario),
    clock,
    connectivity: createBrowserConnectivity(),
    entitlementClient: createApiEntitlementClient(apiUrl),
    geocoder: createApiGeocoder(apiUrl),
    // A browser gives MMKV 5 MB, which is too little for the largest benchmark week.
    keyValueStore: scenario.has('memoryStore') ? createMemoryStore() : createMMKV(),
    location: createFakeLocation(scenario),
    maps: createSvgMaps(scenario),
    permitFetcher: portalUrl
      ? createSocrataPermitFetcher({ baseUrl: portalUrl, appToken: undefined })
      : createFixturePermitFetcher(clock),
    scheduler: createFakeScheduler(scenario),
    sharing: createFakeSharing(scenario),
    streetImagery: createFakeStreetImagery(scenario),
    TimePicker: BrowserTimePicker,
  });
  // End-to-end tests read what the stand-ins recorded from `window.services`.
  Object.assign(window, { services });
  return services;
}
