import type { YAMLMap, YAMLSeq } from 'yaml';
import type { Finding } from '../finding';
import { findIndentationStart, getLineStart } from '../lines';
import type { NodeContext } from '../nodeContext';
import { REPLACE_WITH_SPACES, TAB_INDENTATION } from '../indentation';

/** The parser accepts a tab in column 1 before the bracket that closes a value of a block collection. */
export function checkTabBeforeBracket(
  collection: YAMLMap.Parsed | YAMLSeq.Parsed,
  { text, parent }: NodeContext,
): Finding | undefined {
  if (!collection.flow || !parent || parent.flow) return undefined;
  const end = collection.range[1] - 1;
  const start = findIndentationStart(text, end);
  if (start === undefined || text[start] !== '\t') return undefined;

  const parentColumn = parent.range[0] - getLineStart(text, parent.range[0]);
  return {
    ...TAB_INDENTATION,
    offset: start,
    fix: {
      label: REPLACE_WITH_SPACES,
      start,
      end,
      insertedText: ' '.repeat(parentColumn + 2),
    },
  };
}
