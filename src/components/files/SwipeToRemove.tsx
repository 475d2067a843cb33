import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useRuntime } from '../../services/RuntimeContext';
import { radius, spacing, useStyles, type Palette } from '../../theme';
import AppText from '../AppText';
import { animateValue } from '../hooks/useAnimatedProgress';
import Icon from '../Icon';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 104;

interface SwipeToRemoveProps {
  gestureTestId: string;
  onRemove: () => void;
  children: ReactNode;
}

/** Calls `onRemove` when its child is swiped far enough in either direction. */
export default function SwipeToRemove({
  gestureTestId,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles(buildStyles);
  const { width } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(0));
  const [revealedSide, setRevealedSide] = useState<
    'flex-start' | 'flex-end' | null
  >(null);

  const swipeGesture = usePanGesture({
    testID: gestureTestId,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      offset.setValue(translationX);
      setRevealedSide(translationX < 0 ? 'flex-end' : 'flex-start');
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= REMOVAL_DISTANCE) {
        animateValue(
          runtime,
          offset,
          Math.sign(translationX) * width,
          onRemove,
        );
      } else {
        animateValue(runtime, offset, 0, () => setRevealedSide(null));
      }
    },
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {revealedSide && (
          <View
            aria-hidden
            style={[styles.action, { justifyContent: revealedSide }]}
          >
            <Icon name="x" color="error" size={18} />
            <AppText variant="label" color="error">
              Remove
            </AppText>
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    container: {
      marginBottom: spacing.sm,
      borderRadius: radius.card,
      overflow: 'hidden',
    },
    action: {
      position: 'absolute',
      inset: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.errorContainer,
    },
  });
