import { isSeq } from 'yaml';
import { formatSnippet, type Finding } from '../finding';
import { getLine, getLineStart } from '../lines';
import type { NodeContext, PlainScalar } from '../nodeContext';

/** A longer first line is probably wrapped prose, in which a line may start with a dash. */
const MAX_FIRST_LINE_LENGTH = 60;

/** Finds a list item that is indented too far, and so continues the text before it. */
export function checkFoldedItem(
  { start, source }: PlainScalar,
  { text, parent }: NodeContext,
): Finding | undefined {
  const firstLineLength = source.indexOf('\n');
  if (firstLineLength === -1 || !parent || parent.flow) return undefined;
  const offset =
    start + firstLineLength + source.slice(firstLineLength).search(/\S/);
  if (!text.startsWith('- ', offset)) return undefined;

  const firstLine = source.slice(0, firstLineLength).trimEnd();
  const line = getLine(text, offset);
  const shift =
    line.indent - (parent.range[0] - getLineStart(text, parent.range[0]));
  // Under the first character of the item, it may be prose or a list that lacks its key's colon.
  const isMisaligned =
    isSeq(parent) && line.indent !== start - getLineStart(text, start);
  const isProse = isSeq(parent)
    ? firstLine.length > MAX_FIRST_LINE_LENGTH
    : firstLine.includes(' ');
  if (isProse && !isMisaligned) return undefined;

  return {
    code: 'foldedItem',
    title: 'Item joined to the line above',
    message: `${formatSnippet(line.source.trim())} is read as more text of ${formatSnippet(firstLine)}, not as a list item. Line its dash up with the other items of its list.`,
    offset,
    ...(isMisaligned && {
      fix: {
        label: 'Line up the item',
        start: offset - shift,
        end: offset,
        insertedText: '',
      },
    }),
  };
}
