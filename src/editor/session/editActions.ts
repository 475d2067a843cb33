import type { EditorContext } from '../editorContext';
import type { MessageOfType, TextChange, TextSelection } from '../protocol';
import { combineChanges } from '../text/combineChanges';
import { convertLineEndings } from '../text/lineEndings';
import {
  applyChange,
  moveOrigin,
  toPageChange,
  toPageOffset,
  toTextChanges,
  toTextOffset,
  type MappedText,
} from '../text/mappedText';
import {
  invertEdit,
  recordEdit,
  type Edit,
  type EditHistory,
} from './editHistory';
import { updateSession, type EditorSession } from './sessionStore';

/** What Undo and Redo restore besides the text. */
type EditState = Omit<
  Edit,
  'start' | 'deletedText' | 'insertedText' | 'timestamp'
>;

function createEdit(
  text: string,
  { start, end, insertedText }: TextChange,
  editState: EditState,
): Edit {
  const deletedText = text.slice(start, end);
  return {
    start,
    deletedText,
    insertedText,
    ...editState,
    timestamp: Date.now(),
  };
}

function toTextSelection(
  mappedText: MappedText,
  { anchor, head }: TextSelection,
): TextSelection {
  const convertOffset = (offset: number) =>
    toTextOffset(mappedText, Math.min(offset, mappedText.pageLength));
  return { anchor: convertOffset(anchor), head: convertOffset(head) };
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
  const before = moveOrigin(session.getState(), message.changes[0].start);
  const change = convertPageChanges(before, message.changes);
  const after = applyChange(before, change);
  const selectionBefore = toTextSelection(before, message.selectionBefore);
  const selectionAfter = toTextSelection(after, message.selectionAfter);
  const edit = createEdit(before.text, change, {
    caretBefore: selectionBefore.head,
    caretAfter: selectionAfter.head,
    anchorBefore: selectionBefore.anchor,
    anchorAfter: selectionAfter.anchor,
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
  const selection = {
    anchor: toPageOffset(after, edit.anchorAfter ?? edit.caretAfter),
    head: toPageOffset(after, edit.caretAfter),
  };
  // The page gets the edit first, because session subscribers send it offsets in the new text.
  page.sendEdit({
    change: toPageChange(before, after, change),
    selection,
    resultLength: after.pageLength,
  });
  updateSession(session, {
    ...after,
    ...history,
    ...edit.formatAfter,
    pageSelection: selection,
  });
}

/** Applies `change` as one undo step. By default the caret moves to the end of the change. */
export function replaceRange(
  context: EditorContext,
  change: TextChange,
  editState: EditState = {
    caretBefore: change.end,
    caretAfter: change.start + change.insertedText.length,
  },
): void {
  const session = context.session.getState();
  const edit = createEdit(session.text, change, editState);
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
