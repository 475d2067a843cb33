import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useTheme, type ColorName } from '../theme';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof typography;
  color?: ColorName;
}

export default function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
