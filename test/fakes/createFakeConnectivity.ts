import { createStore } from 'zustand';
import type { NetworkState } from '../../src/connectivity/connectivity';

function createNetworkState(isOnline: boolean): NetworkState {
  return {
    type: isOnline ? 'wifi' : 'none',
    isConnected: isOnline,
    isInternetReachable: isOnline,
  };
}

export function createFakeConnectivity() {
  const store = createStore(() => createNetworkState(true));
  return {
    setOnline: (isOnline: boolean) =>
      store.setState(createNetworkState(isOnline)),
    setNetworkState: (state: NetworkState) => store.setState(state, true),
    fetch: jest.fn(async () => store.getState()),
    addEventListener(listener: (state: NetworkState) => void) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
