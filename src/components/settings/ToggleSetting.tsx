import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useRuntime, useSetting } from '../../services/RuntimeContext';
import { updateSettings, type ToggleName } from '../../settings/settings';
import { radius, useStyles, type Palette } from '../../theme';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import ListRow from '../ListRow';

interface ToggleSettingProps {
  label: string;
  name: ToggleName;
}

/** A row with a Material 3 switch. The whole row is the touch target. */
export default function ToggleSetting({
  label,
  name,
}: ToggleSettingProps): ReactNode {
  const { settings } = useRuntime();
  const styles = useStyles(buildStyles);
  const isOn = useSetting(name);
  const progress = useAnimatedProgress(isOn);
  const transform = [
    {
      translateX: progress.interpolate({
        inputRange: [0, 1],
        outputRange: [2, 22],
      }),
    },
    {
      scale: progress.interpolate({
        inputRange: [0, 1],
        outputRange: [2 / 3, 1],
      }),
    },
  ];
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => updateSettings(settings, { [name]: !isOn })}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, { transform }]}
          />
        </View>
      }
    />
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    track: {
      width: 52,
      height: 32,
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.outline,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceContainer,
    },
    trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
  });
