import type { ReactNode } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { useOverlay } from './OverlayContext';

interface ScrimProps {
  isTransparent?: boolean;
}

/** Covers the screen behind an overlay, and dismisses the overlay on a tap. */
export default function Scrim({ isTransparent }: ScrimProps): ReactNode {
  const { colors } = useTheme();
  const { progress, onDismiss } = useOverlay();
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      onPress={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {!isTransparent && (
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim, opacity: progress },
          ]}
        />
      )}
    </Pressable>
  );
}
