import fc from 'fast-check';
import { stringify } from 'yaml';
import { buildTree, listAncestorIds } from '../../src/outline/buildTree';
import { formatLabel } from '../../src/outline/formatNode';
import { MAX_NESTING_DEPTH, MAX_NODE_COUNT } from '../../src/validation/limits';

/** Returns the dotted path of each key and item, separated by spaces. */
function formatPaths(text) {
  const tree = buildTree(text);
  return tree.nodes
    .map((_, id) =>
      [...listAncestorIds(tree, id), id]
        .slice(1)
        .map(pathId => formatLabel(tree.nodes[pathId]))
        .join('.'),
    )
    .filter(path => path !== '')
    .join(' ');
}

test.each([
  [
    "a sequence at its parent's indentation",
    'a:\n- b: 1\n  c: 2\n- d\ne: 3',
    'a a.#1 a.#1.b a.#1.c a.#2 e',
  ],
  ['nested sequences', '- - a\n  - b\n-\n- c', '#1 #1.#1 #1.#2 #2 #3'],
  ['quoted and empty keys', '"a:b": 1\n\'it\'\'s\': 2\n"": 3', 'a:b it\'s ""'],
  ['a key with braces', '/pets/{id}:\n  get: 1', '/pets/{id} /pets/{id}.get'],
  ['a block scalar', 'a: | # note\n  b: 1\n  - c\nd: 2', 'a d'],
  ['a multi-line quoted scalar', 'a: "one\n  b: two"\nc: 1', 'a c'],
  ['anchors and tags', 'a: &x\n  !t &y b: 1\n  c: !Ref d', 'a a.b a.c'],
  ['an explicit key', '? a\n: b: 1\n? c\nd: 2', 'a a.b c d'],
  ['a collection as a key', '[a,b]: 1\nc: 2', '[a,b] c'],
  ['compact JSON', '{"a":[1,{"b":2}],"c":{}}', 'a a.#1 a.#2 a.#2.b c'],
  [
    'flow pairs and trailing commas',
    '[a: 1, {b, c: },]',
    '#1 #1.a #2 #2.b #2.c',
  ],
  ['an alias without expanding it', 'a: &x {b: 1}\nc: *x', 'a a.b c'],
])('reads %s', (_, text, expected) => {
  expect(formatPaths(text)).toBe(expected);
});

test.each([
  ['an unclosed quote', '  b: "1\n  c: 2\n  d: 3'],
  ['an unclosed quote before a quoted value', "  b: '1\n  c: '2'\n  d: 3"],
  ['an unclosed bracket', '  b: [\n  c: 2\n  d: 3'],
  ['an over-indented key', '  b: 1\n     c: 2\n  d: 3'],
  ['an under-indented key', '  b: 1\n c: 2\n  d: 3'],
  ['a tab', '  b: 1\n\tc: 2\n  d: 3'],
  ['a missing colon', '  b: 1\n  x 1\n  c: 2\n  d: 3'],
  [
    'template lines',
    '  {{- if .x }}\n  b: {{ .y }}\n{% endif %}\n  c: 2\n  d: 3',
  ],
  [
    "the lexer's scalar marker in a block header",
    '  b: | \u001f\n    x\n  c: 2\n  d: 3',
  ],
])('keeps the keys after %s', (_, lines) => {
  expect(formatPaths(`a:\n${lines}\ne: 4\n`)).toBe('a a.b a.c a.d e');
});

test.each([
  ['%YAML 1.2\n---\na: 1\n...\n', 1],
  ['a: 1\n...\nb: 2\n', 2],
  ['a: "1\n---\nb: [\n---\n', 3],
])('%j has %i documents', (text, expected) => {
  expect(buildTree(text).documentCount).toBe(expected);
});

test.each(['- ', '[', '{ a: '])('limits the nesting of %j', opening => {
  expect(() => buildTree(opening.repeat(MAX_NESTING_DEPTH))).not.toThrow();
  expect(() => buildTree(opening.repeat(MAX_NESTING_DEPTH + 1))).toThrow(
    'Nesting depth exceeds',
  );
});

test('limits the node count', () => {
  expect(() => buildTree('-\n'.repeat(MAX_NODE_COUNT))).toThrow(
    'Node count exceeds',
  );
});

function listEntries(data, level) {
  if (typeof data === 'string') {
    return [];
  }
  return Object.entries(data).flatMap(([key, child]) => [
    [level, Array.isArray(data) ? Number(key) : key],
    ...listEntries(child, level + 1),
  ]);
}

test('finds the keys and items of serialized data in block and flow style', () => {
  const { collection } = fc.letrec(tie => ({
    data: fc.oneof(
      { maxDepth: 3 },
      fc.string(),
      fc.constant('a: 1\n- b\n'),
      tie('collection'),
    ),
    collection: fc.oneof(
      fc.array(tie('data'), { maxLength: 4 }),
      fc.dictionary(fc.string(), tie('data'), { maxKeys: 4 }),
    ),
  }));
  const styles = fc.record({
    collectionStyle: fc.constantFrom('any', 'flow'),
    indentSeq: fc.boolean(),
    indent: fc.constantFrom(2, 4),
  });
  fc.assert(
    fc.property(collection, styles, (data, style) => {
      const entries = buildTree(stringify(data, style))
        .nodes.slice(1)
        .map(node => [
          node.level,
          node.kind === 'item' ? node.siblingIndex : node.name,
        ]);
      expect(entries).toEqual(listEntries(data, 1));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('positions every node inside a text of random indicators', () => {
  const unit = fc.constantFrom(
    ...'a:\n []{},"\'|>#%\t\u001f\u0018\u0002',
    ': ',
    '- ',
    '? ',
    '&x ',
    '*x',
    '---',
    '...',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), text => {
      const lines = text.split('\n');
      for (const { line, col } of buildTree(text).nodes) {
        expect(col).toBeLessThanOrEqual(lines[line - 1].length + 1);
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});
