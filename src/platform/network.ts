import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../services/types';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability probe polls a Google host. configure() discards
  // existing listeners, so it must precede them.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while unknown, which must not disable checks.
    onChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected === false)),
  };
}
