import { isNonNegativeNumber, isRecord } from '../storage/typeGuards';

const APP_OPEN_INTERVAL_MS = 4 * 60 * 60 * 1000;
const INTERSTITIAL_INTERVAL_MS = 3 * 60 * 1000;
const MIN_ACTION_COUNT = 3;

export type AdFormat = 'appOpen' | 'interstitial';

export interface AdPacing {
  lastInterstitialAt: number;
  actionsSinceAd: number;
  lastAppOpenAdAt: number;
}

/** Reads stored pacing. A missing or invalid field is 0. */
export function parseAdPacing(json: unknown): AdPacing {
  function readField(name: keyof AdPacing): number {
    const value = isRecord(json) ? json[name] : null;
    return isNonNegativeNumber(value) ? value : 0;
  }

  return {
    lastInterstitialAt: readField('lastInterstitialAt'),
    actionsSinceAd: readField('actionsSinceAd'),
    lastAppOpenAdAt: readField('lastAppOpenAdAt'),
  };
}

/** Moves future timestamps to `now`, so that a clock set backwards delays ads by one interval at most. */
export function clampTimestamps(pacing: AdPacing, now: number): AdPacing {
  return {
    ...pacing,
    lastInterstitialAt: Math.min(pacing.lastInterstitialAt, now),
    lastAppOpenAdAt: Math.min(pacing.lastAppOpenAdAt, now),
  };
}

export function isAdDue(
  pacing: AdPacing,
  format: AdFormat,
  now: number,
): boolean {
  if (format === 'appOpen')
    return now - pacing.lastAppOpenAdAt >= APP_OPEN_INTERVAL_MS;
  return (
    pacing.actionsSinceAd >= MIN_ACTION_COUNT &&
    now - pacing.lastInterstitialAt >= INTERSTITIAL_INTERVAL_MS
  );
}

export function addAction(pacing: AdPacing): AdPacing {
  return { ...pacing, actionsSinceAd: pacing.actionsSinceAd + 1 };
}

export function addImpression(
  pacing: AdPacing,
  format: AdFormat,
  now: number,
): AdPacing {
  return format === 'appOpen'
    ? { ...pacing, lastAppOpenAdAt: now }
    : { ...pacing, lastInterstitialAt: now, actionsSinceAd: 0 };
}
