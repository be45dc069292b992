import { screen } from '@testing-library/react-native';

import { getRuntime } from '@/tasks/runtime';

import { createTestServices } from '../fakes/createTestServices';
import { renderApp } from '../setup/renderApp';
import { pressButtons } from '../setup/userActions';

async function startOnboarding() {
  const runtime = getRuntime(createTestServices());
  const { location, scheduler } = runtime.services;
  const spies = {
    requestLocation: jest.spyOn(location, 'requestPermission'),
    getPosition: jest.spyOn(location, 'getPosition'),
    requestNotifications: jest.spyOn(scheduler, 'requestPermission'),
  };
  await renderApp(runtime);
  await pressButtons('Get started');
  return { ...spies, runtime };
}

test('skipping both permissions prompts for neither and opens Today', async () => {
  const { requestLocation, requestNotifications } = await startOnboarding();
  await pressButtons('Not now', 'Not now');

  expect(await screen.findByRole('button', { name: /^Score 96,/ })).toBeOnTheScreen();
  expect(requestLocation).not.toHaveBeenCalled();
  expect(requestNotifications).not.toHaveBeenCalled();
});

test('the next step does not wait for the GPS fix', async () => {
  const { getPosition } = await startOnboarding();
  getPosition.mockReturnValue(new Promise(() => {}));
  await pressButtons('Use my location');

  expect(await screen.findByLabelText('Step 3 of 3')).toBeOnTheScreen();
  expect(getPosition).toHaveBeenCalled();
});

test('a prompt that fails does not block the next step', async () => {
  const { requestLocation } = await startOnboarding();
  requestLocation.mockRejectedValue(new Error('No current activity'));
  await pressButtons('Use my location');

  expect(await screen.findByLabelText('Step 3 of 3')).toBeOnTheScreen();
});

test('allowing notifications schedules the morning briefs', async () => {
  const { runtime, requestNotifications } = await startOnboarding();
  await pressButtons('Not now', 'Turn on notifications');
  await screen.findByRole('button', { name: /^Score 96,/ });

  expect(requestNotifications).toHaveBeenCalledTimes(1);
  expect(await runtime.services.scheduler.pending()).not.toEqual([]);
});
