import { Keyboard } from 'react-native';
import { hasOpenOverlay, type DialogState } from '../dialogs/dialogStore';
import type { EditorContext } from './editorContext';
import { getOfflineNotice } from './offlineNotice';

export function dismissKeyboard({ page }: EditorContext): void {
  // Keyboard.dismiss only blurs React Native's own text inputs.
  Keyboard.dismiss();
  page.sendMessage({ type: 'blurEditor' });
}

function isCovered(state: DialogState): boolean {
  return hasOpenOverlay(state) || state.systemScreenCount > 0;
}

/** Dismisses the keyboard when an overlay, a picker, an ad or the offline gate covers the editor. */
export function watchKeyboard(context: EditorContext): void {
  const { ads, connectivity, dialogs, session } = context;

  dialogs.subscribe((state, previous) => {
    if (isCovered(state) && !isCovered(previous)) dismissKeyboard(context);
  });
  ads.store.subscribe(({ status }) => {
    if (status === 'presenting') dismissKeyboard(context);
  });
  connectivity.subscribe(({ isOffline }) => {
    if (getOfflineNotice(isOffline, session.getState()) === 'gate')
      dismissKeyboard(context);
  });
}
