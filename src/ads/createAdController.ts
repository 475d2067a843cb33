import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import {
  isScreenCovered,
  trackSystemScreen,
  type DialogStore,
} from '../dialogs/dialogStore';
import type { PersistedStore } from '../storage/createPersistedStore';
import {
  addAction,
  addImpression,
  clampTimestamps,
  isAdDue,
  type AdFormat,
  type AdPacing,
} from './adPacing';
import type { AdConsent, AdService } from './adService';
import { AD_TIMEOUT_MS, requestAd } from './requestAd';

interface AdState extends AdConsent {
  /** `presenting` lasts from the request to show a loaded ad, which cannot be cancelled, until it closes. */
  status: 'idle' | 'loading' | 'presenting';
}

export interface AdController {
  store: StoreApi<AdState>;
  /** Counts a successful save or a closed file. */
  countAction(): void;
  /** Shows an interstitial if the pacing rules allow one. */
  offerInterstitial(): Promise<void>;
  /** Gathers consent if it is missing, then shows an app-open ad if the pacing rules allow one. */
  offerAppOpenAd(): Promise<void>;
  /** Resolves to false if the form could not be shown. */
  showPrivacyOptions(): Promise<boolean>;
}

interface AdControllerOptions {
  adService: AdService;
  pacing: PersistedStore<AdPacing>;
  dialogs: DialogStore;
  /** Whether the user has unsaved text, or waits for a file operation. */
  isEditorBusy: () => boolean;
  /** Changes when a document opens or closes, which ends the break that an ad was loading for. */
  getSessionId: () => string;
}

export function createAdController({
  adService,
  pacing,
  dialogs,
  isEditorBusy,
  getSessionId,
}: AdControllerOptions): AdController {
  const store = createStore<AdState>(() => ({
    canRequestAds: false,
    isPrivacyOptionsRequired: false,
    status: 'idle',
  }));

  function canInterruptUser(): boolean {
    return !isEditorBusy() && !isScreenCovered(dialogs.getState());
  }

  function isAdAllowed(format: AdFormat): boolean {
    return (
      store.getState().canRequestAds &&
      canInterruptUser() &&
      isAdDue(pacing.getState(), format, Date.now())
    );
  }

  async function offerAd(format: AdFormat): Promise<void> {
    pacing.setValue(clampTimestamps(pacing.getState(), Date.now()));
    if (store.getState().status !== 'idle' || !isAdAllowed(format)) return;

    const sessionId = getSessionId();
    store.setState({ status: 'loading' });
    await requestAd(adService, format, {
      confirmShow() {
        const isSameBreak =
          AppState.currentState === 'active' && getSessionId() === sessionId;
        if (!isSameBreak || !isAdAllowed(format)) return false;
        store.setState({ status: 'presenting' });
        return true;
      },
      onOpened() {
        pacing.setValue(addImpression(pacing.getState(), format, Date.now()));
      },
    });
    store.setState({ status: 'idle' });
  }

  async function updateConsent(
    showForm: () => Promise<AdConsent>,
  ): Promise<boolean> {
    try {
      store.setState(await trackSystemScreen(dialogs, showForm));
      return true;
    } catch {
      return false;
    }
  }

  return {
    store,
    countAction: () => pacing.setValue(addAction(pacing.getState())),
    offerInterstitial: () => offerAd('interstitial'),
    showPrivacyOptions: () =>
      updateConsent(() => adService.showPrivacyOptions()),
    async offerAppOpenAd() {
      const openedAt = Date.now();
      if (!store.getState().canRequestAds && canInterruptUser()) {
        await updateConsent(() => adService.gatherConsent());
      }
      // After slow consent, the user is already at work.
      if (Date.now() - openedAt < AD_TIMEOUT_MS) await offerAd('appOpen');
    },
  };
}
