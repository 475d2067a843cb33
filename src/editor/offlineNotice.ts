import type { EditorContext } from './editorContext';
import type { EditorSession } from './session/sessionStore';

export type OfflineNotice = 'gate' | 'banner' | null;

export function getOfflineNotice(
  isOffline: boolean,
  session: EditorSession,
): OfflineNotice {
  if (!isOffline) return null;
  return session.dirty || session.usesOfflineBanner ? 'banner' : 'gate';
}

/** Keeps the banner for the rest of the session, so that Save does not bring up the gate. */
export function watchOfflineNotice({
  connectivity,
  session,
}: EditorContext): void {
  function retainBanner(): void {
    const notice = getOfflineNotice(
      connectivity.getState().isOffline,
      session.getState(),
    );
    if (notice === 'banner' && !session.getState().usesOfflineBanner) {
      session.setState({ usesOfflineBanner: true });
    }
  }

  connectivity.subscribe(retainBanner);
  session.subscribe(retainBanner);
}
