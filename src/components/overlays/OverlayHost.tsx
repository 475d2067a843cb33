import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../hooks/useBackButton';
import { usePresence } from '../hooks/usePresence';
import KeyboardAwareView from '../KeyboardAwareView';
import TapGuard from '../TapGuard';
import { OverlayContext } from './OverlayContext';

interface OverlayHostProps<Value> {
  /** Null while no overlay is open. */
  value: Value | null;
  onDismiss: () => void;
  renderOverlay: (value: Value) => ReactNode;
}

/**
 * Draws a dialog, sheet or menu over its siblings. It is not a `Modal`, because on iOS
 * a picker that is presented while a `Modal` closes can freeze.
 */
export default function OverlayHost<Value>({
  value,
  onDismiss,
  renderOverlay,
}: OverlayHostProps<Value>): ReactNode {
  const { shownValue, progress } = usePresence(value);
  const isOpen = value !== null;
  useBackButton(isOpen, onDismiss);
  return (
    // Always mounted, so that it knows of a keyboard that appeared before the overlay did.
    <KeyboardAwareView style={styles.host}>
      {shownValue !== null && (
        <View
          collapsable={false}
          aria-hidden={!isOpen}
          onAccessibilityEscape={onDismiss}
          style={[styles.content, !isOpen && styles.closing]}
        >
          <OverlayContext value={{ progress, onDismiss }}>
            {renderOverlay(shownValue)}
          </OverlayContext>
          <TapGuard content={shownValue} />
        </View>
      )}
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  content: { flex: 1 },
  closing: { pointerEvents: 'box-only' },
});
