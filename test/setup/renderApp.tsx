import { render } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { getRuntime, type Runtime } from '@/tasks/runtime';

import { createTestServices } from '../fakes/createTestServices';

/** A runtime on fake services, past onboarding and with the permits cached. */
export async function createCachedRuntime(overrides: Partial<Services> = {}): Promise<Runtime> {
  const runtime = getRuntime(createTestServices(overrides));
  const { settings } = runtime.storage;
  settings.write({ ...settings.read(), hasCompletedOnboarding: true });
  await runtime.tasks.refreshPermits();
  return runtime;
}

/** Renders the whole app through the native code paths of the test's platform. */
export async function renderApp({ services }: Runtime): Promise<void> {
  await render(<App services={services} />);
}
