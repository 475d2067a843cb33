import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../services/RuntimeContext';
import {
  contentColumn,
  radius,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { animateValue, getSlideStyle } from '../hooks/useAnimatedProgress';
import { useOverlay } from './OverlayContext';
import Scrim from './Scrim';

const SLIDE_DISTANCE = 160;
const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  label: string;
  /** Dragging it down dismisses the sheet. */
  header: ReactNode;
  /** Keeps the height constant while the content changes. */
  hasFixedHeight?: boolean;
  children: ReactNode;
}

export default function BottomSheet({
  label,
  header,
  hasFixedHeight,
  children,
}: BottomSheetProps): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles(buildStyles);
  const { progress, onDismiss } = useOverlay();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) =>
      dragOffset.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onDismiss();
      else animateValue(runtime, dragOffset, 0);
    },
  });

  return (
    <>
      <Scrim />
      <Animated.View
        style={[
          styles.container,
          {
            paddingTop: top + spacing.lg,
            paddingLeft: left,
            paddingRight: right,
          },
          getSlideStyle(progress, SLIDE_DISTANCE),
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          style={[
            styles.sheet,
            hasFixedHeight && styles.fixedHeight,
            {
              paddingBottom: bottom + spacing.lg,
              transform: [{ translateY: dragOffset }],
            },
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    container: {
      flex: 1,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    sheet: {
      ...contentColumn,
      flexShrink: 1,
      gap: spacing.lg,
      paddingHorizontal: spacing.lg + spacing.xs,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    fixedHeight: { height: 600 },
    handle: {
      alignSelf: 'center',
      width: 32,
      height: 4,
      marginTop: spacing.md,
      marginBottom: spacing.lg,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
  });
