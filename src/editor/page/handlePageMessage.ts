import { openOverlay, showNotice } from '../../dialogs/dialogStore';
import { stepFontSize } from '../../settings/settings';
import { sendMarkers } from '../diagnostics/diagnosticActions';
import type { EditorContext } from '../editorContext';
import type { MessageOfType, PageMessage, Shortcut } from '../protocol';
import { requestSave } from '../save/saveDocument';
import { openSearch, sendSearchHighlights } from '../search/searchActions';
import { acceptPageChange, redoEdit, undoEdit } from '../session/editActions';
import { EDIT_TOO_LARGE_NOTICE } from '../sizeLimitNotices';

const SHORTCUT_ACTIONS: Record<Shortcut, (context: EditorContext) => void> = {
  undo: undoEdit,
  redo: redoEdit,
  save: context => void requestSave(context, 'save'),
  search: openSearch,
  goToLine: ({ dialogs }) => openOverlay(dialogs, 'goToLine'),
};

function handleTextChanged(
  context: EditorContext,
  message: MessageOfType<'textChanged'>,
): void {
  const { page, session } = context;
  // The change crossed an edit of the store, so the page is about to ask for the text.
  if (message.epoch !== page.getVersion().epoch) return;
  page.countPageChange();
  acceptPageChange(context, message);
  // Joining a lone CR to an LF makes one line break of what are two in the page.
  if (session.getState().pageLength !== message.resultLength) {
    page.sendDocument(session.getState());
  }
}

function handleCaretChanged(
  { page, session }: EditorContext,
  { epoch, selection, position, keyPath }: MessageOfType<'caretChanged'>,
): void {
  if (epoch !== page.getVersion().epoch) return;
  session.setState({ pageSelection: selection, caret: position, keyPath });
}

export function handlePageMessage(context: EditorContext, data: string): void {
  const { dialogs, page, session } = context;
  const message = JSON.parse(data) as PageMessage;
  switch (message.type) {
    case 'pageReady':
      page.abortTasks('outdated');
      page.sendDocument(session.getState());
      break;
    case 'documentLoaded':
      page.setStatus('ready');
      sendMarkers(context);
      sendSearchHighlights(context);
      break;
    case 'textChanged':
      handleTextChanged(context, message);
      break;
    case 'caretChanged':
      handleCaretChanged(context, message);
      break;
    case 'focusChanged':
      page.store.setState({ hasFocus: message.hasFocus });
      break;
    case 'shortcutPressed':
      SHORTCUT_ACTIONS[message.shortcut](context);
      break;
    case 'pinched':
      stepFontSize(context.settings, message.stepCount);
      break;
    case 'sizeLimitExceeded':
      void showNotice(dialogs, EDIT_TOO_LARGE_NOTICE);
      break;
    case 'taskFinished':
      page.finishTask(message);
      break;
    case 'taskFailed':
      page.failTask(message.taskId);
      break;
  }
}
