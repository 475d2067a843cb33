import { EditorState } from '@codemirror/state';
import {
  deleteToEnclosingColumn,
  insertLineBreak,
  insertSoftTab,
} from '../../webview/commands';

/** Runs `command` with the caret at the `^` in `text`, and marks the new caret likewise. */
function runAtCaret(command, text) {
  let state = EditorState.create({
    doc: text.replace('^', ''),
    selection: { anchor: text.indexOf('^') },
  });
  command({ state, dispatch: transaction => (state = transaction.state) });
  const { head } = state.selection.main;
  return `${state.sliceDoc(0, head)}^${state.sliceDoc(head)}`;
}

test.each([
  ['a key with a value', 'a:\n  b: 1', 2],
  ['a key without a value', 'a:\n  b:', 4],
  ['a key with an anchor and a comment', 'a: &base # note', 2],
  ['a block scalar header', 'a: |-', 2],
  ['an item that is a block scalar', '- >', 2],
  ['an item that is a scalar', 'a:\n  - http://host', 2],
  ['an item that is a flow map', '- { a: 1 }', 0],
  ['the first key of an item', 'a:\n  - b: 1', 4],
  ['the first key of an item, without a value', '- a:', 4],
  ['an opening bracket', 'a: [', 2],
  ['a comment that ends in a colon', '# note:', 0],
  ['a colon in a quoted value', 'a: "b:"', 0],
  ['a colon in a block scalar', 'a: |\n  - note:', 2],
  ['a blank indented line', 'a:\n  ', 2],
  ['a very long value of an item', `- a: ${'x'.repeat(5000)}`, 2],
])('Enter after %s', (_name, text, indentation) => {
  expect(runAtCaret(insertLineBreak, `${text}^`)).toBe(
    `${text}\n${' '.repeat(indentation)}^`,
  );
});

test('Enter before a value aligns it under its key', () => {
  expect(runAtCaret(insertLineBreak, 'a:^ text')).toBe('a:\n  ^text');
});

test('Enter inside indentation keeps the indentation of the text', () => {
  expect(runAtCaret(insertLineBreak, ' ^   b: 1')).toBe(' \n ^   b: 1');
});

test('Tab inserts spaces up to the next level', () => {
  expect(runAtCaret(insertSoftTab, '   ^')).toBe('    ^');
});

test('Enter after a dash keeps the column of the item’s content', () => {
  expect(runAtCaret(insertLineBreak, '  -^ name: x')).toBe('  -\n    ^name: x');
});

test('Backspace in indentation stops at the column of an enclosing key', () => {
  expect(runAtCaret(deleteToEnclosingColumn, ' - env:\n     ^')).toBe(
    ' - env:\n   ^',
  );
});
