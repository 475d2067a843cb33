import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DialogAction } from '../../dialogs/dialogStore';
import { radius, spacing, useStyles, type Palette } from '../../theme';
import Button from '../Button';
import { getSlideStyle } from '../hooks/useAnimatedProgress';
import { useOverlay } from './OverlayContext';
import OverlayTitle from './OverlayTitle';
import Scrim from './Scrim';

interface DialogProps {
  title: string;
  actions: readonly DialogAction[];
  onAction: (label: string) => void;
  children: ReactNode;
}

export default function Dialog({
  title,
  actions,
  onAction,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles(buildStyles);
  const { progress } = useOverlay();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.container,
        { paddingTop: top + spacing.sm, paddingBottom: bottom + spacing.sm },
      ]}
    >
      <Scrim />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, getSlideStyle(progress, spacing.lg)]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          <OverlayTitle title={title} />
          {children}
          <View
            style={[styles.actions, actions.length < 3 && styles.actionRow]}
          >
            {actions.map(({ label, variant }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => onAction(label)}
              />
            ))}
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
    },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 400,
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    content: { gap: spacing.md, padding: spacing.xl },
    actions: { gap: spacing.sm, marginTop: spacing.sm },
    actionRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
    },
  });
