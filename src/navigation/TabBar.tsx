import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon, { type GlyphName } from '../components/Icon';
import Touchable from '../components/Touchable';
import {
  contentColumn,
  MAX_BAR_FONT_SCALE,
  radius,
  spacing,
  useStyles,
  type Palette,
} from '../theme';
import type { TabRoutes } from './types';

const TAB_GLYPHS: Record<keyof TabRoutes, GlyphName> = {
  Files: 'folder',
  Settings: 'settings',
};

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon
                  name={TAB_GLYPHS[name as keyof TabRoutes]}
                  color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                  size={24}
                />
              </View>
              <AppText
                variant="smallLabel"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface },
    tabs: { ...contentColumn, flexDirection: 'row' },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.md,
    },
    pill: {
      width: 64,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.primaryContainer },
  });
