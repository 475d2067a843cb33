import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenProps {
  title: string;
  /** Adds a Back button. */
  onBack?: () => void;
  children: ReactNode;
}

/** A titled column, clear of the status bar and of display cutouts. */
export default function Screen({
  title,
  onBack,
  children,
}: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.fill, contentColumn]}>
        <View style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && (
            <IconButton label="Back" icon="arrow-left" onPress={onBack} />
          )}
          <AppText role="heading" variant="screenTitle" style={styles.fill}>
            {title}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  headerWithBack: { paddingLeft: spacing.xs },
});
