import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';
import { getSlideStyle } from '../hooks/useAnimatedProgress';
import type { GlyphName } from '../Icon';
import ListRow from '../ListRow';
import { useOverlay } from './OverlayContext';
import Scrim from './Scrim';

export interface MenuItem {
  label: string;
  icon: GlyphName;
  onSelect: () => void;
}

interface MenuProps {
  label: string;
  items: MenuItem[];
}

/** A menu in the top right corner. */
export default function Menu({ label, items }: MenuProps): ReactNode {
  const styles = useStyles(buildStyles);
  const { progress, onDismiss } = useOverlay();
  const { top, right, bottom } = useSafeAreaInsets();
  const firstItemRef = useAccessibilityFocus<View>(label);
  const margins = {
    marginTop: top + MIN_TOUCH_SIZE,
    marginRight: right + spacing.sm,
    marginBottom: bottom + spacing.sm,
  };
  return (
    <>
      <Scrim isTransparent />
      <Animated.View
        role="menu"
        aria-label={label}
        style={[styles.menu, margins, getSlideStyle(progress, -spacing.lg)]}
      >
        <ScrollView alwaysBounceVertical={false}>
          {items.map((item, index) => (
            <ListRow
              key={item.label}
              ref={index === 0 ? firstItemRef : undefined}
              role="menuitem"
              label={item.label}
              icon={item.icon}
              style={styles.item}
              onPress={() => {
                onDismiss();
                item.onSelect();
              }}
            />
          ))}
        </ScrollView>
      </Animated.View>
    </>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    item: { minHeight: MIN_TOUCH_SIZE },
    menu: {
      flexShrink: 1,
      alignSelf: 'flex-end',
      minWidth: 216,
      maxWidth: '90%',
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: radius.largeButton,
      backgroundColor: colors.surface,
      boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
    },
  });
