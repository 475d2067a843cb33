import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../AppText';
import OverlayTitle from './OverlayTitle';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
}

export default function SheetHeader({
  title,
  subtitle,
  badge,
}: SheetHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {badge}
      <View style={styles.titles}>
        <OverlayTitle title={title} />
        {subtitle && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
