import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

interface SectionTitleProps {
  title: string;
}

export default function SectionTitle({ title }: SectionTitleProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="smallLabel"
      color="onSurfaceVariant"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.sm, letterSpacing: 0.3 },
});
