import { MAX_PREVIEW_LENGTH } from '../../src/outline/formatNode';
import * as tokenScanner from '../../src/outline/scanTokens';
import { createManifest, runQuery } from './outlineQueries';

const MANIFEST = createManifest('Deployment', 'web');
const FLAT_MAP = Array.from(
  { length: 1000 },
  (_, index) => `key${index}: 1\n`,
).join('');

function listLabels(text, overrides = {}) {
  return runQuery(text, overrides).rows.map(
    row => '  '.repeat(row.depth) + row.label,
  );
}

function findRow(text, label, overrides = {}) {
  return runQuery(text, overrides).rows.find(row => row.label === label);
}

test.each(['', '# comment\n', 'a scalar'])('%j has no rows', text => {
  expect(runQuery(text)).toEqual({
    rowCount: 0,
    firstIndex: 0,
    rows: [],
    currentIndex: null,
  });
});

describe('the tree', () => {
  test("starts with the caret's ancestors expanded", () => {
    expect(listLabels(MANIFEST, { caretLine: 10 })).toEqual([
      'Deployment · web',
      'kind',
      'metadata',
      'spec',
      '  containers',
      '    web',
      '    proxy',
      '      name',
      '      image',
    ]);
  });

  test("marks the caret's row as current", () => {
    const { rows, currentIndex } = runQuery(MANIFEST, { caretLine: 8 });
    expect(rows.filter(row => row.isCurrent)).toEqual([rows[currentIndex]]);
    expect(rows[currentIndex]).toMatchObject({
      kind: 'key',
      label: 'image',
      detail: 'shop:2.4.1',
      path: [],
      line: 8,
      col: 7,
    });
  });

  test.each([
    ['a block scalar', 'a: 1\nrun: |\n  b: 2\nc: 3', 3, 'run'],
    ['a flow collection', 'a: 1\nports: [80, 443]', 2, 'ports'],
    ["an item's first line", '- a\n- port: 80\n  host: b', 2, 'port'],
  ])('finds the current key in %s', (_, text, caretLine, expected) => {
    const { rows, currentIndex } = runQuery(text, { caretLine });
    expect(rows[currentIndex].label).toBe(expected);
  });

  test('expands a toggled collapsed row', () => {
    const toggledIds = [findRow(MANIFEST, 'metadata').id];
    expect(findRow(MANIFEST, 'metadata', { toggledIds }).isExpanded).toBe(true);
    expect(listLabels(MANIFEST, { toggledIds })).toContain('  name');
  });

  test('collapses a toggled ancestor of the caret', () => {
    const toggledIds = [findRow(MANIFEST, 'spec').id];
    expect(runQuery(MANIFEST, { caretLine: 10, toggledIds })).toMatchObject({
      rowCount: 4,
      currentIndex: null,
    });
  });
});

describe('a row', () => {
  test('labels an item by name, alias, id or position', () => {
    const text =
      '- {id: 1, alias: b, name: a}\n- {id: 2, alias: b}\n- id: 3\n- name:\n    first: x\n- child: {name: y}\n- text';
    expect(listLabels(text, { caretLine: 7 })).toEqual([
      'a',
      'b',
      '3',
      '#4',
      '#5',
      '#6',
    ]);
  });

  test.each([
    ['a: {b: 1, c: 2}', '2 keys'],
    ['a:\n- b', '1 item'],
    ['a: []', '[]'],
    ['a:', ''],
    ['a: 0x10 # comment', '0x10'],
    ['a: "caf\\u00e9"', 'café'],
    ['a: |\n  one\n  two\n', 'one two'],
    ['a: *defaults', '*defaults'],
  ])('details %j as %j', (text, expected) => {
    expect(findRow(text, 'a').detail).toBe(expected);
  });

  test('cuts a long label and detail between code points', () => {
    const [row] = runQuery(`${'k'.repeat(500)}: ${'😀'.repeat(5000)}`).rows;
    expect(row.label).toBe(`${'k'.repeat(MAX_PREVIEW_LENGTH - 1)}…`);
    expect(row.detail).toBe(`${'😀'.repeat(MAX_PREVIEW_LENGTH / 2 - 1)}…`);
  });
});

describe('documents', () => {
  test("are collapsible in a stream, and only the caret's is expanded", () => {
    const { rows } = runQuery(`${MANIFEST}---\na: 1\n---\nkind: List\n`, {
      caretLine: 12,
    });
    expect(rows).toMatchObject([
      { label: 'Deployment · web', isExpandable: true, isExpanded: false },
      { label: 'Document 2', isExpandable: true, isExpanded: true },
      { label: 'a', depth: 0 },
      { label: 'List', isExpandable: true, isExpanded: false },
    ]);
  });

  test.each([
    ['on a leading comment', 1, ['Document 1', 'a', 'Document 2']],
    ['on the document marker', 3, ['Document 1', 'Document 2', 'b']],
  ])('expand with the caret %s', (_, caretLine, expected) => {
    expect(listLabels('# note\na: 1\n---\nb: 2', { caretLine })).toEqual(
      expected,
    );
  });

  test('the header of a single document is neither collapsible nor current', () => {
    expect(runQuery(`---\n${MANIFEST}`).rows[0]).toMatchObject({
      kind: 'document',
      isExpandable: false,
      isCurrent: false,
    });
  });

  test('a single document without a name has no header', () => {
    expect(listLabels('kind: List\n')).toEqual(['kind']);
  });
});

describe('the window', () => {
  test('holds maxRowCount rows from firstIndex', () => {
    expect(
      runQuery(FLAT_MAP, { firstIndex: 500, maxRowCount: 2 }),
    ).toMatchObject({
      rowCount: 1000,
      firstIndex: 500,
      rows: [{ label: 'key500' }, { label: 'key501' }],
    });
  });

  test.each([
    [1, 0],
    [501, 495],
    [1000, 990],
  ])('for caret line %i starts at index %i', (caretLine, expected) => {
    expect(
      runQuery(FLAT_MAP, { caretLine, firstIndex: null, maxRowCount: 10 })
        .firstIndex,
    ).toBe(expected);
  });

  test('moves back from beyond the last row', () => {
    expect(
      runQuery(FLAT_MAP, { firstIndex: 5000, maxRowCount: 10 }).firstIndex,
    ).toBe(990);
  });
});

test('a text is scanned once for all of its queries', () => {
  const scanTokens = jest.spyOn(tokenScanner, 'scanTokens');
  runQuery('cached: 1');
  runQuery('cached: 1', { filter: 'c' });
  runQuery('cached: 1', { toggledIds: [1] });
  expect(scanTokens).toHaveBeenCalledTimes(1);
  scanTokens.mockRestore();
});
