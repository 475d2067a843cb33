// One document for each platform: as `DocumentAccess` describes it, and as the app holds it.

function describeDocument(uri: string, bookmark: string | null) {
  const name = 'deploy prod.yml';
  return {
    metadata: { uri, name, bookmark },
    file: { uri, displayName: name, bookmark },
  };
}

export const androidDocument = describeDocument(
  'content://com.android.externalstorage.documents/document/primary%3ADocuments%2Fdeploy%20prod.yml',
  null,
);

export const iosDocument = describeDocument(
  'file:///private/var/mobile/Library/Mobile%20Documents/com~apple~CloudDocs/deploy%20prod.yml',
  'Ym9va21hcms=',
);
