import { CODE_FONT_FAMILY } from '../../src/theme/tokens';

/** `npm run generate` writes this file, and Gradle and Xcode copy it into the app. */
export const CODE_FONT_PATH = `src/generated/${CODE_FONT_FAMILY}.ttf`;
/** The package's own Gradle project and podspec copy this file into the app. */
export const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf';
