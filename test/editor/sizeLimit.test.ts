import {
  expectText,
  fillField,
  getFileText,
  launchWithFile,
  pressButton,
} from '../support/app';
import {
  getEditorText,
  hasUnsavedDot,
  replaceSelection,
  typeAtEnd,
} from '../support/editor';

const LIMIT = 2_097_152;

it('accepts a paste that reaches the limit', async () => {
  await launchWithFile('#');
  await replaceSelection('#'.repeat(LIMIT - 1), 'input.paste');
  expect(getEditorText()).toHaveLength(LIMIT);
});

it('refuses a paste that exceeds the limit', async () => {
  await launchWithFile('#');
  await replaceSelection('#'.repeat(LIMIT), 'input.paste');
  expectText('File too large to edit (max 2 MB)');
  expect(getEditorText()).toBe('#');
});

it('refuses a Replace all whose result is too long to build', async () => {
  await launchWithFile('#'.repeat(100_000));
  await pressButton('Search');
  await fillField('Find text', '#');
  await fillField('Replace text', '#'.repeat(100_000));
  await pressButton('Replace all');
  expectText('File too large to edit (max 2 MB)');
  expect(hasUnsavedDot()).toBe(false);
});

describe('text that encodes to more than the limit', () => {
  const content = '#'.repeat(LIMIT - 1);

  beforeEach(async () => {
    await launchWithFile(content);
    await typeAtEnd('é');
    await pressButton('Save');
  });

  it('is not saved before the user knows that it cannot be reopened', () => {
    expectText(/won’t be able to open it again/);
    expect(getFileText()).toHaveLength(content.length);
  });

  it('is saved whole by Save anyway', async () => {
    await pressButton('Save anyway');
    expect(getFileText()?.slice(content.length)).toBe('é');
    expect(hasUnsavedDot()).toBe(false);
  });

  it('can be saved again without a conflict', async () => {
    await pressButton('Save anyway');
    await pressButton('Undo');
    await pressButton('Save');
    expect(getFileText()).toHaveLength(content.length);
  });
});
