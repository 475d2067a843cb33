import { Platform } from 'react-native';
import Config from 'react-native-config';
import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  AppOpenAd,
  InterstitialAd,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';
import type {
  AdConsent,
  AdRequest,
  AdResult,
  AdService,
} from '../ads/adService';
import { showFullScreenAd } from './showFullScreenAd';

interface AdUnitIds {
  appOpen: string | undefined;
  interstitial: string | undefined;
}

function readAdUnitIds(): AdUnitIds {
  return Platform.OS === 'ios'
    ? {
        appOpen: Config.IOS_APP_OPEN_AD_UNIT_ID,
        interstitial: Config.IOS_INTERSTITIAL_AD_UNIT_ID,
      }
    : {
        appOpen: Config.ANDROID_APP_OPEN_AD_UNIT_ID,
        interstitial: Config.ANDROID_INTERSTITIAL_AD_UNIT_ID,
      };
}

export function createDeviceAdService(): AdService {
  const unitIds = readAdUnitIds();
  let canRequestAds = false;
  let isInitialized = false;

  async function applyConsent(info: AdsConsentInfo): Promise<AdConsent> {
    if (info.canRequestAds && !isInitialized) {
      await mobileAds().initialize();
      isInitialized = true;
    }
    canRequestAds = info.canRequestAds;
    return {
      canRequestAds,
      isPrivacyOptionsRequired:
        info.privacyOptionsRequirementStatus ===
        AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
    };
  }

  async function showAd(
    adClass: typeof AppOpenAd | typeof InterstitialAd,
    unitId: string | undefined,
    request: AdRequest,
  ): Promise<AdResult> {
    if (!unitId || !canRequestAds || request.signal.aborted) {
      return 'notShown';
    }
    return showFullScreenAd(adClass.createForAdRequest(unitId), request);
  }

  return {
    async gatherConsent() {
      if (!unitIds.appOpen && !unitIds.interstitial) {
        return { canRequestAds: false, isPrivacyOptionsRequired: false };
      }
      // If the update fails, the consent of the previous launch applies.
      return applyConsent(
        await AdsConsent.gatherConsent().catch(() =>
          AdsConsent.getConsentInfo(),
        ),
      );
    },
    showPrivacyOptions: async () =>
      applyConsent(await AdsConsent.showPrivacyOptionsForm()),
    showAppOpen: request => showAd(AppOpenAd, unitIds.appOpen, request),
    showInterstitial: request =>
      showAd(InterstitialAd, unitIds.interstitial, request),
  };
}
