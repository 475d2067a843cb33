import {
  CANCEL_ACTION,
  showDialog,
  type DialogStore,
} from '../../dialogs/dialogStore';
import type { FileCondition, WriteErrorCode } from '../../files/writeFile';

export interface SaveFailure {
  code: WriteErrorCode;
  displayName: string;
  /** The state in which the failure left the file. */
  fileCondition: FileCondition | 'missing' | 'new';
}

const CAUSE_MESSAGES: Record<WriteErrorCode, string> = {
  NOT_FOUND:
    'The file was moved or deleted, or Yamloft no longer has access to it.',
  PERMISSION_DENIED:
    'The file is read-only, or Yamloft no longer has permission to change it.',
  NO_SPACE: 'There is not enough storage space.',
  TOO_LARGE: 'The file is too large.',
  IO_ERROR: 'The storage location reported an error.',
  TIMEOUT: 'The storage location did not respond.',
  MISMATCH: 'The storage location did not keep exactly what was written.',
};

const CONDITION_MESSAGES: Record<SaveFailure['fileCondition'], string> = {
  intact: 'is intact, without your changes.',
  damaged:
    'may now be incomplete, and its earlier contents could not be put back.',
  unconfirmed: 'may or may not receive your changes.',
  missing: 'can’t be saved where you opened it.',
  new: 'may be empty or incomplete.',
};

/** Explains `failure`. Resolves to true if the user chooses Save As. */
export async function offerSaveAs(
  dialogs: DialogStore,
  { code, displayName, fileCondition }: SaveFailure,
): Promise<boolean> {
  const choice = await showDialog(dialogs, {
    title: fileCondition === 'missing' ? 'File unavailable' : 'Couldn’t save',
    message: `${CAUSE_MESSAGES[code]} “${displayName}” ${CONDITION_MESSAGES[fileCondition]}\n\nYour text is still in the editor. Use Save As to keep it.`,
    actions: [CANCEL_ACTION, { label: 'Save As', variant: 'filled' }],
  });
  return choice === 'Save As';
}
