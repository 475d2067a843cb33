import { getExcerpt } from '../../../src/editor/diagnostics/excerpts';

function getExcerptTexts(text: string, line: number, col: number) {
  return getExcerpt(text, { line, col }).map(excerptLine => excerptLine.text);
}

it('removes the indentation that the lines share', () => {
  expect(getExcerptTexts('a:\n  b: 1\n  c: 2\n   d: 3', 4, 4)).toEqual([
    'b: 1',
    'c: 2',
    ' d: 3',
  ]);
});

it('makes a tab visible', () => {
  expect(getExcerptTexts('\ta: 1', 1, 1)).toEqual(['→a: 1']);
});

it('cuts a long line to the part around the column', () => {
  expect(getExcerptTexts(`${'a'.repeat(5000)}]`, 1, 5001)).toEqual([
    `${'a'.repeat(16)}]`,
  ]);
});
