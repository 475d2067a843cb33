import { createManualBackButton } from '../../dev/createManualBackButton';
import { createScriptedAdService } from '../../dev/createScriptedAdService';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeEditorWebView } from './createFakeEditorWebView';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeStorage } from './createFakeStorage';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const webView = createFakeEditorWebView();
  return {
    fileStore: createFakeFileStore(),
    storage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    adService: createScriptedAdService('failed'),
    // Its `mock.calls` keeps every record in memory.
    crashReporter: { record: jest.fn(async () => {}) },
    uncaughtErrors: { subscribe: jest.fn() },
    backButton: createManualBackButton(),
    EditorWebView: webView.Component,
    hasNativeAnimations: false,
    webView,
  };
}
