import {
  createFileReference,
  failBeforeWriting,
} from '../../fakes/createFakeFileStore';
import {
  advanceTime,
  expectText,
  getFileText,
  launchApp,
  launchWithFile,
  pressButton,
  restartApp,
  selectMenuItem,
  services,
} from '../../support/app';
import {
  getEditorText,
  isEditorOpen,
  launchWithDirtyEditor,
  typeAtEnd,
} from '../../support/editor';

describe.each([
  ['Back', () => pressButton('Back')],
  ['Close', () => selectMenuItem('Close')],
])('%s', (_, leaveEditor) => {
  it('leaves a clean editor without a prompt', async () => {
    await launchWithFile('a: 1');
    await leaveEditor();
    expect(isEditorOpen()).toBe(false);
  });

  it.each([
    ['Save', 'port: 8080', false],
    ['Discard', 'port: 80', false],
    ['Cancel', 'port: 80', true],
  ])(
    'offers %s for unsaved changes',
    async (choice, expectedFileText, expectedIsOpen) => {
      await launchWithDirtyEditor();
      await leaveEditor();
      await pressButton(choice);
      expect(getFileText()).toBe(expectedFileText);
      expect(isEditorOpen()).toBe(expectedIsOpen);
    },
  );
});

it('keeps the editor open when the prompt leads to a cancelled picker', async () => {
  await launchApp();
  await pressButton('New file');
  await typeAtEnd('a: 1');
  await pressButton('Back');
  await pressButton('Save');
  expect(getEditorText()).toBe('a: 1');
});

it('keeps the editor open when the prompt leads to a cancelled save guard', async () => {
  await launchWithFile('a: ');
  await typeAtEnd('[');
  await pressButton('Back');
  await pressButton('Save');
  await pressButton('Cancel');
  expect(getEditorText()).toBe('a: [');
  expect(getFileText()).toBe('a: ');
});

describe('Back during a slow save', () => {
  beforeEach(async () => {
    await launchWithDirtyEditor();
    services.fileStore.writeDelayMs = 500;
    await pressButton('Save');
    await pressButton('Back');
  });

  it('waits for the save, then leaves', async () => {
    expect(isEditorOpen()).toBe(true);
    await advanceTime(500);
    expect(getFileText()).toBe('port: 8080');
    expect(isEditorOpen()).toBe(false);
  });

  it('leaves once when it is pressed twice', async () => {
    await pressButton('Back');
    await advanceTime(500);
    expectText('Open file');
  });

  it('stays if the save fails', async () => {
    services.fileStore.writeFaults = [failBeforeWriting('IO_ERROR')];
    await advanceTime(500);
    await pressButton('Cancel');
    expect(getEditorText()).toBe('port: 8080');
  });

  it('prompts for a keystroke that the save did not include', async () => {
    await typeAtEnd('1');
    await advanceTime(500);
    expectText('Save changes?');
  });
});

it('releases a file with temporary access when it closes', async () => {
  services.fileStore.access = 'temporary';
  await launchWithFile('a: 1');
  expect(services.fileStore.release).not.toHaveBeenCalled();
  await pressButton('Back');
  expect(services.fileStore.release).toHaveBeenCalledWith(
    createFileReference('app.yml'),
  );
});

it('does not restore unsaved text after the app is killed', async () => {
  await launchWithDirtyEditor();
  await restartApp();
  await pressButton(/^app\.yml,/);
  expect(getEditorText()).toBe('port: 80');
});
