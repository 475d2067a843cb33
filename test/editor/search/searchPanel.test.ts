import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillField,
  getFileText,
  launchWithFile,
  pressButton,
  pressControl,
  services,
  storeValue,
} from '../../support/app';
import {
  getEditorSelection,
  getEditorText,
  replaceSelection,
  setSelection,
  typeAtEnd,
} from '../../support/editor';

const PORTS = 'a: 80\nb: 80\nc: 80';

async function startSearch(content: string, query: string, replacement = '') {
  await launchWithFile(content);
  await pressButton('Search');
  await fillField('Replace text', replacement);
  await fillField('Find text', query);
  await advanceTime(250);
}

describe('finding', () => {
  it('recomputes the matches 250 ms after the last change', async () => {
    await startSearch(PORTS, '');
    await fillField('Find text', '80');
    await advanceTime(249);
    expectNoText('1 of 3');
    await advanceTime(1);
    expectText('1 of 3');
  });

  it('starts at the first match at or after the caret', async () => {
    await startSearch(PORTS, '');
    await setSelection(9);
    await fillField('Find text', '80');
    await advanceTime(250);
    expectText('2 of 3');
  });

  it('wraps with Previous and Next', async () => {
    await startSearch(PORTS, '80');
    await pressButton('Previous');
    expectText('3 of 3');
    await pressButton('Next');
    expectText('1 of 3');
  });

  it('selects the current match of a CRLF file in page offsets', async () => {
    await startSearch('a: 1\r\nb: 2\r\nc: 80', '80');
    expect(getEditorSelection()).toEqual({ anchor: 13, head: 15 });
  });

  it.each(['Match case', 'Whole word'])(
    'narrows the matches with %s',
    async toggleName => {
      await startSearch('port: containerPort', 'port');
      await pressControl('checkbox', toggleName);
      await advanceTime(250);
      expectText('1 of 1');
    },
  );

  it('recounts after typing without moving the caret', async () => {
    await startSearch(PORTS, '80');
    await typeAtEnd('80');
    await advanceTime(250);
    expectText('1 of 4');
    expect(getEditorSelection()).toEqual({ anchor: 19, head: 19 });
  });

  it('follows the caret when the user moves it', async () => {
    await startSearch(PORTS, '80');
    await setSelection(12);
    await advanceTime(250);
    expectText('3 of 3');
  });

  it('skips no match with Next after a manual edit', async () => {
    await startSearch(PORTS, '80');
    await replaceSelection('81');
    await advanceTime(250);
    await pressButton('Next');
    expect(getEditorSelection()).toEqual({ anchor: 9, head: 11 });
  });

  it('selects the current match when the panel reopens', async () => {
    await startSearch(PORTS, '80');
    await pressButton('Close search');
    await setSelection(6);
    await pressButton('Search');
    expect(getEditorSelection()).toEqual({ anchor: 9, head: 11 });
  });

  it('sends the page one range for 150,000 matches', async () => {
    storeValue('settings', { checkWhileTyping: false });
    await startSearch('- port: 80\n'.repeat(150_000), '80');
    expectText('1 of 150000');
    expect(services.webView.getMessages('setSearch').at(-1)).toEqual({
      type: 'setSearch',
      pattern: { query: '80', matchCase: false, wholeWord: false },
      currentMatch: { start: 8, end: 10 },
    });
  });
});

describe('replacing', () => {
  it.each(['Replace', 'Replace all'])(
    'disables %s for an empty query',
    async name => {
      await startSearch(PORTS, '');
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('moves past a replacement that contains the query', async () => {
    await startSearch(PORTS, '80', '8080');
    await pressButton('Replace');
    await pressButton('Replace');
    expect(getEditorText()).toBe('a: 8080\nb: 8080\nc: 80');
  });

  it('first shows the match at the caret if it is not selected, then replaces it', async () => {
    await startSearch(PORTS, '80', '1');
    await setSelection(6);
    await replaceSelection('key_');
    await pressButton('Replace');
    expect(getEditorSelection()).toEqual({ anchor: 13, head: 15 });
    await pressButton('Replace');
    expect(getEditorText()).toBe('a: 80\nkey_b: 1\nc: 80');
  });

  it('replaces the first match of a new query inside the debounce', async () => {
    await startSearch(PORTS, '80', 'x');
    await fillField('Find text', 'b');
    await pressButton('Replace');
    expect(getEditorText()).toBe('a: 80\nx: 80\nc: 80');
  });

  it('replaces every match as one change', async () => {
    await startSearch(PORTS, '80', '8080');
    await pressButton('Replace all');
    expectText('Replaced 3 matches');
    expect(getEditorText()).toBe('a: 8080\nb: 8080\nc: 8080');
    expect(services.webView.getMessages('applyEdit')).toHaveLength(1);
  });

  it('reverts Replace all with one Undo', async () => {
    await startSearch(PORTS, '80', '8080');
    await pressButton('Replace all');
    await pressButton('Undo');
    expect(getEditorText()).toBe(PORTS);
  });

  it('says "No matches" for Replace all without a match', async () => {
    await startSearch(PORTS, '443');
    await pressButton('Replace all');
    expectText('No matches');
  });

  it('inserts $& and \\1 literally', async () => {
    await startSearch('a: 80', '80', '$&\\1');
    await pressButton('Replace all');
    expect(getEditorText()).toBe('a: $&\\1');
  });

  it('keeps mixed line endings between the matches', async () => {
    await startSearch('a: 80\r\nb: 80\nc: 80\r', '80', '1');
    await pressButton('Replace all');
    await pressButton('Save');
    expect(getFileText()).toBe('a: 1\r\nb: 1\nc: 1\r');
  });

  it('uses the new query inside the debounce', async () => {
    await startSearch(PORTS, '80', 'x');
    await fillField('Find text', 'b');
    await pressButton('Replace all');
    expect(getEditorText()).toBe('a: 80\nx: 80\nc: 80');
  });

  it('uses the new text inside the debounce', async () => {
    await startSearch(PORTS, '80', '1');
    await setSelection(0);
    await replaceSelection('key_');
    await pressButton('Replace all');
    expect(getEditorText()).toBe('key_a: 1\nb: 1\nc: 1');
  });
});
