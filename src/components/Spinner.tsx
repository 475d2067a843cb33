import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export default function Spinner({
  color = 'primary',
  size = 'small',
}: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label="In progress"
      color={colors[color]}
      size={size}
    />
  );
}
