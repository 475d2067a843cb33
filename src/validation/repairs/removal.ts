import { splitLine } from '../layout/entries';
import { findLastLine, getLine } from '../lines';
import type { ErrorSite } from '../syntax/errorSite';
import { describeParserError } from '../syntax/parserMessages';
import type { Repair } from './repair';

/**
 * Proposes to remove an error that no other repair explains, so that the check
 * can continue after it. These edits are never offered as fixes.
 */
export function proposeRemovals(site: ErrorSite): Repair[] {
  const finding = describeParserError(site);
  const line = getLine(site.text, finding.offset);
  const { contentColumn, valueColumn } = splitLine(line.source);
  const blockEnd = findLastLine(
    site.text,
    line,
    ({ indent }) => indent > contentColumn,
  ).end;
  const ranges = [
    [line.start + valueColumn, line.end],
    [line.start, line.end],
    [line.start + valueColumn, blockEnd],
    [line.start, blockEnd],
  ];
  return ranges.map(([start, end]) => ({
    finding,
    edit: { start, end, insertedText: '' },
    label: undefined,
    cost: 0,
    isHighConfidence: start > line.start,
  }));
}
