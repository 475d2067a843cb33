import { createScriptedAdService } from '../../dev/createScriptedAdService';
import type { AdService } from '../../src/ads/adService';
import { requestAd } from '../../src/ads/requestAd';

jest.useFakeTimers();

async function getResultAfter(durationMs: number, adService: AdService) {
  let result = 'pending';
  void requestAd(adService, 'interstitial', {
    confirmShow: () => true,
    onOpened() {},
  }).then(value => (result = value));
  await jest.advanceTimersByTimeAsync(durationMs);
  return result;
}

it.each([
  [4999, 'pending'],
  [5000, 'notShown'],
])(
  'after %i ms without an answer, the result is %s',
  async (durationMs, expectedResult) => {
    expect(
      await getResultAfter(durationMs, createScriptedAdService('timeout')),
    ).toBe(expectedResult);
  },
);

it.each([
  [4999, ['interstitial']],
  [5001, []],
])(
  'for an ad that loads in %i ms, shows %j',
  async (loadDelayMs, expectedAds) => {
    const adService = Object.assign(createScriptedAdService('shown'), {
      loadDelayMs,
    });
    await getResultAfter(10_000, adService);
    expect(adService.shownAds).toEqual(expectedAds);
  },
);

it('does not time out an ad that is on screen', async () => {
  const adService = createScriptedAdService(
    'shown',
    () => new Promise(resolve => setTimeout(resolve, 30_000)),
  );
  expect(await getResultAfter(31_000, adService)).toBe('shown');
});

it('times out a loaded ad that never opens', async () => {
  const adService = createScriptedAdService('shown');
  adService.showInterstitial = request =>
    new Promise(() => request.confirmShow());
  expect(await getResultAfter(5000, adService)).toBe('notShown');
});

it('resolves to notShown when the service rejects', async () => {
  const adService = createScriptedAdService('shown');
  adService.showInterstitial = () => Promise.reject(new Error('No fill'));
  expect(await getResultAfter(0, adService)).toBe('notShown');
});
