import { TOO_COMPLEX_CODE } from '../../validation/limits';
import type { ValidationResult } from '../../validation/types';
import type { EditorContext, ValidationRun } from '../editorContext';
import { isPending, runExclusively } from '../exclusiveOperation';
import { getCurrentValidation } from '../session/sessionStore';

async function runValidation({
  page,
  session,
}: EditorContext): Promise<ValidationRun> {
  while (true) {
    await page.waitWhileLoading();
    const { id, text } = session.getState();
    const outcome = await page.runTask({ kind: 'validate' });
    if (outcome.status === 'outdated') continue;

    const result = outcome.status === 'finished' ? outcome.result : null;
    if (session.getState().id === id && session.getState().text === text) {
      session.setState({
        validation: result,
        validatedText: text,
        hasValidationFailed: !result,
      });
    }
    return { text, result };
  }
}

/**
 * Checks the current text, unless it has a result already. The user can type in the
 * meantime, so the returned run names the text that it applies to.
 */
export async function validateDocument(
  context: EditorContext,
): Promise<ValidationRun> {
  const session = context.session.getState();
  const result = getCurrentValidation(session);
  if (result) return { text: session.text, result };

  const wasPending = isPending(context.validating);
  const run = await runExclusively(context.validating, () =>
    runValidation(context),
  );
  // A run that was already pending may have read an older text.
  return wasPending && run.text !== session.text
    ? validateDocument(context)
    : run;
}

/** Returns why the text could not be checked, or null if `result` is a verdict. */
export function getUncheckedReason(
  result: ValidationResult | null,
): string | null {
  if (!result)
    return 'The check stopped before it finished. You can still edit and save the file.';
  return (
    result.errors.find(({ code }) => code === TOO_COMPLEX_CODE)?.message ?? null
  );
}
