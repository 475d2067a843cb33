import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { openOverlay } from '../../dialogs/dialogStore';
import { useRuntime, useSession } from '../../services/RuntimeContext';
import { formatKeyPath } from '../../text/formatKeyPath';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  useTheme,
} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const AVERAGE_CHARACTER_WIDTH = 6;
/** The width of the icon, the padding and the position, in characters. */
const RESERVED_CHARACTER_COUNT = 25;

interface CaretBarProps {
  width: number;
}

function KeyPathButton({ width }: CaretBarProps): ReactNode {
  const { dialogs } = useRuntime();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_BAR_FONT_SCALE,
  );
  const maxLength =
    width / (AVERAGE_CHARACTER_WIDTH * fontScale) - RESERVED_CHARACTER_COUNT;
  const label =
    useSession(session => formatKeyPath(session.keyPath, maxLength)) ||
    'Outline';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens the outline"
      onPress={() => openOverlay(dialogs, 'outline')}
      style={[styles.button, styles.fill]}
    >
      <Icon name="list-tree" color="primary" size={18} />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.fill}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function PositionButton(): ReactNode {
  const { dialogs } = useRuntime();
  const label = useSession(({ caret }) => `Ln ${caret.line}, Col ${caret.col}`);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens Go to line"
      onPress={() => openOverlay(dialogs, 'goToLine')}
      style={styles.button}
    >
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The editor's status bar: the caret's key path and position. */
export default function CaretBar({ width }: CaretBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderTopColor: colors.outlineVariant }]}>
      <KeyPathButton width={width} />
      <PositionButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  fill: { flex: 1 },
});
