import {
  CANCEL_ACTION,
  showDialog,
  showSnackbar,
} from '../../dialogs/dialogStore';
import { areBytesEqual } from '../../files/areBytesEqual';
import { decodeText, type DecodedText } from '../../files/encoding';
import type { FileReference } from '../../files/fileStore';
import { MAX_FILE_SIZE } from '../../files/limits';
import { readFile, type ReadResult } from '../../files/readFile';
import type { EditorContext } from '../editorContext';
import { replaceRange } from '../session/editActions';
import { updateSession, type EditorSession } from '../session/sessionStore';
import { detectLineEnding } from '../text/lineEndings';
import { toTextOffset } from '../text/mappedText';

export type SaveMode = 'save' | 'saveAs';

/** Reads the open file, which exceeds the size limit after a Save anyway. */
export async function readOpenFile(
  { fileStore, session }: EditorContext,
  file: FileReference,
): Promise<ReadResult> {
  const knownSize = session.getState().fileBytes?.length ?? 0;
  const result = await readFile(
    fileStore,
    file,
    Math.max(MAX_FILE_SIZE, knownSize),
  );
  // Android revokes the grant for a file that is deleted or renamed.
  const isRevoked = !result.ok && result.code === 'PERMISSION_DENIED';
  return isRevoked ? { ok: false, code: 'NOT_FOUND' } : result;
}

/** Whether `result` differs from the bytes that the session last read or wrote. */
export function hasExternalChange(
  { fileBytes }: EditorSession,
  result: ReadResult,
): boolean {
  if (!result.ok) return result.code === 'TOO_LARGE' && fileBytes !== null;
  return fileBytes === null || !areBytesEqual(result.bytes, fileBytes);
}

/** Replaces the text as one edit, so that Undo brings the user's version back. */
function reloadDocument(
  context: EditorContext,
  { text, hasBom }: DecodedText,
  fileBytes: Uint8Array,
): void {
  const session = context.session.getState();
  const caret = toTextOffset(session, session.pageSelection.head);
  replaceRange(
    context,
    { start: 0, end: session.text.length, insertedText: text },
    {
      caretBefore: caret,
      caretAfter: Math.min(caret, text.length),
      formatBefore: { hasBom: session.hasBom, lineEnding: session.lineEnding },
      formatAfter: { hasBom, lineEnding: detectLineEnding(text) },
    },
  );
  updateSession(context.session, {
    savedText: text,
    fileBytes,
    fileStatus: 'current',
  });
  showSnackbar(
    context.dialogs,
    session.dirty
      ? 'Reloaded. Undo brings your version back.'
      : 'Reloaded, because the file changed outside Yamloft',
  );
}

/**
 * Reloads a clean editor, or asks the user which version to keep.
 * Resolves to the kind of save that the user chose, or to null.
 */
export async function resolveExternalChange(
  context: EditorContext,
  result: ReadResult,
): Promise<SaveMode | null> {
  const { dirty, displayName } = context.session.getState();
  const fileBytes = result.ok ? result.bytes : null;
  const decodedText = fileBytes && decodeText(fileBytes);

  const choice =
    decodedText && !dirty
      ? 'Reload'
      : await showDialog(context.dialogs, {
          title: 'File changed outside Yamloft',
          message: decodedText
            ? `Another app changed “${displayName}”. Save As keeps both versions. Reload shows the other version, and can be undone. Overwrite replaces it with yours.`
            : `Another app changed “${displayName}”, and it is now too large or no longer UTF-8 text. Save As keeps both versions. Overwrite replaces it with yours.`,
          actions: [
            { label: 'Save As', variant: 'filled' },
            ...(decodedText
              ? [{ label: 'Reload', variant: 'tonal' } as const]
              : []),
            { label: 'Overwrite', variant: 'destructive' },
            CANCEL_ACTION,
          ],
        });

  if (choice === 'Save As') return 'saveAs';
  if (choice === 'Overwrite') {
    updateSession(context.session, { fileBytes, fileStatus: 'changed' });
    return 'save';
  }
  if (choice === 'Reload' && decodedText)
    reloadDocument(context, decodedText, fileBytes);
  return null;
}
