import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../connectivity/connectivity';

export function createDeviceConnectivity(): Connectivity {
  // Only iOS sends this probe. The default URL is Google's, which would report
  // offline wherever Google is blocked. `configure` removes existing listeners.
  NetInfo.configure({
    reachabilityUrl: 'https://captive.apple.com/hotspot-detect.html',
    reachabilityTest: response => Promise.resolve(response.status === 200),
  });

  // iOS reports no network change to a suspended app, and suspension fails a pending probe.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    addEventListener: listener => NetInfo.addEventListener(listener),
    // `NetInfo.fetch` returns the cached state.
    fetch: () => NetInfo.refresh(),
  };
}
