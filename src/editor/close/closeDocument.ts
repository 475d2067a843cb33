import {
  CANCEL_ACTION,
  dismissAllOverlays,
  showDialog,
} from '../../dialogs/dialogStore';
import type { EditorContext } from '../editorContext';
import { runExclusively } from '../exclusiveOperation';
import { releaseUnusedFile } from '../open/recentFileActions';
import { saveDocument } from '../save/saveDocument';
import {
  createClosedSession,
  type EditorSession,
} from '../session/sessionStore';

// iOS cannot present an ad while the editor's closing transition runs.
const CLOSE_TRANSITION_MS = 500;

async function resolveUnsavedChanges(context: EditorContext): Promise<boolean> {
  const { dialogs, saving, session } = context;
  if ((await saving.getState().pending) === false) return false;
  if (!session.getState().dirty) return true;

  // A keystroke can arrive during the save, so the prompt repeats until nothing is unsaved.
  while (session.getState().dirty) {
    const choice = await showDialog(dialogs, {
      title: 'Save changes?',
      message: `“${session.getState().displayName}” has unsaved changes. They are lost if you discard them.`,
      actions: [
        { label: 'Save', variant: 'filled' },
        { label: 'Discard', variant: 'destructive' },
        CANCEL_ACTION,
      ],
    });
    if (choice === 'Discard') break;
    if (choice !== 'Save' || !(await saveDocument(context, 'save')))
      return false;
  }
  session.setState({ isLeavingThroughPrompt: true });
  return true;
}

/** Waits for a pending save and asks about unsaved changes. Resolves to true if the editor may close. */
export function confirmLeave(context: EditorContext): Promise<boolean> {
  return runExclusively(context.leaving, () => resolveUnsavedChanges(context));
}

/** Replaces the session, and discards the overlays and the file grant of the previous one. */
export function replaceSession(
  context: EditorContext,
  nextSession: EditorSession,
): void {
  const { file } = context.session.getState();
  dismissAllOverlays(context.dialogs);
  context.session.setState(nextSession);
  if (nextSession.isOpen) context.page.sendDocument(nextSession);
  releaseUnusedFile(context, file);
}

/** Discards the session. Call it when the Editor route has been removed. */
export function closeDocument(context: EditorContext): void {
  const { ads, session } = context;
  const { isOpen, isLeavingThroughPrompt } = session.getState();
  if (!isOpen) return;
  replaceSession(context, createClosedSession());
  ads.countAction();
  if (isLeavingThroughPrompt) return;
  setTimeout(() => {
    if (!session.getState().isOpen) void ads.offerInterstitial();
  }, CLOSE_TRANSITION_MS);
}
