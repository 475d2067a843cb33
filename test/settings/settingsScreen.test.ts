import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance, Dimensions, StatusBar } from 'react-native';
import { version } from '../../package.json';
import {
  expectNoText,
  expectText,
  getStoredValue,
  launchApp,
  launchWithFile,
  pickFile,
  pressButton,
  pressControl,
  restartApp,
  runAction,
  services,
  storeValue,
} from '../support/app';

async function launchOnSettings() {
  await launchApp();
  await pressButton('Settings');
}

async function getPageOptionsAfterRestart() {
  await restartApp();
  await pickFile('a: 1');
  return services.webView.getMessages('loadDocument')[0].options;
}

it.each([
  ['Syntax highlighting', { syntaxHighlight: false }],
  ['Line wrapping', { lineWrap: true }],
])(
  'applies %s to the editor after a restart',
  async (label, expectedOptions) => {
    await launchOnSettings();
    await pressControl('switch', label);
    expect(await getPageOptionsAfterRestart()).toMatchObject(expectedOptions);
  },
);

it.each([
  ['Check while typing', 'checkWhileTyping'],
  ['Validate before save', 'validateBeforeSave'],
])('stores %s when it is turned off', async (label, fieldName) => {
  await launchOnSettings();
  await pressControl('switch', label);
  expect(getStoredValue('settings')[fieldName]).toBe(false);
});

it('multiplies the font size by the system font scale', async () => {
  await launchOnSettings();
  await runAction(() =>
    fireEvent(screen.getByLabelText('Font size'), 'valueChange', 20),
  );
  expect(await getPageOptionsAfterRestart()).toMatchObject({
    fontSize: 20 * Dimensions.get('window').fontScale,
  });
});

it('passes the theme on to the system, at launch and on each change', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchOnSettings();
  await pressControl('radio', 'Dark');
  await pressControl('radio', 'System');
  expect(setColorScheme.mock.calls).toEqual([
    ['unspecified'],
    ['dark'],
    ['unspecified'],
  ]);
});

it('gives the status bar light icons in the stored dark theme', async () => {
  storeValue('settings', { theme: 'dark' });
  await launchApp();
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

it('draws no screen before the stored theme is known', async () => {
  services.storage.getItem.mockReturnValue(new Promise(() => {}));
  await launchApp();
  expectNoText('Open file');
});

it('clears the recent files after confirmation', async () => {
  await launchWithFile('a: 1');
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton('Clear recent files');
  await pressButton('Clear');
  expect(getStoredValue('recent')).toEqual([]);
});

it('shows the version in About', async () => {
  await launchOnSettings();
  await pressButton('About');
  expectText(`Version ${version}`);
});

it('shows the licence of a package', async () => {
  await launchOnSettings();
  await pressButton('About');
  await pressButton('Open-source notices');
  await runAction(() =>
    fireEvent.press(screen.getAllByRole('button', { name: /^@/ })[0]),
  );
  expectText(/Permission is hereby granted/);
});
