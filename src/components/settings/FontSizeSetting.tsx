import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime, useSetting } from '../../services/RuntimeContext';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  updateSettings,
} from '../../settings/settings';
import {
  CODE_LINE_HEIGHT_RATIO,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
} from '../../theme';
import AppText from '../AppText';
import CodeText from '../CodeText';
import { useEditorFontSize } from '../hooks/useEditorFontSize';

export default function FontSizeSetting(): ReactNode {
  const { settings } = useRuntime();
  const { colors } = useTheme();
  const fontSize = useSetting('fontSize');
  const previewSize = useEditorFontSize();
  return (
    <View style={styles.setting}>
      <View style={styles.row}>
        <AppText variant="item">Font size</AppText>
        <AppText variant="item" color="primary" style={styles.value}>
          {`${fontSize} sp`}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText aria-hidden variant="caption" color="onSurfaceVariant">
          {MIN_FONT_SIZE}
        </AppText>
        <Slider
          accessibilityLabel="Font size"
          accessibilityValue={{ text: `${fontSize} sp` }}
          minimumValue={MIN_FONT_SIZE}
          maximumValue={MAX_FONT_SIZE}
          step={1}
          value={fontSize}
          onValueChange={value =>
            updateSettings(settings, { fontSize: Math.round(value) })
          }
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          thumbTintColor={colors.primary}
          tapToSeek
          style={styles.slider}
        />
        <AppText aria-hidden variant="caption" color="onSurfaceVariant">
          {MAX_FONT_SIZE}
        </AppText>
      </View>
      <View style={[styles.preview, { backgroundColor: colors.background }]}>
        <CodeText
          text="replicas: 3 # preview"
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            fontSize: previewSize,
            lineHeight: previewSize * CODE_LINE_HEIGHT_RATIO,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { padding: spacing.lg, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  value: { fontWeight: '700' },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  preview: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
});
