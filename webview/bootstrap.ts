// The page's first script. It asks for the text before the bundle of main.ts is compiled,
// so that the host sends a large file in the meantime.

import { postMessage } from './postMessage';

type MessageListener = (data: string) => void;

declare global {
  interface Window {
    /** Passes each message of the host to `listener`, starting with those that have already arrived. */
    subscribeToHost(listener: MessageListener): void;
  }
}

const queuedMessages: string[] = [];
let currentListener: MessageListener = data => queuedMessages.push(data);

window.subscribeToHost = listener => {
  currentListener = listener;
  for (const data of queuedMessages.splice(0)) listener(data);
};

// Android dispatches on `document` and iOS on `window`. Neither event bubbles.
window.addEventListener(
  'message',
  (event: MessageEvent<string>) => currentListener(event.data),
  { capture: true },
);

postMessage({ type: 'pageReady' });
