import {
  FileError,
  type FileGrant,
  type FileStore,
} from '../src/files/fileStore';
import { getStoredFile, writeStoredFile } from './deviceStorage';
import { previewOptions, waitForScriptedDelay } from './previewOptions';
import { showSystemScreen } from './systemScreenStore';

function createGrant(displayName: string): FileGrant {
  const uri = `file:///Documents/${encodeURIComponent(displayName)}`;
  return { file: { uri, displayName, bookmark: null }, access: 'persistent' };
}

function throwFileError({ name }: DOMException): never {
  if (name === 'NotFoundError') throw new FileError('NOT_FOUND');
  throw new FileError(name === 'QuotaExceededError' ? 'NO_SPACE' : 'IO_ERROR');
}

export function createPreviewFileStore(): FileStore {
  return {
    async pick() {
      const fileName = await showSystemScreen({ kind: 'pick' });
      return fileName === null ? null : createGrant(fileName);
    },

    async create(suggestedName) {
      const fileName = await showSystemScreen({
        kind: 'create',
        suggestedName,
      });
      if (fileName === null) return null;
      await writeStoredFile(fileName, '', { create: true }).catch(
        throwFileError,
      );
      return createGrant(fileName);
    },

    async read(file, maxBytes) {
      await waitForScriptedDelay();
      const storedFile = await getStoredFile(file.displayName).catch(
        throwFileError,
      );
      if (storedFile.size > maxBytes) throw new FileError('TOO_LARGE');
      return { file, bytes: new Uint8Array(await storedFile.arrayBuffer()) };
    },

    async write(file, bytes) {
      if (previewOptions.writeError)
        throw new FileError(previewOptions.writeError);
      await writeStoredFile(file.displayName, bytes.slice(), {
        create: false,
      }).catch(throwFileError);
      return file;
    },

    // The browser's storage needs no grants.
    release: () => Promise.resolve(),

    // Dropping a file on the app stands in for "Open with".
    subscribeToIncomingFiles(listener) {
      const subscription = new AbortController();
      const { signal } = subscription;
      window.addEventListener('dragover', event => event.preventDefault(), {
        signal,
      });
      window.addEventListener(
        'drop',
        event => {
          event.preventDefault();
          const file = event.dataTransfer?.files.item(0);
          if (!file) return;
          void writeStoredFile(file.name, file, { create: true }).then(() =>
            listener(createGrant(file.name)),
          );
        },
        { signal },
      );
      return () => subscription.abort();
    },
  };
}
