import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing, type Tone } from '../theme';
import AppText from './AppText';
import type { GlyphName } from './Icon';
import IconBadge from './IconBadge';

const MIN_HEIGHT_FOR_BADGE = 480;

interface MessageViewProps {
  icon: GlyphName;
  tone?: Tone;
  title?: string;
  message: string;
  /** The actions below the message. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state. */
export default function MessageView({
  icon,
  tone,
  title,
  message,
  children,
}: MessageViewProps): ReactNode {
  const hasBadge = useWindowDimensions().height >= MIN_HEIGHT_FOR_BADGE;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      {hasBadge && <IconBadge icon={icon} tone={tone} size="large" />}
      <View style={styles.group}>
        {title && (
          <AppText role="heading" variant="dialogTitle" style={styles.centered}>
            {title}
          </AppText>
        )}
        <AppText
          variant="item"
          color="onSurfaceVariant"
          style={styles.centered}
        >
          {message}
        </AppText>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  group: { maxWidth: 320, gap: spacing.sm },
  centered: { textAlign: 'center' },
});
