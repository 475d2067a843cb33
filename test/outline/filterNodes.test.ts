import { createManifest, runQuery } from './outlineQueries';

const STREAM = `${createManifest('Deployment', 'web')}---\n${createManifest('DaemonSet', 'speaker')}`;

function listMatchLines(text, filter) {
  return runQuery(text, { filter }).rows.map(row => row.line);
}

test('a match is a flat row whose path starts with its document', () => {
  expect(runQuery(STREAM, { filter: 'daemonset nginx' }).rows).toMatchObject([
    {
      label: 'image',
      detail: 'nginx',
      path: ['DaemonSet · speaker', 'spec', 'containers', 'proxy'],
      depth: 0,
      isExpandable: false,
      line: 21,
    },
  ]);
});

test('the path omits the title of a single document', () => {
  const { rows } = runQuery(createManifest('Pod', 'web'), { filter: 'nginx' });
  expect(rows[0].path).toEqual(['spec', 'containers', 'proxy']);
});

test('keys and values match in any case', () => {
  expect(listMatchLines('Größe: 1\nb: GRÖßER\nc: 2', 'gRÖß')).toEqual([1, 2]);
});

test('a value matches beyond its preview', () => {
  expect(
    listMatchLines(`a: 1\nb: |\n${'  text\n'.repeat(1000)}  exit\n`, 'exit'),
  ).toEqual([2]);
});

test('the filter is literal', () => {
  expect(listMatchLines('a.c: 1\nabc: 2', 'a.c')).toEqual([1]);
});

test('a row that matches only through its path is not listed', () => {
  expect(listMatchLines(STREAM, 'metadata')).toEqual([2, 13]);
});

test("a sibling's label does not narrow", () => {
  expect(listMatchLines('web:\n  a: 1\ndb:\n  port: 2', 'web port')).toEqual(
    [],
  );
});

test('exact keys precede partial keys, exact values and partial values', () => {
  expect(
    listMatchLines('a: export\nb: port\nports: 1\nport: 2', 'port'),
  ).toEqual([4, 3, 2, 1]);
});

test('matches of one word keep the order of the text', () => {
  expect(listMatchLines('a:\n  port: 1\nport: 2', 'port')).toEqual([2, 3]);
});

test.each(['speaker image', 'image speaker', ' speaker › image: '])(
  '%j narrows by path and title',
  filter => {
    expect(listMatchLines(STREAM, filter)).toEqual([19, 21, 18]);
  },
);

test('a whole label in the path precedes a partial one', () => {
  expect(
    listMatchLines('webhook:\n  port: 1\nweb:\n  port: 2', 'web port'),
  ).toEqual([4, 2]);
});

test('the shortest path that fits comes first', () => {
  expect(
    listMatchLines('spec:\n  items:\n    type: a\n  type: b', 'spec type'),
  ).toEqual([4, 3]);
});

test('a repeated word prefers a path that repeats it', () => {
  expect(
    listMatchLines('spec:\n  type: a\n  spec:\n    type: b', 'spec spec type'),
  ).toEqual([4, 2]);
});

test('an item named by several words precedes the values that refer to it', () => {
  const text =
    'rules:\n- DOMAIN,example.com,🎬 Video Sites\ngroups:\n- type: select\n  name: 🎬 Video Sites';
  expect(listMatchLines(text, 'video sites')).toEqual([4, 5, 2]);
});

test('an item position matches only as a whole label', () => {
  const text = '- port: a\n- port: b';
  expect(listMatchLines(text, '2')).toEqual([]);
  expect(listMatchLines(text, '#2 port')).toEqual([2]);
});

test('a null firstIndex starts at the best match wherever the caret is', () => {
  expect(
    runQuery(STREAM, {
      filter: 'image',
      caretLine: 21,
      firstIndex: null,
      maxRowCount: 1,
    }),
  ).toMatchObject({ rowCount: 6, firstIndex: 0, currentIndex: null });
});

test('the same filter is applied again to a changed text', () => {
  listMatchLines('port: 1', 'port');
  expect(listMatchLines('a: 1\nport: 1', 'port')).toEqual([2]);
});
