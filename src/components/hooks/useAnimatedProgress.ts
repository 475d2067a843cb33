import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';
import type { Runtime } from '../../services/runtime';
import { useRuntime } from '../../services/RuntimeContext';

const TRANSITION_DURATION_MS = 200;

/** Animates `value`, or sets it at once under Reduce Motion. An interrupted animation skips `onFinished`. */
export function animateValue(
  { isMotionReduced, services }: Runtime,
  value: Animated.Value,
  toValue: number,
  onFinished?: () => void,
): void {
  Animated.timing(value, {
    toValue,
    duration: isMotionReduced.getState() ? 0 : TRANSITION_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: services.hasNativeAnimations,
  }).start(({ finished }) => finished && onFinished?.());
}

/** Returns a value that animates to 1 while `isOn`, and to 0 otherwise. */
export function useAnimatedProgress(
  isOn: boolean,
  onTurnedOff?: () => void,
): Animated.Value {
  const runtime = useRuntime();
  const [progress] = useState(() => new Animated.Value(isOn ? 1 : 0));
  useEffect(() => {
    if (isOn) animateValue(runtime, progress, 1);
    else animateValue(runtime, progress, 0, onTurnedOff);
  }, [isOn, onTurnedOff, progress, runtime]);
  return progress;
}

/** Returns a style that fades a view in while it slides from `offsetY` to its position. */
export function getSlideStyle(
  progress: Animated.Value,
  offsetY: number,
): Animated.WithAnimatedObject<ViewStyle> {
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [offsetY, 0],
  });
  return { opacity: progress, transform: [{ translateY }] };
}
