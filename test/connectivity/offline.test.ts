import {
  expectNoText,
  expectText,
  getFileText,
  launchApp,
  launchWithFile,
  pressButton,
  runAction,
  services,
} from '../support/app';
import { getEditorText, launchWithDirtyEditor } from '../support/editor';

const GATE_TITLE = 'You’re offline';
const BANNER_TEXT = /You can still edit and save/;

async function setOnline(isOnline: boolean) {
  await runAction(() => services.connectivity.setOnline(isOnline));
}

it.each([
  { type: 'none', isConnected: false, isInternetReachable: null },
  { type: 'wifi', isConnected: true, isInternetReachable: false },
])('shows the gate for %j', async state => {
  services.connectivity.setNetworkState(state);
  await launchApp();
  expectText(GATE_TITLE);
});

it.each([
  { type: 'unknown', isConnected: false, isInternetReachable: false },
  { type: 'unknown', isConnected: null },
  { type: 'wifi', isConnected: true, isInternetReachable: null },
])('counts the unknown state %j as online', async state => {
  services.connectivity.setNetworkState(state);
  await launchApp();
  expectNoText(GATE_TITLE);
});

describe('the gate', () => {
  beforeEach(async () => {
    await launchWithFile('a: 1');
    await setOnline(false);
  });

  it('covers a clean editor without closing it', () => {
    expectText(GATE_TITLE);
    expect(getEditorText()).toBe('a: 1');
  });

  it('dismisses the keyboard', () => {
    expect(services.webView.getMessages('blurEditor')).toHaveLength(1);
  });

  it('clears when the connection returns', async () => {
    await setOnline(true);
    expectNoText(GATE_TITLE);
  });

  it('clears when Retry finds a connection', async () => {
    services.connectivity.fetch.mockResolvedValue({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: true,
    });
    await pressButton('Retry');
    expectNoText(GATE_TITLE);
  });

  it('stays while Retry is still probing', async () => {
    services.connectivity.fetch.mockResolvedValue({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: null,
    });
    await pressButton('Retry');
    expectText(GATE_TITLE);
  });
});

describe('the banner', () => {
  beforeEach(async () => {
    await launchWithDirtyEditor();
    await setOnline(false);
  });

  it('replaces the gate for a dirty editor', () => {
    expectText(BANNER_TEXT);
    expectNoText(GATE_TITLE);
  });

  it('allows saving, and stays a banner afterwards', async () => {
    await pressButton('Save');
    expect(getFileText()).toBe('port: 8080');
    expectText(BANNER_TEXT);
  });

  it('gives way to the gate when the editor closes', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    expectText(GATE_TITLE);
  });
});
