import { createLineSource } from '../../src/syntax/createLineSource';
import { getKeyPath } from '../../src/syntax/getKeyPath';

/** Returns the key path at the `^` in `text`. */
function getPathAtCaret(text) {
  const linesBefore = text.slice(0, text.indexOf('^')).split('\n');
  const source = createLineSource(text.replace('^', '').split('\n'));
  return getKeyPath(source, linesBefore.length, linesBefore.at(-1).length + 1);
}

test.each([
  ['an empty text', '^', []],
  ['nested keys', 'a:\n  b: 1\n  c:\n^    d: 2', ['a', 'c', 'd']],
  ['quoted keys', "\"a: b\":\n  'it''s': 1^", ['a: b', "it's"]],
  ['a key with an anchor', 'a:\n  &x b: 1\n  c: 2^', ['a', 'c']],
  ['an explicit key', '? a\n: b: 1\n  c: 2^', ['a', 'c']],
  ['a sequence at the indentation of its key', 'a:\n- x\n- y^', ['a', '#2']],
  ['a key after such a sequence', 'a:\n- x\nb: 1^', ['b']],
  ['nested sequences', '- - a\n  - b^', ['#1', '#2']],
  ['a block scalar', 'run: |\n  key: value^', ['run']],
  ['an empty line in a block scalar', 'run: |\n  a\n^\n  b', ['run']],
  ['a multi-line quoted scalar', "a: 'x\n  b: c^\n  d'", ['a']],
  ['a later document', 'a:\n  b: 1\n---\n  c: 2^', ['c']],
  ['a document marker', 'a: 1\n---^', []],
  ['a new indented line', 'a:\n  b: 1\n  ^', ['a']],
  ['a comment between root keys', 'a:\n  b: 1\n# note^\nc: 2', []],
  ['a flow map', 'a: { b: 1, c: [x, y^] }', ['a', 'c', '#2']],
  ['the key of a flow map', '^a: { b: 1 }', ['a']],
])('finds the path in %s', (_name, text, expected) => {
  expect(getPathAtCaret(text)).toEqual(expected);
});

test.each([
  ['its name', '- name: web\n  image: x^', 'web'],
  [
    'a name after the caret',
    '- image: x^\n  env:\n  - name: A\n  name: web',
    'web',
  ],
  [
    'its alias before its id',
    '- id: 1\n  image: x^\n  alias: Lights',
    'Lights',
  ],
  ['a name below a lone dash', '-\n  image: x^\n  id: "7"', '7'],
  ['a folded name', '- image: x^\n  name: >-\n    a\n    b', 'a b'],
  ['a name in a flow map', '- { image: x^, name: web }', 'web'],
  [
    'a name far above',
    `- a: 1\n  name: web\n  b:\n${'  - x\n'.repeat(99)}  image: x^`,
    'web',
  ],
  [
    'its position if only a child has a name',
    '- image: x^\n  b:\n    name: c',
    '#1',
  ],
])('labels an item by %s', (_name, text, label) => {
  expect(getPathAtCaret(text)).toEqual([label, 'image']);
});

test('counts every item of a long sequence', () => {
  const text = `a:\n${'- b:\n  - x\n# note\n'.repeat(500)}- last^`;
  expect(getPathAtCaret(text)).toEqual(['a', '#501']);
});

test('counts the items of a long, indented JSON array', () => {
  const items = Array.from({ length: 50 }, (_, size) => ({ size }));
  const text = JSON.stringify({ items }, null, 2).replace('49', '49^');
  expect(getPathAtCaret(text)).toEqual(['items', '#50', 'size']);
});

test('omits the position in a long flow sequence with several items on a line', () => {
  expect(getPathAtCaret(`a: [\n${'  x, y,\n'.repeat(50)}  z^]`)).toEqual(['a']);
});

test('gives the key of a very long line', () => {
  expect(getPathAtCaret(`a: [${'1, '.repeat(100_000)}2^]`)).toEqual(['a']);
});

test('gives no path beyond the nesting limit', () => {
  expect(getPathAtCaret(`${'['.repeat(500)}^`)).toEqual([]);
});
