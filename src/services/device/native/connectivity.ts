import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // The default reachability probe polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected, so requests are attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
