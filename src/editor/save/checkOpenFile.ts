import { hasOpenDialog } from '../../dialogs/dialogStore';
import { decodeText } from '../../files/encoding';
import type { EditorContext } from '../editorContext';
import { isPending } from '../exclusiveOperation';
import { updateSession } from '../session/sessionStore';
import {
  hasExternalChange,
  readOpenFile,
  resolveExternalChange,
} from './externalChanges';
import { offerSaveAs } from './offerSaveAs';
import { requestSave } from './saveDocument';

// Each save makes the same comparison, so nothing is lost by skipping this one.
function isBusy({ dialogs, saving }: EditorContext): boolean {
  return isPending(saving) || hasOpenDialog(dialogs.getState());
}

/** Handles the open file having been changed or deleted while the app was in the background. */
export async function checkOpenFile(context: EditorContext): Promise<void> {
  const { id, file, fileBytes } = context.session.getState();
  if (!file || isBusy(context)) return;
  const result = await readOpenFile(context, file);
  const session = context.session.getState();
  const isOutdated = session.id !== id || session.fileBytes !== fileBytes;
  if (isOutdated || isBusy(context)) return;

  if (hasExternalChange(session, result)) {
    const mode = await resolveExternalChange(context, result);
    if (mode) await requestSave(context, mode);
  } else if (
    result.ok &&
    session.fileStatus === 'missing' &&
    decodeText(result.bytes)?.text === session.savedText
  ) {
    updateSession(context.session, { fileStatus: 'current' });
  } else if (
    !result.ok &&
    result.code === 'NOT_FOUND' &&
    session.fileStatus !== 'missing'
  ) {
    updateSession(context.session, { fileStatus: 'missing' });
    const shouldSaveAs = await offerSaveAs(context.dialogs, {
      code: 'NOT_FOUND',
      displayName: session.displayName,
      fileCondition: 'missing',
    });
    if (shouldSaveAs) await requestSave(context, 'saveAs');
  }
}
