import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface LayerProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Fills its parent, and hides its children from screen readers while an overlay covers them. */
export default function Layer({ isCovered, children }: LayerProps): ReactNode {
  // If it were collapsable, a change of `aria-hidden` would reparent its native views.
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
