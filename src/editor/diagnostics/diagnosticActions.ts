import { openOverlay } from '../../dialogs/dialogStore';
import type {
  Diagnostic,
  QuickFix,
  ValidationResult,
} from '../../validation/types';
import type { EditorContext } from '../editorContext';
import type { DiagnosticMarker } from '../protocol';
import { convertPageChanges, replaceRange } from '../session/editActions';
import { getCurrentValidation } from '../session/sessionStore';
import { getUncheckedReason, validateDocument } from './validateDocument';

export type Problem = Diagnostic & Pick<DiagnosticMarker, 'severity'>;

/** Returns the errors of `result`, then its warnings. */
export function listProblems(result: ValidationResult | null): Problem[] {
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
  const markers = listProblems(getCurrentValidation(session.getState())).map(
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
export function showValidation(context: EditorContext): void {
  context.session.setState({ hasValidationFailed: false });
  openOverlay(context.dialogs, 'validation');
  void validateDocument(context);
}

export function applyQuickFix(context: EditorContext, fix: QuickFix): void {
  const session = context.session.getState();
  // The offsets of a fix hold only for the text that it was computed from.
  if (
    !listProblems(getCurrentValidation(session)).some(
      problem => problem.fix === fix,
    )
  )
    return;
  replaceRange(context, convertPageChanges(session, [fix]));
  showValidation(context);
}
