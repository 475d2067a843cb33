import { createFileReference } from '../../fakes/createFakeFileStore';
import {
  advanceTime,
  expectText,
  getFileText,
  getStoredValue,
  launchApp,
  launchWithFile,
  pressButton,
  runAction,
  services,
  setFileContent,
} from '../../support/app';
import {
  getEditorText,
  launchWithDirtyEditor,
  typeAtEnd,
} from '../../support/editor';

async function sendFile(
  fileName = 'mail.yml',
  content: string | Buffer = 'from: mail',
) {
  setFileContent(fileName, content);
  await runAction(() => services.fileStore.sendIncomingFile(fileName));
}

it('opens the file that launched the app', async () => {
  setFileContent('mail.yml', 'from: mail');
  services.fileStore.subscribeToIncomingFiles = listener => {
    listener({ file: createFileReference('mail.yml'), access: 'temporary' });
    return () => {};
  };
  await launchApp();
  expect(getEditorText()).toBe('from: mail');
});

it('replaces a clean document', async () => {
  await launchWithFile('a: 1');
  await sendFile();
  expect(getEditorText()).toBe('from: mail');
});

it('asks about another extension', async () => {
  await launchApp();
  await sendFile('notes.txt');
  expectText('Open as YAML anyway?');
});

it('keeps the open document when the incoming file is refused', async () => {
  await launchWithFile('a: 1');
  await sendFile('mail.yml', Buffer.from([0xff]));
  expectText('Unsupported encoding');
  expect(getEditorText()).toBe('a: 1');
});

it('keeps a dirty document when its prompt is cancelled', async () => {
  await launchWithDirtyEditor();
  await sendFile();
  await pressButton('Cancel');
  expect(getEditorText()).toBe('port: 8080');
});

it('saves a dirty document before it opens the incoming file', async () => {
  await launchWithDirtyEditor();
  await sendFile();
  await pressButton('Save');
  expect(getFileText()).toBe('port: 8080');
  expect(getEditorText()).toBe('from: mail');
});

it('prompts for text that was typed during a slow read', async () => {
  await launchWithFile('a: 1');
  services.fileStore.readDelayMs = 500;
  await sendFile();
  await typeAtEnd('2');
  await advanceTime(500);
  expectText('Save changes?');
  expect(getEditorText()).toBe('a: 12');
});

it('adds no recent entry for temporary access', async () => {
  await launchApp();
  services.fileStore.access = 'temporary';
  await sendFile();
  expect(getStoredValue('recent')).toBeNull();
});

it('deletes an inbox copy after reading it', async () => {
  await launchApp();
  services.fileStore.access = 'copy';
  await sendFile();
  expect(services.fileStore.release).toHaveBeenCalledWith(
    createFileReference('mail.yml'),
  );
});

it('saves an inbox copy through Save As', async () => {
  await launchApp();
  services.fileStore.access = 'copy';
  await sendFile();
  await pressButton('Save');
  expect(services.fileStore.create).toHaveBeenCalledWith('mail.yml');
});
