import type { PreviewDriver } from '../preview/PreviewDriver';

export type Layout =
  | 'phone'
  | 'narrow'
  | 'landscape'
  | 'tablet'
  | 'keyboard'
  | 'landscapeKeyboard';

export const SCREEN_LAYOUTS: Layout[] = [
  'phone',
  'narrow',
  'landscape',
  'tablet',
];
export const TYPING_LAYOUTS: Layout[] = [
  ...SCREEN_LAYOUTS,
  'keyboard',
  'landscapeKeyboard',
];

/** One state of the app, and the steps that lead to it from a fresh install. */
export interface Scene {
  name: string;
  /** The preview's query string. */
  query?: string;
  /** By default only `phone`. */
  layouts?: Layout[];
  runSteps?: (app: PreviewDriver) => Promise<unknown>;
}
