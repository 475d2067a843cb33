import type {
  Connectivity,
  NetworkState,
} from '../src/connectivity/connectivity';
import type { Services } from '../src/services/services';
import type { KeyValueStorage } from '../src/storage/keyValueStorage';
import { createManualBackButton } from './createManualBackButton';
import { createPreviewFileStore } from './createPreviewFileStore';
import {
  createScriptedAdService,
  type ScriptedAdService,
} from './createScriptedAdService';
import PreviewEditorWebView from './PreviewEditorWebView';
import { previewOptions, waitForScriptedDelay } from './previewOptions';
import { showSystemScreen } from './systemScreenStore';

declare global {
  interface Window {
    /** Lets the console and the end-to-end tests read the recorded calls. */
    adService: ScriptedAdService;
  }
}

function createPreviewStorage(): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    removeItem: key => Promise.resolve(localStorage.removeItem(key)),
  };
}

function getNetworkState(): NetworkState {
  const isConnected = navigator.onLine;
  return {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
    isInternetReachable: isConnected,
  };
}

function createPreviewConnectivity(): Connectivity {
  return {
    fetch: () => waitForScriptedDelay().then(getNetworkState),
    addEventListener(listener) {
      const notifyListener = () => listener(getNetworkState());
      const subscription = new AbortController();
      window.addEventListener('online', notifyListener, {
        signal: subscription.signal,
      });
      window.addEventListener('offline', notifyListener, {
        signal: subscription.signal,
      });
      notifyListener();
      return () => subscription.abort();
    },
  };
}

export function createPreviewServices(): Services {
  window.adService = createScriptedAdService(previewOptions.adScript, format =>
    showSystemScreen({ kind: 'ad', format }),
  );
  const backButton = createManualBackButton();
  window.addEventListener(
    'keydown',
    ({ key }) => key === 'Escape' && backButton.pressBack(),
    { capture: true },
  );

  return {
    fileStore: createPreviewFileStore(),
    storage: createPreviewStorage(),
    connectivity: createPreviewConnectivity(),
    adService: window.adService,
    crashReporter: {
      record: (error, context) =>
        Promise.resolve(console.info('Crash report', error, context)),
    },
    uncaughtErrors: {
      subscribe: listener =>
        window.addEventListener('error', event => void listener(event.error)),
    },
    backButton,
    EditorWebView: PreviewEditorWebView,
    hasNativeAnimations: false,
  };
}
