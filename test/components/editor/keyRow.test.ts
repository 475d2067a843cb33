import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchWithFile,
  pressButton,
  runAction,
  services,
} from '../../support/app';

async function setFocus(hasFocus: boolean) {
  await runAction(() =>
    services.webView.page!.postMessage({ type: 'focusChanged', hasFocus }),
  );
}

beforeEach(async () => {
  await launchWithFile('a: 1');
  await setFocus(true);
});

it('disappears when the text loses focus', async () => {
  await setFocus(false);
  expect(
    screen.queryByRole('button', { name: 'Indent' }),
  ).not.toBeOnTheScreen();
});

it('types the character of a key', async () => {
  await pressButton('Colon');
  expect(services.webView.getMessages('insertText')).toEqual([
    { type: 'insertText', text: ':' },
  ]);
});

it('repeats an arrow only while it is held', async () => {
  const key = screen.getByRole('button', { name: 'Move left' });
  await runAction(() => fireEvent(key, 'longPress'));
  await advanceTime(180);
  await runAction(() => fireEvent(key, 'pressOut'));
  await advanceTime(1000);
  expect(services.webView.getMessages('runCommand')).toHaveLength(4);
});
