import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { hasOpenDialog, type ActionVariant } from '../dialogs/dialogStore';
import { useDialogs } from '../services/RuntimeContext';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import AppText from './AppText';
import { useIsSlow } from './hooks/useIsSlow';
import Icon, { type GlyphName } from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANT_COLORS: Record<
  ActionVariant,
  { content: ColorName; container?: ColorName }
> = {
  filled: { content: 'onPrimary', container: 'primary' },
  tonal: { content: 'onPrimaryContainer', container: 'primaryContainer' },
  destructive: { content: 'error', container: 'errorContainer' },
  text: { content: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ActionVariant;
  /** `small` is for bars. */
  size?: 'small' | 'medium' | 'large';
  icon?: GlyphName;
  /** Replaces the variant's colour of the label and icon. */
  contentColor?: ColorName;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  variant = 'filled',
  size = 'medium',
  icon,
  contentColor = VARIANT_COLORS[variant].content,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  // While a dialog is open, the operation waits for the user and makes no progress.
  const hasDialog = useDialogs(hasOpenDialog);
  const isSlow = useIsSlow(isBusy && !hasDialog);
  const { container } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={isSmall ? { top: spacing.xs, bottom: spacing.xs } : undefined}
      style={[
        styles.base,
        styles[size],
        container ? { backgroundColor: colors[container] } : styles.unfilled,
        style,
      ]}
      {...touchableProps}
    >
      {isSlow && <Spinner color={contentColor} />}
      {!isSlow && icon && <Icon name={icon} color={contentColor} size={20} />}
      <AppText
        variant="label"
        color={contentColor}
        maxFontSizeMultiplier={isSmall ? MAX_BAR_FONT_SCALE : undefined}
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  small: { minHeight: 40, paddingHorizontal: spacing.lg },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xl },
  large: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.largeButton,
  },
  unfilled: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: 15 },
});
