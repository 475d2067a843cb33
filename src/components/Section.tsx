import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useStyles, type Palette } from '../theme';
import SectionTitle from './SectionTitle';

interface SectionProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  cardStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with an optional title above it. */
export default function Section({
  title,
  style,
  cardStyle,
  children,
}: SectionProps): ReactNode {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.section, style]}>
      {title && <SectionTitle title={title} />}
      <View style={[styles.card, cardStyle]}>{children}</View>
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    section: {
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.lg,
    },
    card: {
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
  });
