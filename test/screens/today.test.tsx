import { act, screen, userEvent } from '@testing-library/react-native';

import { getRuntime } from '@/tasks/runtime';

import { createCachedRuntime, renderApp } from '../setup/renderApp';

test('a launch shows the cached list without a request', async () => {
  const runtime = await createCachedRuntime();
  const fetchRows = jest.spyOn(runtime.services.permitFetcher, 'fetchRows');
  await renderApp(runtime);

  expect(await screen.findByRole('button', { name: /^Score 96,/ })).toBeOnTheScreen();
  expect(fetchRows).not.toHaveBeenCalled();
});

test('a failed pull to refresh keeps the list and shows the banner', async () => {
  const runtime = await createCachedRuntime();
  jest.spyOn(runtime.services.permitFetcher, 'fetchRows').mockRejectedValue(new Error('HTTP 503'));
  await renderApp(runtime);

  const list = await screen.findByTestId('day-list');
  await act(() => list.props.refreshControl.props.onRefresh());

  expect(screen.getByText('Last updated 07:02')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Score 96,/ })).toBeOnTheScreen();
});

test('the week strip switches the day', async () => {
  await renderApp(await createCachedRuntime());
  await userEvent.press(await screen.findByRole('tab', { name: /^Mon 14/ }));

  expect(await screen.findByText('June 14 · Tomorrow')).toBeOnTheScreen();
});

test('a corrupt cached day is downloaded again', async () => {
  const { services } = await createCachedRuntime();
  const store = services.keyValueStore;
  store.set(
    store.getAllKeys().find((key) => key.endsWith('2027-06-13:listed'))!,
    '{"rows":',
  );

  await renderApp(getRuntime({ ...services }));

  expect(await screen.findByRole('button', { name: /^Score 96,/ })).toBeOnTheScreen();
});
