import { MAX_FILE_SIZE } from '../../src/files/limits';
import { MAX_TYPED_LENGTH } from '../../webview/changeKind';
import { createDocumentSync } from '../../webview/documentSync';

const APPEND_EDIT = {
  version: { epoch: 3, changeCount: 0 },
  change: { start: 3, end: 3, insertedText: 'd' },
  selection: { anchor: 4, head: 4 },
  resultLength: 4,
};

function createPage(text = 'abc') {
  const messages = [];
  const sync = createDocumentSync(message => messages.push(message));
  let state;
  function loadDocument(epoch) {
    state = sync.loadDocument({
      epoch,
      text,
      selection: { anchor: 0, head: 0 },
    });
  }
  function applyTransaction(transaction) {
    if (!transaction) return;
    state = transaction.state;
    sync.reportTransaction(transaction);
  }
  loadDocument(3);
  return {
    messages,
    loadDocument,
    getVersion: sync.getVersion,
    getText: () => state.doc.toString(),
    applyEdit: message => applyTransaction(sync.applyEdit(state, message)),
    changeText: (changes, userEvent = 'input.type') =>
      applyTransaction(
        state.update({ changes, userEvent, selection: { anchor: 1 } }),
      ),
  };
}

test('reports each range of a change with its offsets before the change', () => {
  const page = createPage();
  page.changeText(
    [
      { from: 0, insert: '12' },
      { from: 2, to: 3 },
    ],
    'input.indent',
  );
  expect(page.messages).toEqual([
    {
      type: 'textChanged',
      epoch: 3,
      kind: 'command',
      changes: [
        { start: 0, end: 0, insertedText: '12' },
        { start: 2, end: 3, insertedText: '' },
      ],
      selectionBefore: { anchor: 0, head: 0 },
      selectionAfter: { anchor: 1, head: 1 },
      resultLength: 4,
    },
  ]);
});

test('a host edit starts the next epoch', () => {
  const page = createPage('ab');
  page.changeText({ from: 2, insert: 'c' });
  page.applyEdit({ ...APPEND_EDIT, version: { epoch: 3, changeCount: 1 } });
  expect(page.getText()).toBe('abcd');
  expect(page.getVersion()).toEqual({ epoch: 4, changeCount: 0 });
});

test.each([
  ['epoch', { version: { epoch: 2, changeCount: 0 } }],
  ['changeCount', { version: { epoch: 3, changeCount: 1 } }],
  ['resultLength', { resultLength: 5 }],
  ['range', { change: { start: 9, end: 9, insertedText: 'd' } }],
])('asks for the document when an edit has the wrong %s', (_name, fields) => {
  const page = createPage();
  page.applyEdit({ ...APPEND_EDIT, ...fields });
  expect(page.getText()).toBe('abc');
  expect(page.messages).toEqual([{ type: 'pageReady' }]);
});

test('ignores typing and host edits after a conflict', () => {
  const page = createPage();
  page.applyEdit({ ...APPEND_EDIT, resultLength: 5 });
  page.changeText({ from: 0, insert: 'x' });
  page.applyEdit(APPEND_EDIT);
  expect(page.getText()).toBe('abc');
  expect(page.messages).toEqual([{ type: 'pageReady' }]);
});

test('accepts typing again after the next load', () => {
  const page = createPage();
  page.applyEdit({ ...APPEND_EDIT, resultLength: 5 });
  page.loadDocument(5);
  page.changeText({ from: 0, insert: 'x' });
  expect(page.messages.at(-1)).toMatchObject({ type: 'textChanged', epoch: 5 });
});

test.each([
  ['a suggestion', 'x'.repeat(MAX_TYPED_LENGTH), 'input.type', 'typing'],
  ['an IME update', 'word', 'input.type.compose', 'typing'],
  [
    'a deeply indented line break',
    `\n${' '.repeat(99)}`,
    'input.type',
    'typing',
  ],
  [
    'a long keyboard insertion',
    'x'.repeat(MAX_TYPED_LENGTH + 1),
    'input.type',
    'command',
  ],
  ['a multi-line keyboard insertion', 'a\nb', 'input.type', 'command'],
  ['a paste', 'x', 'input.paste', 'command'],
  ['a drop', 'x', 'input.drop', 'command'],
])('classifies %s', (_name, insert, userEvent, kind) => {
  const page = createPage();
  page.changeText({ from: 0, insert }, userEvent);
  expect(page.messages).toMatchObject([{ kind }]);
});

test.each([
  [
    'accepts a paste up to',
    -1,
    { from: 0, insert: 'y' },
    'input.paste',
    'textChanged',
  ],
  [
    'refuses a paste beyond',
    0,
    { from: 0, insert: 'y' },
    'input.paste',
    'sizeLimitExceeded',
  ],
  [
    'refuses a command beyond',
    0,
    { from: 0, insert: '  ' },
    'input.indent',
    'sizeLimitExceeded',
  ],
  [
    'accepts typing beyond',
    0,
    { from: 0, insert: 'y' },
    'input.type',
    'textChanged',
  ],
  [
    'accepts a cut that stays beyond',
    9,
    { from: 0, to: 1 },
    'delete.cut',
    'textChanged',
  ],
])('%s the size limit', (_name, excessLength, change, userEvent, type) => {
  const page = createPage('x'.repeat(MAX_FILE_SIZE + excessLength));
  page.changeText(change, userEvent);
  expect(page.messages).toMatchObject([{ type }]);
});
