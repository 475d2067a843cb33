import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectText,
  fillField,
  launchWithFile,
  pressButton,
  runAction,
  selectMenuItem,
} from '../../support/app';
import { getEditorSelection } from '../../support/editor';

beforeEach(async () => {
  await launchWithFile('a: 1\r\nb: 2\rc: 3');
  await selectMenuItem('Go to line');
});

it.each(['3', ' 3 ', '３'])('moves the caret for %j', async input => {
  await fillField('Line number', input);
  await pressButton('Go');
  expectText('Ln 3, Col 1');
});

it('is submitted by the Enter key', async () => {
  await fillField('Line number', '2');
  await runAction(() =>
    fireEvent(screen.getByLabelText('Line number'), 'submitEditing'),
  );
  expectText('Ln 2, Col 1');
});

it.each(['', '0', '4', '-1', '1.5', '2e0', 'two'])(
  'shows the range for %j',
  async input => {
    await fillField('Line number', input);
    await pressButton('Go');
    expectText('Enter 1–3');
    expect(getEditorSelection().head).toBe(0);
  },
);
