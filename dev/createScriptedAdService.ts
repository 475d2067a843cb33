import type { AdFormat } from '../src/ads/adPacing';
import type {
  AdConsent,
  AdRequest,
  AdResult,
  AdService,
} from '../src/ads/adService';

export type AdScript = 'shown' | 'failed' | 'timeout';

export interface ScriptedAdService extends AdService {
  script: AdScript;
  loadDelayMs: number;
  consent: AdConsent;
  calls: AdFormat[];
  shownAds: AdFormat[];
}

/** `presentAd` draws an ad, and resolves when the user has closed it. */
export function createScriptedAdService(
  script: AdScript,
  presentAd: (format: AdFormat) => Promise<unknown> = () => Promise.resolve(),
): ScriptedAdService {
  async function showAd(
    format: AdFormat,
    request: AdRequest,
  ): Promise<AdResult> {
    service.calls.push(format);
    await new Promise(resolve => {
      if (service.script === 'timeout')
        request.signal.addEventListener('abort', resolve);
      else setTimeout(resolve, service.loadDelayMs);
    });
    if (service.script !== 'shown' || !request.confirmShow()) return 'notShown';
    service.shownAds.push(format);
    request.onOpened();
    await presentAd(format);
    return 'shown';
  }

  const service: ScriptedAdService = {
    script,
    loadDelayMs: 0,
    consent: { canRequestAds: true, isPrivacyOptionsRequired: false },
    calls: [],
    shownAds: [],
    gatherConsent: () => Promise.resolve(service.consent),
    showPrivacyOptions: () => Promise.resolve(service.consent),
    showAppOpen: request => showAd('appOpen', request),
    showInterstitial: request => showAd('interstitial', request),
  };
  return service;
}
