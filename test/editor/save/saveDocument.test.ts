import { createFileReference } from '../../fakes/createFakeFileStore';
import {
  advanceTime,
  expectText,
  getFileText,
  getStoredValue,
  launchApp,
  launchWithFile,
  pressButton,
  selectMenuItem,
  services,
  storeValue,
} from '../../support/app';
import {
  getEditorText,
  hasUnsavedDot,
  launchWithDirtyEditor,
  replaceSelection,
  setSelection,
  typeAtEnd,
} from '../../support/editor';

describe('Save', () => {
  it('overwrites the file and clears the unsaved dot', async () => {
    await launchWithDirtyEditor();
    await pressButton('Save');
    expect(getFileText()).toBe('port: 8080');
    expect(hasUnsavedDot()).toBe(false);
    expectText('Saved');
  });

  it.each([
    ['a BOM', '\uFEFFa: 1\nb: 2\n', '\uFEFFa: 10\nb: 2\n'],
    ['CRLF', 'a: 1\r\nb: 2\r\n', 'a: 10\r\nb: 2\r\n'],
    ['CR', 'a: 1\rb: 2\r', 'a: 10\rb: 2\r'],
    ['mixed line endings', 'a: 1\r\nb: 2\nc: 3\r', 'a: 10\r\nb: 2\nc: 3\r'],
    ['a missing final newline', 'a: 1\nb: 2', 'a: 10\nb: 2'],
  ])('keeps %s', async (_, content, expectedContent) => {
    await launchWithFile(content);
    await setSelection(4);
    await replaceSelection('0');
    await pressButton('Save');
    expect(getFileText()).toBe(expectedContent);
  });

  it('gives a new line the first line ending of the file', async () => {
    await launchWithFile('a: 1\r\nb: 2\nc: 3');
    await typeAtEnd('\nd: 4');
    await pressButton('Save');
    expect(getFileText()).toBe('a: 1\r\nb: 2\nc: 3\r\nd: 4');
  });

  it('stays dirty when the user types during a slow write', async () => {
    await launchWithDirtyEditor();
    services.fileStore.writeDelayMs = 500;
    await pressButton('Save');
    await typeAtEnd('1');
    await advanceTime(500);
    expect(getFileText()).toBe('port: 8080');
    expect(getEditorText()).toBe('port: 80801');
    expect(hasUnsavedDot()).toBe(true);
  });

  it('writes the checked text, not text that was typed during the check', async () => {
    await launchWithDirtyEditor();
    services.webView.worker.delayMs = 500;
    await pressButton('Save');
    await typeAtEnd(': [');
    await advanceTime(500);
    expect(getFileText()).toBe('port: 8080');
    expect(hasUnsavedDot()).toBe(true);
  });

  it('writes once for a double tap', async () => {
    await launchWithDirtyEditor();
    services.fileStore.writeDelayMs = 500;
    await pressButton('Save');
    await pressButton('Save');
    await advanceTime(2000);
    expect(services.fileStore.write).toHaveBeenCalledTimes(1);
  });

  it('does not take a stray CR for the line ending', async () => {
    await launchWithFile('# x\r\r\na: 1');
    await typeAtEnd('\n');
    await pressButton('Save');
    expect(getFileText()).toBe('# x\r\r\na: 1\r\n');
  });

  it('warns that a file with NUL cannot be reopened', async () => {
    storeValue('settings', { validateBeforeSave: false });
    await launchWithFile('a: ');
    await typeAtEnd('\0');
    await pressButton('Save');
    expectText('This file has a NUL character');
    expect(getFileText()).toBe('a: ');
  });

  it('names a lone surrogate, and leaves the file unchanged', async () => {
    storeValue('settings', { validateBeforeSave: false });
    await launchWithFile('a: 😀\nb: ');
    await typeAtEnd('\uD83D');
    await pressButton('Save');
    expectText(/^Line 2, column 4 has half of an emoji/);
    expect(services.fileStore.write).not.toHaveBeenCalled();
  });
});

describe('Save As', () => {
  it('is what Save does for an untitled document', async () => {
    await launchApp();
    await pressButton('New file');
    await pressButton('Save');
    expect(services.fileStore.create).toHaveBeenCalledWith('untitled.yaml');
  });

  it('suggests the current name', async () => {
    await launchWithDirtyEditor();
    await selectMenuItem('Save As');
    expect(services.fileStore.create).toHaveBeenCalledWith('app.yml');
  });

  it('switches to the new file and leaves the old one unchanged', async () => {
    await launchWithDirtyEditor();
    services.fileStore.chosenName = 'copy.yml';
    await selectMenuItem('Save As');
    await typeAtEnd('1');
    await pressButton('Save');
    expect(getFileText('copy.yml')).toBe('port: 80801');
    expect(getFileText('app.yml')).toBe('port: 80');
  });

  it('adds the new file to the recent list', async () => {
    await launchWithDirtyEditor();
    services.fileStore.chosenName = 'copy.yml';
    await selectMenuItem('Save As');
    expect(getStoredValue('recent')[0]).toMatchObject(
      createFileReference('copy.yml'),
    );
  });

  it('stays dirty when the picker is cancelled', async () => {
    await launchWithDirtyEditor();
    await selectMenuItem('Save As');
    expect(hasUnsavedDot()).toBe(true);
  });
});

describe('the save guard', () => {
  async function saveInvalidText() {
    await launchWithFile('a: 1');
    await typeAtEnd('\na: 2');
    await pressButton('Save');
  }

  it('shows the first error before it writes', async () => {
    await saveInvalidText();
    expectText(/^Line 2, column 1: “a” is already set on line 1/);
    expect(getFileText()).toBe('a: 1');
  });

  it('writes on Save anyway', async () => {
    await saveInvalidText();
    await pressButton('Save anyway');
    expect(getFileText()).toBe('a: 1\na: 2');
  });

  it('moves the caret on Go to error, without writing', async () => {
    await saveInvalidText();
    await pressButton('Go to error');
    expectText('Ln 2, Col 1');
    expect(getFileText()).toBe('a: 1');
  });

  it('is skipped when Validate before save is off', async () => {
    storeValue('settings', { validateBeforeSave: false });
    await saveInvalidText();
    expect(getFileText()).toBe('a: 1\na: 2');
  });

  it('does not stop for a warning', async () => {
    await launchWithFile('after: 21');
    await typeAtEnd(':45');
    await pressButton('Save');
    expect(getFileText()).toBe('after: 21:45');
  });

  it('offers Save anyway when the worker fails', async () => {
    await launchWithDirtyEditor();
    services.webView.worker.shouldFail = true;
    await pressButton('Save');
    expectText('This file could not be checked');
    await pressButton('Save anyway');
    expect(getFileText()).toBe('port: 8080');
  });

  it('offers Save anyway when the page never answers', async () => {
    await launchWithDirtyEditor();
    services.webView.worker.delayMs = 1_000_000;
    await pressButton('Save');
    await advanceTime(65_000);
    await pressButton('Save anyway');
    expect(getFileText()).toBe('port: 8080');
  });
});
