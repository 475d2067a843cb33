import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, useStyles, type Palette } from '../theme';
import Icon, { type GlyphName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  label: string;
  icon: GlyphName;
  onPress: () => void;
  disabled?: boolean;
  /** For a button that toggles a panel. */
  isExpanded?: boolean;
}

export default function IconButton({
  label,
  icon,
  isExpanded,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      style={[styles.button, isExpanded && styles.expanded]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        color={isExpanded ? 'onPrimaryContainer' : 'onSurface'}
      />
    </Touchable>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    expanded: { backgroundColor: colors.primaryContainer },
  });
