import type { QuickFix } from './types';

export type TextEdit = Omit<QuickFix, 'label'>;

export function createInsertion(
  offset: number,
  insertedText: string,
): TextEdit {
  return { start: offset, end: offset, insertedText };
}

export function applyEdit(text: string, edit: TextEdit): string {
  return applyEditToSlice(text, edit, 0, text.length);
}

/** Returns the text from `start` to `end`, a range that contains `edit`, with the edit applied. */
export function applyEditToSlice(
  text: string,
  edit: TextEdit,
  start: number,
  end: number,
): string {
  return (
    text.slice(start, edit.start) +
    edit.insertedText +
    text.slice(edit.end, end)
  );
}

export function getLengthChange({
  start,
  end,
  insertedText,
}: TextEdit): number {
  return insertedText.length - (end - start);
}

export interface RecordedEdit extends TextEdit {
  /** The length of each line of the replaced text. */
  deletedLineLengths: number[];
}

export function recordEdit(text: string, edit: TextEdit): RecordedEdit {
  const deletedLines = text.slice(edit.start, edit.end).split('\n');
  return {
    ...edit,
    deletedLineLengths: deletedLines.map(({ length }) => length),
  };
}

/**
 * Maps an offset in the edited text to the text before `edit`. An offset in the
 * inserted text keeps its line, and its distance from the end of that line.
 */
export function getOffsetBeforeEdit(
  offset: number,
  edit: RecordedEdit,
): number {
  const { start, insertedText, deletedLineLengths } = edit;
  if (offset >= start + insertedText.length)
    return offset - getLengthChange(edit);
  if (offset <= start) return offset;

  const [restOfLine, ...laterLines] = insertedText
    .slice(offset - start)
    .split('\n');
  const [lineLength, ...laterLengths] = deletedLineLengths.slice(
    -1 - laterLines.length,
  );
  const lineEnd = laterLengths.reduce(
    (end, length) => end - length - 1,
    edit.end,
  );
  return lineEnd - Math.min(restOfLine.length, lineLength);
}
