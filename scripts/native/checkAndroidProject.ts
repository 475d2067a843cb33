import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join, parse, relative, sep } from 'node:path';
import appJson from '../../app.json';
import { CODE_FONT_PATH } from './fonts';
import {
  assertFileIncludes,
  listFiles,
  readText,
  readXml,
  readXmlAttributes,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java`;
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
export const APP_PACKAGE_DIRECTORY = `${SOURCE_DIRECTORY}/app/yamloft/editor`;

/** Returns the resources that the file defines, each as `type/name`. */
function listDefinedResources(path: string): string[] {
  const [directoryType] = basename(dirname(path)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${parse(path).name}`];
  }
  return ['bool', 'color', 'string', 'style'].flatMap(type =>
    readXmlAttributes(path, type, 'name').map(name => `${type}/${name}`),
  );
}

function checkResourceReferences(): void {
  const resources = listFiles(`${MAIN_DIRECTORY}/res`, /\.(png|xml)$/).flatMap(
    listDefinedResources,
  );
  for (const path of listFiles(MAIN_DIRECTORY, /\.(kt|xml)$/)) {
    const references = readText(path).matchAll(
      /(?:[">]@|\bR\.)(\w+)[/.](\w+)/g,
    );
    for (const [, type, name] of references) {
      // AppCompat defines the `abc_` resources.
      assert(
        name.startsWith('abc_') || resources.includes(`${type}/${name}`),
        `${path} references the undefined resource ${type}/${name}`,
      );
    }
  }
}

function checkSources(): void {
  for (const path of listFiles(SOURCE_DIRECTORY, /\.kt$/)) {
    const directory = relative(SOURCE_DIRECTORY, dirname(path));
    assertFileIncludes(path, `package ${directory.replaceAll(sep, '.')}\n`);
  }
  for (const tagName of ['application', 'activity']) {
    const [name] = readXmlAttributes(MANIFEST_PATH, tagName, 'android:name');
    const path = join(APP_PACKAGE_DIRECTORY, `${name.slice(1)}.kt`);
    assert(existsSync(path), `The manifest's ${tagName} has no source ${path}`);
  }
  assertFileIncludes(
    `${APP_PACKAGE_DIRECTORY}/MainActivity.kt`,
    `"${appJson.name}"`,
  );
}

export function checkAndroidProject(): void {
  listFiles(MAIN_DIRECTORY, /\.xml$/).forEach(readXml);
  checkResourceReferences();
  checkSources();
  assertFileIncludes('android/app/build.gradle', `"../../${CODE_FONT_PATH}"`);
}
