const MAX_DIRECTORY_COUNT = 2;

/** Matched against the authority of an Android URI, or the container path of an iOS URI. */
const PROVIDER_NAMES: [RegExp, string][] = [
  [/externalstorage|providers\.media|^media$/, 'Device storage'],
  [/providers\.downloads/, 'Downloads'],
  [/google\.android\.apps\.docs/, 'Google Drive'],
  [/dropbox/, 'Dropbox'],
  [/skydrive/, 'OneDrive'],
  [/nextcloud/, 'Nextcloud'],
  [/termux/, 'Termux'],
  [/Mobile Documents/, 'iCloud Drive'],
  [/\/Containers\//, 'Files'],
];

/** The part of an iOS path that the Files app hides. */
const IOS_CONTAINER =
  /^.*\/(Mobile Documents\/[^/]+|[\dA-F]{8}-[\dA-F-]{27})(\/(Documents|File Provider Storage))?(?=\/)/;
/** The volume at the start of an Android document ID, such as `primary:`. */
const ANDROID_VOLUME = /^([^/:]*:)?(\/storage\/(emulated\/)?[^/]+)?/;

function decodePath(encodedPath: string): string {
  try {
    return decodeURIComponent(encodedPath);
  } catch {
    return '';
  }
}

function splitUri(uri: string): { provider: string; path: string } {
  const [, scheme, authority = '', encodedPath = ''] =
    /^(\w+):\/\/([^/]*)([^?#]*)/.exec(uri) ?? [];
  if (scheme === 'file') {
    const path = decodePath(encodedPath);
    const container = IOS_CONTAINER.exec(path)?.[0] ?? '';
    return { provider: container, path: path.slice(container.length) };
  }
  const documentId = decodePath(
    /\/document\/([^/]+)$/.exec(encodedPath)?.[1] ?? '',
  );
  // Cloud providers use opaque IDs, which can contain "/" as a base64 digit.
  const isPath = /^([\w-]+:|\/)/.test(documentId);
  return {
    provider: authority,
    path: isPath ? documentId.replace(ANDROID_VOLUME, '') : '',
  };
}

/** Returns the last directories of `uri`, or its provider's name if it has none. */
export function formatLocation(uri: string): string {
  const { provider, path } = splitUri(uri);
  const directories = path.split('/').filter(Boolean).slice(0, -1);
  if (directories.length === 0) {
    return (
      PROVIDER_NAMES.find(([pattern]) => pattern.test(provider))?.[1] ??
      'Other location'
    );
  }
  const prefix = directories.length > MAX_DIRECTORY_COUNT ? '…/' : '';
  return prefix + directories.slice(-MAX_DIRECTORY_COUNT).join('/');
}
