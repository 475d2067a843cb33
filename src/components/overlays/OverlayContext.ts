import { createContext, use } from 'react';
import type { Animated } from 'react-native';

interface Overlay {
  /** Runs from 0 to 1 as the overlay enters, and back as it exits. */
  progress: Animated.Value;
  onDismiss: () => void;
}

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('useOverlay was called outside an OverlayHost');
  return overlay;
}
