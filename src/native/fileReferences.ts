import type { FileGrant, FileReference } from '../files/fileStore';
import NativeDocumentAccess, {
  type DocumentMetadata,
} from './NativeDocumentAccess';

/** Returns the `reference` argument of `NativeDocumentAccess` for `file`. */
export function toNativeReference(file: FileReference): string {
  return file.bookmark ?? file.uri;
}

export function toFileReference(
  { uri, name, bookmark }: DocumentMetadata,
  defaultName = 'Unnamed file',
): FileReference {
  return { uri, displayName: name ?? defaultName, bookmark };
}

/** Persists access to the document where its provider allows it. */
export async function acquireGrant(
  metadata: DocumentMetadata,
): Promise<FileGrant> {
  const isPersistent =
    metadata.bookmark !== null ||
    (await NativeDocumentAccess.persistAccess(metadata.uri));
  return {
    file: toFileReference(metadata),
    access: isPersistent ? 'persistent' : 'temporary',
  };
}
