import {
  failAfterBytes,
  failBeforeWriting,
  type WriteFault,
} from '../../fakes/createFakeFileStore';
import {
  advanceTime,
  expectText,
  getFileText,
  pressButton,
  selectMenuItem,
  services,
} from '../../support/app';
import {
  getEditorText,
  hasUnsavedDot,
  launchWithDirtyEditor,
  replaceSelection,
  setSelection,
} from '../../support/editor';

const DISK_FULL = failAfterBytes(2, 'NO_SPACE');

async function saveWithFaults(...faults: WriteFault[]) {
  services.fileStore.writeFaults = faults;
  await pressButton('Save');
  await advanceTime(2000);
}

beforeEach(launchWithDirtyEditor);

it('restores the previous bytes after a partial write', async () => {
  await saveWithFaults(DISK_FULL);
  expectText(/not enough storage space\. “app\.yml” is intact/);
  expect(getFileText()).toBe('port: 80');
  expect(getEditorText()).toBe('port: 8080');
  expect(hasUnsavedDot()).toBe(true);
});

it('says that the file is incomplete when restoring fails too', async () => {
  await saveWithFaults(DISK_FULL, DISK_FULL);
  expectText(/“app\.yml” may now be incomplete/);
  expect(getFileText()).toBe('po');
  expect(getEditorText()).toBe('port: 8080');
});

it('does not call a damaged file intact after another failed save', async () => {
  await saveWithFaults(DISK_FULL, DISK_FULL);
  await pressButton('Cancel');
  await saveWithFaults(DISK_FULL);
  expectText(/“app\.yml” may now be incomplete/);
});

it('stays dirty after Undo while the file is damaged', async () => {
  await saveWithFaults(DISK_FULL, DISK_FULL);
  await pressButton('Cancel');
  await pressButton('Undo');
  expect(getEditorText()).toBe('port: 80');
  expect(hasUnsavedDot()).toBe(true);
});

it('repairs a damaged file on the next save, without a conflict', async () => {
  await saveWithFaults(DISK_FULL, DISK_FULL);
  await pressButton('Cancel');
  await pressButton('Save');
  expect(getFileText()).toBe('port: 8080');
  expect(hasUnsavedDot()).toBe(false);
});

it('detects old bytes left after a shorter text', async () => {
  await setSelection(0, 10);
  await replaceSelection('a: 1');
  await saveWithFaults((bytes, setBytes, oldBytes) =>
    setBytes(Buffer.concat([bytes, oldBytes.subarray(bytes.length)])),
  );
  expectText(/did not keep exactly what was written\. “app\.yml” is intact/);
  expect(getFileText()).toBe('port: 80');
  expect(getEditorText()).toBe('a: 1');
});

it('waits for a provider that publishes the write late', async () => {
  await saveWithFaults((bytes, setBytes) =>
    setTimeout(() => setBytes(bytes), 1200),
  );
  expect(getFileText()).toBe('port: 8080');
  expect(hasUnsavedDot()).toBe(false);
});

it('leads from a read-only file to Save As', async () => {
  await saveWithFaults(failBeforeWriting('PERMISSION_DENIED'));
  expectText(/read-only/);
  services.fileStore.chosenName = 'copy.yml';
  await pressButton('Save As');
  expect(getFileText('app.yml')).toBe('port: 80');
  expect(getFileText('copy.yml')).toBe('port: 8080');
  expect(hasUnsavedDot()).toBe(false);
});

it('stays on the old file when Save As fails', async () => {
  services.fileStore.chosenName = 'copy.yml';
  services.fileStore.writeFaults = [DISK_FULL];
  await selectMenuItem('Save As');
  expectText(/“copy\.yml” may be empty or incomplete/);
  await pressButton('Cancel');
  await pressButton('Save');
  expect(getFileText('app.yml')).toBe('port: 8080');
});

it('restores the open file when Save As replaces it and fails', async () => {
  services.fileStore.chosenName = 'app.yml';
  services.fileStore.writeFaults = [DISK_FULL];
  await selectMenuItem('Save As');
  expect(getFileText()).toBe('port: 80');
  expect(getEditorText()).toBe('port: 8080');
});

it('does not call a file intact while the provider may still publish the write', async () => {
  await saveWithFaults((bytes, setBytes) =>
    setTimeout(() => setBytes(bytes), 5000),
  );
  expectText(/may or may not receive your changes/);
  expect(getFileText()).toBe('port: 80');
  expect(hasUnsavedDot()).toBe(true);
});

it.each(['read', 'write'] as const)(
  'offers Save As when a %s never finishes',
  async methodName => {
    services.fileStore[methodName].mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Save');
    await advanceTime(60_000);
    services.fileStore.chosenName = 'copy.yml';
    await pressButton('Save As');
    expect(getFileText('copy.yml')).toBe('port: 8080');
    expect(getEditorText()).toBe('port: 8080');
  },
);

it('says why Save As has to wait during a slow save', async () => {
  services.fileStore.writeDelayMs = 500;
  await pressButton('Save');
  await selectMenuItem('Save As');
  expectText('Still saving…');
});
