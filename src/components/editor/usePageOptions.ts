import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useRuntime, useSetting } from '../../services/RuntimeContext';
import { useTheme } from '../../theme';
import { useEditorFontSize } from '../hooks/useEditorFontSize';

function useIsVoiceOverEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Sends the theme and the editor settings to the page whenever they change. */
export function usePageOptions(): void {
  const { page } = useRuntime();
  const { colors, isDark } = useTheme();
  const fontSize = useEditorFontSize();
  const lineWrap = useSetting('lineWrap');
  const syntaxHighlight = useSetting('syntaxHighlight');
  // The active-line highlight disturbs VoiceOver: https://github.com/codemirror/dev/issues/1559
  const isScreenReaderEnabled = useIsVoiceOverEnabled();

  useEffect(() => {
    page.sendOptions({
      colors,
      isDark,
      fontSize,
      lineWrap,
      syntaxHighlight,
      isScreenReaderEnabled,
    });
  }, [
    page,
    colors,
    isDark,
    fontSize,
    lineWrap,
    syntaxHighlight,
    isScreenReaderEnabled,
  ]);
}
