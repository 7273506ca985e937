import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { ConnectivitySource } from '@/services/connectivity/ConnectivitySource';

/** Android reports a captive portal as connected but not reachable. */
function isOnlineState({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export const deviceConnectivitySource: ConnectivitySource = {
  watchConnection(listener) {
    // Android emits no event for the state at subscription time, so it is also read once.
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      listener(isOnlineState(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (isInitialStateNeeded) listener(isOnlineState(state));
    });
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
