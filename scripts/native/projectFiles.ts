import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { encoding: 'utf8', recursive: true })
    .map(path => join(directory, path))
    .filter(path => pattern.test(path));
}

/** Throws if the file is not well-formed XML. */
export function readXml(path: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return parser.parseFromString(readText(path), 'text/xml');
  } catch (cause) {
    throw new Error(`Cannot parse ${path}`, { cause });
  }
}

/** Returns the value of `attributeName` for each `tagName` element that has it. */
export function readXmlAttributes(
  path: string,
  tagName: string,
  attributeName: string,
): string[] {
  return [...readXml(path).getElementsByTagName(tagName)].flatMap(
    element => element.getAttribute(attributeName) ?? [],
  );
}

export function assertFileIncludes(path: string, expectedText: string): void {
  assert(
    readText(path).includes(expectedText),
    `${path} does not contain "${expectedText}"`,
  );
}
