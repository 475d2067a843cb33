import fc from 'fast-check';
import { createLineSource } from '../../src/syntax/createLineSource';
import { getKeyPath } from '../../src/syntax/getKeyPath';
import { highlightLines } from '../../src/syntax/highlightLines';

const FRAGMENTS = [
  ...'\n\n\n \t"\'\\[]{},|>#&*!%?a1\x02\x18\x1f\ufeff',
  '\n  ',
  '- ',
  ': ',
  '---',
  '...',
];
const arbitraryLines = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 200, size: 'max' })
  .map(fragments => fragments.join('').split('\n'));
const RUN_OPTIONS = { seed: 1, numRuns: 1000 };

test('spans are sorted and inside their line for any text', () => {
  fc.assert(
    fc.property(arbitraryLines, lines =>
      highlightLines(createLineSource(lines), 1, lines.length).every(
        (spans, lineIndex) =>
          spans.every(
            ({ start, end }, index) =>
              start >= (spans[index - 1]?.end ?? 0) &&
              start < end &&
              end <= lines[lineIndex].length,
          ),
      ),
    ),
    RUN_OPTIONS,
  );
});

test('every label of a key path has text, for any text', () => {
  fc.assert(
    fc.property(arbitraryLines, fc.nat(), (lines, index) =>
      getKeyPath(createLineSource(lines), (index % lines.length) + 1).every(
        label => label !== '',
      ),
    ),
    RUN_OPTIONS,
  );
});
