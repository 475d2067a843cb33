import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSetting } from '../services/RuntimeContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme';

interface ThemeProviderProps {
  children: ReactNode;
}

export default function ThemeProvider({
  children,
}: ThemeProviderProps): ReactNode {
  const preference = useSetting('theme');
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
