import { Keyboard } from 'react-native';
import type { EditorContext } from './editorContext';
import { getOfflineNotice } from './offlineNotice';

function dismissKeyboard({ page }: EditorContext): void {
  // Keyboard.dismiss only blurs React Native's own text inputs.
  Keyboard.dismiss();
  page.sendMessage({ type: 'blurEditor' });
}

/** Dismisses the keyboard when an overlay, a picker, an ad or the offline gate covers the editor. */
export function watchKeyboard(context: EditorContext): void {
  const { ads, connectivity, dialogs, session } = context;

  dialogs.subscribe((state, previous) => {
    const hasNewOverlay =
      state.dialogQueue.length > previous.dialogQueue.length ||
      state.systemScreenCount > previous.systemScreenCount ||
      (state.overlay !== null && previous.overlay === null);
    if (hasNewOverlay) dismissKeyboard(context);
  });
  ads.store.subscribe(({ status }) => {
    if (status === 'presenting') dismissKeyboard(context);
  });
  connectivity.subscribe(({ isOffline }) => {
    if (getOfflineNotice(isOffline, session.getState()) === 'gate')
      dismissKeyboard(context);
  });
}
