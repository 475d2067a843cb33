import fc from 'fast-check';
import { diffTexts } from '../../src/review/diffTexts';
import { MAX_PAIRED_LINE_COUNT } from '../../src/review/findChangedRanges';

function repeatLines(count, createLine) {
  return Array.from({ length: count }, (_, index) => createLine(index)).join(
    '',
  );
}

function createServices(count) {
  return repeatLines(
    count,
    index => `- name: app-${index}\n  port: 80\n  probe:\n    port: 443\n`,
  );
}

function revertHunks(text, hunks) {
  return hunks.reduceRight(
    (result, { start, end, removedLines }) =>
      result.slice(0, start) + removedLines.join('') + result.slice(end),
    text,
  );
}

function listChanges(savedText, text) {
  return diffTexts(savedText, text).map(hunk => [
    hunk.removedLines.join(''),
    hunk.addedLines.join(''),
  ]);
}

afterEach(() => jest.restoreAllMocks());

test('equal texts have no hunks', () => {
  expect(diffTexts('a: 1\n', 'a: 1\n')).toEqual([]);
});

test('a hunk has the line number of each side and its range in the current text', () => {
  expect(diffTexts('a: 1\nb: 2\nc: 3\n', 'b: 2\nc: 4\n')).toEqual([
    {
      savedLine: 1,
      line: 1,
      removedLines: ['a: 1\n'],
      addedLines: [],
      start: 0,
      end: 0,
    },
    {
      savedLine: 3,
      line: 2,
      removedLines: ['c: 3\n'],
      addedLines: ['c: 4\n'],
      start: 5,
      end: 10,
    },
  ]);
});

test.each([
  ['a new file', '', 'a\nb', ['', 'a\nb']],
  ['an emptied file', 'a\nb\n', '', ['a\nb\n', '']],
  ['an added final newline', 'a\nb', 'a\nb\n', ['b', 'b\n']],
  ['LF changed to CRLF', 'a\nb\nc\n', 'a\nb\r\nc\n', ['b\n', 'b\r\n']],
  ['CR changed to CRLF', 'a\rb\rc\r', 'a\rb\r\nc\r', ['b\r', 'b\r\n']],
  ['an edit among mixed endings', 'a\r\nb\rc\n', 'a\r\nx\rc\n', ['b\r', 'x\r']],
  ['an added blank line', 'a\r\nb\r\n', 'a\r\n\r\nb\r\n', ['', '\r\n']],
])('%s is one hunk of whole lines', (_, savedText, text, expected) => {
  expect(listChanges(savedText, text)).toEqual([expected]);
});

test('an indented block is one hunk, although a line now equals its former child', () => {
  const savedText = 'spec:\n  spec:\n    a: 1\n';
  const text = '  spec:\n    spec:\n      a: 1\n';
  expect(listChanges(savedText, text)).toEqual([[savedText, text]]);
});

describe('in a large text', () => {
  const savedText = createServices(2000);

  // A constant clock makes the results independent of the machine's speed.
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(0));

  test('distant edits have their own line numbers', () => {
    const text = savedText.replace(
      /app-(0|1000|1999)\n/g,
      'web\n  # renamed\n',
    );
    expect(
      diffTexts(savedText, text).map(hunk => [hunk.savedLine, hunk.line]),
    ).toEqual([
      [1, 1],
      [4001, 4002],
      [7997, 7999],
    ]);
  });

  test('Replace all on 20,000 lines gives one hunk for each', () => {
    const services = createServices(20_000);
    expect(
      listChanges(services, services.replaceAll(': 80\n', ': 443\n')),
    ).toEqual(Array(20_000).fill(['  port: 80\n', '  port: 443\n']));
  });

  test('thousands of indented lines give short hunks of the same lines', () => {
    const hunks = diffTexts(savedText, savedText.replace(/.+/g, '  $&'));
    expect(hunks).toHaveLength(8000 / MAX_PAIRED_LINE_COUNT);
    expect(hunks.map(hunk => hunk.addedLines)).toEqual(
      hunks.map(hunk => hunk.removedLines.map(line => `  ${line}`)),
    );
  });

  test.each([
    ['value', index => `key${index}: old\n`],
    ['key', index => `old: ${index}\n`],
  ])(
    'lines stay paired after an insertion where every %s changed',
    (_, createLine) => {
      const lines = repeatLines(200, createLine);
      const changes = listChanges(
        lines,
        `# note\n${lines.replaceAll('old', 'new')}`,
      ).slice(1);
      expect(changes).toHaveLength(200 / MAX_PAIRED_LINE_COUNT - 1);
      expect(changes).toEqual(
        changes.map(([removed]) => [removed, removed.replaceAll('old', 'new')]),
      );
    },
  );

  test('a moved block is one removal and one addition', () => {
    const block = createServices(500);
    expect(
      listChanges(savedText, savedText.slice(block.length) + block).map(
        change => change.map(side => side.length),
      ),
    ).toEqual([
      [block.length, 0],
      [0, block.length],
    ]);
  });

  test('edits stay apart where no line is unique', () => {
    const block = '---\nkind: Pod\nport: 80\n'.repeat(1000);
    expect(listChanges(block + block, `a\n${block}b\n${block}c\n`)).toEqual([
      ['', 'a\n'],
      ['', 'b\n'],
      ['', 'c\n'],
    ]);
  });
});

test('reverting a hunk never joins the unterminated last line to an added one', () => {
  const savedText = repeatLines(
    MAX_PAIRED_LINE_COUNT,
    index => `k${index}: 1\n`,
  ).trimEnd();
  const text = `${savedText.replace(/.+/g, '  $&')}\nadded: 1`;
  expect(revertHunks(text, diffTexts(savedText, text).slice(0, 1))).toBe(
    savedText,
  );
});

test('after the timeout, a hunk includes the lines that were not compared', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(0).mockReturnValue(60_000);
  expect(listChanges('a\nb\nc\nd\n', 'a\nx\ny\nc\nz\n')).toEqual([
    ['b\nc\nd\n', 'x\ny\nc\nz\n'],
  ]);
});

const fragments = fc.string({
  unit: fc.constantFrom(
    'a',
    'b: 1',
    ' ',
    '\t',
    '\n',
    '\n',
    '\r',
    '\r\n',
    '😀',
    '\u2028',
  ),
  maxLength: 30,
});
const largeTexts = fc
  .tuple(
    fc.constantFrom('\n', '\r\n', '\r'),
    fragments,
    fc.constantFrom(7, 10_000),
  )
  .map(([terminator, fragment, period]) =>
    repeatLines(
      1500,
      index =>
        `a-long-key-name-${index % period}: ${fragment.slice(0, 6)}${terminator}`,
    ),
  );
const edits = fc.array(
  fc.record({
    position: fc.nat(1000),
    deletedLength: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(3000)),
    insertedText: fragments,
  }),
  { maxLength: 6 },
);

function applyEdit(text, { position, deletedLength, insertedText }) {
  const start = Math.round((text.length * position) / 1000);
  return (
    text.slice(0, start) + insertedText + text.slice(start + deletedLength)
  );
}

function matchLines(text) {
  return text.match(/[^\r\n]*(\r\n|\r|\n)|[^\r\n]+/g) ?? [];
}

describe.each([
  ['short', fragments, 2000],
  ['large', largeTexts, 100],
])('with random edits of a %s text', (_, savedTexts, numRuns) => {
  function assertProperty(check) {
    fc.assert(
      fc.property(savedTexts, edits, (savedText, editList) => {
        const text = editList.reduce(applyEdit, savedText);
        check(savedText, text, diffTexts(savedText, text));
      }),
      { seed: 1, numRuns },
    );
  }

  test('reverting every hunk restores the saved text', () => {
    assertProperty((savedText, text, hunks) => {
      expect(revertHunks(text, hunks)).toBe(savedText);
    });
  });

  test('each hunk holds the lines at its line numbers', () => {
    assertProperty((savedText, text, hunks) => {
      const savedLines = matchLines(savedText);
      const lines = matchLines(text);
      for (const { savedLine, line, removedLines, addedLines } of hunks) {
        expect(removedLines).toEqual(
          savedLines.slice(savedLine - 1, savedLine - 1 + removedLines.length),
        );
        expect(addedLines).toEqual(
          lines.slice(line - 1, line - 1 + addedLines.length),
        );
      }
    });
  });

  test('each hunk changes something', () => {
    assertProperty((savedText, text, hunks) => {
      for (const { removedLines, addedLines } of hunks) {
        expect(addedLines).not.toEqual(removedLines);
      }
    });
  });
});
