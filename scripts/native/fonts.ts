/** Gradle and Xcode copy this file into the app. */
export const CODE_FONT_PATH =
  'node_modules/@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';
/** The font's PostScript name on iOS, and its file name on Android. */
export const CODE_FONT_FAMILY = 'JetBrainsMono-Regular';
/** The package's own Gradle project and podspec copy this file into the app. */
export const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf';
