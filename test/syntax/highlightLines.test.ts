import { MAX_LEXED_LINE_LENGTH } from '../../src/syntax/contextLines';
import { createLineSource } from '../../src/syntax/createLineSource';
import { highlightLines } from '../../src/syntax/highlightLines';

/** Returns the coloured texts of one line, without punctuation. */
function getColors(text, lineNumber = text.split('\n').length) {
  const source = createLineSource(text.split('\n'));
  const [spans] = highlightLines(source, lineNumber, lineNumber);
  return Object.fromEntries(
    spans
      .filter(({ color }) => color !== 'onSurfaceVariant')
      .map(({ start, end, color }) => [
        source.getLine(lineNumber).slice(start, end).trim(),
        color,
      ]),
  );
}

test.each([
  ['"quoted"', 'syntaxString'],
  ["'quoted'", 'syntaxString'],
  ['-1.5e3', 'syntaxNumber'],
  ['0x1F', 'syntaxNumber'],
  ['false', 'syntaxKeyword'],
  ['~', 'syntaxKeyword'],
  ['!secret', 'syntaxKeyword'],
  ['|-', 'syntaxKeyword'],
  ['&base', 'syntaxAnchor'],
  ['*base', 'syntaxAnchor'],
  ['# note', 'syntaxComment'],
])('colours the value %s as %s', (value, color) => {
  expect(getColors(`key: ${value}`)).toEqual({
    key: 'syntaxKey',
    [value]: color,
  });
});

test.each(['apps/v1', '1.2.3', 'a#b', 'http://host:80'])(
  'leaves the plain string %s uncoloured',
  value => {
    expect(getColors(`key: ${value}`)).toEqual({ key: 'syntaxKey' });
  },
);

test.each(['/pets/{id}', '"a: b"', '200', 'true'])(
  'colours the key %s',
  key => {
    expect(getColors(`${key}: text`)).toEqual({ [key]: 'syntaxKey' });
  },
);

test('returns one array for each line of the range', () => {
  const source = createLineSource(['a:', '', '  # note', 'b:']);
  expect(highlightLines(source, 2, 3)).toEqual([
    [],
    [{ start: 2, end: 8, color: 'syntaxComment' }],
  ]);
});

test('reads a line far inside a block scalar as a string', () => {
  const text = `job:\n  run: |\n${'    echo\n'.repeat(500)}    key: 1 # text`;
  expect(getColors(text)).toEqual({ 'key: 1 # text': 'syntaxString' });
});

test('reads a line far from both quotes of a scalar as a string', () => {
  const text = `note: 'first\n${'  key: 1\n'.repeat(500)}  last'`;
  expect(getColors(text, 250)).toEqual({ 'key: 1': 'syntaxString' });
});

test.each([
  ['a value', 'a: "open\nb: 1'],
  ['a parent key', "a: 'open\n  b: 1"],
  ['the start of a line', '"a: 1\nb: 1'],
  ['a line before another quoted value', '"a: 1\nb: 1\nc: "text"'],
  ['a value that ends in a backslash', 'a: "open\\\nb: 1'],
])('keeps the colours after an unclosed quote in %s', (_name, text) => {
  expect(getColors(text, 2)).toEqual({ b: 'syntaxKey', 1: 'syntaxNumber' });
});

test('keeps offsets after a control character that the lexer also uses as a token', () => {
  expect(getColors('a: \x1f\nb: 1')).toEqual({
    b: 'syntaxKey',
    1: 'syntaxNumber',
  });
});

test('colours only the start of a very long line', () => {
  const source = createLineSource([`[${'1,'.repeat(100_000)}1]`]);
  expect(highlightLines(source, 1, 1)[0].at(-1).end).toBe(
    MAX_LEXED_LINE_LENGTH,
  );
});

test('keeps the colours after a very long quoted value', () => {
  const text = `{\n"a": "${'x'.repeat(100_000)}",\n"b": 1`;
  expect(getColors(text)).toEqual({ '"b"': 'syntaxKey', 1: 'syntaxNumber' });
});

test('accepts a text that ends in a control character after a block scalar header', () => {
  expect(getColors('a: | \x1f')).toMatchObject({ a: 'syntaxKey' });
});

test('keeps the colours after an unclosed bracket', () => {
  expect(getColors('a:\n  b: [\n  c: 1\n  d: 2', 3)).toEqual({
    c: 'syntaxKey',
    1: 'syntaxNumber',
  });
});

test('colours less of each line in a range of many very long lines', () => {
  const source = createLineSource(Array(100).fill(`- [${'1,'.repeat(900)}1]`));
  const lastSpan = highlightLines(source, 1, 100)[99].at(-1);
  expect(lastSpan.end).toBe(240);
});
