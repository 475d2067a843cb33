import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TONE_COLORS, useTheme, type Tone } from '../theme';
import Icon, { type GlyphName } from './Icon';
import Spinner from './Spinner';

interface IconBadgeProps {
  icon: GlyphName;
  tone?: Tone;
  size?: 'small' | 'large';
  isBusy?: boolean;
}

export default function IconBadge({
  icon,
  tone = 'primary',
  size = 'small',
  isBusy,
}: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.badge,
        styles[size],
        { backgroundColor: colors[container] },
      ]}
    >
      {isBusy ? (
        <Spinner color={content} size={size} />
      ) : (
        <Icon name={icon} color={content} size={size === 'large' ? 44 : 22} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 44, height: 44, borderRadius: radius.field },
  large: { width: 96, height: 96, borderRadius: radius.sheet },
});
