import { getLineEnd, getLineStart } from '../lines';
import { applyEdit, getLengthChange, type TextEdit } from '../textEdit';
import { learnConventions, type Conventions } from './conventions';
import { readEntries, type Entry } from './entries';

/** The entries around an error, and the conventions that they show. */
export interface Layout {
  entries: Entry[];
  conventions: Conventions;
}

const LOOKBEHIND_LENGTH = 48_000;
const LOOKAHEAD_LENGTH = 16_000;

export function readLayout(text: string, offset: number): Layout {
  const start = getLineStart(text, offset - LOOKBEHIND_LENGTH);
  const entries = readEntries(text, start, offset + LOOKAHEAD_LENGTH);
  return { entries, conventions: learnConventions(entries) };
}

/** Returns the last entry before the line at `lineStart`, followed by its ancestors. */
export function findOpenEntries(
  { entries }: Layout,
  lineStart: number,
): Entry[] {
  let index = entries.length - 1;
  while (index >= 0 && entries[index].lineStart >= lineStart) index -= 1;
  const openEntries: Entry[] = [];
  for (
    let entry: Entry | undefined = entries[index];
    entry;
    entry = entry.parent
  ) {
    openEntries.push(entry);
  }
  return openEntries;
}

/** Returns the entries that the lines from `lineStart` to `end` have once `edit` is applied. */
export function readEditedEntries(
  text: string,
  layout: Layout,
  edit: TextEdit,
  { lineStart, end }: { lineStart: number; end: number },
): Entry[] {
  const previous: Entry | undefined = findOpenEntries(layout, lineStart)[0];
  const start = previous ? getLineEnd(text, previous.lineStart) + 1 : lineStart;
  const source = applyEdit(text.slice(start, Math.max(end, edit.end)), {
    ...edit,
    start: edit.start - start,
    end: edit.end - start,
  });
  return readEntries(source, 0, end - start + getLengthChange(edit), previous);
}
