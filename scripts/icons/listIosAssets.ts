import {
  darkPalette,
  lightPalette,
  type ColorName,
} from '../../src/theme/colors';
import { APP_ICON_STYLE, CANVAS_SIZE, type Asset } from './logo';

const CATALOG_DIRECTORY = 'ios/Yamloft/Images.xcassets';
const LAUNCH_LOGO_SIZE_POINTS = 288;
const THEMES = [
  { name: 'light', palette: lightPalette },
  {
    name: 'dark',
    palette: darkPalette,
    appearances: [{ appearance: 'luminosity', value: 'dark' }],
  },
];

function createContentsFile(setName: string, contents: object): Asset {
  const info = { author: 'xcode', version: 1 };
  return {
    path: `${CATALOG_DIRECTORY}/${setName}/Contents.json`,
    content: `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  };
}

function createColorSet(name: string, colorName: ColorName): Asset {
  const colors = THEMES.map(({ palette, appearances }) => {
    const [red, green, blue] = [1, 3, 5].map(
      offset => `0x${palette[colorName].slice(offset, offset + 2)}`,
    );
    const components = { alpha: '1.000', red, green, blue };
    return {
      appearances,
      color: { 'color-space': 'srgb', components },
      idiom: 'universal',
    };
  });
  return createContentsFile(`${name}.colorset`, { colors });
}

function listAppIconAssets(): Asset[] {
  const setName = 'AppIcon.appiconset';
  const filename = 'AppIcon.png';
  return [
    createContentsFile(setName, {
      images: [
        { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
      ],
    }),
    {
      path: `${CATALOG_DIRECTORY}/${setName}/${filename}`,
      content: { ...APP_ICON_STYLE, sizePixels: 1024 },
    },
  ];
}

function listLaunchLogoAssets(): Asset[] {
  const setName = 'LaunchLogo.imageset';
  const assets: Asset[] = [];
  const images: object[] = [];
  for (const { name, palette, appearances } of THEMES) {
    for (const scale of [2, 3]) {
      const filename = `${name}@${scale}x.png`;
      images.push({
        appearances,
        filename,
        idiom: 'universal',
        scale: `${scale}x`,
      });
      assets.push({
        path: `${CATALOG_DIRECTORY}/${setName}/${filename}`,
        content: {
          sizePixels: LAUNCH_LOGO_SIZE_POINTS * scale,
          cropSize: CANVAS_SIZE,
          color: palette.primary,
        },
      });
    }
  }
  return [createContentsFile(setName, { images }), ...assets];
}

export function listIosAssets(): Asset[] {
  return [
    ...listAppIconAssets(),
    ...listLaunchLogoAssets(),
    createColorSet('AccentColor', 'primary'),
    createColorSet('AppBackground', 'background'),
  ];
}
