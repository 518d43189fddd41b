import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkStatus } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

it('disables the reachability probe before any listener exists', () => {
  createNetworkStatus();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(
    false,
  );
});

it.each([
  [false, true],
  [true, false],
  [null, false],
])('converts isConnected=%s to isOffline=%s', (isConnected, isOffline) => {
  const listener = jest.fn();
  createNetworkStatus().onChange(listener);

  netInfo.addEventListener.mock.lastCall?.[0]({
    isConnected,
    isInternetReachable: false,
  } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(isOffline);
});
