import { closeOverlay } from '../../dialogs/dialogStore';
import type { EditorContext } from '../editorContext';
import type { TextPosition } from '../protocol';

/** Closes the open sheet, moves the caret to `position` and scrolls it into view. */
export function goToPosition(
  { dialogs, page }: EditorContext,
  { line, col }: TextPosition,
): void {
  closeOverlay(dialogs);
  page.sendMessage({ type: 'goToPosition', position: { line, col } });
  page.focusEditor();
}

export function selectAllText({ page }: EditorContext): void {
  page.focusEditor();
  page.sendMessage({ type: 'runCommand', command: 'selectAll' });
}
