import { createPersistedStore } from '../../src/storage/createPersistedStore';
import { createFakeStorage } from '../fakes/createFakeStorage';

function createTestStore(storedItem = '"stored"') {
  const storage = createFakeStorage(new Map([['settings', storedItem]]));
  return {
    storage,
    store: createPersistedStore(storage, 'settings', json => json ?? 'default'),
  };
}

function waitForWrites() {
  return new Promise(resolve => setImmediate(resolve));
}

it('uses the default after a read failure', async () => {
  const { storage, store } = createTestStore();
  storage.getItem.mockRejectedValue(new Error('Database is locked'));
  await store.loadValue();
  expect(store.getState()).toBe('default');
});

it('uses the default for malformed JSON', async () => {
  const { store } = createTestStore('{"theme":');
  await store.loadValue();
  expect(store.getState()).toBe('default');
});

it('retries a failed write', async () => {
  const { storage, store } = createTestStore();
  storage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
  store.setValue('new');
  await waitForWrites();
  expect(storage.items.get('settings')).toBe('"new"');
});

it('drops a write that fails twice, and keeps the value in memory', async () => {
  const { storage, store } = createTestStore();
  storage.setItem.mockRejectedValue(new Error('Disk is full'));
  store.setValue('new');
  await waitForWrites();
  expect(storage.setItem).toHaveBeenCalledTimes(2);
  expect(store.getState()).toBe('new');
});

it('does not let a retry overwrite a newer value', async () => {
  const { storage, store } = createTestStore();
  storage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
  store.setValue('older');
  store.setValue('newer');
  await waitForWrites();
  expect(storage.items.get('settings')).toBe('"newer"');
});
