import type { ColorName } from './colors';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<
  Tone,
  { content: ColorName; container: ColorName }
> = {
  neutral: { content: 'onSurfaceVariant', container: 'surfaceContainer' },
  primary: { content: 'onPrimaryContainer', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};
