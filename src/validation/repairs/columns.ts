import { findOpenEntries } from '../layout/layout';
import { findNextContentLine, type Line } from '../lines';
import type { ErrorSite } from '../syntax/errorSite';

const COMMON_STEPS = [2, 4];
const MAX_OPEN_ENTRY_COUNT = 20;

/** Returns each indentation that would align `line` with, or nest it in, a neighbouring line. */
export function findCandidateIndents(
  { text, layout }: ErrorSite,
  line: Line,
): number[] {
  const openColumns = findOpenEntries(layout, line.start)
    .slice(0, MAX_OPEN_ENTRY_COUNT)
    .map(({ column }) => column);
  const nextIndent = findNextContentLine(text, line)?.indent ?? 0;
  const indents = new Set([
    ...openColumns,
    nextIndent,
    ...COMMON_STEPS.map(step => (openColumns[0] ?? 0) + step),
    ...COMMON_STEPS.map(step => nextIndent - step),
    line.indent - 1,
    line.indent + 1,
    0,
  ]);
  return Array.from(indents).filter(indent => indent >= 0);
}
