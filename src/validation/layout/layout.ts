import { getLineEnd, getLineStart } from '../lines';
import { applyEditToSlice, type TextEdit } from '../textEdit';
import { inferConventions, type Conventions } from './conventions';
import { readEntries, type Entry } from './entries';

/** The entries around an error, and the conventions that they show. */
export interface Layout {
  /** The start of the first line that was read. */
  start: number;
  entries: Entry[];
  conventions: Conventions;
}

const LOOKBEHIND_LENGTH = 48_000;
const LOOKAHEAD_LENGTH = 16_000;

export function readLayout(text: string, errorLineStart: number): Layout {
  const start = getLineStart(text, errorLineStart - LOOKBEHIND_LENGTH);
  const entries = readEntries(text, start, errorLineStart + LOOKAHEAD_LENGTH);
  const trustedEntries = entries.filter(
    ({ lineStart }) => lineStart !== errorLineStart,
  );
  return { start, entries, conventions: inferConventions(trustedEntries) };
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

/** Returns the entries from the edited line to `end`, once `edit` is applied. */
export function readEditedEntries(
  text: string,
  layout: Layout,
  edit: TextEdit,
  end: number,
): Entry[] {
  const previous: Entry | undefined = findOpenEntries(
    layout,
    getLineStart(text, edit.start),
  )[0];
  const start = previous
    ? getLineEnd(text, previous.lineStart) + 1
    : layout.start;
  const source = applyEditToSlice(text, edit, start, Math.max(end, edit.end));
  // An edit may reach beyond `end`, so the same number of lines is read for every edit.
  const lineCount = text.slice(start, end).split('\n').length;
  const { length } = source.split('\n', lineCount).join('\n');
  return readEntries(source, 0, length, previous);
}
