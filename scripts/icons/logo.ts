import type { Page } from '@playwright/test';
import { darkPalette } from '../../src/theme/colors';
import { readXmlAttributes } from '../native/projectFiles';

interface LogoImage {
  sizePixels: number;
  /** The side of the centred square of the canvas that the image shows. */
  cropSize: number;
  color: string;
  backgroundColor?: string;
  isRound?: boolean;
}

export interface Asset {
  path: string;
  content: string | LogoImage;
}

const SOURCE_PATH = 'assets/icon.svg';

export const CANVAS_SIZE = 108;
export const APP_ICON_STYLE = {
  // The part of the canvas that an Android launcher shows.
  cropSize: 72,
  color: darkPalette.primary,
  backgroundColor: darkPalette.background,
};
export const [pathData] = readXmlAttributes(SOURCE_PATH, 'path', 'd');
export const [strokeWidth] = readXmlAttributes(
  SOURCE_PATH,
  'path',
  'stroke-width',
);

export async function renderPng(page: Page, image: LogoImage): Promise<Buffer> {
  const { sizePixels, cropSize, color, backgroundColor, isRound } = image;
  const offset = (CANVAS_SIZE - cropSize) / 2;
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.setContent(`
    <body style="margin: 0">
      <svg viewBox="${offset} ${offset} ${cropSize} ${cropSize}"
        style="display: block; background: ${backgroundColor ?? 'none'}; border-radius: ${isRound ? '50%' : '0'}">
        <path d="${pathData}" stroke="${color}" stroke-linecap="round" stroke-width="${strokeWidth}" />
      </svg>
    </body>`);
  // An opaque screenshot has no alpha channel, which the App Store requires of an icon.
  return page.screenshot({ omitBackground: isRound ?? !backgroundColor });
}
