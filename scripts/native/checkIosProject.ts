import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join, normalize } from 'node:path';
import { parse, parseOpenStep } from 'plist';
import appJson from '../../app.json';
import { CODE_FONT_PATH, ICON_FONT_PATH } from './fonts';
import {
  assertFileIncludes,
  listFiles,
  readText,
  readXml,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Yamloft';
const PROJECT_DIRECTORY = 'ios/Yamloft.xcodeproj';

/** The fields that the checks read from the objects of project.pbxproj, by object ID. */
type ProjectObjects = Record<
  string,
  {
    isa: string;
    path?: string;
    children?: string[];
    buildPhases?: string[];
    files?: string[];
    fileRef?: string;
  }
>;

function readProjectObjects(): ProjectObjects {
  const text = readText(`${PROJECT_DIRECTORY}/project.pbxproj`);
  const { objects } = parseOpenStep(text) as { objects: ProjectObjects };
  for (const [id] of text.matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert(
      id in objects,
      `project.pbxproj references the undefined object ${id}`,
    );
  }
  return objects;
}

/** Joins the path of a file or group to the paths of its parent groups. */
function resolvePath(objects: ProjectObjects, id: string): string {
  const parentId = Object.keys(objects).find(candidateId =>
    objects[candidateId].children?.includes(id),
  );
  const parentPath = parentId ? resolvePath(objects, parentId) : 'ios';
  return join(parentPath, objects[id].path ?? '');
}

function checkBuildPhase(
  objects: ProjectObjects,
  phaseType: string,
  expectedPaths: string[],
): void {
  const paths = Object.values(objects)
    .flatMap(target => target.buildPhases ?? [])
    .filter(phaseId => objects[phaseId].isa === phaseType)
    .flatMap(phaseId => objects[phaseId].files ?? [])
    .flatMap(buildFileId => objects[buildFileId].fileRef ?? [])
    .map(fileId => resolvePath(objects, fileId));
  assert.deepEqual(
    { [phaseType]: paths.toSorted() },
    { [phaseType]: expectedPaths.map(normalize).toSorted() },
  );
}

function checkFonts(): void {
  const { UIAppFonts } = parse(readText(`${APP_DIRECTORY}/Info.plist`)) as {
    UIAppFonts: string[];
  };
  for (const path of [CODE_FONT_PATH, ICON_FONT_PATH]) {
    assert(existsSync(path), `${path} does not exist`);
    assert(
      UIAppFonts.includes(basename(path)),
      `UIAppFonts in Info.plist does not list ${basename(path)}`,
    );
  }
}

function checkAssetCatalog(): void {
  for (const path of listFiles(APP_DIRECTORY, /Contents\.json$/)) {
    const { images = [] } = JSON.parse(readText(path)) as {
      images?: { filename?: string }[];
    };
    for (const { filename } of images) {
      assert(
        filename && existsSync(join(dirname(path), filename)),
        `${path} lists an image that has no file`,
      );
    }
  }
}

export function checkIosProject(): void {
  for (const path of listFiles(APP_DIRECTORY, /\.(plist|xcprivacy)$/)) {
    parse(readText(path));
  }
  listFiles(APP_DIRECTORY, /\.storyboard$/).forEach(readXml);
  listFiles(PROJECT_DIRECTORY, /\.xcscheme$/).forEach(readXml);

  const objects = readProjectObjects();
  checkBuildPhase(
    objects,
    'PBXSourcesBuildPhase',
    listFiles(APP_DIRECTORY, /\.(m|mm|swift)$/),
  );
  checkBuildPhase(objects, 'PBXResourcesBuildPhase', [
    ...listFiles(APP_DIRECTORY, /\.(storyboard|xcassets|xcprivacy)$/),
    CODE_FONT_PATH,
  ]);
  checkFonts();
  checkAssetCatalog();
  assertFileIncludes(
    `${APP_DIRECTORY}/SceneDelegate.swift`,
    `withModuleName: "${appJson.name}"`,
  );
}
