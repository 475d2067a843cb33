import { diffTexts, type Hunk } from '../review/diffTexts';
import { createLineSource } from '../syntax/createLineSource';
import { getKeyPath } from '../syntax/getKeyPath';
import type { LineSource } from '../syntax/types';
import type { EditorContext } from './editorContext';
import { replaceRange } from './session/editActions';
import { splitLines } from './text/lineEndings';

/** The differences of `text` from the saved text. */
export interface Review {
  text: string;
  hunks: Hunk[];
  lines: LineSource;
  savedLines: LineSource;
}

export function createReview(savedText: string, text: string): Review {
  return {
    text,
    hunks: diffTexts(savedText, text),
    lines: createLineSource(splitLines(text)),
    savedLines: createLineSource(splitLines(savedText)),
  };
}

/** Returns the key path of the first non-blank line that `hunk` adds, or else of the first that it removes. */
export function getHunkKeyPath(
  { lines, savedLines }: Review,
  hunk: Hunk,
): string[] {
  const addedIndex = hunk.addedLines.findIndex(line => line.trim() !== '');
  if (addedIndex >= 0) return getKeyPath(lines, hunk.line + addedIndex);
  return hunk.removedLines.length > 0
    ? getKeyPath(savedLines, hunk.savedLine)
    : [];
}

export function revertHunk(
  context: EditorContext,
  review: Review,
  hunk: Hunk,
): void {
  // The offsets of a hunk hold only for the text that it was computed from.
  if (review.text !== context.session.getState().text) return;
  const { start, end, removedLines } = hunk;
  replaceRange(
    context,
    { start, end, insertedText: removedLines.join('') },
    { caretBefore: start, caretAfter: start },
  );
}
