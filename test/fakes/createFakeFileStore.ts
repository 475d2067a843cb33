import {
  FileError,
  type FileErrorCode,
  type FileGrant,
  type FileReference,
  type FileStore,
} from '../../src/files/fileStore';

/** Replaces the next write. `setBytes` changes the file. */
export type WriteFault = (
  bytes: Buffer,
  setBytes: (bytes: Buffer) => void,
  oldBytes: Buffer,
) => void;

export function createFileReference(displayName: string): FileReference {
  const documentId = encodeURIComponent(`primary:Documents/${displayName}`);
  const uri = `content://com.android.externalstorage.documents/document/${documentId}`;
  return { uri, displayName, bookmark: null };
}

export function failBeforeWriting(code: FileErrorCode): WriteFault {
  return () => {
    throw new FileError(code);
  };
}

export function failAfterBytes(
  byteCount: number,
  code: FileErrorCode,
): WriteFault {
  return (bytes, setBytes) => {
    setBytes(bytes.subarray(0, byteCount));
    throw new FileError(code);
  };
}

function waitFor(delayMs: number) {
  return delayMs > 0
    ? new Promise(resolve => setTimeout(resolve, delayMs))
    : undefined;
}

export function createFakeFileStore() {
  let incomingListener: (grant: FileGrant) => void;

  function createGrant(fileName: string | null): FileGrant | null {
    return fileName === null
      ? null
      : { file: createFileReference(fileName), access: fake.access };
  }

  function getBytes({ displayName }: FileReference): Buffer {
    const bytes = fake.files.get(displayName);
    if (!bytes) throw new FileError('NOT_FOUND');
    return bytes;
  }

  const fake = {
    files: new Map<string, Buffer>(),
    /** The name that the user chooses in either picker; null cancels. */
    chosenName: null as string | null,
    access: 'persistent' as FileGrant['access'],
    pickerDelayMs: 0,
    readDelayMs: 0,
    writeDelayMs: 0,
    writeFaults: [] as WriteFault[],
    sendIncomingFile: (fileName: string) =>
      incomingListener(createGrant(fileName)!),
  };

  const methods = {
    pick: jest.fn(async () => {
      await waitFor(fake.pickerDelayMs);
      return createGrant(fake.chosenName);
    }),
    create: jest.fn(async () => {
      if (fake.chosenName) fake.files.set(fake.chosenName, Buffer.alloc(0));
      return createGrant(fake.chosenName);
    }),
    read: jest.fn(async (file: FileReference, maxBytes: number) => {
      await waitFor(fake.readDelayMs);
      const bytes = getBytes(file);
      if (bytes.length > maxBytes) throw new FileError('TOO_LARGE');
      return { file, bytes: new Uint8Array(bytes) };
    }),
    write: jest.fn(async (file: FileReference, bytes: Uint8Array) => {
      await waitFor(fake.writeDelayMs);
      const oldBytes = getBytes(file);
      const setBytes = (newBytes: Buffer) =>
        fake.files.set(file.displayName, newBytes);
      (fake.writeFaults.shift() ?? setBytes)(
        Buffer.from(bytes),
        setBytes,
        oldBytes,
      );
      return file;
    }),
    release: jest.fn(async () => {}),
    subscribeToIncomingFiles(listener: (grant: FileGrant) => void) {
      incomingListener = listener;
      return () => {};
    },
  } satisfies FileStore;

  return Object.assign(fake, methods);
}
