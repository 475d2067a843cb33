import { AppState, Platform } from 'react-native';
import {
  AdEventType,
  type AppOpenAd,
  type InterstitialAd,
} from 'react-native-google-mobile-ads';
import type { AdRequest, AdResult } from '../ads/adService';

/** Loads `ad`, shows it if `request` confirms, and destroys it before resolving. */
export function showFullScreenAd(
  ad: AppOpenAd | InterstitialAd,
  request: AdRequest,
): Promise<AdResult> {
  return new Promise(resolve => {
    let result: AdResult = 'notShown';

    // On Android the ad is an activity, which the launcher icon or "Open with" destroys.
    // The app blocks input until this request ends, so it must not depend on `CLOSED` then.
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (
        Platform.OS === 'android' &&
        state === 'active' &&
        result === 'shown'
      ) {
        finishRequest();
      }
    });

    function finishRequest(): void {
      appStateSubscription.remove();
      request.signal.removeEventListener('abort', finishRequest);
      // Also removes the listeners, so an ad that loads later is never shown.
      ad.destroy();
      resolve(result);
    }

    async function showIfConfirmed(): Promise<void> {
      if (request.confirmShow()) {
        await ad.show();
      } else {
        finishRequest();
      }
    }

    ad.addAdEventListener(AdEventType.LOADED, () => {
      showIfConfirmed().catch(finishRequest);
    });
    ad.addAdEventListener(AdEventType.OPENED, () => {
      result = 'shown';
      request.onOpened();
    });
    ad.addAdEventListener(AdEventType.CLOSED, finishRequest);
    ad.addAdEventListener(AdEventType.ERROR, finishRequest);
    request.signal.addEventListener('abort', finishRequest);
    ad.load();
  });
}
