import type { PersistedStore } from '../storage/createPersistedStore';
import { isRecord } from '../storage/typeGuards';

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 28;

export type ThemePreference = 'light' | 'dark' | 'system';

export interface Settings {
  theme: ThemePreference;
  fontSize: number;
  syntaxHighlight: boolean;
  lineWrap: boolean;
  validateBeforeSave: boolean;
  checkWhileTyping: boolean;
}

export type SettingsStore = PersistedStore<Settings>;
export type ToggleName = Exclude<keyof Settings, 'theme' | 'fontSize'>;

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  fontSize: 14,
  syntaxHighlight: true,
  lineWrap: false,
  validateBeforeSave: true,
  checkWhileTyping: true,
};

function isThemePreference(value: unknown): value is ThemePreference {
  return value === 'light' || value === 'dark' || value === 'system';
}

function isFontSize(value: unknown): value is number {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= MIN_FONT_SIZE &&
    value <= MAX_FONT_SIZE
  );
}

/** Reads stored settings. A missing or invalid field gets its default. */
export function parseSettings(json: unknown): Settings {
  const fields = isRecord(json) ? json : {};
  const { theme, fontSize } = fields;

  function readToggle(name: ToggleName): boolean {
    const value = fields[name];
    return typeof value === 'boolean' ? value : DEFAULT_SETTINGS[name];
  }

  return {
    theme: isThemePreference(theme) ? theme : DEFAULT_SETTINGS.theme,
    fontSize: isFontSize(fontSize) ? fontSize : DEFAULT_SETTINGS.fontSize,
    syntaxHighlight: readToggle('syntaxHighlight'),
    lineWrap: readToggle('lineWrap'),
    validateBeforeSave: readToggle('validateBeforeSave'),
    checkWhileTyping: readToggle('checkWhileTyping'),
  };
}

export function updateSettings(
  store: SettingsStore,
  changes: Partial<Settings>,
): void {
  store.setValue({ ...store.getState(), ...changes });
}

export function stepFontSize(store: SettingsStore, stepCount: number): void {
  const fontSize = store.getState().fontSize + stepCount;
  updateSettings(store, {
    fontSize: Math.min(Math.max(fontSize, MIN_FONT_SIZE), MAX_FONT_SIZE),
  });
}
