import { emitAppState, fetchMock, netInfo } from './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createDeviceConnectivity } from '../../src/native/createDeviceConnectivity';

const ANDROID_ONLINE = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
};
const ANDROID_OFFLINE = {
  type: 'none',
  isConnected: false,
  isInternetReachable: false,
};
// iOS reports no reachability, so netinfo sends a probe.
const IOS_CONNECTED = { type: 'wifi', isConnected: true };

jest.useFakeTimers();

async function startConnectivity(nativeState: object) {
  netInfo.getCurrentState.mockResolvedValue(nativeState);
  const connectivity = createDeviceConnectivity();
  const listener = jest.fn();
  const unsubscribe = connectivity.addEventListener(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { connectivity, listener, unsubscribe };
}

function emitNetworkChange(nativeState: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
}

test('a listener receives the current state', async () => {
  const { listener } = await startConnectivity(ANDROID_OFFLINE);
  expect(listener).toHaveBeenLastCalledWith(ANDROID_OFFLINE);
});

test('a listener receives changes until it unsubscribes', async () => {
  const { listener, unsubscribe } = await startConnectivity(ANDROID_OFFLINE);
  emitNetworkChange(ANDROID_ONLINE);
  unsubscribe();
  emitNetworkChange(ANDROID_OFFLINE);
  expect(listener).toHaveBeenLastCalledWith(ANDROID_ONLINE);
});

test('fetch bypasses the cached state', async () => {
  const { connectivity } = await startConnectivity(ANDROID_OFFLINE);
  netInfo.getCurrentState.mockResolvedValue(ANDROID_ONLINE);
  expect(await connectivity.fetch()).toEqual(ANDROID_ONLINE);
});

test('a return to the foreground reports a change that sent no event', async () => {
  const { listener } = await startConnectivity(ANDROID_OFFLINE);
  netInfo.getCurrentState.mockResolvedValue(ANDROID_ONLINE);
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(ANDROID_ONLINE);
});

test('Android sends no probe', async () => {
  await startConnectivity(ANDROID_ONLINE);
  expect(fetchMock).not.toHaveBeenCalled();
});

test('iOS probes only Apple', async () => {
  fetchMock.mockResolvedValue({ status: 200 });
  await startConnectivity(IOS_CONNECTED);
  expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://captive.apple.com/hotspot-detect.html']),
  );
});

test.each([
  [200, true],
  [511, false],
])(
  'a probe with status %i sets isInternetReachable to %s',
  async (status, expected) => {
    fetchMock.mockResolvedValue({ status });
    const { listener } = await startConnectivity(IOS_CONNECTED);
    expect(listener.mock.lastCall[0].isInternetReachable).toBe(expected);
  },
);
