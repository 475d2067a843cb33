// Writes JetBrains Mono without its ligatures, which would draw `---` or `|-` as one symbol.
// React Native's `Text` ignores the `fontVariant` values that turn them off.

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import subsetFont from 'subset-font';
import { CODE_FONT_PATH } from './native/fonts';

const SOURCE_PATH =
  'node_modules/@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';
// The remaining features position combining accents.
const OPTIONS = {
  targetFormat: 'truetype',
  keepAllGlyphs: true,
  keepFeatures: ['ccmp', 'mark', 'mkmk'],
} as const;

async function generateCodeFont(): Promise<void> {
  await mkdir(dirname(CODE_FONT_PATH), { recursive: true });
  await writeFile(
    CODE_FONT_PATH,
    await subsetFont(await readFile(SOURCE_PATH), '', OPTIONS),
  );
}

void generateCodeFont();
