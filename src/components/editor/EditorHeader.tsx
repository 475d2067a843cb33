import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSession } from '../../services/RuntimeContext';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import StatusChip from './StatusChip';

interface EditorHeaderProps {
  onBack: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function EditorHeader({
  onBack,
  style,
}: EditorHeaderProps): ReactNode {
  const styles = useStyles(buildStyles);
  const displayName = useSession(session => session.displayName);
  const dirty = useSession(session => session.dirty);
  return (
    <View style={[styles.header, style]}>
      <IconButton label="Back" icon="arrow-left" onPress={onBack} />
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="fileName"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {displayName}
        </AppText>
        {dirty && (
          <View
            accessible
            role="img"
            aria-label="Unsaved changes"
            style={styles.dot}
          />
        )}
      </View>
      <StatusChip />
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    header: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.xs,
      paddingRight: spacing.md,
    },
    title: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginRight: spacing.sm,
    },
    name: { flexShrink: 1 },
    dot: {
      width: 8,
      height: 8,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
  });
