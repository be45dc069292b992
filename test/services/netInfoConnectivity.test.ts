import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from '@/services/connectivity/netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s reads as online: %s', (isConnected, expected) => {
  const connectivity = createNetInfoConnectivity();
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState);

  expect(connectivity.read()).toBe(expected);
});
