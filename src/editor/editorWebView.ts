import type { Ref } from 'react';

export interface EditorWebViewHandle {
  /** Delivers a JSON `HostMessage` to the page. */
  postMessage(data: string): void;
  /** Gives the view native focus, which the page needs before it can focus its text. */
  requestFocus(): void;
}

/** Props of the view that shows the editor page. It is transparent and fills its parent. */
export interface EditorWebViewProps {
  ref: Ref<EditorWebViewHandle>;
  /** Receives a JSON `PageMessage`. */
  onMessage: (data: string) => void;
  /** The system killed the page's renderer process. The caller mounts a new view. */
  onTerminated: () => void;
}
