import type { LineEnding } from '../text/lineEndings';

const MERGE_INTERVAL_MS = 800;
const MAX_EDIT_COUNT = 200;
// 200 replacements of a whole 2 MB text would hold 1.6 GB. This many code units take 64 MB at most.
const MAX_HISTORY_LENGTH = 32 * 1024 * 1024;

interface TextFormat {
  hasBom: boolean;
  lineEnding: LineEnding;
}

/** Offsets are in the exact text. */
export interface Edit {
  start: number;
  deletedText: string;
  insertedText: string;
  caretBefore: number;
  caretAfter: number;
  /** The other end of the selection; by default the caret. */
  anchorBefore?: number;
  anchorAfter?: number;
  /** Set by a reload, which adopts the format of the file. */
  formatBefore?: TextFormat;
  formatAfter?: TextFormat;
  timestamp: number;
}

export interface EditHistory {
  undoStack: Edit[];
  redoStack: Edit[];
  /** Whether the last action was typing, which more typing may merge into. */
  isTyping: boolean;
}

function canMergeEdits(previous: Edit, next: Edit): boolean {
  const elapsedMs = next.timestamp - previous.timestamp;
  return (
    elapsedMs >= 0 &&
    elapsedMs <= MERGE_INTERVAL_MS &&
    next.start <= previous.start + previous.insertedText.length &&
    next.start + next.deletedText.length >= previous.start
  );
}

function mergeEdits(previous: Edit, next: Edit): Edit {
  // The range that `next` deletes, relative to the text that `previous` inserted.
  const relativeStart = next.start - previous.start;
  const relativeEnd = relativeStart + next.deletedText.length;
  return {
    start: Math.min(previous.start, next.start),
    deletedText:
      next.deletedText.substring(0, -relativeStart) +
      previous.deletedText +
      next.deletedText.substring(previous.insertedText.length - relativeStart),
    insertedText:
      previous.insertedText.substring(0, relativeStart) +
      next.insertedText +
      previous.insertedText.substring(relativeEnd),
    caretBefore: previous.caretBefore,
    caretAfter: next.caretAfter,
    anchorBefore: previous.anchorBefore,
    timestamp: next.timestamp,
  };
}

function getEditLength(edit: Edit): number {
  return edit.deletedText.length + edit.insertedText.length;
}

function dropOldestEdits(undoStack: Edit[]): Edit[] {
  const edits = undoStack.slice(-MAX_EDIT_COUNT);
  let totalLength = edits.reduce((sum, edit) => sum + getEditLength(edit), 0);
  while (totalLength > MAX_HISTORY_LENGTH) {
    totalLength -= getEditLength(edits[0]);
    edits.shift();
  }
  return edits;
}

export function recordEdit(
  history: EditHistory,
  edit: Edit,
  isTyping: boolean,
): EditHistory {
  const previous = history.undoStack.at(-1);
  const shouldMerge =
    isTyping && history.isTyping && previous && canMergeEdits(previous, edit);
  const olderEdits = shouldMerge
    ? history.undoStack.slice(0, -1)
    : history.undoStack;
  const newestEdit = shouldMerge ? mergeEdits(previous, edit) : edit;
  // Typing a character and deleting it leaves nothing to undo.
  if (newestEdit.deletedText === newestEdit.insertedText) {
    return { undoStack: olderEdits, redoStack: [], isTyping: false };
  }
  return {
    undoStack: dropOldestEdits([...olderEdits, newestEdit]),
    redoStack: [],
    isTyping,
  };
}

export function invertEdit(edit: Edit): Edit {
  return {
    ...edit,
    deletedText: edit.insertedText,
    insertedText: edit.deletedText,
    caretBefore: edit.caretAfter,
    caretAfter: edit.caretBefore,
    anchorBefore: edit.anchorAfter,
    anchorAfter: edit.anchorBefore,
    formatBefore: edit.formatAfter,
    formatAfter: edit.formatBefore,
  };
}
