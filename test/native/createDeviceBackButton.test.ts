import { DeviceEventEmitter } from 'react-native';
import { createDeviceBackButton } from '../../src/native/createDeviceBackButton';

// Jest resolves the iOS implementation, which does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const backButton = createDeviceBackButton();

test('the newest handler that returns true consumes the press', () => {
  const [olderHandler, newerHandler] = [
    jest.fn(() => true),
    jest.fn(() => true),
  ];
  backButton.subscribe(olderHandler);
  backButton.subscribe(newerHandler);
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(newerHandler).toHaveBeenCalledTimes(1);
  expect(olderHandler).not.toHaveBeenCalled();
});

test('an unsubscribed handler is not called', () => {
  const handler = jest.fn(() => true);
  const unsubscribe = backButton.subscribe(handler);
  unsubscribe();
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(handler).not.toHaveBeenCalled();
});
