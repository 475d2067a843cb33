import { act } from '@testing-library/react-native';
import {
  advanceTime,
  expectText,
  getFileText,
  launchApp,
  launchWithFile,
  pressButton,
  returnFromBackground,
  runAction,
  services,
} from '../support/app';
import {
  getEditorText,
  launchWithDirtyEditor,
  typeAtEnd,
} from '../support/editor';

async function throwRenderError(error = new Error('Scripted render error')) {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  services.webView.renderError = error;
  await runAction(services.webView.terminateRenderer);
  await advanceTime(300);
  services.webView.renderError = null;
}

/** Resolves to whether the app keeps running. */
function throwUncaughtError(error: unknown) {
  return act(() => services.uncaughtErrors.subscribe.mock.calls[0][0](error));
}

it('saves unsaved text from the error screen', async () => {
  await launchWithDirtyEditor();
  await throwRenderError();
  expectText('Yamloft ran into a problem');
  await pressButton('Save');
  await pressButton('Save anyway');
  expect(getFileText()).toBe('port: 8080');
});

it('returns to the unsaved text on Try again', async () => {
  await launchWithDirtyEditor();
  await throwRenderError();
  await pressButton('Try again');
  expect(getEditorText()).toBe('port: 8080');
});

it('records a render error with the extension and size bucket', async () => {
  await launchWithDirtyEditor();
  await throwRenderError(new RangeError('Scripted render error'));
  expect(services.crashReporter.record.mock.calls).toEqual([
    [
      { name: 'RangeError', stackFrames: expect.any(Array) },
      { extension: 'yml', sizeBucket: 'under10KB' },
    ],
  ]);
});

it('swallows a failure to send', async () => {
  await launchApp();
  services.crashReporter.record.mockRejectedValue(
    new Error('Network request failed'),
  );
  expect(await throwUncaughtError(new Error())).toBe(false);
});

it('leaks neither the text nor the name through any kind of error', async () => {
  const leakingMessage =
    'NAMEMARKER.yml\n    at TEXTMARKER (NAMEMARKER.yml:1:1)';
  await launchWithFile('TEXTMARKER: 1', 'NAMEMARKER.yml');
  await typeAtEnd('\nTEXTMARKER: 2');
  services.fileStore.write.mockRejectedValueOnce(new Error(leakingMessage));
  services.fileStore.create.mockRejectedValueOnce(new Error(leakingMessage));
  for (const buttonName of ['Save', 'Save anyway', 'Save As', 'OK'])
    await pressButton(buttonName);
  services.fileStore.read.mockRejectedValueOnce(new Error(leakingMessage));
  await returnFromBackground();
  services.webView.worker.shouldFail = true;
  await typeAtEnd('TEXTMARKER');
  await advanceTime(1000);
  await throwUncaughtError(new SyntaxError(leakingMessage));
  await throwUncaughtError(leakingMessage);
  await throwRenderError(new Error(leakingMessage));

  expect(services.crashReporter.record).toHaveBeenCalledTimes(3);
  expect(JSON.stringify(services.crashReporter.record.mock.calls)).not.toMatch(
    /MARKER/,
  );
  expect(JSON.stringify(services.storage.setItem.mock.calls)).not.toMatch(
    /TEXTMARKER/,
  );
});

it('keeps running after an uncaught error, so that unsaved text can be saved', async () => {
  await launchWithDirtyEditor();
  expect(await throwUncaughtError(new Error())).toBe(true);
  await pressButton('OK');
  await pressButton('Save');
  expect(getFileText()).toBe('port: 8080');
});
