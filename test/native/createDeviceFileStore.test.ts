import { createNativeError, documentAccess, picker } from './nativeModules';
import { inspect } from 'node:util';
import { createDeviceFileStore } from '../../src/native/createDeviceFileStore';
import { androidDocument, iosDocument } from './documents';

// A BOM, NUL, CRLF and a byte that is not UTF-8.
const BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x00, 0x0d, 0x0a, 0xff);
const BASE64 = '77u/AA0K/w==';
const fileStore = createDeviceFileStore();

describe.each([
  ['an Android URI', androidDocument, androidDocument.file.uri],
  ['an iOS bookmark', iosDocument, iosDocument.file.bookmark],
])('with %s', (_, { file, metadata }, reference) => {
  beforeEach(() => {
    documentAccess.readDocument.mockResolvedValue({ metadata, base64: BASE64 });
    documentAccess.writeDocument.mockResolvedValue(metadata);
  });

  test('read passes the reference and the limit unchanged', async () => {
    await fileStore.read(file, 100);
    expect(documentAccess.readDocument).toHaveBeenCalledWith(reference, 100);
  });

  test('read returns the exact bytes', async () => {
    expect(await fileStore.read(file, 100)).toEqual({ file, bytes: BYTES });
  });

  test('write passes the exact bytes', async () => {
    await fileStore.write(file, BYTES);
    expect(documentAccess.writeDocument).toHaveBeenCalledWith(
      reference,
      BASE64,
    );
  });
});

test('write returns the current reference of a moved file', async () => {
  const uri = 'file:///private/var/mobile/moved.yml';
  documentAccess.writeDocument.mockResolvedValue({
    uri,
    name: 'moved.yml',
    bookmark: 'bmV3',
  });
  expect(await fileStore.write(iosDocument.file, BYTES)).toEqual({
    uri,
    displayName: 'moved.yml',
    bookmark: 'bmV3',
  });
});

test('read keeps the known name if the provider reports none', async () => {
  const { file, metadata } = androidDocument;
  documentAccess.readDocument.mockResolvedValue({
    metadata: { ...metadata, name: null },
    base64: '',
  });
  expect((await fileStore.read(file, 100)).file).toEqual(file);
});

test.each([
  'NOT_FOUND',
  'PERMISSION_DENIED',
  'TOO_LARGE',
  'NO_SPACE',
  'IO_ERROR',
])('the native code %s becomes a FileError', async code => {
  documentAccess.readDocument.mockRejectedValue(createNativeError(code));
  await expect(fileStore.read(iosDocument.file, 100)).rejects.toMatchObject({
    name: 'FileError',
    code,
  });
});

test('an error without a code becomes IO_ERROR', async () => {
  documentAccess.writeDocument.mockImplementation(() => {
    throw new Error('Exception in HostFunction');
  });
  await expect(fileStore.write(iosDocument.file, BYTES)).rejects.toHaveProperty(
    'code',
    'IO_ERROR',
  );
});

test('a FileError keeps no part of the native message', async () => {
  documentAccess.writeDocument.mockRejectedValue(
    createNativeError('NO_SPACE', '/storage/secrets.yml'),
  );
  const error = await fileStore
    .write(iosDocument.file, BYTES)
    .catch(reason => reason);
  expect(inspect(error)).toContain('NO_SPACE');
  expect(inspect(error)).not.toContain('secrets');
});

test('release ends the Android grant and the iOS scope, and deletes an inbox copy', async () => {
  const { uri } = iosDocument.file;
  await fileStore.release(iosDocument.file);
  expect(picker.releaseLongTermAccess).toHaveBeenCalledWith([uri]);
  expect(picker.releaseSecureAccess).toHaveBeenCalledWith([uri]);
  expect(documentAccess.deleteInboxCopy).toHaveBeenCalledWith(uri);
});

test('release succeeds for a grant that was never persisted', async () => {
  const { file } = androidDocument;
  picker.releaseLongTermAccess.mockResolvedValue([
    {
      uri: file.uri,
      status: 'error',
      errorMessage: 'No permission grants found',
    },
  ]);
  await expect(fileStore.release(file)).resolves.toBeUndefined();
});
