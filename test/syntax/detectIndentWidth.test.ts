import { createLineSource } from '../../src/syntax/createLineSource';
import { detectIndentWidth } from '../../src/syntax/detectIndentWidth';

test.each([
  ['an empty text', '', 2],
  ['a flat map', 'a: 1\nb: 2', 2],
  ['nested keys', 'a:\n    b:\n        c: 1', 4],
  [
    'the keys of sequence items',
    'a:\n    - b: 1\n      c: 2\n    - b: 3\n      c: 4',
    4,
  ],
  ['a child after a comment', 'a: # note\n # note\n   b: 1', 3],
  ['a block scalar', 'a: |\n      text', 2],
  ['mostly four spaces', 'a:\n  b: 1\nc:\n    d: 1\ne:\n    f: 1', 4],
])('detects the indent width of %s', (_name, text, expected) => {
  expect(detectIndentWidth(createLineSource(text.split('\n')))).toBe(expected);
});
