import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { NativeTimePicker } from '@/components/forms/NativeTimePicker';

import { buildProEntitlement } from '../fakes/buildAlertInputs';
import { TEST_NOW_MS } from '../fakes/createTestServices';
import { createFakeScheduler } from '../fakes/fakeScheduler';
import { createCachedRuntime, renderApp } from '../setup/renderApp';

// The package's Android entry needs its native modules at import.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

async function openSettings({ scenario = '', isPro = false } = {}) {
  const scheduler = createFakeScheduler(new URLSearchParams(scenario));
  const runtime = await createCachedRuntime({ scheduler, TimePicker: NativeTimePicker });
  if (isPro) runtime.storage.entitlement.write(buildProEntitlement());
  await renderApp(runtime);
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  return { scheduler, ...runtime.storage };
}

async function pickBriefTime(time: Date) {
  const nativeEvent = { timestamp: time.getTime(), utcOffset: -300 };
  await userEvent.press(screen.getByRole('button', { name: 'Morning brief time, 7:00 AM' }));
  if (Platform.OS === 'android') {
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    await act(() => options.onValueChange!({ nativeEvent }, time));
  } else {
    await fireEvent(screen.getByLabelText('Set Morning brief time'), 'change', { nativeEvent });
  }
}

test('the native picker moves the brief to the chosen New York time', async () => {
  const { scheduler } = await openSettings();
  await pickBriefTime(new Date('2027-01-15T08:30-05:00'));

  expect(screen.getByRole('button', { name: 'Morning brief time, 8:30 AM' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(scheduler.listAlerts()[0]?.fireAtMs).toBe(Date.parse('2027-06-13T08:30-04:00')),
  );
});

test('granting the permission in the system settings restores the switches', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener);
  addEventListener.mockClear();
  const { scheduler } = await openSettings({ scenario: 'notifications=denied' });
  await userEvent.press(
    await screen.findByRole('button', { name: 'Morning brief, Enable in system settings' }),
  );
  expect(scheduler.openedSettings).toEqual(['permission']);

  scheduler.setPermission('granted');
  await act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByRole('button', { name: /^Morning brief time/ })).toBeOnTheScreen();
  await waitFor(() => expect(scheduler.listAlerts()).toHaveLength(6));
});

test('a drag of the radius slider is saved when it ends', async () => {
  const { settings } = await openSettings({ isPro: true });
  const slider = screen.getByLabelText('Alert radius');
  await fireEvent(slider, 'slidingStart', 5);
  await fireEvent(slider, 'valueChange', 12);
  expect(screen.getByText('12 km')).toBeOnTheScreen();
  expect(settings.read().alertRadiusKm).toBe(5);

  await fireEvent(slider, 'slidingComplete', 12);
  expect(settings.read().alertRadiusKm).toBe(12);
});

test('a step of the radius slider without a drag is saved at once', async () => {
  const { settings } = await openSettings({ isPro: true });
  await fireEvent(screen.getByLabelText('Alert radius'), 'valueChange', 6);

  expect(settings.read().alertRadiusKm).toBe(6);
});

test('a lapse locks the Pro rows and keeps their values', async () => {
  const { settings, entitlement } = await openSettings({ isPro: true });
  await userEvent.press(screen.getByRole('radio', { name: '30 min before' }));
  await act(() => entitlement.write(buildProEntitlement(TEST_NOW_MS)));

  expect(screen.getByText('Your Pro plan has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '30 min before' })).toBeNull();
  expect(settings.read()).toMatchObject({ isHighAlertOn: true, alertLeadMinutes: 30 });
});
