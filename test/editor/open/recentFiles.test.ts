import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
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
  restartApp,
  runAction,
  services,
  setFileContent,
  storeValue,
} from '../../support/app';
import { getEditorText, typeAtEnd } from '../../support/editor';

async function launchWithRecentFiles(fileNames: string[]) {
  fileNames.forEach(fileName => setFileContent(fileName, `name: ${fileName}`));
  const lastOpenedAt = Date.now() - 120_000;
  storeValue(
    'recent',
    fileNames.map(fileName => ({
      ...createFileReference(fileName),
      lastOpenedAt,
      sizeBytes: 1,
    })),
  );
  await launchApp();
}

function getStoredNames() {
  return getStoredValue('recent').map(entry => entry.displayName);
}

function getReleasedNames() {
  return services.fileStore.release.mock.calls.map(
    ([file]) => file.displayName,
  );
}

async function swipeRow(fileName: string, translationX: number) {
  await runAction(() =>
    fireGestureHandler(getByGestureTestId(`swipe ${fileName}`), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

const TWENTY_NAMES = Array.from({ length: 20 }, (_, index) => `${index}.yml`);

it('shows the empty state on a fresh install', async () => {
  await launchApp();
  expectText('No recent files. Open or create a YAML file.');
});

it('shows the name, location and relative time of an entry', async () => {
  await launchWithRecentFiles(['a.yml']);
  expect(screen.getByRole('button', { name: /^a\.yml,/ })).toHaveTextContent(
    /a\.ymlDocuments2 minutes ago$/,
  );
});

it('keeps the relative time current', async () => {
  await launchWithRecentFiles(['a.yml']);
  await advanceTime(60_000);
  expectText('3 minutes ago');
});

it('stores a reference to the file, and none of its content', async () => {
  await launchWithFile('a: 1');
  expect(getStoredValue('recent')).toEqual([
    {
      ...createFileReference('app.yml'),
      lastOpenedAt: Date.now(),
      sizeBytes: 4,
    },
  ]);
});

it('moves a reopened entry to the top', async () => {
  await launchWithRecentFiles(['a.yml', 'b.yml']);
  await pressButton(/^b\.yml,/);
  expect(getStoredNames()).toEqual(['b.yml', 'a.yml']);
});

it('lists a file once when it is picked again', async () => {
  await launchWithRecentFiles(['a.yml', 'b.yml']);
  await pickFile('', 'b.yml');
  expect(getStoredNames()).toEqual(['b.yml', 'a.yml']);
  expect(getReleasedNames()).toEqual([]);
});

it('drops and releases the oldest entry for the 21st file', async () => {
  await launchWithRecentFiles(TWENTY_NAMES);
  await pickFile('', 'new.yml');
  expect(getStoredNames()).toEqual(['new.yml', ...TWENTY_NAMES.slice(0, 19)]);
  expect(getReleasedNames()).toEqual(['19.yml']);
});

it('replaces the entry of a file that was moved', async () => {
  await launchWithRecentFiles(['a.yml']);
  const movedFile = { ...createFileReference('moved.yml'), bookmark: 'bmV3' };
  services.fileStore.read.mockResolvedValue({
    file: movedFile,
    bytes: new Uint8Array(),
  });
  await pressButton(/^a\.yml,/);
  expect(getStoredValue('recent')).toEqual([
    expect.objectContaining(movedFile),
  ]);
});

it('reopens a file from Save As after a restart', async () => {
  await launchApp();
  await pressButton('New file');
  await typeAtEnd('a: 1');
  services.fileStore.chosenName = 'new.yml';
  await pressButton('Save');
  await restartApp();
  await pressButton(/^new\.yml,/);
  expect(getEditorText()).toBe('a: 1');
});

it('reads once for a double tap on a row', async () => {
  await launchWithRecentFiles(['a.yml']);
  services.fileStore.readDelayMs = 100;
  await pressButton(/^a\.yml,/);
  await pressButton(/^a\.yml,/);
  expect(services.fileStore.read).toHaveBeenCalledTimes(1);
});

it('removes and releases a swiped entry', async () => {
  await launchWithRecentFiles(['a.yml', 'b.yml']);
  await swipeRow('a.yml', -200);
  expect(getStoredNames()).toEqual(['b.yml']);
  expect(getReleasedNames()).toEqual(['a.yml']);
});

it('keeps an entry after a short swipe', async () => {
  await launchWithRecentFiles(['a.yml']);
  await swipeRow('a.yml', -40);
  expect(getStoredNames()).toEqual(['a.yml']);
});

it('removes an entry through its accessibility action', async () => {
  await launchWithRecentFiles(['a.yml']);
  const row = screen.getByRole('button', { name: /^a\.yml,/ });
  await runAction(() =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    }),
  );
  expect(getStoredNames()).toEqual([]);
});

it('clears and releases every entry after confirmation', async () => {
  await launchWithRecentFiles(['a.yml', 'b.yml']);
  await pressButton('Clear history');
  await pressButton('Clear');
  expect(getStoredNames()).toEqual([]);
  expect(getReleasedNames()).toEqual(['a.yml', 'b.yml']);
});

it('keeps the history when its confirmation is cancelled', async () => {
  await launchWithRecentFiles(['a.yml']);
  await pressButton('Clear history');
  await pressButton('Cancel');
  expect(getStoredNames()).toEqual(['a.yml']);
});

it.each(['NOT_FOUND', 'PERMISSION_DENIED'] as const)(
  'offers to remove an entry that fails with %s',
  async code => {
    await launchWithRecentFiles(['a.yml']);
    services.fileStore.read.mockRejectedValue(new FileError(code));
    await pressButton(/^a\.yml,/);
    expectText('File unavailable');
    await pressButton('Remove');
    expect(getStoredNames()).toEqual([]);
  },
);
