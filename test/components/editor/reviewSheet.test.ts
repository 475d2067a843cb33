import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectText,
  getFileText,
  launchWithFile,
  pressButton,
  runAction,
  selectMenuItem,
} from '../../support/app';
import {
  hasUnsavedDot,
  replaceSelection,
  setSelection,
  typeAtEnd,
} from '../../support/editor';

async function revertFirstChange() {
  await runAction(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Revert' })[0]),
  );
}

beforeEach(async () => {
  await launchWithFile('web:\r\n  port: 80\n  tls: true\r\nname: a');
  await typeAtEnd('b');
  await setSelection(5, 16);
  await replaceSelection('');
  await selectMenuItem('Review changes');
});

it('counts the changes', () => {
  expectText('2 changes since the last save');
});

it('names a removed line by its key path in the saved text', () => {
  expectText('web › port');
});

it('reverts one change with its original line ending, and saves the other', async () => {
  await revertFirstChange();
  await pressButton('Save');
  expect(getFileText()).toBe('web:\r\n  port: 80\n  tls: true\r\nname: ab');
});

it('is clean when every change is reverted', async () => {
  await revertFirstChange();
  await revertFirstChange();
  expectText('No changes since the last save');
  expect(hasUnsavedDot()).toBe(false);
});
