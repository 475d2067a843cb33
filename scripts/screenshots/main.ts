// Captures every state of the app, light and dark, into screenshots/<layout>/.
// An optional argument is a regular expression that selects scenes by "<layout>/<name>".

import { chromium, type Browser, type ViewportSize } from '@playwright/test';
import { findChromium } from '../findChromium';
import { PreviewDriver } from '../preview/PreviewDriver';
import { startPreviewServer } from '../preview/startPreviewServer';
import { appScenes } from './appScenes';
import { editorScenes } from './editorScenes';
import { overlayScenes } from './overlayScenes';
import type { Layout, Scene } from './scene';

// Longer than the search debounce plus a transition, and shorter than the check debounce.
const SETTLE_DELAY_MS = 600;
// The steps run before a keyboard would shrink the screen below this height.
const MIN_STEP_HEIGHT = 360;
const SCALE_FACTOR = 2;

const VIEWPORTS: Record<Layout, ViewportSize> = {
  phone: { width: 360, height: 780 },
  narrow: { width: 320, height: 568 },
  landscape: { width: 780, height: 360 },
  tablet: { width: 820, height: 1180 },
  keyboard: { width: 360, height: 460 },
  landscapeKeyboard: { width: 780, height: 180 },
};

async function captureScene(
  browser: Browser,
  baseURL: string,
  scene: Scene,
  layout: Layout,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  const viewport = VIEWPORTS[layout];
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    viewport: {
      ...viewport,
      height: Math.max(viewport.height, MIN_STEP_HEIGHT),
    },
    deviceScaleFactor: SCALE_FACTOR,
  });
  const app = new PreviewDriver(page);
  await app.launchApp(scene.query);
  await scene.runSteps?.(app);
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${layout}/${scene.name}-${colorScheme}.png`,
    caret: 'initial',
  });
  await page.close();
}

async function captureScenes(selector: RegExp): Promise<void> {
  const server = await startPreviewServer('development');
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // The emulated scale does not reach the editor page's sandboxed frame.
    args: [`--force-device-scale-factor=${SCALE_FACTOR}`],
  });
  try {
    for (const scene of [...appScenes, ...editorScenes, ...overlayScenes]) {
      for (const layout of scene.layouts ?? ['phone']) {
        if (!selector.test(`${layout}/${scene.name}`)) continue;
        console.log(`${layout}/${scene.name}`);
        await Promise.all([
          captureScene(browser, server.url, scene, layout, 'light'),
          captureScene(browser, server.url, scene, layout, 'dark'),
        ]);
      }
    }
  } finally {
    await browser.close();
    await server.stopServer();
  }
}

void captureScenes(new RegExp(process.argv[2] ?? ''));
