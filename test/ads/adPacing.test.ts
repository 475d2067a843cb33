import {
  addImpression,
  clampTimestamps,
  isAdDue,
} from '../../src/ads/adPacing';

const MINUTE = 60_000;
const NOW = Date.UTC(2030, 0, 1);
const PACING = { lastInterstitialAt: 0, actionsSinceAd: 3, lastAppOpenAdAt: 0 };

it.each([
  [240 * MINUTE - 1, false],
  [240 * MINUTE, true],
])('%i ms after an app-open ad, another is due: %s', (elapsedMs, expected) => {
  expect(
    isAdDue(addImpression(PACING, 'appOpen', NOW), 'appOpen', NOW + elapsedMs),
  ).toBe(expected);
});

it.each([
  [3 * MINUTE - 1, false],
  [3 * MINUTE, true],
])('%i ms after an interstitial, another is due: %s', (elapsedMs, expected) => {
  expect(
    isAdDue(
      { ...PACING, lastInterstitialAt: NOW },
      'interstitial',
      NOW + elapsedMs,
    ),
  ).toBe(expected);
});

it.each([
  [2, false],
  [3, true],
])(
  'after %i actions, an interstitial is due: %s',
  (actionsSinceAd, expected) => {
    expect(isAdDue({ ...PACING, actionsSinceAd }, 'interstitial', NOW)).toBe(
      expected,
    );
  },
);

it('restarts the action count and the interval with an interstitial', () => {
  expect(addImpression(PACING, 'interstitial', NOW)).toEqual({
    lastInterstitialAt: NOW,
    actionsSinceAd: 0,
    lastAppOpenAdAt: 0,
  });
});

it('moves only future timestamps to the present', () => {
  const pacing = {
    ...PACING,
    lastInterstitialAt: NOW + MINUTE,
    lastAppOpenAdAt: 5,
  };
  expect(clampTimestamps(pacing, NOW)).toEqual({
    ...pacing,
    lastInterstitialAt: NOW,
  });
});
