import { failBeforeWriting } from '../fakes/createFakeFileStore';
import {
  advanceTime,
  expectNoText,
  expectText,
  getStoredValue,
  launchApp,
  launchWithFile,
  pressButton,
  restartApp,
  returnFromBackground,
  services,
  setAppState,
  storeValue,
} from '../support/app';
import {
  hasUnsavedDot,
  launchWithDirtyEditor,
  typeAtEnd,
} from '../support/editor';

const FOUR_HOURS = 4 * 60 * 60 * 1000;

function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => {
  services.adService.script = 'shown';
});

describe('the app-open ad', () => {
  it('shows on a cold start', async () => {
    await launchApp();
    expect(services.adService.shownAds).toEqual(['appOpen']);
  });

  it('is not requested by a restart within 4 hours', async () => {
    await launchApp();
    await restartApp();
    expect(services.adService.calls).toEqual([]);
  });

  it('shows on a return from the background after 4 hours', async () => {
    await launchApp();
    skipTime(FOUR_HOURS);
    await returnFromBackground();
    expect(services.adService.shownAds).toEqual(['appOpen', 'appOpen']);
  });

  it('is not requested on a return from the picker', async () => {
    await launchApp();
    services.fileStore.pickerDelayMs = 100;
    await pressButton('Open file');
    await setAppState('background');
    skipTime(FOUR_HOURS);
    await advanceTime(100);
    await setAppState('active');
    expect(services.adService.calls).toEqual(['appOpen']);
  });

  it('is not requested over a dirty editor', async () => {
    await launchWithDirtyEditor();
    skipTime(FOUR_HOURS);
    await returnFromBackground();
    expect(services.adService.calls).toEqual(['appOpen']);
  });

  it('resumes 4 hours after the clock was set back', async () => {
    storeValue('adPacing', { lastAppOpenAdAt: Date.now() + 1000 * FOUR_HOURS });
    await launchApp();
    skipTime(FOUR_HOURS);
    await returnFromBackground();
    expect(services.adService.shownAds).toEqual(['appOpen']);
  });

  it('is not requested without consent', async () => {
    services.adService.consent.canRequestAds = false;
    await launchApp();
    expect(services.adService.calls).toEqual([]);
  });

  it('is not requested after consent that took 5 s', async () => {
    const { adService } = services;
    adService.gatherConsent = () =>
      new Promise(resolve => setTimeout(resolve, 5000, adService.consent));
    await launchApp();
    await advanceTime(5000);
    expect(adService.calls).toEqual([]);
  });

  it('does not count when it fails to load', async () => {
    services.adService.script = 'failed';
    await launchApp();
    expectText('Open file');
    expect(getStoredValue('adPacing').lastAppOpenAdAt).toBe(0);
  });
});

describe('an interstitial, after two earlier actions', () => {
  beforeEach(() => {
    storeValue('adPacing', { actionsSinceAd: 2, lastAppOpenAdAt: Date.now() });
  });

  it('shows after a successful save', async () => {
    await launchWithDirtyEditor();
    await pressButton('Save');
    expect(services.adService.shownAds).toEqual(['interstitial']);
  });

  it('shows after closing a file', async () => {
    await launchWithFile('a: 1');
    await pressButton('Back');
    await advanceTime(1000);
    expect(services.adService.shownAds).toEqual(['interstitial']);
  });

  it.each([0, 1000])(
    'is not shown over a document that opens %i ms after the close',
    async delayMs => {
      services.adService.loadDelayMs = 2000;
      await launchWithFile('a: 1');
      await pressButton('Back');
      await advanceTime(delayMs);
      await pressButton('New file');
      await advanceTime(3000);
      expect(services.adService.shownAds).toEqual([]);
    },
  );

  it('does not count a failed save', async () => {
    await launchWithDirtyEditor();
    services.fileStore.writeFaults = [failBeforeWriting('NO_SPACE')];
    await pressButton('Save');
    await pressButton('Cancel');
    expect(getStoredValue('adPacing').actionsSinceAd).toBe(2);
  });

  it.each(['Save', 'Discard'])(
    'counts leaving through %s in the prompt, but is not requested',
    async choice => {
      await launchWithDirtyEditor();
      await pressButton('Back');
      await pressButton(choice);
      await advanceTime(1000);
      expect(getStoredValue('adPacing').actionsSinceAd).toBe(3);
      expect(services.adService.calls).toEqual([]);
    },
  );

  it.each([
    ['the editor becomes dirty', () => typeAtEnd('1')],
    ['a sheet opens', () => pressButton('Validate')],
    ['the app goes to the background', () => setAppState('background')],
  ])('is discarded if %s while it loads', async (_, interruptAd) => {
    services.adService.loadDelayMs = 2000;
    await launchWithDirtyEditor();
    await pressButton('Save');
    await interruptAd();
    await advanceTime(2000);
    expect(services.adService.calls).toEqual(['interstitial']);
    expect(services.adService.shownAds).toEqual([]);
  });

  it('does not delay the next save while it loads', async () => {
    services.adService.script = 'timeout';
    await launchWithDirtyEditor();
    await pressButton('Save');
    await typeAtEnd('1');
    await pressButton('Save');
    expect(hasUnsavedDot()).toBe(false);
  });
});

describe('Ad privacy options', () => {
  async function showAbout() {
    await launchApp();
    await pressButton('Settings');
    await pressButton('About');
  }

  it('is absent where it is not required', async () => {
    await showAbout();
    expectNoText('Ad privacy options');
  });

  it('opens the form where it is required', async () => {
    services.adService.consent.isPrivacyOptionsRequired = true;
    const showForm = jest.spyOn(services.adService, 'showPrivacyOptions');
    await showAbout();
    await pressButton('Ad privacy options');
    expect(showForm).toHaveBeenCalledTimes(1);
  });
});
