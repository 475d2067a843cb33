import { useEffect, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideSnackbar } from '../../dialogs/dialogStore';
import { useDialogs, useRuntime } from '../../services/RuntimeContext';
import { radius, spacing, useStyles, type Palette } from '../../theme';
import AppText from '../AppText';
import { getSlideStyle } from '../hooks/useAnimatedProgress';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePresence } from '../hooks/usePresence';
import KeyboardAwareView from '../KeyboardAwareView';

const SNACKBAR_DURATION_MS = 3500;
// Clears the tab bar, and the editor's status bar with the key row.
const BOTTOM_OFFSET = 96;

export default function Snackbar(): ReactNode {
  const { dialogs } = useRuntime();
  const styles = useStyles(buildStyles);
  const { bottom } = useSafeAreaInsets();
  const snackbar = useDialogs(state => state.snackbar);
  const { shownValue, progress } = usePresence(snackbar);
  useAnnouncement(snackbar?.message ?? null);

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(() => hideSnackbar(dialogs), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dialogs, snackbar]);

  return (
    <KeyboardAwareView style={styles.host}>
      {shownValue && (
        <Animated.View
          role="status"
          style={[
            styles.snackbar,
            { marginBottom: bottom + BOTTOM_OFFSET },
            getSlideStyle(progress, spacing.lg),
          ]}
        >
          <AppText color="surface">{shownValue.message}</AppText>
        </Animated.View>
      )}
    </KeyboardAwareView>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.lg,
      pointerEvents: 'none',
    },
    snackbar: {
      width: '100%',
      maxWidth: 400,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.field,
      backgroundColor: colors.onSurface,
    },
  });
