import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from './keyValueStorage';

type StorageKey = 'recent' | 'settings' | 'adPacing';

export interface PersistedStore<Value> extends Omit<
  StoreApi<Value>,
  'setState'
> {
  /** Reads the stored value. After a read failure the store keeps its default. */
  loadValue(): Promise<void>;
  /** Applies `value` at once, and writes it in the background. */
  setValue(value: Value): void;
}

/** `parseValue` validates the stored JSON, and returns the default for null. */
export function createPersistedStore<Value>(
  storage: KeyValueStorage,
  key: StorageKey,
  parseValue: (json: unknown) => Value,
): PersistedStore<Value> {
  const { setState, ...readonlyStore } = createStore(() => parseValue(null));
  // Writes run in sequence, so that a retry cannot overwrite a newer value.
  let writeQueue = Promise.resolve();

  return {
    ...readonlyStore,

    async loadValue() {
      const json = await storage
        .getItem(key)
        .then((item): unknown => JSON.parse(item ?? 'null'))
        .catch(() => null);
      setState(parseValue(json), true);
    },

    setValue(value) {
      setState(value, true);
      const writeValue = () => storage.setItem(key, JSON.stringify(value));
      // A failed write is retried once, then dropped.
      writeQueue = writeQueue
        .then(writeValue)
        .catch(writeValue)
        .catch(() => undefined);
    },
  };
}
