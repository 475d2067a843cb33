import fc from 'fast-check';
import { diffTexts } from '../../src/review/diffTexts';
import { formatHunk } from '../../src/review/formatHunk';
import { MAX_LINE_LENGTH } from '../../src/review/formatLine';

function formatChange(savedText, text, maxLineCount = 10) {
  return formatHunk(diffTexts(savedText, text)[0], maxLineCount);
}

function listTexts(savedText, text, maxLineCount = 10) {
  return formatChange(savedText, text, maxLineCount).lines.map(
    line => line.text,
  );
}

test('removed lines come first, numbered by their own side', () => {
  const [, hunk] = diffTexts(
    'spec:\r\n  replicas: 2\r\n',
    '# note\r\nspec:\r\n  replicas: 3\r\n',
  );
  expect(formatHunk(hunk, 10)).toEqual({
    lines: [
      { lineNumber: 2, change: 'removed', text: 'replicas: 2' },
      { lineNumber: 3, change: 'added', text: 'replicas: 3' },
    ],
    omittedLineCount: 0,
  });
});

test('only the common indentation is removed', () => {
  expect(listTexts('', '    a:\n\n      b: 1\n')).toEqual([
    'a:',
    '(blank line)',
    '  b: 1',
  ]);
});

test.each([
  ['added indentation', '  a: 1\n', '    a: 1\n', ['a: 1', '··a: 1']],
  ['indentation beside a new value', 'a: 1\n', '  a: 2\n', ['a: 1', '··a: 2']],
  ['a tab replaced by spaces', '\ta: 1\n', '  a: 1\n', ['→a: 1', '··a: 1']],
  ['trailing spaces', 'a: b c\n', 'a: b c  \n', ['a: b c', 'a: b c··']],
  ['an inner space', 'a:b c\n', 'a: b c\n', ['a:b c', 'a:·b c']],
  ['a non-breaking space', 'a:\u00a01\n', 'a: 1\n', ['a:°1', 'a:·1']],
  ['a zero-width space', 'a\u200b: 1\n', 'a: 1\n', ['a<U+200B>: 1', 'a: 1']],
  ['a control character', 'a: \u001b1\n', 'a: 1\n', ['a: <U+001B>1', 'a: 1']],
  ['a changed line ending', 'a: 1\r\n', 'a: 1\n', ['a: 1 (CRLF)', 'a: 1 (LF)']],
  [
    'a removed final newline',
    'a: 1\n',
    'a: 1',
    ['a: 1', 'a: 1 (no final newline)'],
  ],
  ['an added blank line', 'a\nb\n', 'a\n\nb\n', ['(blank line)']],
  ['a removed line of spaces', 'a\n  \nb\n', 'a\nb\n', ['··']],
])('shows %s', (_, savedText, text, expected) => {
  expect(listTexts(savedText, text)).toEqual(expected);
});

test('a final newline that was already missing is not marked', () => {
  expect(listTexts('a: 1', 'a: 2')).toEqual(['a: 1', 'a: 2']);
});

test('the joiner of an unchanged emoji is not marked', () => {
  expect(listTexts('👩\u200d💻: 1\n', '👩\u200d💻: 2\n')).toEqual([
    '👩\u200d💻: 1',
    '👩\u200d💻: 2',
  ]);
});

test('a line is compared with its former self after an inserted line', () => {
  expect(listTexts('a: 1\n', 'parent:\n  a: 1\n')).toEqual([
    'a: 1',
    'parent:',
    '··a: 1',
  ]);
});

test('a long line is cut around its first difference', () => {
  const padding = 'x'.repeat(100_000);
  const texts = listTexts(
    `${padding}old${padding}\n`,
    `${padding}new${padding}\n`,
  );
  expect(texts).toEqual([
    expect.stringMatching(/^…x{16}oldx{101}…$/),
    expect.stringMatching(/^…x{16}newx{101}…$/),
  ]);
});

test('a long added line shows its start', () => {
  const line = `key: ${'x'.repeat(500)}\n`;
  expect(listTexts('', line)).toEqual([`${line.slice(0, MAX_LINE_LENGTH)}…`]);
});

test('a cut keeps surrogate pairs whole', () => {
  const padding = '😀'.repeat(200);
  const [text] = listTexts(
    `${padding}-ab${padding}\n`,
    `${padding}-cd${padding}\n`,
  );
  expect(text).toMatch(/^…(😀)+-ab(😀)+…$/u);
});

test.each([
  ['evenly', 'a\nb\nc\n', 'w\nx\ny\nz\n', ['a', 'b', 'w', 'x']],
  ['with a short removed side', 'a\n', 'w\nx\ny\nz\n', ['a', 'w', 'x', 'y']],
  ['with a short added side', 'a\nb\nc\nd\n', 'w\n', ['a', 'b', 'c', 'w']],
])('the sides share maxLineCount %s', (_, savedText, text, expected) => {
  expect(listTexts(savedText, text, 4)).toEqual(expected);
});

test('lines beyond maxLineCount are counted', () => {
  expect(formatChange('a\nb\nc\n', 'w\nx\ny\nz\n', 4).omittedLineCount).toBe(3);
});

test('two different lines never look the same', () => {
  const lines = fc
    .tuple(
      fc.constantFrom('', 'x'.repeat(200)),
      fc.string({
        unit: fc.constantFrom('a', ' ', ' ', '\t', '\u00a0', '\u200b'),
        minLength: 1,
        maxLength: 4,
      }),
      fc.constantFrom('\n', '\n', '\r\n', '\r', ''),
    )
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(lines, lines, (savedLine, line) => {
      fc.pre(savedLine !== line);
      const [removed, added] = listTexts(savedLine, line).map(text =>
        text.replace(/[\s\u200b]/g, ''),
      );
      expect(added).not.toBe(removed);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
