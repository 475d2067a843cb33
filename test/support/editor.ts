import { screen } from '@testing-library/react-native';
import { launchWithFile, runAction, services } from './app';

function getPage() {
  return services.webView.page!;
}

export function getEditorText() {
  return getPage().getState().doc.toString();
}

export function getEditorSelection() {
  const { anchor, head } = getPage().getState().selection.main;
  return { anchor, head };
}

export function isEditorOpen() {
  return services.webView.page !== null;
}

export function hasUnsavedDot() {
  return (
    screen.queryByLabelText('Unsaved changes', {
      includeHiddenElements: true,
    }) !== null
  );
}

export async function setSelection(anchor: number, head = anchor) {
  await runAction(() =>
    getPage().dispatchTransaction({ selection: { anchor, head } }),
  );
}

export async function replaceSelection(text: string, userEvent = 'input.type') {
  await runAction(() =>
    getPage().dispatchTransaction({
      ...getPage().getState().replaceSelection(text),
      userEvent,
    }),
  );
}

export async function typeAtEnd(text: string) {
  await setSelection(getPage().getState().doc.length);
  await replaceSelection(text);
}

/** Opens app.yml, which holds `port: 80`, and changes the editor's text to `port: 8080`. */
export async function launchWithDirtyEditor() {
  await launchWithFile('port: 80');
  await typeAtEnd('80');
}
