import {
  createNativeError,
  documentAccess,
  picker,
  setPlatform,
} from './nativeModules';
import { createDeviceFileStore } from '../../src/native/createDeviceFileStore';
import { androidDocument, iosDocument } from './documents';

const PLACEHOLDER_URI = 'file:///cache/placeholder/untitled.yaml';
const fileStore = createDeviceFileStore();

/** The result of the picker's native `DocumentMetadataBuilder`. */
function createPickerResult({ metadata: { uri, name } }, fields = {}) {
  const type = 'application/octet-stream';
  return [
    {
      uri,
      name,
      size: 0,
      type,
      nativeType: type,
      error: null,
      isVirtual: false,
      convertibleToMimeTypes: null,
      ...fields,
    },
  ];
}

beforeEach(() => {
  documentAccess.createPlaceholder.mockResolvedValue(PLACEHOLDER_URI);
});

describe('on Android', () => {
  const { file } = androidDocument;

  beforeEach(() => {
    setPlatform('android');
    documentAccess.persistAccess.mockResolvedValue(true);
    picker.pick.mockResolvedValue(
      createPickerResult(androidDocument, {
        bookmarkStatus: 'success',
        bookmark: btoa(file.uri),
      }),
    );
    picker.saveDocument.mockResolvedValue({ uri: file.uri });
    picker.writeDocuments.mockResolvedValue(
      createPickerResult(androidDocument, {
        error: 'No data was copied to the destination file',
      }),
    );
  });

  test('pick opens the original file and offers YAML, text and generic types', async () => {
    await fileStore.pick();
    expect(picker.pick.mock.lastCall[0]).toMatchObject({
      mode: 'open',
      type: [
        'application/yaml',
        'application/x-yaml',
        'text/*',
        'application/octet-stream',
      ],
    });
  });

  test('pick discards the bookmark, which is only the encoded URI', async () => {
    expect(await fileStore.pick()).toEqual({ file, access: 'persistent' });
  });

  test('pick persists a read-only file that the picker failed to persist', async () => {
    picker.pick.mockResolvedValue(
      createPickerResult(androidDocument, {
        bookmarkStatus: 'error',
        bookmarkError: 'No persistable permission grants found',
      }),
    );
    expect(await fileStore.pick()).toEqual({ file, access: 'persistent' });
  });

  test('pick reports temporary access if no grant can be persisted', async () => {
    documentAccess.persistAccess.mockResolvedValue(false);
    expect(await fileStore.pick()).toEqual({ file, access: 'temporary' });
  });

  test('pick does not take a missing name from the URI', async () => {
    picker.pick.mockResolvedValue(
      createPickerResult(androidDocument, {
        name: null,
        size: null,
        error: 'Could not read file metadata because cursor was null.',
      }),
    );
    expect((await fileStore.pick())?.file.displayName).toBe('Unnamed file');
  });

  test('create passes a MIME type that keeps the extension', async () => {
    await fileStore.create('untitled.yaml');
    expect(picker.saveDocument).toHaveBeenCalledWith({
      sourceUris: [PLACEHOLDER_URI],
      fileName: 'untitled.yaml',
      mimeType: 'application/octet-stream',
    });
  });

  test('create ignores the error that the empty placeholder causes', async () => {
    expect((await fileStore.create('untitled.yaml'))?.file).toEqual(file);
  });

  test('create persists the grant, which the picker does not', async () => {
    await fileStore.create('untitled.yaml');
    expect(documentAccess.persistAccess).toHaveBeenCalledWith(file.uri);
  });

  test('create resolves to null when the user cancels', async () => {
    picker.saveDocument.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );
    expect(await fileStore.create('untitled.yaml')).toBeNull();
  });
});

describe('on iOS', () => {
  const { file } = iosDocument;

  beforeEach(() => {
    const result = createPickerResult(iosDocument, {
      bookmarkStatus: 'success',
      bookmark: file.bookmark,
    });
    documentAccess.persistAccess.mockResolvedValue(false);
    picker.pick.mockResolvedValue(result);
    picker.writeDocuments.mockResolvedValue(result);
  });

  test('pick requests a bookmark and passes type identifiers', async () => {
    await fileStore.pick();
    expect(picker.pick.mock.lastCall[0]).toMatchObject({
      mode: 'open',
      requestLongTermAccess: true,
      type: ['public.yaml', 'public.text', 'public.data'],
    });
  });

  test('pick returns the bookmark', async () => {
    expect(await fileStore.pick()).toEqual({ file, access: 'persistent' });
  });

  test.each([
    ['bookmark', { bookmarkStatus: 'error', bookmarkError: 'No such file' }],
    ['security scope', { error: 'The operation could not be completed.' }],
  ])('pick reports temporary access if the %s fails', async (_, fields) => {
    picker.pick.mockResolvedValue(createPickerResult(iosDocument, fields));
    expect(await fileStore.pick()).toEqual({
      file: { ...file, bookmark: null },
      access: 'temporary',
    });
  });

  test('create returns the bookmark that the patched picker passes through', async () => {
    expect(await fileStore.create('untitled.yaml')).toEqual({
      file,
      access: 'persistent',
    });
  });

  test('create replaces path separators in the suggested name', async () => {
    await fileStore.create('../prod/values.yaml');
    expect(documentAccess.createPlaceholder).toHaveBeenCalledWith(
      '.._prod_values.yaml',
    );
  });
});

test('pick resolves to null for a cancellation that is not an Error instance', async () => {
  picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await fileStore.pick()).toBeNull();
});

test.each([
  'ASYNC_OP_IN_PROGRESS',
  'NULL_PRESENTER',
  'UNABLE_TO_OPEN_FILE_TYPE',
])('pick translates %s to IO_ERROR', async code => {
  picker.pick.mockRejectedValue(createNativeError(code));
  await expect(fileStore.pick()).rejects.toMatchObject({
    name: 'FileError',
    code: 'IO_ERROR',
  });
});
