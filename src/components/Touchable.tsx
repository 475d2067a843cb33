import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, useTheme } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

// iOS has no trait for these roles, so VoiceOver would not announce them as controls.
function getPlatformRole(role: Role): Role {
  return Platform.OS === 'ios' && (role === 'tab' || role === 'menuitem')
    ? 'button'
    : role;
}

/** A button with the pressed and disabled states that every control shares. */
export default function Touchable({
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role={getPlatformRole(role)}
      android_ripple={{ color: colors.ripple, foreground: true }}
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
