import {
  CANCEL_ACTION,
  showDialog,
  showSnackbar,
} from '../../dialogs/dialogStore';
import type { FileReference } from '../../files/fileStore';
import { normalizeRecentFiles, type RecentFile } from '../../files/recentFiles';
import type { EditorContext } from '../editorContext';

/** Releases the grant for `file`, unless the file is open or listed. Android limits the number of grants. */
export function releaseUnusedFile(
  { fileStore, recentFiles, session }: EditorContext,
  file: FileReference | null,
): void {
  const usedFiles = [session.getState().file, ...recentFiles.getState()];
  if (!file || usedFiles.some(usedFile => usedFile?.uri === file.uri)) return;
  // A grant that the system has already revoked cannot be released.
  fileStore.release(file).catch(() => undefined);
}

function setRecentFiles(context: EditorContext, entries: RecentFile[]): void {
  const previousEntries = context.recentFiles.getState();
  context.recentFiles.setValue(normalizeRecentFiles(entries));
  for (const entry of previousEntries) releaseUnusedFile(context, entry);
}

/** Puts `file` first. It replaces the entry of `previousUri`, which differs if the file was moved. */
export function addRecentFile(
  context: EditorContext,
  previousUri: string,
  file: FileReference,
  sizeBytes: number,
): void {
  const otherEntries = context.recentFiles
    .getState()
    .filter(({ uri }) => uri !== previousUri);
  setRecentFiles(context, [
    { ...file, sizeBytes, lastOpenedAt: Date.now() },
    ...otherEntries,
  ]);
}

/** Updates the entry of `previousUri`, if there is one, without moving it. */
export function updateRecentFile(
  context: EditorContext,
  previousUri: string,
  file: FileReference,
  sizeBytes: number,
): void {
  const entries = context.recentFiles
    .getState()
    .map(entry =>
      entry.uri === previousUri
        ? { ...file, sizeBytes, lastOpenedAt: entry.lastOpenedAt }
        : entry,
    );
  setRecentFiles(context, entries);
}

export function removeRecentFile(context: EditorContext, uri: string): void {
  setRecentFiles(
    context,
    context.recentFiles.getState().filter(entry => entry.uri !== uri),
  );
}

/** Asks for confirmation, then empties the list. */
export async function clearRecentFiles(context: EditorContext): Promise<void> {
  const choice = await showDialog(context.dialogs, {
    title: 'Clear history?',
    message:
      'This empties the list of recent files. The files themselves are not deleted.',
    actions: [CANCEL_ACTION, { label: 'Clear', variant: 'destructive' }],
  });
  if (choice !== 'Clear') return;
  setRecentFiles(context, []);
  showSnackbar(context.dialogs, 'History cleared');
}
