import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../../services/RuntimeContext';
import { spacing, useStyles, type Palette } from '../../../theme';
import KeyButton from './KeyButton';
import { EDITOR_KEYS, HIDE_KEYBOARD_KEY } from './keys';

/** The YAML keys above the keyboard, shown while the text has focus. */
export default function KeyRow(): ReactNode {
  const styles = useStyles(buildStyles);
  const hasFocus = useStore(useRuntime().page.store, page => page.hasFocus);
  if (!hasFocus) return null;
  return (
    <View role="toolbar" aria-label="YAML keys" style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {EDITOR_KEYS.map(editorKey => (
          <KeyButton key={editorKey.label} {...editorKey} />
        ))}
      </ScrollView>
      {/* It does not scroll away, because iOS has no other way to hide the keyboard. */}
      <View style={styles.fixedKey}>
        <KeyButton {...HIDE_KEYBOARD_KEY} />
      </View>
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', backgroundColor: colors.background },
    keys: { paddingHorizontal: spacing.xs / 2 },
    fixedKey: {
      paddingHorizontal: spacing.xs / 2,
      borderLeftWidth: 1,
      borderLeftColor: colors.outlineVariant,
    },
  });
