import { documentAccess } from './nativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { createDeviceFileStore } from '../../src/native/createDeviceFileStore';
import { androidDocument, iosDocument } from './documents';

const EVENT_NAME = 'onIncomingDocument';
let nativeQueue;
let fileStore;

beforeEach(() => {
  nativeQueue = [];
  fileStore = createDeviceFileStore();
  DeviceEventEmitter.removeAllListeners(EVENT_NAME);
  documentAccess.persistAccess.mockResolvedValue(false);
  documentAccess.takeIncomingDocuments.mockImplementation(async () =>
    nativeQueue.splice(0),
  );
  documentAccess.onIncomingDocument.mockImplementation(handler =>
    DeviceEventEmitter.addListener(EVENT_NAME, handler),
  );
});

async function enqueueDocument({ metadata }, isCopy = false) {
  nativeQueue.push({ metadata, isCopy });
  DeviceEventEmitter.emit(EVENT_NAME);
  await flushPromises();
}

async function collectGrants() {
  const grants = [];
  const unsubscribe = fileStore.subscribeToIncomingFiles(grant =>
    grants.push(grant),
  );
  await flushPromises();
  return { grants, unsubscribe };
}

test('the file that launched the app is delivered on subscription', async () => {
  await enqueueDocument(iosDocument);
  const { grants } = await collectGrants();
  expect(grants).toEqual([{ file: iosDocument.file, access: 'persistent' }]);
});

test('the launch file is not delivered to a later subscriber', async () => {
  await enqueueDocument(iosDocument);
  (await collectGrants()).unsubscribe();
  expect((await collectGrants()).grants).toEqual([]);
});

test('a file that arrives while the app runs is delivered', async () => {
  const { grants } = await collectGrants();
  await enqueueDocument(androidDocument);
  expect(grants).toEqual([{ file: androidDocument.file, access: 'temporary' }]);
});

test('an Android file is persistent if its grant can be persisted', async () => {
  documentAccess.persistAccess.mockResolvedValue(true);
  await enqueueDocument(androidDocument);
  expect((await collectGrants()).grants[0].access).toBe('persistent');
});

test('a file that iOS copied into the inbox is reported as a copy', async () => {
  const metadata = {
    uri: 'file:///app/Documents/Inbox/a.yml',
    name: 'a.yml',
    bookmark: null,
  };
  await enqueueDocument({ metadata }, true);
  expect((await collectGrants()).grants[0].access).toBe('copy');
});

test('an unsubscribed listener receives nothing', async () => {
  const { grants, unsubscribe } = await collectGrants();
  unsubscribe();
  await enqueueDocument(iosDocument);
  expect(grants).toEqual([]);
});

test('a file that was dequeued during unsubscription goes to the next subscriber', async () => {
  await enqueueDocument(iosDocument);
  const firstListener = jest.fn();
  const unsubscribe = fileStore.subscribeToIncomingFiles(firstListener);
  unsubscribe();
  await flushPromises();

  expect((await collectGrants()).grants).toHaveLength(1);
  expect(firstListener).not.toHaveBeenCalled();
});
