import moment from 'moment';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { openRecentFile } from '../../editor/open/openDocument';
import { removeRecentFile } from '../../editor/open/recentFileActions';
import { formatLocation } from '../../files/formatLocation';
import type { RecentFile } from '../../files/recentFiles';
import { useRuntime } from '../../services/RuntimeContext';
import { radius, spacing, useStyles, type Palette } from '../../theme';
import AppText from '../AppText';
import { useIsSlow } from '../hooks/useIsSlow';
import IconBadge from '../IconBadge';
import SwipeToRemove from './SwipeToRemove';

const MIN_LOCATION_WIDTH = 72;
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'remove', label: 'Remove' },
];

interface RecentFileRowProps {
  entry: RecentFile;
  now: number;
}

export default function RecentFileRow({
  entry,
  now,
}: RecentFileRowProps): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles(buildStyles);
  const { fontScale } = useWindowDimensions();
  const { uri, displayName, lastOpenedAt } = entry;
  const isOpening = useIsSlow(
    useStore(runtime.opening, ({ request }) => request?.source === uri),
  );
  const location = formatLocation(uri);
  const relativeTime = moment(Math.min(lastOpenedAt, now)).from(now);
  const openFile = () => void openRecentFile(runtime, entry);
  const removeEntry = () => removeRecentFile(runtime, uri);

  return (
    <SwipeToRemove
      gestureTestId={`swipe ${displayName}`}
      onRemove={removeEntry}
    >
      {/* Gesture Handler's Pressable, because a swipe must cancel the press. */}
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`${displayName}, ${location}, ${relativeTime}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'remove' ? removeEntry() : openFile()
        }
        onPress={openFile}
        style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      >
        <IconBadge icon="file-code" isBusy={isOpening} />
        <View style={styles.texts}>
          <AppText
            variant="itemTitle"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {displayName}
          </AppText>
          <View style={styles.details}>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              ellipsizeMode="head"
              style={[
                styles.location,
                { flexBasis: MIN_LOCATION_WIDTH * fontScale },
              ]}
            >
              {location}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {relativeTime}
            </AppText>
          </View>
        </View>
      </Pressable>
    </SwipeToRemove>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      minHeight: 72,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    pressed: { backgroundColor: colors.surfaceContainer },
    texts: { flex: 1 },
    // A right-to-left name stays beside the icon.
    name: { textAlign: 'left' },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    location: { flexGrow: 1, textAlign: 'left' },
  });
