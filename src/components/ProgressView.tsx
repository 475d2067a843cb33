import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Spinner from './Spinner';

interface ProgressViewProps {
  label: string;
}

export default function ProgressView({ label }: ProgressViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      <AppText color="onSurfaceVariant">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
