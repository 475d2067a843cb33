import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_THEME, radius } from '../../theme';

// The three bars of the app icon, on its 72-unit visible area.
const BARS = [
  { left: 15, top: 19, width: 32 },
  { left: 24, top: 32, width: 33 },
  { left: 33, top: 45, width: 21 },
];

export default function AppLogo(): ReactNode {
  return (
    <View style={styles.logo}>
      {BARS.map(bar => (
        <View key={bar.top} style={[styles.bar, bar]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 72,
    height: 72,
    borderRadius: radius.card,
    backgroundColor: DARK_THEME.colors.background,
  },
  bar: {
    position: 'absolute',
    height: 8,
    borderRadius: radius.full,
    backgroundColor: DARK_THEME.colors.primary,
  },
});
