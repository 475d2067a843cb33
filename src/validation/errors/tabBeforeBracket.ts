import type { YAMLMap, YAMLSeq } from 'yaml';
import type { Finding } from '../finding';
import { getLineStart } from '../lines';
import type { NodeContext } from '../nodeContext';

export const TAB_INDENTATION = {
  code: 'tabIndentation',
  title: 'Tab in indentation',
  message:
    'This line is indented with a tab, and YAML allows only spaces. Replace the tab with spaces.',
};

/** The parser accepts a tab in column 1 before the bracket that closes a value of a block collection. */
export function checkTabBeforeBracket(
  collection: YAMLMap.Parsed | YAMLSeq.Parsed,
  { text, parent }: NodeContext,
): Finding | undefined {
  if (!collection.flow || !parent || parent.flow) return undefined;
  const end = collection.range[1] - 1;
  let start = end;
  while (text[start - 1] === ' ' || text[start - 1] === '\t') start -= 1;
  if (text[start - 1] !== '\n' || text[start] !== '\t') return undefined;

  const parentColumn = parent.range[0] - getLineStart(text, parent.range[0]);
  return {
    ...TAB_INDENTATION,
    offset: start,
    fix: {
      label: 'Replace with spaces',
      start,
      end,
      insertedText: ' '.repeat(parentColumn + 2),
    },
  };
}
