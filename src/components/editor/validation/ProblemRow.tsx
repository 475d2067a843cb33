import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../../../editor/diagnostics/diagnosticActions';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  TONE_COLORS,
  useTheme,
} from '../../../theme';
import AppText from '../../AppText';
import Icon, { type GlyphName } from '../../Icon';
import Touchable from '../../Touchable';

const SEVERITY_ICONS: Record<Problem['severity'], GlyphName> = {
  error: 'circle-alert',
  warning: 'triangle-alert',
};

interface ProblemRowProps {
  problem: Problem;
  isExpanded: boolean;
  onPress: () => void;
}

export default function ProblemRow({
  problem,
  isExpanded,
  onPress,
}: ProblemRowProps): ReactNode {
  const { colors } = useTheme();
  const { severity, title, line, col } = problem;
  return (
    <Touchable
      aria-label={`${title}, ${severity} at line ${line}, column ${col}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[
        styles.row,
        isExpanded && {
          backgroundColor: colors[TONE_COLORS[severity].container],
        },
      ]}
    >
      <Icon name={SEVERITY_ICONS[severity]} color={severity} size={20} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {`Ln ${line}, Col ${col}`}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
