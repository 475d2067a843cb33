import type { PageMessage } from '../src/editor/protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

export function postMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}
