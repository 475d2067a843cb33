import { createLineSource } from '../../src/syntax/createLineSource';
import { findFoldEnd, isFoldable } from '../../src/syntax/folds';

test.each([
  ['a map', 'a:\n  b:\n    c: 1\nd: 2', 3],
  ['a sequence at the indentation of its key', 'a:\n- x\n- y\nb: 1', 3],
  ['one item', '- a: 1\n  b: 2\n- c', 2],
  ['a document', '---\na: 1\nb: 2\n---\nc: 3', 3],
  ['across an unindented comment', 'a:\n  b: 1\n# note\n  c: 2', 4],
  ['an indented trailing comment', 'a:\n  b: 1\n  # note\n\n# next\nc: 2', 3],
])('folds %s', (_name, text, lastLine) => {
  const source = createLineSource(text.split('\n'));
  expect(isFoldable(source, 1)).toBe(true);
  expect(findFoldEnd(source, 1)).toBe(lastLine);
});

test.each(['a: 1\nb: 2', '# note\n  a: 1', 'a:', '---\n'])(
  'does not fold the first line of %j',
  text => {
    expect(isFoldable(createLineSource(text.split('\n')), 1)).toBe(false);
  },
);
