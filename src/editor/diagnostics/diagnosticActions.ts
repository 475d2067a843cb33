import { openOverlay } from '../../dialogs/dialogStore';
import type { Diagnostic, QuickFix } from '../../validation/types';
import type { EditorContext } from '../editorContext';
import type { DiagnosticMarker } from '../protocol';
import { convertPageChanges, replaceRange } from '../session/editActions';
import {
  getCurrentValidation,
  type EditorSession,
} from '../session/sessionStore';
import { getUncheckedReason, validateDocument } from './validateDocument';

export type Problem = Diagnostic & Pick<DiagnosticMarker, 'severity'>;

/** Returns the errors, then the warnings, of the current text. */
export function getProblems(session: EditorSession): Problem[] {
  const result = getCurrentValidation(session);
  if (!result || getUncheckedReason(result)) return [];
  return [
    ...result.errors.map((error): Problem => ({ ...error, severity: 'error' })),
    ...result.warnings.map((warning): Problem => ({
      ...warning,
      severity: 'warning',
    })),
  ];
}

export function sendMarkers({ page, session }: EditorContext): void {
  const markers = getProblems(session.getState()).map(
    ({ line, col, severity }) => ({
      line,
      col,
      severity,
    }),
  );
  // The page removes its markers on each edit, so an empty list needs no message.
  if (markers.length > 0) {
    page.sendMessage({
      type: 'setMarkers',
      version: page.getVersion(),
      markers,
    });
  }
}

/** Opens the validation sheet, and checks the text if it has no current result. */
export async function showValidation(context: EditorContext): Promise<void> {
  const { dialogs, session } = context;
  session.setState({ hasValidationFailed: false });
  openOverlay(dialogs, 'validation');
  await validateDocument(context);
  // A keystroke that arrived during the check has discarded its result.
  const hasOutcome =
    getCurrentValidation(session.getState()) ||
    session.getState().hasValidationFailed;
  if (!hasOutcome && dialogs.getState().overlay === 'validation')
    await showValidation(context);
}

export function applyQuickFix(context: EditorContext, fix: QuickFix): void {
  const session = context.session.getState();
  // The offsets of a fix hold only for the text that it was computed from.
  if (!getProblems(session).some(problem => problem.fix === fix)) return;
  replaceRange(context, convertPageChanges(session, [fix]));
  void showValidation(context);
}
