import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  expectNoText,
  fillField,
  pressButton,
  runAction,
  services,
} from '../support/app';
import { launchWithDirtyEditor } from '../support/editor';

beforeEach(launchWithDirtyEditor);

describe.each([
  ['menu', 'More options', 'Select all'],
  ['sheet', 'Validate', 'Done'],
  ['dialog', 'Back', 'Discard'],
])('an open %s', (_, buttonName, overlayText) => {
  beforeEach(async () => {
    await pressButton('Search');
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
    await pressButton(buttonName);
  });

  it('hides the editor from screen readers', () => {
    expect(
      screen.queryByRole('button', { name: 'Undo' }),
    ).not.toBeOnTheScreen();
  });

  it('takes the screen reader focus', async () => {
    await advanceTime(100);
    expect(
      jest
        .mocked(AccessibilityInfo.sendAccessibilityEvent)
        .mock.calls.map(call => call[1]),
    ).toEqual(['focus']);
  });

  it('dismisses the keyboard of the page', () => {
    expect(services.webView.getMessages('blurEditor')).toHaveLength(1);
  });

  it('is closed by Back before the search panel is', async () => {
    await runAction(services.backButton.pressBack);
    expectNoText(overlayText);
    expect(screen.getByLabelText('Find text')).toBeOnTheScreen();
    await runAction(services.backButton.pressBack);
    expect(screen.queryByLabelText('Find text')).not.toBeOnTheScreen();
  });
});

it('leaves Back to the navigator when nothing is open', () => {
  expect(services.backButton.pressBack()).toBe(false);
});

it('announces the validation result', async () => {
  await pressButton('Validate');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Valid YAML, 1 document',
  );
});

it('announces the match count', async () => {
  await pressButton('Search');
  await fillField('Find text', '80');
  await advanceTime(250);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '1 of 2 matches',
  );
});
