import Constants from 'expo-constants';

import { createDeviceServices } from '@/deviceServices';
import { readAppConfig } from '@/services/appConfig';
import type { Services } from '@/services/services';
import { registerBackgroundRefresh } from '@/tasks/backgroundRefresh';

import { createFakeBilling } from './fakeBilling';
import { createFixturePermitFetcher } from './fixturePermitFetcher';
import { applyScenario, createScenarioClock, getDevApiUrl } from './scenario';

/** The real adapters, with fake billing and, unless a portal is configured, the permit fixture. */
export function createDevServices(): Services {
  const scenario = new URLSearchParams(process.env.EXPO_PUBLIC_SCENARIO ?? '');
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const deviceServices = createDeviceServices(readAppConfig(getDevApiUrl(bundlerHost)));
  const clock = createScenarioClock(scenario, deviceServices.clock);

  const services = applyScenario(scenario, {
    ...deviceServices,
    clock,
    billing: createFakeBilling(scenario, clock),
    permitFetcher: process.env.EXPO_PUBLIC_OPEN_DATA_URL
      ? deviceServices.permitFetcher
      : createFixturePermitFetcher(clock),
  });
  registerBackgroundRefresh(services);
  return services;
}
