import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { deviceConnectivitySource } from '@/native/deviceConnectivitySource';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the initial state %j is reported as online: %s', async (state, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue(state);

  const isOnline = await new Promise((resolve) =>
    deviceConnectivitySource.watchConnection(resolve),
  );

  expect(isOnline).toBe(expectedIsOnline);
});

test('a late initial state does not replace a newer event', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const listener = jest.fn();
  deviceConnectivitySource.watchConnection(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[false]]);
});
