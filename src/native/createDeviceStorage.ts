import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage/keyValueStorage';

/** Returns the default store, which iOS excludes from iCloud backups. */
export function createDeviceStorage(): KeyValueStorage {
  return AsyncStorage;
}
