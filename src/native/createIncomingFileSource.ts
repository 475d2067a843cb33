import type { FileGrant, FileStore } from '../files/fileStore';
import { acquireGrant, toFileReference } from './fileReferences';
import NativeDocumentAccess from './NativeDocumentAccess';

/** Delivers each document of the native queue once, to the newest subscriber. */
export function createIncomingFileSource(): Pick<
  FileStore,
  'subscribeToIncomingFiles'
> {
  // Holds a grant whose subscriber unsubscribed during a native call.
  const pendingGrants: FileGrant[] = [];
  let currentListener: ((grant: FileGrant) => void) | null = null;

  async function deliverIncomingFiles(): Promise<void> {
    const documents = await NativeDocumentAccess.takeIncomingDocuments();
    for (const { metadata, isCopy } of documents) {
      pendingGrants.push(
        isCopy
          ? { file: toFileReference(metadata), access: 'copy' }
          : await acquireGrant(metadata),
      );
    }
    const listener = currentListener;
    if (listener) {
      pendingGrants.splice(0).forEach(grant => listener(grant));
    }
  }

  return {
    subscribeToIncomingFiles(listener) {
      currentListener = listener;
      const subscription =
        NativeDocumentAccess.onIncomingDocument(deliverIncomingFiles);
      void deliverIncomingFiles();
      return () => {
        subscription.remove();
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },
  };
}
