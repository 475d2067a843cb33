// The page's entry point: connects the editor to react-native-webview's message channel.

import type { HostMessage, PageMessage } from '../src/editor/protocol';
import { createMessageHandler } from './messageHandler';
import { createWorkerClient } from './workerClient';

/** The bundle of worker/main.ts, defined by scripts/generateEditorHtml.ts. */
declare const WORKER_SOURCE: string;

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

function postMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function createWorker(): Worker {
  const blob = new Blob([WORKER_SOURCE], { type: 'text/javascript' });
  return new Worker(URL.createObjectURL(blob));
}

const handleMessage = createMessageHandler(
  postMessage,
  createWorkerClient(createWorker),
);

// Android dispatches on `document` and iOS on `window`. Neither event bubbles.
window.addEventListener(
  'message',
  (event: MessageEvent<string>) =>
    handleMessage(JSON.parse(event.data) as HostMessage),
  { capture: true },
);

// Android allows a navigation when React Native is too busy to refuse it in time.
// Engines without the Navigation API rely on that refusal alone.
window.navigation?.addEventListener('navigate', event => {
  if (event.navigationType !== 'reload') event.preventDefault();
});

postMessage({ type: 'pageReady' });
