import { createStore, type StoreApi } from 'zustand';
import type { Connectivity, NetworkState } from './connectivity';

interface ConnectivityState {
  isOffline: boolean;
  isRetrying: boolean;
  retryConnection: () => Promise<void>;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

function isOfflineState(network: NetworkState, wasOffline: boolean): boolean {
  // netinfo reports an unknown network with `isConnected: false`.
  if (network.type === 'unknown' || network.isConnected === null) return false;
  if (!network.isConnected || network.isInternetReachable === false)
    return true;
  // Reachability is null while iOS probes; a visible gate waits for the result.
  return wasOffline && network.isInternetReachable !== true;
}

export function createConnectivityStore(
  connectivity: Connectivity,
): ConnectivityStore {
  const store = createStore<ConnectivityState>(() => ({
    isOffline: false,
    isRetrying: false,
    retryConnection,
  }));

  function applyNetworkState(network: NetworkState): void {
    store.setState(state => ({
      isOffline: isOfflineState(network, state.isOffline),
    }));
  }

  async function retryConnection(): Promise<void> {
    store.setState({ isRetrying: true });
    // After a failed probe the last known state stands.
    await connectivity.fetch().then(applyNetworkState, () => undefined);
    store.setState({ isRetrying: false });
  }

  connectivity.addEventListener(applyNetworkState);
  return store;
}
