import { createContext, use, useMemo } from 'react';
import { darkPalette, lightPalette, type Palette } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: lightPalette };
export const DARK_THEME: Theme = { isDark: true, colors: darkPalette };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** `buildStyles` must be a module-level function, so that its result can be reused. */
export function useStyles<Styles>(
  buildStyles: (colors: Palette) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => buildStyles(theme.colors), [buildStyles, theme]);
}
