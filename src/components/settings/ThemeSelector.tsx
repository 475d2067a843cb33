import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime, useSetting } from '../../services/RuntimeContext';
import { updateSettings, type ThemePreference } from '../../settings/settings';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import AppText from '../AppText';
import Icon, { type GlyphName } from '../Icon';
import Touchable from '../Touchable';

const THEME_OPTIONS: {
  theme: ThemePreference;
  label: string;
  icon: GlyphName;
}[] = [
  { theme: 'light', label: 'Light', icon: 'sun' },
  { theme: 'dark', label: 'Dark', icon: 'moon' },
  { theme: 'system', label: 'System', icon: 'smartphone' },
];

export default function ThemeSelector(): ReactNode {
  const { settings } = useRuntime();
  const styles = useStyles(buildStyles);
  const selectedTheme = useSetting('theme');
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.group}>
      {THEME_OPTIONS.map(({ theme, label, icon }) => {
        const isSelected = theme === selectedTheme;
        const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => updateSettings(settings, { theme })}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Icon name={icon} color={color} size={18} />
            <AppText variant="label" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
    segment: {
      flexGrow: 1,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.full,
    },
    selected: { backgroundColor: colors.primaryContainer },
  });
