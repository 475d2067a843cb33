// Builds both release bundles, compiles them to Hermes bytecode, and checks which modules they contain.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { createTemporaryDirectory, runReactNativeCli } from './native/commands';
import { readText } from './native/projectFiles';

const EXCLUDED_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(2)} MB`;
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readText(sourceMapPath)) as {
    sources: string[];
  };
  return sources.map(source => relative('.', source));
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });

  const modulePaths = readModulePaths(sourceMapPath);
  assert(
    modulePaths.includes('App.tsx'),
    `The ${platform} source map does not list App.tsx`,
  );
  const excludedPaths = modulePaths.filter(path =>
    EXCLUDED_DIRECTORIES.includes(path.split(sep)[0]),
  );
  assert(
    excludedPaths.length === 0,
    `The ${platform} bundle contains ${excludedPaths.join(', ')}`,
  );

  // `-w` suppresses warnings about globals that React Native defines at run time.
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`,
  );
}

const outputDirectory = createTemporaryDirectory();
checkBundle('android', outputDirectory);
checkBundle('ios', outputDirectory);
