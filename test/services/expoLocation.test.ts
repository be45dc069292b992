import * as Location from 'expo-location';

import { expoLocation, POSITION_TIMEOUT_MS } from '@/services/location/expoLocation';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { getForegroundPermissionsAsync, getLastKnownPositionAsync, getCurrentPositionAsync } =
  jest.mocked(Location);
const FIX = { coords: { latitude: 40.7, longitude: -74 } } as Location.LocationObject;

beforeEach(() => {
  jest.useFakeTimers();
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReset();
});

afterEach(() => jest.useRealTimers());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expected) => {
  getForegroundPermissionsAsync.mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await expoLocation.getPermission()).toBe(expected);
});

test('a recent fix is used without starting the GPS', async () => {
  getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await expoLocation.getPosition()).toMatchObject({ lat: 40.7, lon: -74 });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('without a recent fix, a new one is taken with no system dialog', async () => {
  getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await expoLocation.getPosition()).toMatchObject({ lat: 40.7, lon: -74 });
  expect(getCurrentPositionAsync.mock.calls[0]?.[0]?.mayShowUserSettingsDialog).toBe(false);
});

test.each([
  [65, false],
  [null, false],
  [2_000, true],
])('a fix with an accuracy of %p m has isApproximate %p', async (accuracy, isApproximate) => {
  getCurrentPositionAsync.mockResolvedValue({ ...FIX, coords: { ...FIX.coords, accuracy } });

  expect(await expoLocation.getPosition()).toMatchObject({ isApproximate });
});

test('a request that hangs rejects at the timeout', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = expoLocation.getPosition();
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  await expect(position).rejects.toThrow('No position fix');
});

test('disabled location services reject', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(expoLocation.getPosition()).rejects.toThrow('disabled');
});
