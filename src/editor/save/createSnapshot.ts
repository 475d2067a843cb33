import { CANCEL_ACTION, showDialog } from '../../dialogs/dialogStore';
import { encodeText } from '../../files/encoding';
import { MAX_FILE_SIZE } from '../../files/limits';
import type { ValidationResult } from '../../validation/types';
import {
  getUncheckedReason,
  validateDocument,
} from '../diagnostics/validateDocument';
import type { EditorContext } from '../editorContext';
import { goToPosition } from '../page/selectionActions';
import { splitLines } from '../text/lineEndings';

// With the `u` flag, a surrogate that is half of a pair does not match.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** The text that one save writes. The user can keep typing while it does. */
export interface Snapshot {
  text: string;
  bytes: Uint8Array;
}

async function confirmSaveAnyway(
  { dialogs }: EditorContext,
  title: string,
  message: string,
): Promise<boolean> {
  const choice = await showDialog(dialogs, {
    title,
    message,
    actions: [CANCEL_ACTION, { label: 'Save anyway', variant: 'filled' }],
  });
  return choice === 'Save anyway';
}

async function confirmValidationResult(
  context: EditorContext,
  result: ValidationResult | null,
): Promise<boolean> {
  const uncheckedReason = getUncheckedReason(result);
  if (uncheckedReason) {
    return confirmSaveAnyway(
      context,
      'This file could not be checked',
      `${uncheckedReason} It may contain errors.`,
    );
  }
  const error = result?.errors.at(0);
  if (!error) return true;
  const choice = await showDialog(context.dialogs, {
    title: 'This file has an error',
    message: `Line ${error.line}, column ${error.col}: ${error.message}`,
    actions: [
      { label: 'Go to error', variant: 'filled' },
      { label: 'Save anyway', variant: 'tonal' },
      CANCEL_ACTION,
    ],
  });
  if (choice === 'Go to error') goToPosition(context, error);
  return choice === 'Save anyway';
}

async function showEncodingError(
  context: EditorContext,
  text: string,
): Promise<void> {
  const lines = splitLines(text);
  const lineIndex = lines.findIndex(line => LONE_SURROGATE.test(line));
  const position = {
    line: lineIndex + 1,
    col: lines[lineIndex].search(LONE_SURROGATE) + 1,
  };
  const choice = await showDialog(context.dialogs, {
    title: 'Couldn’t save',
    message: `Line ${position.line}, column ${position.col} has half of an emoji or another broken character. Delete it, then save again. The file was not changed.`,
    actions: [CANCEL_ACTION, { label: 'Go to error', variant: 'filled' }],
  });
  if (choice === 'Go to error') goToPosition(context, position);
}

async function getApprovedText(context: EditorContext): Promise<string | null> {
  if (!context.settings.getState().validateBeforeSave)
    return context.session.getState().text;
  const { text, result } = await validateDocument(context);
  return (await confirmValidationResult(context, result)) ? text : null;
}

/** Returns why opening the saved file would be refused, or null. */
function getRefusalReason({ text, bytes }: Snapshot): string | null {
  if (bytes.length > MAX_FILE_SIZE) return 'This file is now over 2 MB';
  return text.includes('\0') ? 'This file has a NUL character' : null;
}

/** Validates and encodes the text before any file is opened. Resolves to null if the save must stop. */
export async function createSnapshot(
  context: EditorContext,
): Promise<Snapshot | null> {
  const text = await getApprovedText(context);
  if (text === null) return null;

  const bytes = encodeText({ text, hasBom: context.session.getState().hasBom });
  if (!bytes) {
    await showEncodingError(context, text);
    return null;
  }
  const refusalReason = getRefusalReason({ text, bytes });
  const isAccepted =
    !refusalReason ||
    (await confirmSaveAnyway(
      context,
      refusalReason,
      'Yamloft can save all of it, but won’t be able to open it again.',
    ));
  return isAccepted ? { text, bytes } : null;
}
