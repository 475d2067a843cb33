// The checks of android/ and ios/ that need no SDK. They compile nothing.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import appJson from '../app.json';
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkAndroidCodegen, checkIosCodegen } from './native/checkCodegen';
import { checkIosProject } from './native/checkIosProject';
import { readText } from './native/projectFiles';

function checkAdConfiguration(): void {
  const adConfiguration = appJson['react-native-google-mobile-ads'];
  // The ads SDK crashes at launch without a valid app ID.
  for (const key of ['android_app_id', 'ios_app_id'] as const) {
    assert.match(
      adConfiguration[key],
      /^ca-app-pub-\d+~\d+$/,
      `${key} in app.json is not an AdMob app ID`,
    );
  }
  assert(
    !readText('app.json').includes("'"),
    'app.json contains an apostrophe, which breaks the iOS build script of react-native-google-mobile-ads',
  );
}

function lintKotlin(): void {
  execFileSync('ktlint', ['--relative', 'android/app/src/**/*.kt'], {
    stdio: 'inherit',
  });
}

const CHECKS = {
  'Ad configuration': checkAdConfiguration,
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'Android codegen': checkAndroidCodegen,
  'iOS codegen': checkIosCodegen,
  'Kotlin lint (needs ktlint on PATH)': lintKotlin,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck();
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}\n`, error);
    process.exitCode = 1;
  }
}
