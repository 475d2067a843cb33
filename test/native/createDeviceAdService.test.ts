import {
  adsConsent,
  adsSdk,
  appOpenAds,
  config,
  createNativeError,
  emitAppState,
  interstitialAds,
  setPlatform,
} from './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createDeviceAdService } from '../../src/native/createDeviceAdService';

const CONSENT_OBTAINED = {
  status: 'OBTAINED',
  canRequestAds: true,
  privacyOptionsRequirementStatus: 'REQUIRED',
  isConsentFormAvailable: true,
};
const CONSENT_REQUIRED = {
  ...CONSENT_OBTAINED,
  status: 'REQUIRED',
  canRequestAds: false,
};
const { interstitialDestroy, interstitialLoad, interstitialShow } =
  interstitialAds;

let abortController;
let request;

beforeEach(() => {
  config.ANDROID_APP_OPEN_AD_UNIT_ID = 'android-app-open';
  config.ANDROID_INTERSTITIAL_AD_UNIT_ID = 'android-interstitial';
  config.IOS_APP_OPEN_AD_UNIT_ID = 'ios-app-open';
  config.IOS_INTERSTITIAL_AD_UNIT_ID = 'ios-interstitial';
  adsConsent.loadAndShowConsentFormIfRequired.mockResolvedValue(
    CONSENT_OBTAINED,
  );
  adsSdk.initialize.mockResolvedValue([]);
  abortController = new AbortController();
  request = {
    signal: abortController.signal,
    confirmShow: jest.fn(() => true),
    onOpened: jest.fn(),
  };
});

async function startAdService() {
  const adService = createDeviceAdService();
  await adService.gatherConsent();
  return adService;
}

describe('consent', () => {
  test('gatherConsent reports the result of the form', async () => {
    expect(await createDeviceAdService().gatherConsent()).toEqual({
      canRequestAds: true,
      isPrivacyOptionsRequired: true,
    });
  });

  test('the SDK is initialized once', async () => {
    await (await startAdService()).gatherConsent();
    expect(adsSdk.initialize).toHaveBeenCalledTimes(1);
  });

  test('without consent the SDK is not initialized', async () => {
    adsConsent.loadAndShowConsentFormIfRequired.mockResolvedValue(
      CONSENT_REQUIRED,
    );
    await startAdService();
    expect(adsSdk.initialize).not.toHaveBeenCalled();
  });

  test('the stored consent applies if the update fails', async () => {
    adsConsent.requestInfoUpdate.mockRejectedValue(
      createNativeError('consent-update-failed'),
    );
    adsConsent.getConsentInfo.mockResolvedValue({
      ...CONSENT_OBTAINED,
      privacyOptionsRequirementStatus: 'NOT_REQUIRED',
    });
    expect(await createDeviceAdService().gatherConsent()).toEqual({
      canRequestAds: true,
      isPrivacyOptionsRequired: false,
    });
  });

  test('no ad is loaded before consent is gathered', async () => {
    expect(await createDeviceAdService().showInterstitial(request)).toBe(
      'notShown',
    );
    expect(interstitialLoad).not.toHaveBeenCalled();
  });

  test('no ad is loaded after consent is withdrawn', async () => {
    const adService = await startAdService();
    adsConsent.showPrivacyOptionsForm.mockResolvedValue(CONSENT_REQUIRED);
    await adService.showPrivacyOptions();
    expect(await adService.showInterstitial(request)).toBe('notShown');
    expect(interstitialLoad).not.toHaveBeenCalled();
  });
});

describe('unit IDs', () => {
  test.each(['android', 'ios'] as const)(
    '%s loads its own units',
    async platform => {
      setPlatform(platform);
      const adService = await startAdService();
      adService.showAppOpen(request);
      adService.showInterstitial(request);
      expect(appOpenAds.appOpenLoad.mock.lastCall[1]).toBe(
        `${platform}-app-open`,
      );
      expect(interstitialLoad.mock.lastCall[1]).toBe(
        `${platform}-interstitial`,
      );
    },
  );

  test('a format with an empty unit ID loads no ad', async () => {
    config.IOS_APP_OPEN_AD_UNIT_ID = '';
    expect(await (await startAdService()).showAppOpen(request)).toBe(
      'notShown',
    );
    expect(appOpenAds.appOpenLoad).not.toHaveBeenCalled();
  });

  test('without any unit ID the ad network is not contacted', async () => {
    delete config.IOS_APP_OPEN_AD_UNIT_ID;
    delete config.IOS_INTERSTITIAL_AD_UNIT_ID;
    await startAdService();
    expect(adsConsent.requestInfoUpdate).not.toHaveBeenCalled();
    expect(adsSdk.initialize).not.toHaveBeenCalled();
  });
});

test('an already aborted request loads no ad', async () => {
  abortController.abort();
  await (await startAdService()).showInterstitial(request);
  expect(interstitialLoad).not.toHaveBeenCalled();
});

describe('a requested ad', () => {
  let result;

  beforeEach(async () => {
    result = (await startAdService()).showInterstitial(request);
  });

  function emitAdEvent(type: string, error?: object) {
    const [requestId, adUnitId] = interstitialLoad.mock.lastCall;
    DeviceEventEmitter.emit('rnapp_google_mobile_ads_interstitial_event', {
      requestId,
      adUnitId,
      body: { type, error },
    });
  }

  async function expectFinalResult(expectedResult: string) {
    expect(await result).toBe(expectedResult);
    expect(interstitialDestroy).toHaveBeenCalledTimes(1);
  }

  test('is shown in the tick in which it loads', () => {
    emitAdEvent('loaded');
    expect(interstitialShow).toHaveBeenCalledTimes(1);
  });

  test('calls onOpened only when it is on screen', () => {
    emitAdEvent('loaded');
    expect(request.onOpened).not.toHaveBeenCalled();
    emitAdEvent('opened');
    expect(request.onOpened).toHaveBeenCalledTimes(1);
  });

  test('resolves to shown when it closes', async () => {
    ['loaded', 'opened', 'closed'].forEach(type => emitAdEvent(type));
    await expectFinalResult('shown');
  });

  test('resolves to shown on Android when the app returns without a closed event', async () => {
    setPlatform('android');
    ['loaded', 'opened'].forEach(type => emitAdEvent(type));
    emitAppState('active');
    await expectFinalResult('shown');
  });

  test('stays on screen on iOS when the app returns', () => {
    ['loaded', 'opened'].forEach(type => emitAdEvent(type));
    emitAppState('active');
    expect(interstitialDestroy).not.toHaveBeenCalled();
  });

  test('keeps loading on Android when the app returns', () => {
    setPlatform('android');
    emitAppState('active');
    expect(interstitialDestroy).not.toHaveBeenCalled();
  });

  test('is discarded if the caller does not confirm', async () => {
    request.confirmShow.mockReturnValue(false);
    emitAdEvent('loaded');
    await expectFinalResult('notShown');
    expect(interstitialShow).not.toHaveBeenCalled();
  });

  test('is never shown if it loads after the timeout', async () => {
    abortController.abort();
    emitAdEvent('loaded');
    await expectFinalResult('notShown');
    expect(interstitialShow).not.toHaveBeenCalled();
  });

  test('is discarded if it fails to load', async () => {
    emitAdEvent('error', { code: 'no-fill', message: 'No fill.' });
    await expectFinalResult('notShown');
  });

  test('is discarded if the platform refuses to show it', async () => {
    interstitialShow.mockRejectedValue(createNativeError('null-activity'));
    emitAdEvent('loaded');
    await expectFinalResult('notShown');
  });

  test('is discarded if it does not open before the timeout', async () => {
    emitAdEvent('loaded');
    abortController.abort();
    await expectFinalResult('notShown');
  });
});
