import { dismissAllOverlays, showNotice } from '../../dialogs/dialogStore';
import { decodeText } from '../../files/encoding';
import type { FileGrant, FileReference } from '../../files/fileStore';
import { readFile, type ReadResult } from '../../files/readFile';
import { confirmLeave, replaceSession } from '../close/closeDocument';
import type { EditorContext, OpenRequest } from '../editorContext';
import { isPending } from '../exclusiveOperation';
import { createSession, UNTITLED_DOCUMENT } from '../session/sessionStore';
import { FILE_TOO_LARGE_NOTICE } from '../sizeLimitNotices';
import {
  confirmExtension,
  showPicker,
  showUnavailableFile,
  UNSUPPORTED_ENCODING_NOTICE,
} from './openDialogs';
import { addRecentFile, releaseUnusedFile } from './recentFileActions';

const PICKER_SOURCE = 'picker';

/** Ignores a repeated request for `source`, and supersedes a request for another source. */
async function runOpenRequest(
  { opening }: EditorContext,
  source: string,
  openFile: (isSuperseded: () => boolean) => Promise<void>,
): Promise<void> {
  if (opening.getState().request?.source === source) return;
  const request: OpenRequest = { source };
  const isSuperseded = () => opening.getState().request !== request;
  opening.setState({ request });
  try {
    await openFile(isSuperseded);
  } finally {
    if (!isSuperseded()) opening.setState({ request: null });
  }
}

/** Opens the editor on `result`, or says why the file is refused. */
function openReadResult(
  context: EditorContext,
  grant: FileGrant,
  result: ReadResult,
): void {
  if (!result.ok) {
    if (result.code === 'TOO_LARGE')
      void showNotice(context.dialogs, FILE_TOO_LARGE_NOTICE);
    else void showUnavailableFile(context, grant.file);
    return;
  }
  const { file, bytes } = result;
  const decodedText = decodeText(bytes);
  if (!decodedText) {
    void showNotice(context.dialogs, UNSUPPORTED_ENCODING_NOTICE);
    return;
  }
  replaceSession(
    context,
    createSession({
      ...decodedText,
      // Saving to an inbox copy would leave the user's own file unchanged.
      file: grant.access === 'copy' ? null : file,
      displayName: file.displayName,
      fileBytes: bytes,
    }),
  );
  if (grant.access === 'persistent')
    addRecentFile(context, grant.file.uri, file, bytes.length);
}

export function openNewDocument(context: EditorContext): void {
  if (context.session.getState().isOpen) return;
  context.opening.setState({ request: null });
  replaceSession(context, createSession(UNTITLED_DOCUMENT));
}

export async function openPickedFile(context: EditorContext): Promise<void> {
  const { dialogs, fileStore, session } = context;
  if (session.getState().isOpen) return;
  await runOpenRequest(context, PICKER_SOURCE, async isSuperseded => {
    const grant = await showPicker(dialogs, () => fileStore.pick());
    if (!grant) return;
    if (await confirmExtension(dialogs, grant.file.displayName)) {
      const result = await readFile(fileStore, grant.file);
      if (!isSuperseded()) openReadResult(context, grant, result);
    }
    releaseUnusedFile(context, grant.file);
  });
}

export async function openRecentFile(
  context: EditorContext,
  file: FileReference,
): Promise<void> {
  if (context.session.getState().isOpen) return;
  await runOpenRequest(context, file.uri, async isSuperseded => {
    const result = await readFile(context.fileStore, file);
    if (!isSuperseded())
      openReadResult(context, { file, access: 'persistent' }, result);
  });
}

/** Opens a file that another app sent, in place of the open document if there is one. */
export async function openIncomingFile(
  context: EditorContext,
  grant: FileGrant,
): Promise<void> {
  const { dialogs, fileStore, leaving, saving, session } = context;
  await runOpenRequest(context, grant.file.uri, async isSuperseded => {
    dismissAllOverlays(dialogs);
    await saving.getState().pending;
    await leaving.getState().pending;

    const isAccepted = await confirmExtension(dialogs, grant.file.displayName);
    // The prompt precedes the read, because its Save may write this very file.
    while (isAccepted && !isSuperseded() && (await confirmLeave(context))) {
      const { text } = session.getState();
      const result = await readFile(fileStore, grant.file);
      // The user edited during a slow read, so the prompt has to be repeated.
      if (session.getState().text !== text || isPending(saving)) continue;
      if (!isSuperseded()) openReadResult(context, grant, result);
      break;
    }
    releaseUnusedFile(context, grant.file);
  });
}
