import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  CODE_FONT_FAMILY,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useStyles,
  useTheme,
  type Palette,
} from '../theme';
import AppText from './AppText';
import Icon, { type GlyphName } from './Icon';

const BORDER_WIDTH = 2;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label, and the default placeholder. */
  label: string;
  icon?: GlyphName;
  suffix?: string | null;
  isCode?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A single-line field for literal text: the keyboard corrects nothing. */
export default function TextField({
  label,
  icon,
  suffix,
  isCode,
  hasError,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles(buildStyles);
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View
      style={[
        styles.field,
        hasFocus && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    >
      {icon && <Icon name={icon} color="onSurfaceVariant" size={20} />}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={[styles.input, isCode && styles.code]}
        {...inputProps}
      />
      {suffix && (
        <AppText
          variant="caption"
          color={hasError ? 'error' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {suffix}
        </AppText>
      )}
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md - BORDER_WIDTH,
      borderWidth: BORDER_WIDTH,
      borderColor: colors.surfaceContainer,
      borderRadius: radius.field,
      backgroundColor: colors.surfaceContainer,
    },
    focused: { borderColor: colors.primary },
    code: { fontFamily: CODE_FONT_FAMILY },
    invalid: { borderColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      marginVertical: -BORDER_WIDTH,
      padding: 0,
      color: colors.onSurface,
      fontSize: 15,
      // The field's border is the focus indicator.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
