// The import rules of docs/architecture.md.

const devicePackages = {
  regex:
    '^(@react-native-(async-storage|documents)/|@react-native-community/netinfo|react-native-(config|google-mobile-ads|webview))',
  message: 'Only src/native imports a device service package.',
};
const deviceAdapters = {
  regex: '^\\..*/native/',
  message: 'Only index.js and test/native import src/native.',
};
const nonAppCode = {
  regex: '^(@codemirror/|\\..*/(bench|dev|scripts|test|webview)/)',
  message: 'src imports neither CodeMirror nor code from outside src.',
};
const userInterfacePackages = {
  regex: '^(@?react|zustand)',
  message: 'This module also runs in the editor page, which has no React.',
};
const impureSource = {
  regex:
    '/src/(?!(outline|syntax|validation)/|editor/(protocol|search/findMatches)$|files/limits$|theme/colors$)',
  message: 'webview imports only the pure modules of src.',
};

/** Directories of src, highest first. Every other directory is a feature below them. */
const LAYERS = ['navigation', 'screens', 'components', 'services', 'editor'];

function forbidLayers(layerNames) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})/`,
    message: `Imports run one way: ${LAYERS.join(' → ')} → features → theme.`,
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const appPatterns = [devicePackages, deviceAdapters, nonAppCode];
const featurePatterns = [...appPatterns, forbidLayers(LAYERS)];

// For a file that several entries match, the last one applies.
export default [
  restrictImports(
    ['{dev,test}/**/*.{ts,tsx}'],
    [devicePackages, deviceAdapters],
  ),
  { files: ['test/native/**'], rules: { 'no-restricted-imports': 'off' } },
  restrictImports(['src/**'], featurePatterns),
  restrictImports(['App.tsx', 'src/navigation/**'], appPatterns),
  ...LAYERS.slice(1).map((layerName, index) =>
    restrictImports(
      [`src/${layerName}/**`],
      [...appPatterns, forbidLayers(LAYERS.slice(0, index + 1))],
    ),
  ),
  restrictImports(
    ['src/{outline,syntax,validation}/**'],
    [...featurePatterns, userInterfacePackages],
  ),
  restrictImports(
    ['src/theme/**'],
    [
      ...appPatterns,
      { regex: '^\\.\\./', message: 'theme is the lowest layer.' },
    ],
  ),
  restrictImports(
    ['src/native/**'],
    [nonAppCode, forbidLayers(['navigation', 'screens', 'components'])],
  ),
  restrictImports(['webview/**/*.ts'], [userInterfacePackages, impureSource]),
];
