import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static';
import type { ReactNode } from 'react';
import { useTheme, type ColorName } from '../theme';

export type GlyphName = LucideIconName;

interface IconProps {
  name: GlyphName;
  color?: ColorName;
  size?: number;
}

export default function Icon({
  name,
  color = 'onSurface',
  size = 22,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Lucide aria-hidden name={name} color={colors[color]} size={size} />;
}
