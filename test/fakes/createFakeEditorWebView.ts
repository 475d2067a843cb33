import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { EditorWebViewProps } from '../../src/editor/editorWebView';
import type { HostMessage } from '../../src/editor/protocol';
import {
  createFakeEditorPage,
  type FakeEditorPage,
} from './createFakeEditorPage';

/** Connects the app to a fake page. Messages cross asynchronously and as JSON, as on a device. */
export function createFakeEditorWebView() {
  function FakeEditorWebView({
    ref,
    onMessage,
    onTerminated,
  }: EditorWebViewProps) {
    const deliverMessage = useEffectEvent(onMessage);
    fake.terminateRenderer = onTerminated;

    useImperativeHandle(
      ref,
      () => ({
        requestFocus() {},
        postMessage(data) {
          const message = JSON.parse(data);
          fake.receivedMessages.push(message);
          void Promise.resolve().then(() => fake.page?.handleMessage(message));
        },
      }),
      [],
    );

    useEffect(() => {
      fake.reloadPage = () => {
        const page = createFakeEditorPage(async message => {
          await Promise.resolve();
          if (fake.page === page) deliverMessage(JSON.stringify(message));
        }, fake.worker);
        fake.page = page;
      };
      if (fake.canLoad) fake.reloadPage();
      return () => {
        fake.page = null;
      };
    }, []);

    if (fake.renderError) throw fake.renderError;
    return null;
  }

  const fake = {
    Component: FakeEditorWebView,
    page: null as FakeEditorPage | null,
    receivedMessages: [] as HostMessage[],
    worker: { delayMs: 0, shouldFail: false },
    canLoad: true,
    renderError: null as Error | null,
    reloadPage: () => {},
    terminateRenderer: () => {},
    getMessages: (type: HostMessage['type']) =>
      fake.receivedMessages.filter(message => message.type === type),
  };
  return fake;
}
