import { asyncStorage } from './nativeModules';
import { createDeviceStorage } from '../../src/native/createDeviceStorage';

test('values go to the legacy store, which iOS excludes from backups', async () => {
  await createDeviceStorage().setItem('recent', '[]');
  expect(asyncStorage.legacy_multiSet).toHaveBeenCalledWith([['recent', '[]']]);
});

test('a missing key reads as null', async () => {
  asyncStorage.legacy_multiGet.mockResolvedValue([['recent', null]]);
  expect(await createDeviceStorage().getItem('recent')).toBeNull();
});
