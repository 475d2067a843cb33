import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOfflineNotice, useRuntime } from '../../services/RuntimeContext';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Icon from '../Icon';

const MESSAGE = 'Internet connection required.\nYou can still edit and save.';

export default function OfflineBanner(): ReactNode {
  const styles = useStyles(buildStyles);
  const { isRetrying, retryConnection } = useStore(useRuntime().connectivity);
  const isVisible = useOfflineNotice() === 'banner';
  useAnnouncement(isVisible ? MESSAGE : null);
  if (!isVisible) return null;
  return (
    <View style={styles.banner}>
      <Icon name="wifi-off" color="warning" size={20} />
      <AppText
        variant="caption"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {MESSAGE}
      </AppText>
      <Button
        label="Retry"
        variant="text"
        size="small"
        contentColor="warning"
        isBusy={isRetrying}
        onPress={() => void retryConnection()}
      />
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.md,
      marginTop: spacing.xs,
      padding: spacing.xs,
      paddingLeft: spacing.md,
      borderRadius: radius.field,
      backgroundColor: colors.warningContainer,
    },
    message: { flex: 1, fontWeight: '500' },
  });
