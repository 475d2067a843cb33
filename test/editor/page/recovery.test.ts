import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  expectText,
  getFileText,
  launchApp,
  launchWithFile,
  pressButton,
  runAction,
  services,
} from '../../support/app';
import {
  getEditorSelection,
  getEditorText,
  isEditorOpen,
  launchWithDirtyEditor,
  setSelection,
} from '../../support/editor';

async function terminateRenderer() {
  await runAction(services.webView.terminateRenderer);
  await advanceTime(300);
  await advanceTime(0);
}

async function exhaustRestarts() {
  for (let count = 0; count < 4; count++) await terminateRenderer();
}

async function recreateActivity() {
  screen.unmount();
  await launchApp();
}

describe.each([
  ['a killed renderer', terminateRenderer],
  ['a page reload', () => runAction(services.webView.reloadPage)],
  ['activity recreation', recreateActivity],
])('after %s', (_, interruptPage) => {
  beforeEach(async () => {
    await launchWithDirtyEditor();
    await setSelection(1, 3);
    await interruptPage();
  });

  it('shows the unsaved text and its selection', () => {
    expect(getEditorText()).toBe('port: 8080');
    expect(getEditorSelection()).toEqual({ anchor: 1, head: 3 });
    expect(getFileText()).toBe('port: 80');
  });

  it('keeps the undo history', async () => {
    await pressButton('Undo');
    expect(getEditorText()).toBe('port: 80');
  });
});

it('ignores a termination event from a replaced view', async () => {
  await launchWithDirtyEditor();
  const terminateFirstRenderer = services.webView.terminateRenderer;
  await terminateRenderer();
  await runAction(terminateFirstRenderer);
  expect(isEditorOpen()).toBe(true);
});

it('stops restarting after the fourth termination in a minute', async () => {
  await launchWithDirtyEditor();
  await exhaustRestarts();
  expectText('The editor didn’t load');
});

it('saves without the page', async () => {
  await launchWithDirtyEditor();
  services.webView.canLoad = false;
  await exhaustRestarts();
  await pressButton('Save');
  await pressButton('Save anyway');
  expect(getFileText()).toBe('port: 8080');
});

it('offers Retry when the page does not load in time', async () => {
  services.webView.canLoad = false;
  await launchWithFile('a: 1');
  await advanceTime(20_000);
  services.webView.canLoad = true;
  await pressButton('Retry');
  expect(getEditorText()).toBe('a: 1');
});
