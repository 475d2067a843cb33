/** Identifies a file that the user chose. It never holds content. */
export interface FileReference {
  uri: string;
  displayName: string;
  /** The iOS security-scoped bookmark in base64; null on Android. */
  bookmark: string | null;
}

export interface FileGrant {
  file: FileReference;
  /**
   * - `persistent`: access survives a restart.
   * - `temporary`: access ends with the activity or the process.
   * - `copy`: another app's file, copied into this app's inbox. `release` deletes it.
   */
  access: 'persistent' | 'temporary' | 'copy';
}

export interface FileContent {
  /** The current reference, which changes when the file is renamed or moved. */
  file: FileReference;
  bytes: Uint8Array;
}

export type FileErrorCode =
  | 'NOT_FOUND'
  | 'PERMISSION_DENIED'
  | 'TOO_LARGE'
  | 'NO_SPACE'
  | 'IO_ERROR'
  | 'TIMEOUT';

/** Carries only a code, because native error messages contain paths. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode) {
    super(`File operation failed with code ${code}`);
    this.name = 'FileError';
    this.code = code;
  }
}

/** Moves bytes to and from the user's files. Each method rejects with a `FileError`. */
export interface FileStore {
  /** Shows the system picker. Resolves to null if the user cancels. */
  pick(): Promise<FileGrant | null>;
  /** Shows the system create-document picker, which leaves an empty file. Resolves to null if the user cancels. */
  create(suggestedName: string): Promise<FileGrant | null>;
  /** Reads at most `maxBytes + 1` bytes, and rejects with `TOO_LARGE` if there are more than `maxBytes`. */
  read(file: FileReference, maxBytes: number): Promise<FileContent>;
  /** Overwrites an existing file in full, and resolves to its current reference. Not atomic. */
  write(file: FileReference, bytes: Uint8Array): Promise<FileReference>;
  /** Releases the grant for `file`. */
  release(file: FileReference): Promise<void>;
  /**
   * Reports each file that another app opens with Yamloft, the one that launched
   * the app included. Returns the unsubscribe function.
   */
  subscribeToIncomingFiles(listener: (grant: FileGrant) => void): () => void;
}
