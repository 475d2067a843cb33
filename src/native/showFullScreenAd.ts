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

    function finishRequest(): void {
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
