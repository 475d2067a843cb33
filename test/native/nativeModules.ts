// Mocks only the native side of each package, so that the tests run its real
// JavaScript. Import this module before any adapter.

import { AppState, NativeModules, Platform } from 'react-native';

function mockNativeModule(moduleName: string, methodNames: string[] = []) {
  NativeModules[moduleName] = Object.fromEntries(
    methodNames.map(methodName => [methodName, jest.fn()]),
  );
  afterEach(() => {
    methodNames.forEach(name => NativeModules[moduleName][name].mockReset());
  });
  return NativeModules[moduleName] as Record<string, jest.Mock>;
}

const EMITTER_METHODS = ['addListener', 'removeListeners'];

export const documentAccess = mockNativeModule('DocumentAccess', [
  'createPlaceholder',
  'deleteInboxCopy',
  'onIncomingDocument',
  'persistAccess',
  'readDocument',
  'takeIncomingDocuments',
  'writeDocument',
]);
export const picker = mockNativeModule('RNDocumentPicker', [
  'pick',
  'releaseLongTermAccess',
  'releaseSecureAccess',
  'saveDocument',
  'writeDocuments',
]);
export const asyncStorage = mockNativeModule('RNAsyncStorage', [
  'legacy_multiGet',
  'legacy_multiSet',
]);
export const netInfo = mockNativeModule('RNCNetInfo', [
  ...EMITTER_METHODS,
  'configure',
  'getCurrentState',
]);
export const webViewModule = mockNativeModule('RNCWebViewModule', [
  'shouldStartLoadWithLockIdentifier',
]);

export const adsSdk = mockNativeModule('RNGoogleMobileAdsModule', [
  'initialize',
]);
export const adsConsent = mockNativeModule('RNGoogleMobileAdsConsentModule', [
  'getConsentInfo',
  'loadAndShowConsentFormIfRequired',
  'requestInfoUpdate',
  'showPrivacyOptionsForm',
]);
export const appOpenAds = mockNativeModule('RNGoogleMobileAdsAppOpenModule', [
  'appOpenDestroy',
  'appOpenLoad',
  'appOpenShow',
]);
export const interstitialAds = mockNativeModule(
  'RNGoogleMobileAdsInterstitialModule',
  ['interstitialDestroy', 'interstitialLoad', 'interstitialShow'],
);
mockNativeModule('RNAppModule', [
  ...EMITTER_METHODS,
  'eventsAddListener',
  'eventsNotifyReady',
]);
// The ads package requires the module of every format on import.
for (const format of [
  'IconAd',
  'Native',
  'PictureInPicture',
  'Pool',
  'Rewarded',
  'RewardedInterstitial',
  'SwipeableInterstitialAd',
]) {
  mockNativeModule(`RNGoogleMobileAds${format}Module`);
}

/** The values of `.env`, emptied after each test. */
export const config: Record<string, string | undefined> = {};
NativeModules.RNCConfigModule = { getConfig: () => ({ config }) };

export const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

export function setPlatform(platform: 'android' | 'ios') {
  Platform.OS = platform;
}

const appStateListeners = new Set<(state: string) => void>();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function emitAppState(state: 'active' | 'background') {
  appStateListeners.forEach(listener => listener(state));
}

/** A rejection as React Native passes it to JavaScript. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}

afterEach(() => {
  Object.keys(config).forEach(key => delete config[key]);
  fetchMock.mockReset();
  appStateListeners.clear();
  setPlatform('ios');
});
