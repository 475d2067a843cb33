import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Icon, { type GlyphName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  label: string;
  icon?: GlyphName;
  /** Drawn at the end of the row. */
  accessory?: ReactNode;
}

export default function ListRow({
  label,
  icon,
  accessory,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color="onSurfaceVariant" size={20} />}
      <AppText variant="item" style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
