import { parseAdPacing } from '../../src/ads/adPacing';
import { parseRecentFiles } from '../../src/files/recentFiles';
import { parseSettings } from '../../src/settings/settings';

// Values as format 1 stores them. Every later release must read them whole, so never edit these.
const SETTINGS = {
  theme: 'dark',
  fontSize: 20,
  syntaxHighlight: false,
  lineWrap: true,
  validateBeforeSave: false,
  checkWhileTyping: false,
};
const AD_PACING = {
  lastInterstitialAt: 1799600000000,
  actionsSinceAd: 2,
  lastAppOpenAdAt: 1799500000000,
};
const RECENT_FILES = [
  {
    uri: 'file:///Documents/a.yml',
    displayName: 'a.yml',
    bookmark: 'Ym9vaw==',
    lastOpenedAt: 1799600000000,
    sizeBytes: 12,
  },
  {
    uri: 'content://provider/document/7',
    displayName: 'b.yml',
    bookmark: null,
    lastOpenedAt: 1799500000000,
    sizeBytes: null,
  },
];

it.each([
  ['settings', parseSettings, SETTINGS],
  ['adPacing', parseAdPacing, AD_PACING],
  ['recent', parseRecentFiles, RECENT_FILES],
])('reads format 1 of %s whole', (_, parseValue, value) => {
  expect(parseValue(value)).toMatchObject(value);
});

it('has the default settings on a fresh install', () => {
  expect(parseSettings(null)).toEqual({
    theme: 'system',
    fontSize: 14,
    syntaxHighlight: true,
    lineWrap: false,
    validateBeforeSave: true,
    checkWhileTyping: true,
  });
});

it.each([
  ['checkWhileTyping', undefined, true],
  ['theme', 'sepia', 'system'],
  ['fontSize', 9, 14],
  ['fontSize', 29, 14],
  ['fontSize', 14.5, 14],
  ['lineWrap', 'true', false],
])(
  'replaces only the setting %s when it is %j',
  (name, storedValue, expectedValue) => {
    expect(parseSettings({ ...SETTINGS, [name]: storedValue })).toEqual({
      ...SETTINGS,
      [name]: expectedValue,
    });
  },
);

it.each([10, 28])('accepts the font size %i', fontSize => {
  expect(parseSettings({ fontSize }).fontSize).toBe(fontSize);
});

it('keeps the valid recent entries beside invalid ones', () => {
  expect(
    parseRecentFiles([
      null,
      RECENT_FILES[0],
      { uri: 7 },
      'text',
      RECENT_FILES[1],
    ]),
  ).toEqual(RECENT_FILES);
});

it('replaces only the invalid pacing field', () => {
  expect(parseAdPacing({ ...AD_PACING, actionsSinceAd: -1 })).toEqual({
    ...AD_PACING,
    actionsSinceAd: 0,
  });
});
