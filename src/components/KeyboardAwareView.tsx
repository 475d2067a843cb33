import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A full-screen view that ends above the keyboard. Edge-to-edge Android does not resize
 * the window, so both platforms pad. The children apply the bottom safe-area inset,
 * which the offset moves behind the keyboard.
 */
export default function KeyboardAwareView(props: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      {...props}
    />
  );
}
