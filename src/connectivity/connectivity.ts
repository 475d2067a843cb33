/** The fields of netinfo's state that the app reads. */
export interface NetworkState {
  type: string;
  isConnected: boolean | null;
  isInternetReachable?: boolean | null;
}

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  addEventListener(listener: (state: NetworkState) => void): () => void;
  /** Probes the network again; the result is not cached. */
  fetch(): Promise<NetworkState>;
}
