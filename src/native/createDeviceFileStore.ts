import {
  isErrorWithCode,
  releaseLongTermAccess,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import {
  FileError,
  type FileErrorCode,
  type FileStore,
} from '../files/fileStore';
import { createBase64Codec } from './createBase64Codec';
import { createIncomingFileSource } from './createIncomingFileSource';
import { createDocument, pickDocument } from './documentPicker';
import { toFileReference, toNativeReference } from './fileReferences';
import NativeDocumentAccess from './NativeDocumentAccess';

const SPECIFIC_ERROR_CODES: FileErrorCode[] = [
  'NOT_FOUND',
  'PERMISSION_DENIED',
  'TOO_LARGE',
  'NO_SPACE',
];

/** Replaces any rejection of `operation` with a `FileError`. */
async function translateErrors<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const nativeCode = isErrorWithCode(error) ? error.code : null;
    throw new FileError(
      SPECIFIC_ERROR_CODES.find(code => code === nativeCode) ?? 'IO_ERROR',
    );
  }
}

export function createDeviceFileStore(): FileStore {
  const base64Codec = createBase64Codec();

  return {
    ...createIncomingFileSource(),

    pick: () => translateErrors(pickDocument),

    create: suggestedName =>
      translateErrors(() => createDocument(suggestedName)),

    read: (file, maxBytes) =>
      translateErrors(async () => {
        const { metadata, base64 } = await NativeDocumentAccess.readDocument(
          toNativeReference(file),
          maxBytes,
        );
        return {
          file: toFileReference(metadata, file.displayName),
          bytes: base64Codec.decode(base64),
        };
      }),

    write: (file, bytes) =>
      translateErrors(async () => {
        const metadata = await NativeDocumentAccess.writeDocument(
          toNativeReference(file),
          base64Codec.encode(bytes),
        );
        return toFileReference(metadata, file.displayName);
      }),

    // Each call does nothing for a file that lacks its kind of access.
    release: ({ uri }) =>
      translateErrors(async () => {
        await Promise.all([
          releaseLongTermAccess([uri]),
          releaseSecureAccess([uri]),
          NativeDocumentAccess.deleteInboxCopy(uri),
        ]);
      }),
  };
}
