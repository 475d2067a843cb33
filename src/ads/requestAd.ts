import type { AdFormat } from './adPacing';
import type { AdRequest, AdResult, AdService } from './adService';

export const AD_TIMEOUT_MS = 5000;

/**
 * Calls the ad service with a timeout for loading, and another for opening the loaded ad.
 * A timeout or failure resolves to `notShown`.
 */
export function requestAd(
  adService: AdService,
  format: AdFormat,
  callbacks: Omit<AdRequest, 'signal'>,
): Promise<AdResult> {
  return new Promise(resolve => {
    const controller = new AbortController();
    let timer = setTimeout(abortRequest, AD_TIMEOUT_MS);

    function abortRequest(): void {
      controller.abort();
      resolve('notShown');
    }

    const request: AdRequest = {
      signal: controller.signal,
      confirmShow() {
        if (controller.signal.aborted || !callbacks.confirmShow()) return false;
        clearTimeout(timer);
        timer = setTimeout(abortRequest, AD_TIMEOUT_MS);
        return true;
      },
      onOpened() {
        clearTimeout(timer);
        callbacks.onOpened();
      },
    };

    const result =
      format === 'appOpen'
        ? adService.showAppOpen(request)
        : adService.showInterstitial(request);
    void result.then(resolve, abortRequest).finally(() => clearTimeout(timer));
  });
}
