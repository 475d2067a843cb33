import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileGrant } from '../files/fileStore';
import { acquireGrant } from './fileReferences';
import NativeDocumentAccess from './NativeDocumentAccess';

// Many providers report a YAML file as generic data, and the picker disables other types.
const IOS_TYPE_IDENTIFIERS = ['public.yaml', 'public.text', 'public.data'];
const ANDROID_MIME_TYPES = [
  'application/yaml',
  'application/x-yaml',
  'text/*',
  'application/octet-stream',
];

/** Resolves to the only document of a picker result, or to null if the user cancels. */
async function waitForSelection<Document>(
  result: Promise<[Document, ...Document[]]>,
): Promise<Document | null> {
  try {
    return (await result)[0];
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export async function pickDocument(): Promise<FileGrant | null> {
  const isIos = Platform.OS === 'ios';
  const selection = await waitForSelection(
    pick({
      mode: 'open',
      requestLongTermAccess: true,
      type: isIos ? IOS_TYPE_IDENTIFIERS : ANDROID_MIME_TYPES,
    }),
  );
  if (!selection) {
    return null;
  }
  // On Android the picker's `bookmark` is only the URI in base64.
  const bookmark =
    isIos && selection.bookmarkStatus === 'success' ? selection.bookmark : null;
  return acquireGrant({ uri: selection.uri, name: selection.name, bookmark });
}

export async function createDocument(
  suggestedName: string,
): Promise<FileGrant | null> {
  // A cloud provider's display name can contain a path separator.
  const fileName = suggestedName.replaceAll('/', '_');
  const selection = await waitForSelection(
    saveDocuments({
      sourceUris: [await NativeDocumentAccess.createPlaceholder(fileName)],
      fileName,
      // With `text/plain`, Android appends `.txt` to `fileName`.
      mimeType: 'application/octet-stream',
    }),
  );
  // `selection.error` is ignored: Android sets it whenever the source is empty.
  return selection && acquireGrant(selection);
}
