import { ITEM_KEY, splitLine } from '../layout/entries';
import { findOpenEntries } from '../layout/layout';
import type { Line } from '../lines';
import type { ErrorSite } from '../syntax/errorSite';
import type { Repair } from './repair';

/** Offsets the entry that a dash creates, which always matches the items before it. */
const MISSING_DASH_COST = 11;

function precedesSimilarItem(line: Line, itemLine: Line): boolean {
  if (itemLine.start <= line.start || itemLine.indent !== line.indent)
    return false;
  const hasKey = ({ source }: Line): boolean =>
    splitLine(source).key !== undefined;
  return /^ *- /.test(itemLine.source) && hasKey(itemLine) === hasKey(line);
}

export function proposeMissingDashes(
  { layout, errorLine }: ErrorSite,
  line: Line,
): Repair[] {
  if (splitLine(line.source).contentColumn > line.indent) return [];
  const openEntries = findOpenEntries(layout, line.start);
  const item = openEntries.find(
    ({ key, column }) =>
      key === ITEM_KEY && column <= line.indent && line.indent <= column + 2,
  );
  const isFirstChild =
    openEntries.length === 0 || openEntries[0].column < line.indent;
  const column =
    isFirstChild && precedesSimilarItem(line, errorLine)
      ? line.indent
      : item?.column;
  if (column === undefined) return [];
  const end = line.start + line.indent;
  return [
    {
      finding: {
        code: 'missingDash',
        title: 'Missing dash',
        message:
          'This line is in a list but has no dash. Start it with “- ”, in line with the other items.',
        offset: end,
      },
      edit: { start: line.start + column, end, insertedText: '- ' },
      label: 'Add a dash',
      cost: MISSING_DASH_COST,
      isHighConfidence: false,
    },
  ];
}
