import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    // The default reachability probe would contact a third party's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
