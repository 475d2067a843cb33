import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  spacing,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '../theme';
import AppText from './AppText';
import Icon, { type GlyphName } from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  tone: Tone;
  onPress: () => void;
  icon?: GlyphName;
  isBusy?: boolean;
  /** Makes the chip a toggle, which has square corners and is outlined while unchecked. */
  isChecked?: boolean;
}

export default function Chip({
  label,
  tone,
  icon,
  isBusy,
  isChecked,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  const isToggle = isChecked !== undefined;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
      style={[
        styles.chip,
        isToggle && styles.toggle,
        isChecked === false
          ? { borderColor: colors.outline }
          : {
              backgroundColor: colors[container],
              borderColor: colors[container],
            },
      ]}
      {...touchableProps}
    >
      {isBusy && <Spinner color={content} />}
      {icon && <Icon name={icon} color={content} size={16} />}
      <AppText
        variant="smallLabel"
        color={content}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  toggle: { borderRadius: radius.key },
});
