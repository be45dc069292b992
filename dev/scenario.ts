import { PLANS } from '@/lib/entitlement/product';
import { DAY_MS } from '@/lib/time/duration';
import { getEpochMs } from '@/lib/time/newYorkTime';
import type { Clock } from '@/services/clock/clock';
import type { Services } from '@/services/services';
import { openAppStorage } from '@/storage/appStorage';
import { createObservable } from '@/utils/observable';

import { FAKE_POSITION } from '../test/fakes/fakeLocation';

// A scenario is a query string that selects a state to start in; docs/development.md lists them.

const DEV_SERVER_PORT = 8000;
const WALL_STREET_HOME = {
  ...FAKE_POSITION,
  source: 'address',
  label: 'Wall St',
} as const;

export function getDevApiUrl(host: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${host}:${DEV_SERVER_PORT}`;
}

/** `now=2027-06-13T07:02` starts the clock at that New York time. */
export function createScenarioClock(scenario: URLSearchParams, baseClock: Clock): Clock {
  const [date, hour, minute] = scenario.get('now')?.split(/[T:]/) ?? [];
  const offsetMs = date
    ? getEpochMs(date, Number(hour) * 60 + Number(minute)) - baseClock.getNowMs()
    : 0;
  return {
    getNowMs: () => baseClock.getNowMs() + offsetMs,
    is24Hour: () => scenario.has('hour24') || baseClock.is24Hour(),
  };
}

function seedStorage(scenario: URLSearchParams, { keyValueStore, clock }: Services): void {
  const { settings, entitlement } = openAppStorage(keyValueStore);
  if (scenario.has('onboarded'))
    settings.write({ ...settings.read(), hasCompletedOnboarding: true });
  if (scenario.has('home')) settings.write({ ...settings.read(), homePoint: WALL_STREET_HOME });
  if (scenario.has('pro')) {
    entitlement.write({
      pro: true,
      productId: PLANS.monthly.productId,
      expiresAtMs: clock.getNowMs() + 30 * DAY_MS,
      checkedAtMs: clock.getNowMs(),
    });
  }
}

/** Applies the parameters that no single stand-in owns: seeded storage and network faults. */
export function applyScenario(scenario: URLSearchParams, services: Services): Services {
  seedStorage(scenario, services);
  if (scenario.has('loading')) {
    return { ...services, permitFetcher: { fetchRows: () => new Promise(() => {}) } };
  }
  if (scenario.has('offline')) {
    return {
      ...services,
      connectivity: createObservable(() => false),
      permitFetcher: { fetchRows: () => Promise.reject(new Error('The scenario is offline')) },
    };
  }
  return services;
}
