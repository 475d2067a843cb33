import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../services/RuntimeContext';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useStyles,
  type Palette,
} from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import type { EditorKey } from './keys';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

export default function KeyButton({
  label,
  message,
  icon,
  character,
  repeatsWhenHeld,
}: EditorKey): ReactNode {
  const { page } = useRuntime();
  const styles = useStyles(buildStyles);
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    page.sendMessage(message);
    const timer = setInterval(
      () => page.sendMessage(message),
      REPEAT_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isHeld, message, page]);

  return (
    <Touchable
      aria-label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => page.sendMessage(message)}
      onLongPress={repeatsWhenHeld ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={styles.target}
    >
      <View style={styles.key}>
        {icon ? (
          <Icon name={icon} size={20} />
        ) : (
          <AppText
            variant="code"
            allowFontScaling={false}
            style={styles.character}
          >
            {character}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    target: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.xs / 2,
      paddingVertical: spacing.xs,
      borderRadius: radius.field,
    },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.key,
      backgroundColor: colors.surfaceContainer,
    },
    character: { fontSize: 18, lineHeight: 24 },
  });
