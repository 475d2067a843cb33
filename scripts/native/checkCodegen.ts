import assert from 'node:assert/strict';
import packageJson from '../../package.json';
import { APP_PACKAGE_DIRECTORY } from './checkAndroidProject';
import { createTemporaryDirectory, runReactNativeCli } from './commands';
import { assertFileIncludes, listFiles, readText } from './projectFiles';

const { android, ios } = packageJson.codegenConfig;

/** Runs codegen, and returns the text of the generated file that matches `pathPattern`. */
function generateInterface(platform: string, pathPattern: RegExp): string {
  const outputPath = createTemporaryDirectory();
  runReactNativeCli('codegen', { platform, outputPath });
  const [path] = listFiles(outputPath, pathPattern);
  assert(path, `Codegen wrote no file that matches ${pathPattern.source}`);
  return readText(path);
}

function removeFormatting(code: string): string {
  return code.replace(/[\s,]/g, '');
}

function assertImplements(path: string, signatures: string[]): void {
  assert(signatures.length > 0, 'The generated interface has no methods');
  const source = removeFormatting(readText(path));
  for (const signature of signatures) {
    assert(
      source.includes(removeFormatting(signature)),
      `${path} does not implement ${signature}`,
    );
  }
}

/** Converts `double maxBytes` to `maxBytes: Double`. */
function toKotlinParameters(javaParameters: string): string {
  return javaParameters.replace(
    /(\w+) (\w+)/g,
    (_parameter, type: string, name: string) =>
      `${name}: ${type[0].toUpperCase()}${type.slice(1)}`,
  );
}

export function checkAndroidCodegen(): void {
  const modulePath = `${APP_PACKAGE_DIRECTORY}/documents/DocumentAccessModule.kt`;
  const java = generateInterface('android', /NativeDocumentAccessSpec\.java$/);
  assertImplements(
    modulePath,
    [...java.matchAll(/abstract void (\w+)\((.*)\);/g)].map(
      ([, name, parameters]) =>
        `override fun ${name}(${toKotlinParameters(parameters)})`,
    ),
  );
  assertFileIncludes(modulePath, `package ${android.javaPackageName}\n`);
  assertFileIncludes(
    `${APP_PACKAGE_DIRECTORY}/MainApplication.kt`,
    'add(DocumentAccessPackage())',
  );
}

export function checkIosCodegen(): void {
  const className = ios.modulesProvider.DocumentAccess;
  const modulePath = `ios/Yamloft/Documents/${className}.mm`;
  const header = generateInterface('ios', /YamloftSpec\.h$/);
  const protocol = /@protocol[^]*?@end/.exec(header)?.[0];
  assertImplements(modulePath, protocol?.match(/^- \([^;]+/gm) ?? []);
  assertFileIncludes(modulePath, `@implementation ${className}`);
}
