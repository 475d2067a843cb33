// The page's entry point: connects the editor to react-native-webview's message channel.

import type { HostMessage } from '../src/editor/protocol';
import { createMessageHandler } from './messageHandler';
import { postMessage } from './postMessage';
import { createWorkerClient } from './workerClient';

/** The bundle of worker/main.ts, defined by scripts/generateEditorHtml.ts. */
declare const WORKER_SOURCE: string;

function createWorker(): Worker {
  const blob = new Blob([WORKER_SOURCE], { type: 'text/javascript' });
  return new Worker(URL.createObjectURL(blob));
}

const handleMessage = createMessageHandler(
  postMessage,
  createWorkerClient(createWorker),
);

// Android allows a navigation when React Native is too busy to refuse it in time.
// Engines without the Navigation API rely on that refusal alone.
window.navigation?.addEventListener('navigate', event => {
  if (event.navigationType !== 'reload') event.preventDefault();
});

window.subscribeToHost(data => handleMessage(JSON.parse(data) as HostMessage));
