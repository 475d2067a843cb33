import { ITEM_KEY, splitLine } from '../layout/entries';
import { findOpenEntries } from '../layout/layout';
import type { Line } from '../lines';
import type { ErrorSite } from '../syntax/errorSite';
import type { Repair } from './repair';

/** Offsets the entry that a dash creates, which always matches the items before it. */
const MISSING_DASH_COST = 11;

export function proposeMissingDashes(
  { layout }: ErrorSite,
  line: Line,
): Repair[] {
  if (splitLine(line.source).contentColumn > line.indent) return [];
  const item = findOpenEntries(layout, line.start).find(
    ({ key, column }) =>
      key === ITEM_KEY && column <= line.indent && line.indent <= column + 2,
  );
  if (!item) return [];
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
      edit: { start: line.start + item.column, end, insertedText: '- ' },
      label: 'Add a dash',
      cost: MISSING_DASH_COST,
      isEvident: false,
    },
  ];
}
