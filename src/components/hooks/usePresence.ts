import { useCallback, useState } from 'react';
import type { Animated } from 'react-native';
import { useAnimatedProgress } from './useAnimatedProgress';

interface Presence<Value> {
  /** `value`, or its last non-null value until the exit animation has ended. */
  shownValue: Value | null;
  progress: Animated.Value;
}

export function usePresence<Value>(value: Value | null): Presence<Value> {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  const clearLastValue = useCallback(() => setLastValue(null), []);
  const progress = useAnimatedProgress(value !== null, clearLastValue);
  return { shownValue: value ?? lastValue, progress };
}
