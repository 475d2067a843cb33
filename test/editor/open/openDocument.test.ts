import { screen } from '@testing-library/react-native';
import { FileError } from '../../../src/files/fileStore';
import { createFileReference } from '../../fakes/createFakeFileStore';
import {
  advanceTime,
  expectText,
  getStoredValue,
  launchApp,
  launchWithFile,
  pickFile,
  pressButton,
  services,
} from '../../support/app';
import {
  getEditorText,
  hasUnsavedDot,
  isEditorOpen,
  typeAtEnd,
} from '../../support/editor';

it.each(['app.yaml', 'app.yml', 'APP.YAML', 'App.Yml'])(
  'opens %s without a prompt',
  async fileName => {
    await launchWithFile('a: 1', fileName);
    expect(getEditorText()).toBe('a: 1');
  },
);

it('opens another extension after "Open as YAML anyway?"', async () => {
  await launchWithFile('a: 1', 'app.yml.bak');
  expectText('Open as YAML anyway?');
  await pressButton('Open');
  expect(getEditorText()).toBe('a: 1');
});

it('releases a file whose extension prompt is cancelled', async () => {
  await launchWithFile('a: 1', 'notes.txt');
  await pressButton('Cancel');
  expect(isEditorOpen()).toBe(false);
  expect(services.fileStore.release).toHaveBeenCalledWith(
    createFileReference('notes.txt'),
  );
});

it('opens a file of exactly 2,097,152 bytes', async () => {
  await launchWithFile('#'.repeat(2_097_152));
  expect(getEditorText()).toHaveLength(2_097_152);
});

it('refuses a file of 2,097,153 bytes', async () => {
  await launchWithFile('#'.repeat(2_097_153));
  expectText('File too large to edit (max 2 MB)');
  expect(isEditorOpen()).toBe(false);
});

it.each([
  ['Latin-1', Buffer.from('name: café', 'latin1')],
  ['UTF-16 with a BOM', Buffer.from('\uFEFFa: 1', 'utf16le')],
  ['UTF-16 without a BOM', Buffer.from('a: 1', 'utf16le')],
  ['a truncated UTF-8 sequence', Buffer.from('a: €').subarray(0, -1)],
])('refuses %s as an unsupported encoding', async (_, bytes) => {
  await launchWithFile(bytes);
  expectText('Unsupported encoding');
  expect(getStoredValue('recent')).toBeNull();
});

it('shows a file with a BOM and CRLF as clean text', async () => {
  await launchWithFile('\uFEFF- a\r\n- b\r\n');
  expect(getEditorText()).toBe('- a\n- b\n');
  expect(hasUnsavedDot()).toBe(false);
  expectText('Valid');
});

it('starts a new document empty, as Untitled.yaml', async () => {
  await launchApp();
  await pressButton('New file');
  expectText('Untitled.yaml');
  expect(getEditorText()).toBe('');
});

it('stays on Files when the picker is cancelled', async () => {
  await launchApp();
  await pressButton('Open file');
  expect(screen.getByRole('button', { name: 'Open file' })).not.toBeBusy();
});

it('reports a picker failure', async () => {
  await launchApp();
  services.fileStore.pick.mockRejectedValue(new FileError('IO_ERROR'));
  await pressButton('Open file');
  expectText('Couldn’t use that location');
});

it('launches one picker for a double tap on Open file', async () => {
  await launchApp();
  services.fileStore.pickerDelayMs = 1000;
  await pressButton('Open file');
  await pressButton('Open file');
  expect(services.fileStore.pick).toHaveBeenCalledTimes(1);
});

it('never puts a slow read into a document that was opened later', async () => {
  await launchApp();
  services.fileStore.readDelayMs = 1000;
  await pickFile('slow: true');
  await pressButton('New file');
  await typeAtEnd('a: 1');
  await advanceTime(1000);
  expect(getEditorText()).toBe('a: 1');
});
