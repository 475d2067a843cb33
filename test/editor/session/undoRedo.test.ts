import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getFileText,
  launchWithFile,
  pressButton,
  runAction,
  services,
} from '../../support/app';
import {
  getEditorSelection,
  getEditorText,
  hasUnsavedDot,
  launchWithDirtyEditor,
  replaceSelection,
  setSelection,
  typeAtEnd,
} from '../../support/editor';

it.each([
  [799, ''],
  [801, 'a'],
])(
  'after keystrokes %i ms apart, Undo leaves "%s"',
  async (intervalMs, expectedText) => {
    await launchWithFile('');
    await typeAtEnd('a');
    await advanceTime(intervalMs);
    await typeAtEnd('b');
    await pressButton('Undo');
    expect(getEditorText()).toBe(expectedText);
  },
);

it('undoes a paste separately from the typing before it', async () => {
  await launchWithDirtyEditor();
  await replaceSelection('1', 'input.paste');
  await pressButton('Undo');
  expect(getEditorText()).toBe('port: 8080');
});

it('disables Redo after a new edit', async () => {
  await launchWithDirtyEditor();
  await pressButton('Undo');
  await typeAtEnd('1');
  expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
});

it('restores the caret in a CRLF file', async () => {
  await launchWithFile('a: 1\r\nb: 2\r\nc: 3');
  await setSelection(9);
  await replaceSelection('00');
  await setSelection(0);
  await pressButton('Undo');
  expect(getEditorSelection().head).toBe(9);
  await pressButton('Redo');
  expect(getEditorSelection().head).toBe(11);
});

it('is clean again when Undo reaches the saved text', async () => {
  await launchWithDirtyEditor();
  await pressButton('Undo');
  expect(hasUnsavedDot()).toBe(false);
});

it('can undo past a save', async () => {
  await launchWithDirtyEditor();
  await pressButton('Save');
  await pressButton('Undo');
  expect(getEditorText()).toBe('port: 80');
  expect(hasUnsavedDot()).toBe(true);
});

it('does not merge typing across a save', async () => {
  await launchWithDirtyEditor();
  await pressButton('Save');
  await typeAtEnd('1');
  await pressButton('Undo');
  expect(getEditorText()).toBe(getFileText());
});

it('undoes on the hardware keyboard shortcut', async () => {
  await launchWithDirtyEditor();
  await runAction(() =>
    services.webView.page!.postMessage({
      type: 'shortcutPressed',
      shortcut: 'undo',
    }),
  );
  expect(getEditorText()).toBe('port: 80');
});
