import {
  CANCEL_ACTION,
  showDialog,
  showNotice,
  trackSystemScreen,
  type DialogStore,
} from '../../dialogs/dialogStore';
import type { FileGrant, FileReference } from '../../files/fileStore';
import { getYamlExtension } from '../../files/getYamlExtension';
import type { EditorContext } from '../editorContext';
import { removeRecentFile } from './recentFileActions';

export const UNSUPPORTED_ENCODING_NOTICE = {
  title: 'Unsupported encoding',
  message:
    'This file is not UTF-8 text, so Yamloft left it unchanged. Save it as UTF-8 in the app that made it, then open it again.',
};

/** Resolves to null if the user cancels the system picker, or it fails. */
export async function showPicker(
  dialogs: DialogStore,
  launchPicker: () => Promise<FileGrant | null>,
): Promise<FileGrant | null> {
  try {
    return await trackSystemScreen(dialogs, launchPicker);
  } catch {
    await showNotice(dialogs, {
      title: 'Couldn’t use that location',
      message:
        'The file picker reported a problem. Try again, or choose another location.',
    });
    return null;
  }
}

/** Resolves to true if `displayName` has a YAML extension, or the user opens it anyway. */
export async function confirmExtension(
  dialogs: DialogStore,
  displayName: string,
): Promise<boolean> {
  if (getYamlExtension(displayName)) return true;
  const choice = await showDialog(dialogs, {
    title: 'Open as YAML anyway?',
    message: `“${displayName}” doesn’t end in .yaml or .yml.`,
    actions: [CANCEL_ACTION, { label: 'Open', variant: 'filled' }],
  });
  return choice === 'Open';
}

/** Says that `file` cannot be read, and offers to remove its recent entry if it has one. */
export async function showUnavailableFile(
  context: EditorContext,
  file: FileReference,
): Promise<void> {
  const title = 'File unavailable';
  const cause = `“${file.displayName}” can’t be read. It may have been moved or deleted, or Yamloft may no longer have access to it.`;
  if (!context.recentFiles.getState().some(({ uri }) => uri === file.uri)) {
    await showNotice(context.dialogs, {
      title,
      message: `${cause} Try choosing it again.`,
    });
    return;
  }
  const choice = await showDialog(context.dialogs, {
    title,
    message: `${cause} Remove it from your recent files?`,
    actions: [
      { label: 'Keep', variant: 'text' },
      { label: 'Remove', variant: 'destructive' },
    ],
  });
  if (choice === 'Remove') removeRecentFile(context, file.uri);
}
