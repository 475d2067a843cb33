import type { Finding } from '../finding';
import { isUnicodeSpaceIndented } from '../indentation';
import {
  findIndentationStart,
  findPreviousContentLine,
  getLine,
} from '../lines';
import type { NodeContext, PlainScalar } from '../nodeContext';
import { createFinding } from '../repairs/repair';
import { createUnicodeSpaceRepair } from '../repairs/unicodeIndentation';

/** Warns once for consecutive lines that only look indented. */
export function checkUnicodeIndentation(
  { start, source }: PlainScalar,
  { text }: NodeContext,
): Finding | undefined {
  if (!/^\s/.test(source) || findIndentationStart(text, start) === undefined)
    return undefined;
  const line = getLine(text, start);
  const previousLine = findPreviousContentLine(text, line);
  if (
    !isUnicodeSpaceIndented(line) ||
    (previousLine && isUnicodeSpaceIndented(previousLine))
  )
    return undefined;
  return createFinding(createUnicodeSpaceRepair(text, line));
}
