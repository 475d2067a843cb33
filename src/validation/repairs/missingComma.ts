import { findContentEnd, findNextContentLine, type Line } from '../lines';
import type { ErrorSite } from '../syntax/errorSite';
import { createInsertion } from '../textEdit';
import type { Repair } from './repair';

/** In `["a, "b"]`, the word touches a quote because the string before it is unclosed. */
const TOUCHING_WORD_COST = 4;

/** Proposes a comma between brackets: at the end of `line`, or before the unexpected item on it. */
export function proposeMissingCommas(
  { text, error, bracketOffsets }: ErrorSite,
  line: Line,
): Repair[] {
  if (bracketOffsets.length === 0) return [];
  const offsets: number[] = [];
  if (findNextContentLine(text, line)) offsets.push(findContentEnd(line));
  const isUnexpectedItem = /^(Missing ,|Unexpected)/.test(error.message);
  if (
    isUnexpectedItem &&
    error.start > line.start + line.indent &&
    error.start < line.end
  ) {
    offsets.push(
      line.start + text.slice(line.start, error.start).trimEnd().length,
    );
  }
  return offsets
    .filter(
      offset =>
        offset > bracketOffsets[0] && !',[{:'.includes(text[offset - 1]),
    )
    .map(offset => ({
      finding: {
        code: 'missingComma',
        title: 'Missing comma',
        message:
          'Items between brackets are separated by commas. Add a comma after this item.',
        offset,
      },
      edit: createInsertion(offset, ','),
      label: 'Add a comma',
      cost: /\w/.test(text.charAt(offset)) ? TOUCHING_WORD_COST : 0,
      isHighConfidence: /[\s"[{]/.test(text.charAt(offset)),
    }));
}
