import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type DocumentMetadata = {
  uri: string;
  /** Null if the provider reports no name. */
  name: string | null;
  /** The iOS bookmark in base64. Null on Android, and for a file that has none. */
  bookmark: string | null;
};

export type DocumentContent = {
  metadata: DocumentMetadata;
  base64: string;
};

export type IncomingDocument = {
  metadata: DocumentMetadata;
  /** True if iOS copied the file into the app's inbox. */
  isCopy: boolean;
};

/**
 * Reads and writes the documents that the user chose. `reference` is a
 * document's bookmark if it has one, and otherwise its URI. A rejection's
 * `code` is a `FileErrorCode`.
 */
export interface Spec extends TurboModule {
  /** Reads at most `maxBytes + 1` bytes, and rejects if there are more than `maxBytes`. */
  readDocument(reference: string, maxBytes: number): Promise<DocumentContent>;
  /** Overwrites an existing document in full, and resolves after closing it. */
  writeDocument(reference: string, base64: string): Promise<DocumentMetadata>;
  /**
   * Android: persists the read and write grant, or else the read grant, and
   * resolves to whether it persisted either. iOS: resolves to false.
   */
  persistAccess(uri: string): Promise<boolean>;
  /** Replaces the previous placeholder with an empty temporary file, and resolves to its URI. */
  createPlaceholder(fileName: string): Promise<string>;
  /** iOS: deletes the file at `uri` if it is in the app's inbox. Android: does nothing. */
  deleteInboxCopy(uri: string): Promise<void>;
  /** Empties the queue of documents that other apps opened with Yamloft. */
  takeIncomingDocuments(): Promise<IncomingDocument[]>;
  /** Emitted when that queue grows, from the first `takeIncomingDocuments` call on. */
  readonly onIncomingDocument: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DocumentAccess');
