export type { ColorName, Palette } from './colors';
export * from './tokens';
export * from './tones';
export * from './useTheme';
