import type { EditorContext } from '../editorContext';
import { sendMarkers } from './diagnosticActions';
import { validateDocument } from './validateDocument';

const CHECK_DEBOUNCE_MS = 1000;

/** Runs Check while typing, and keeps the page's markers current. */
export function watchDiagnostics(context: EditorContext): void {
  const { dialogs, page, session, settings } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function validateIfEnabled(): void {
    // The open sheet needs a new result if a late keystroke or a reload changed the text.
    const isEnabled =
      settings.getState().checkWhileTyping ||
      dialogs.getState().overlay === 'validation';
    if (
      isEnabled &&
      page.store.getState().status === 'ready' &&
      !session.getState().hasValidationFailed
    ) {
      void validateDocument(context);
    }
  }

  page.store.subscribe((state, previous) => {
    if (state.status !== previous.status) validateIfEnabled();
  });

  session.subscribe((state, previous) => {
    const hasNewText = state.id !== previous.id || state.text !== previous.text;
    if (hasNewText) {
      clearTimeout(timer);
      timer = setTimeout(validateIfEnabled, CHECK_DEBOUNCE_MS);
    }
    if (hasNewText || state.validation !== previous.validation)
      sendMarkers(context);
  });
}
