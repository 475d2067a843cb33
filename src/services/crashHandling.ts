import { scrubDocument, scrubError } from '../crash/scrubCrash';
import { hasOpenDialog, showNotice } from '../dialogs/dialogStore';
import type { Runtime } from './runtime';

/** Sends a scrubbed report of `error`. It never rejects. */
export async function reportCrash(
  { services, session }: Runtime,
  error: unknown,
): Promise<void> {
  const document = session.getState().isOpen ? session.getState() : null;
  await services.crashReporter
    .record(scrubError(error), scrubDocument(document))
    .catch(() => undefined);
}

/** Reports `error`. Resolves to true if the app must keep running, because it holds unsaved text. */
export async function handleUncaughtError(
  runtime: Runtime,
  error: unknown,
): Promise<boolean> {
  const { dialogs, session } = runtime;
  const report = reportCrash(runtime, error);
  if (!session.getState().dirty) {
    await report;
    return false;
  }
  if (!hasOpenDialog(dialogs.getState())) {
    void showNotice(dialogs, {
      title: 'Yamloft ran into a problem',
      message:
        'Your changes are still in the editor. Save them, then restart the app.',
    });
  }
  return true;
}
