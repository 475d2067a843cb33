// Writes the icons, launch logos and colours of both native projects
// from assets/icon.svg and the theme's palettes.

import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';
import { listAndroidAssets } from './icons/listAndroidAssets';
import { listIosAssets } from './icons/listIosAssets';
import { renderPng } from './icons/logo';

async function generateIcons(): Promise<void> {
  const assets = [...listAndroidAssets(), ...listIosAssets()];
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { path, content } of assets) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(
        path,
        typeof content === 'string' ? content : await renderPng(page, content),
      );
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${assets.length} files.`);
}

void generateIcons();
