import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

// A screen reader ignores a view that is still transparent at the start of its animation.
const FOCUS_DELAY_MS = 100;

/** Moves the screen reader's focus to the view of the returned ref, on mount and when `label` changes. */
export function useAccessibilityFocus<View extends HostInstance>(
  label: string,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current)
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [label]);
  return viewRef;
}
