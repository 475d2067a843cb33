import { showSnackbar } from '../../dialogs/dialogStore';
import { areBytesEqual } from '../../files/areBytesEqual';
import type { FileReference } from '../../files/fileStore';
import {
  writeFile,
  type FileCondition,
  type WriteErrorCode,
} from '../../files/writeFile';
import type { EditorContext } from '../editorContext';
import { isPending, runExclusively } from '../exclusiveOperation';
import { showPicker } from '../open/openDialogs';
import {
  addRecentFile,
  releaseUnusedFile,
  updateRecentFile,
} from '../open/recentFileActions';
import { UNTITLED_DOCUMENT, updateSession } from '../session/sessionStore';
import { createSnapshot, type Snapshot } from './createSnapshot';
import {
  hasExternalChange,
  readOpenFile,
  resolveExternalChange,
  type SaveMode,
} from './externalChanges';
import { offerSaveAs, type SaveFailure } from './offerSaveAs';

function markSaved(
  { dialogs, session }: EditorContext,
  file: FileReference,
  snapshot: Snapshot,
): void {
  updateSession(session, {
    file,
    displayName: file.displayName,
    savedText: snapshot.text,
    fileBytes: snapshot.bytes,
    fileStatus: 'current',
    // The saved text stays an undo step of its own.
    isTyping: false,
  });
  showSnackbar(
    dialogs,
    session.getState().dirty ? 'Saved, without your latest changes' : 'Saved',
  );
}

/** Records the partial file that a failed write left, so that it does not count as an external change. */
async function markDamaged(
  context: EditorContext,
  file: FileReference,
): Promise<void> {
  updateSession(context.session, { fileStatus: 'damaged' });
  const result = await readOpenFile(context, file);
  if (result.ok) context.session.setState({ fileBytes: result.bytes });
}

async function saveToNewFile(
  context: EditorContext,
  snapshot: Snapshot,
): Promise<boolean> {
  const { dialogs, fileStore, session } = context;
  const { file: previousFile, fileBytes, displayName } = session.getState();
  const isUntitled =
    !previousFile && displayName === UNTITLED_DOCUMENT.displayName;
  const grant = await showPicker(dialogs, () =>
    fileStore.create(isUntitled ? 'untitled.yaml' : displayName),
  );
  if (!grant) return false;
  // The user chose to replace the open file, which the picker may already have emptied.
  const isOpenFile = grant.file.uri === previousFile?.uri;

  const result = await writeFile(
    fileStore,
    grant.file,
    snapshot.bytes,
    isOpenFile ? fileBytes : null,
  );
  if (result.ok) {
    markSaved(context, result.file, snapshot);
    if (grant.access === 'persistent') {
      addRecentFile(
        context,
        grant.file.uri,
        result.file,
        snapshot.bytes.length,
      );
    }
    releaseUnusedFile(context, previousFile);
    return true;
  }
  if (isOpenFile) return handleFailure(context, grant.file, snapshot, result);

  releaseUnusedFile(context, grant.file);
  const shouldRetry = await offerSaveAs(dialogs, {
    code: result.code,
    displayName: grant.file.displayName,
    fileCondition: 'new',
  });
  return shouldRetry && saveToNewFile(context, snapshot);
}

/** Records the state in which a failure left the open file, and offers Save As. */
async function handleFailure(
  context: EditorContext,
  file: FileReference,
  snapshot: Snapshot,
  failure: { code: WriteErrorCode; fileCondition: FileCondition },
): Promise<boolean> {
  const { code } = failure;
  let fileCondition: SaveFailure['fileCondition'] = failure.fileCondition;
  if (code === 'NOT_FOUND') {
    fileCondition = 'missing';
    updateSession(context.session, { fileStatus: 'missing' });
  } else if (
    fileCondition === 'damaged' ||
    context.session.getState().fileStatus === 'damaged'
  ) {
    fileCondition = 'damaged';
    await markDamaged(context, file);
  } else if (fileCondition === 'unconfirmed') {
    updateSession(context.session, { fileStatus: 'changed' });
  }

  const shouldSaveAs = await offerSaveAs(context.dialogs, {
    code,
    displayName: file.displayName,
    fileCondition,
  });
  return shouldSaveAs && saveToNewFile(context, snapshot);
}

async function saveInPlace(
  context: EditorContext,
  file: FileReference,
  snapshot: Snapshot,
): Promise<boolean> {
  const current = await readOpenFile(context, file);
  if (!current.ok && current.code !== 'TOO_LARGE') {
    return handleFailure(context, file, snapshot, {
      code: current.code,
      fileCondition: 'intact',
    });
  }
  const currentBytes = current.ok ? current.bytes : null;
  const hasConflict =
    hasExternalChange(context.session.getState(), current) &&
    !(currentBytes && areBytesEqual(currentBytes, snapshot.bytes));
  if (hasConflict) {
    // Overwrite starts again from the read, because the file can change while the dialog is open.
    const mode = await resolveExternalChange(context, current);
    return mode !== null && saveSnapshot(context, mode, snapshot);
  }

  const result = await writeFile(
    context.fileStore,
    file,
    snapshot.bytes,
    currentBytes,
  );
  if (!result.ok) return handleFailure(context, file, snapshot, result);
  markSaved(context, result.file, snapshot);
  updateRecentFile(context, file.uri, result.file, snapshot.bytes.length);
  return true;
}

function saveSnapshot(
  context: EditorContext,
  mode: SaveMode,
  snapshot: Snapshot,
): Promise<boolean> {
  const { file } = context.session.getState();
  return file && mode === 'save'
    ? saveInPlace(context, file, snapshot)
    : saveToNewFile(context, snapshot);
}

/** Resolves to true once the text is in a file and has been read back. */
export function saveDocument(
  context: EditorContext,
  mode: SaveMode,
): Promise<boolean> {
  return runExclusively(context.saving, async () => {
    const snapshot = await createSnapshot(context);
    return snapshot !== null && saveSnapshot(context, mode, snapshot);
  });
}

/** Handles the Save and Save As commands. Their success is a break at which an ad may appear. */
export async function requestSave(
  context: EditorContext,
  mode: SaveMode,
): Promise<void> {
  if (isPending(context.saving)) {
    showSnackbar(context.dialogs, 'Still saving…');
    return;
  }
  if (!(await saveDocument(context, mode))) return;
  context.ads.countAction();
  void context.ads.offerInterstitial();
}
