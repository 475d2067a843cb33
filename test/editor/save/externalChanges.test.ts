import { FileError } from '../../../src/files/fileStore';
import {
  expectNoText,
  expectText,
  getFileText,
  launchWithFile,
  pressButton,
  returnFromBackground,
  services,
  setFileContent,
} from '../../support/app';
import {
  getEditorText,
  hasUnsavedDot,
  launchWithDirtyEditor,
  typeAtEnd,
} from '../../support/editor';

describe.each([
  ['Save', () => pressButton('Save')],
  ['a return to the foreground', returnFromBackground],
])('on %s', (_, detectChange) => {
  async function showConflict() {
    await launchWithDirtyEditor();
    setFileContent('app.yml', 'port: 90');
    await detectChange();
  }

  it('reloads a clean editor and says so', async () => {
    await launchWithFile('port: 80');
    setFileContent('app.yml', 'port: 90');
    await detectChange();
    expectText(/^Reloaded/);
    expect(getEditorText()).toBe('port: 90');
    expect(getFileText()).toBe('port: 90');
    expect(hasUnsavedDot()).toBe(false);
  });

  it.each([
    ['Overwrite', 'port: 8080', 'port: 8080'],
    ['Reload', 'port: 90', 'port: 90'],
    ['Cancel', 'port: 90', 'port: 8080'],
  ])(
    'lets a dirty editor choose %s',
    async (choice, expectedFileText, expectedEditorText) => {
      await showConflict();
      await pressButton(choice);
      expect(getFileText()).toBe(expectedFileText);
      expect(getEditorText()).toBe(expectedEditorText);
    },
  );

  it('keeps both versions with Save As', async () => {
    await showConflict();
    services.fileStore.chosenName = 'mine.yml';
    await pressButton('Save As');
    expect(getFileText('app.yml')).toBe('port: 90');
    expect(getFileText('mine.yml')).toBe('port: 8080');
  });

  it('lets Undo revert Reload', async () => {
    await showConflict();
    await pressButton('Reload');
    await pressButton('Undo');
    expect(getEditorText()).toBe('port: 8080');
    expect(hasUnsavedDot()).toBe(true);
  });

  it('asks again if the file changes while the dialog is open', async () => {
    await showConflict();
    setFileContent('app.yml', 'port: 91');
    await pressButton('Overwrite');
    expectText('File changed outside Yamloft');
    expect(getFileText()).toBe('port: 91');
  });

  it.each([
    ['no longer UTF-8', Buffer.from([0xff])],
    ['now too large', Buffer.alloc(3_000_000, '#')],
  ])('offers no Reload for a file that is %s', async (_, content) => {
    await launchWithFile('port: 80');
    setFileContent('app.yml', content);
    await detectChange();
    expectNoText('Reload');
    await pressButton('Overwrite');
    expect(getFileText()).toBe('port: 80');
  });

  it('leads from a deleted file to Save As', async () => {
    await launchWithDirtyEditor();
    services.fileStore.files.clear();
    await detectChange();
    services.fileStore.chosenName = 'restored.yml';
    await pressButton('Save As');
    expect(getFileText('restored.yml')).toBe('port: 8080');
  });

  it('treats a revoked grant like a deleted file', async () => {
    await launchWithFile('port: 80');
    services.fileStore.read.mockRejectedValue(
      new FileError('PERMISSION_DENIED'),
    );
    await detectChange();
    expectText('File unavailable');
    expect(hasUnsavedDot()).toBe(true);
  });

  it('marks the text of a deleted file as unsaved', async () => {
    await launchWithFile('port: 80');
    services.fileStore.files.clear();
    await detectChange();
    expect(hasUnsavedDot()).toBe(true);
  });
});

it('shows nothing on a return to an unchanged file', async () => {
  await launchWithDirtyEditor();
  await returnFromBackground();
  expectNoText('File changed outside Yamloft');
  expect(getEditorText()).toBe('port: 8080');
});

it('saves without a conflict when the other app made the same change', async () => {
  await launchWithDirtyEditor();
  setFileContent('app.yml', 'port: 8080');
  await pressButton('Save');
  expect(hasUnsavedDot()).toBe(false);
});

it('adopts the BOM and line ending of a reloaded file', async () => {
  await launchWithFile('a: 1\nb: 2');
  setFileContent('app.yml', '\uFEFFa: 1\r\nb: 2');
  await returnFromBackground();
  await typeAtEnd('\nc: 3');
  await pressButton('Save');
  expect(getFileText()).toBe('\uFEFFa: 1\r\nb: 2\r\nc: 3');
});

it('restores the BOM and line ending when Reload is undone', async () => {
  await launchWithFile('\uFEFFa: 1\r\nb: 2');
  setFileContent('app.yml', 'other: 1\n');
  await returnFromBackground();
  await pressButton('Undo');
  await typeAtEnd('\nc: 3');
  await pressButton('Save');
  expect(getFileText()).toBe('\uFEFFa: 1\r\nb: 2\r\nc: 3');
});

it('is clean again when a missing file returns unchanged', async () => {
  await launchWithFile('port: 80');
  services.fileStore.files.clear();
  await returnFromBackground();
  await pressButton('Cancel');
  setFileContent('app.yml', 'port: 80');
  await returnFromBackground();
  expect(hasUnsavedDot()).toBe(false);
});
