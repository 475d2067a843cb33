import { codeFolding, foldEffect } from '@codemirror/language';
import { EditorState, Transaction } from '@codemirror/state';
import { editorCommands } from '../../webview/commands';

/** Runs a command on `markedText`, in which `^` marks the ends of the selection, and `<` and `>` a fold. */
function runCommand(commandName, markedText) {
  const removeMarks = text => text.replace(/[\^<>]/g, '');
  const getOffset = index => removeMarks(markedText.slice(0, index)).length;
  const view = {
    state: EditorState.create({
      doc: removeMarks(markedText),
      selection: {
        anchor: getOffset(markedText.indexOf('^')),
        head: getOffset(markedText.lastIndexOf('^')),
      },
      extensions: [
        codeFolding(),
        EditorState.languageData.of(() => [{ commentTokens: { line: '#' } }]),
      ],
    }),
    dispatch(update) {
      view.state = (
        update instanceof Transaction ? update : view.state.update(update)
      ).state;
    },
  };
  if (markedText.includes('<')) {
    const range = {
      from: getOffset(markedText.indexOf('<')),
      to: getOffset(markedText.indexOf('>')),
    };
    view.dispatch({ effects: foldEffect.of(range) });
  }
  editorCommands[commandName](view);
  return view.state.doc.toString();
}

test.each([
  ['keeps a tab in a block scalar', '^  a: |\n    \tgo^', 'a: |\n  \tgo'],
  [
    'keeps a full-width space in a block scalar',
    '^  a: |\n    \u3000文^',
    'a: |\n  \u3000文',
  ],
  ['keeps the nesting below a line in column 1', '^a:\n  b: 1^', 'a:\n  b: 1'],
  [
    'moves every line by the smallest indentation',
    '^ a:\n   b: 1^',
    'a:\n  b: 1',
  ],
  [
    'is not stopped by a blank line or a comment',
    '^  a: 1\n\n# note\n  b: 2^',
    'a: 1\n\n# note\nb: 2',
  ],
])('Outdent %s', (_, text, expectedText) => {
  expect(runCommand('outdent', text)).toBe(expectedText);
});

test.each([
  [
    'skips an empty line in the selection',
    '^a: 1\n\nb: 2^',
    '  a: 1\n\n  b: 2',
  ],
  ['indents the empty line of the caret', 'a:\n^', 'a:\n  '],
  [
    'excludes a line at whose start the selection ends',
    '^a: 1\n^b: 2',
    '  a: 1\nb: 2',
  ],
])('Indent %s', (_, text, expectedText) => {
  expect(runCommand('indent', text)).toBe(expectedText);
});

test.each([
  ['indent', 'a: 1\n  b:\n    c: 2\nd: 3'],
  ['toggleComment', 'a: 1\n# b:\n#   c: 2\nd: 3'],
  ['duplicateLine', 'a: 1\nb:\n  c: 2\nb:\n  c: 2\nd: 3'],
  ['moveLineUp', 'b:\n  c: 2\na: 1\nd: 3'],
  ['moveLineDown', 'a: 1\nd: 3\nb:\n  c: 2'],
])('%s acts on the whole of a folded block', (commandName, expectedText) => {
  expect(runCommand(commandName, 'a: 1\nb^:<\n  c: 2>\nd: 3')).toBe(
    expectedText,
  );
});

test.each([
  ['moveLineUp', 'a:<\n  b: 1>\n^c: 2', 'c: 2\na:\n  b: 1'],
  ['moveLineDown', '^c: 2\na:<\n  b: 1>', 'a:\n  b: 1\nc: 2'],
])('%s steps over a folded block', (commandName, text, expectedText) => {
  expect(runCommand(commandName, text)).toBe(expectedText);
});

test.each(['moveLineUp', 'moveLineDown'])(
  '%s stops at the end of the text',
  commandName => {
    expect(runCommand(commandName, 'a^: 1')).toBe('a: 1');
  },
);
