import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { createLineSource } from '../../src/syntax/createLineSource';
import { getKeyPath } from '../../src/syntax/getKeyPath';
import { highlightLines } from '../../src/syntax/highlightLines';
import { findBlockBoundary } from '../../src/syntax/lineLevels';
import { createTextLineSource } from '../../webview/createTextLineSource';

const arbitraryLines = fc
  .array(
    fc.tuple(
      fc.constantFrom('a:', '- b', '  c:', '  - d', '', '# e', '---'),
      fc.integer({ min: 1, max: 900 }),
    ),
    { minLength: 1 },
  )
  .map(runs => runs.flatMap(([line, count]) => Array(count).fill(line)));

test('an indexed scan equals a line-by-line scan, also after an edit', () => {
  fc.assert(
    fc.property(
      arbitraryLines,
      fc.nat(),
      fc.constantFrom(-1, 1),
      fc.nat(5),
      (lines, position, direction, level) => {
        const original = Text.of(lines);
        const offset = position % (original.length + 1);
        const edited = original.replace(
          offset,
          offset,
          Text.of(['', '- x', '']),
        );
        const startLine = (position % lines.length) + 1;
        for (const text of [original, edited]) {
          const scanSource = source =>
            findBlockBoundary(source, startLine, direction, level);
          const arraySource = createLineSource(text.toJSON());
          const expected = scanSource({ ...arraySource, findRun: undefined });
          expect(scanSource(createTextLineSource(text))).toEqual(expected);
          expect(scanSource(arraySource)).toEqual(expected);
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each(['  - item', '  key: value'])(
  'reads few lines at the end of 200,000 lines of %j',
  line => {
    const text = Text.of(['root:', ...Array(200_000).fill(line)]);
    const source = createTextLineSource(text);
    const getLine = jest.spyOn(source, 'getLine');

    highlightLines(source, text.lines - 50, text.lines);

    expect(getKeyPath(source, text.lines)[0]).toBe('root');
    expect(getLine.mock.calls.length).toBeLessThan(500);
  },
);
