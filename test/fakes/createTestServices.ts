import type { Services } from '@/services/services';
import { createObservable } from '@/utils/observable';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createFixturePermitFetcher } from '../../dev/fixturePermitFetcher';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeEntitlementClient } from './fakeEntitlementClient';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeLocation } from './fakeLocation';
import { fakeMaps } from './fakeMaps';
import { createFakeScheduler } from './fakeScheduler';
import { createFakeSharing } from './fakeSharing';
import { createFakeStreetImagery } from './fakeStreetImagery';
import { createMemoryStore } from './memoryStore';

export const TEST_NOW_MS = Date.parse('2027-06-13T07:02-04:00');

/** Fakes of every service, with the clock at `TEST_NOW_MS` and the fixture's week. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const scenario = new URLSearchParams();
  const clock = overrides.clock ?? { getNowMs: () => TEST_NOW_MS, is24Hour: () => false };
  return {
    billing: createFakeBilling(scenario, clock),
    calendar: createFakeCalendar(scenario),
    clock,
    connectivity: createObservable(() => true),
    entitlementClient: createFakeEntitlementClient(),
    geocoder: createFakeGeocoder(),
    keyValueStore: createMemoryStore(),
    location: createFakeLocation(scenario),
    maps: fakeMaps,
    permitFetcher: createFixturePermitFetcher(clock),
    scheduler: createFakeScheduler(scenario),
    sharing: createFakeSharing(scenario),
    streetImagery: createFakeStreetImagery(scenario),
    TimePicker: () => null,
    ...overrides,
  };
}
