import { AppState } from 'react-native';
import type { EditorContext } from './editorContext';
import { checkOpenFile } from './save/checkOpenFile';

/** On each return from the background, checks the open file and offers an app-open ad. */
export function watchAppState(context: EditorContext): void {
  const { ads, dialogs } = context;
  let backgroundCause: 'user' | 'systemScreen' | null = null;

  AppState.addEventListener('change', state => {
    if (state === 'background') {
      // On Android a picker or an ad also sends the app to the background.
      const isCovered =
        dialogs.getState().systemScreenCount > 0 ||
        ads.store.getState().status === 'presenting';
      backgroundCause = isCovered ? 'systemScreen' : 'user';
    } else if (state === 'active' && backgroundCause) {
      void checkOpenFile(context);
      if (backgroundCause === 'user') void ads.offerAppOpenAd();
      backgroundCause = null;
    }
  });
}
