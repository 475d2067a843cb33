import type { EditorContext } from '../editorContext';
import type { MessageOfType, TextChange } from '../protocol';
import { combineChanges } from '../text/combineChanges';
import { convertLineEndings } from '../text/lineEndings';
import {
  applyChange,
  toPageChange,
  toPageOffset,
  toTextChanges,
  toTextOffset,
} from '../text/mappedText';
import {
  invertEdit,
  recordEdit,
  type Edit,
  type EditHistory,
} from './editHistory';
import { updateSession, type EditorSession } from './sessionStore';

type EditCarets = Pick<Edit, 'caretBefore' | 'caretAfter'>;

function createEdit(
  text: string,
  { start, end, insertedText }: TextChange,
  carets: EditCarets,
): Edit {
  const deletedText = text.slice(start, end);
  return { start, deletedText, insertedText, ...carets, timestamp: Date.now() };
}

/** Converts changes of the page's LF text to one change of the exact text. */
export function convertPageChanges(
  session: EditorSession,
  pageChanges: TextChange[],
): TextChange {
  const changes = toTextChanges(session, pageChanges).map(change => ({
    ...change,
    insertedText: convertLineEndings(change.insertedText, session.lineEnding),
  }));
  return combineChanges(session.text, changes);
}

/** Applies a change that the page has already made. */
export function acceptPageChange(
  { session }: EditorContext,
  message: MessageOfType<'textChanged'>,
): void {
  const before = session.getState();
  const change = convertPageChanges(before, message.changes);
  const after = applyChange(before, change);
  const edit = createEdit(before.text, change, {
    caretBefore: toTextOffset(before, message.selectionBefore.head),
    caretAfter: toTextOffset(
      after,
      Math.min(message.selectionAfter.head, after.pageLength),
    ),
  });
  updateSession(session, {
    ...after,
    ...recordEdit(before, edit, message.kind === 'typing'),
    pageSelection: message.selectionAfter,
  });
}

function applyEdit(
  { session, page }: EditorContext,
  edit: Edit,
  history: EditHistory,
): void {
  const { start, deletedText, insertedText } = edit;
  const change = { start, end: start + deletedText.length, insertedText };
  const before = session.getState();
  const after = applyChange(before, change);
  const caret = toPageOffset(after, edit.caretAfter);
  const selection = { anchor: caret, head: caret };
  // The page gets the edit first, because session subscribers send it offsets in the new text.
  page.sendEdit({
    change: toPageChange(before, after, change),
    selection,
    resultLength: after.pageLength,
  });
  updateSession(session, { ...after, ...history, pageSelection: selection });
}

/** Applies `change` as one undo step. By default the caret moves to the end of the change. */
export function replaceRange(
  context: EditorContext,
  change: TextChange,
  carets: EditCarets = {
    caretBefore: change.end,
    caretAfter: change.start + change.insertedText.length,
  },
): void {
  const session = context.session.getState();
  const edit = createEdit(session.text, change, carets);
  applyEdit(context, edit, recordEdit(session, edit, false));
}

export function undoEdit(context: EditorContext): void {
  const { undoStack, redoStack } = context.session.getState();
  const edit = undoStack.at(-1);
  if (!edit) return;
  applyEdit(context, invertEdit(edit), {
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, edit],
    isTyping: false,
  });
}

export function redoEdit(context: EditorContext): void {
  const { undoStack, redoStack } = context.session.getState();
  const edit = redoStack.at(-1);
  if (!edit) return;
  applyEdit(context, edit, {
    undoStack: [...undoStack, edit],
    redoStack: redoStack.slice(0, -1),
    isTyping: false,
  });
}
