import { AccessibilityInfo, Appearance } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { parseAdPacing, type AdPacing } from '../ads/adPacing';
import { createAdController } from '../ads/createAdController';
import { createConnectivityStore } from '../connectivity/connectivityStore';
import { createDialogStore } from '../dialogs/dialogStore';
import { watchDiagnostics } from '../editor/diagnostics/watchDiagnostics';
import type { EditorContext, OpenRequest } from '../editor/editorContext';
import {
  createExclusiveOperation,
  isPending,
} from '../editor/exclusiveOperation';
import { watchOfflineNotice } from '../editor/offlineNotice';
import { openIncomingFile } from '../editor/open/openDocument';
import { PageConnection } from '../editor/page/PageConnection';
import { createSearchStore } from '../editor/search/searchStore';
import { watchSearch } from '../editor/search/watchSearch';
import { createSessionStore } from '../editor/session/sessionStore';
import { watchAppState } from '../editor/watchAppState';
import { watchKeyboard } from '../editor/watchKeyboard';
import { parseRecentFiles } from '../files/recentFiles';
import { parseSettings } from '../settings/settings';
import {
  createPersistedStore,
  type PersistedStore,
} from '../storage/createPersistedStore';
import { handleUncaughtError } from './crashHandling';
import type { Services } from './services';

/** All state of the running app. It lives outside React, and so outlasts a remount. */
export interface Runtime extends EditorContext {
  services: Services;
  adPacing: PersistedStore<AdPacing>;
  /** True once the stored values have been read. */
  isStarted: StoreApi<boolean>;
  isMotionReduced: StoreApi<boolean>;
}

function createRuntime(services: Services): Runtime {
  const { adService, fileStore, storage } = services;
  const adPacing = createPersistedStore(storage, 'adPacing', parseAdPacing);
  const dialogs = createDialogStore();
  const session = createSessionStore();
  const opening = createStore<{ request: OpenRequest | null }>(() => ({
    request: null,
  }));
  const saving = createExclusiveOperation<boolean>();
  const isEditorBusy = () =>
    session.getState().dirty ||
    isPending(saving) ||
    opening.getState().request !== null;

  return {
    services,
    fileStore,
    adPacing,
    dialogs,
    session,
    opening,
    saving,
    ads: createAdController({
      adService,
      pacing: adPacing,
      dialogs,
      isEditorBusy,
      getSessionId: () => session.getState().id,
    }),
    connectivity: createConnectivityStore(services.connectivity),
    recentFiles: createPersistedStore(storage, 'recent', parseRecentFiles),
    settings: createPersistedStore(storage, 'settings', parseSettings),
    search: createSearchStore(),
    page: new PageConnection(),
    leaving: createExclusiveOperation(),
    validating: createExclusiveOperation(),
    isStarted: createStore(() => false),
    isMotionReduced: createStore(() => false),
  };
}

/** Makes the keyboard, the navigation bar and the pickers follow the theme setting. */
function watchTheme({ settings }: Runtime): void {
  function applyTheme(): void {
    const { theme } = settings.getState();
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }

  applyTheme();
  settings.subscribe((state, previous) => {
    if (state.theme !== previous.theme) applyTheme();
  });
}

function watchReduceMotion({ isMotionReduced }: Runtime): void {
  const storeValue = (isEnabled: boolean) =>
    isMotionReduced.setState(isEnabled);
  AccessibilityInfo.addEventListener('reduceMotionChanged', storeValue);
  void AccessibilityInfo.isReduceMotionEnabled().then(storeValue);
}

async function startRuntime(runtime: Runtime): Promise<void> {
  const { adPacing, ads, fileStore, recentFiles, services, settings } = runtime;
  services.uncaughtErrors.subscribe(error =>
    handleUncaughtError(runtime, error),
  );
  await Promise.all([
    settings.loadValue(),
    recentFiles.loadValue(),
    adPacing.loadValue(),
  ]);

  watchTheme(runtime);
  watchReduceMotion(runtime);
  watchAppState(runtime);
  watchDiagnostics(runtime);
  watchKeyboard(runtime);
  watchOfflineNotice(runtime);
  watchSearch(runtime);
  fileStore.subscribeToIncomingFiles(
    grant => void openIncomingFile(runtime, grant),
  );
  runtime.isStarted.setState(true);
  await ads.offerAppOpenAd();
}

const runtimes = new WeakMap<Services, Runtime>();

/** Returns the one runtime of `services`. Android remounts `App` when it recreates the activity. */
export function getRuntime(services: Services): Runtime {
  let runtime = runtimes.get(services);
  if (!runtime) {
    runtime = createRuntime(services);
    runtimes.set(services, runtime);
    void startRuntime(runtime);
  }
  return runtime;
}
