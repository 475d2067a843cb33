import { BackHandler } from 'react-native';
import type { BackButton } from '../dialogs/backButton';

export function createDeviceBackButton(): BackButton {
  return {
    subscribe(handler) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handler,
      );
      return () => subscription.remove();
    },
  };
}
