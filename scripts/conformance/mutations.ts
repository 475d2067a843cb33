import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { isDeepStrictEqual } from 'node:util';
import * as yaml from 'yaml';
import { applyEdit } from '../../src/validation/textEdit';
import { validateYaml } from '../../src/validation/validateYaml';
import type { Score } from './score';
import type { CorpusFile } from './testData';

interface MutationTool {
  generateMutations: (
    text: string,
    yamlModule: typeof yaml,
  ) => { kind: string; line: number; text: string }[];
}

const TARGET_RATIO = 0.95;

/** Returns the value of each document, or undefined for invalid text. */
function parseValues(text: string): unknown[] | undefined {
  if (!validateYaml(text).ok) return undefined;
  return yaml
    .parseAllDocuments(text, { uniqueKeys: false, logLevel: 'silent' })
    .map(document => document.toJS({ maxAliasCount: -1 }) as unknown);
}

export async function scoreMutations(
  directory: string,
  files: CorpusFile[],
): Promise<Score[]> {
  const toolUrl = pathToFileURL(
    path.resolve(directory, '../tools/mutations.mjs'),
  );
  const { generateMutations } = (await import(toolUrl.href)) as MutationTool;
  const [lineScore, fixScore] = [
    'First error is on the edited line',
    'Offered fix restores the value',
  ].map((name): Score => ({
    name,
    totalCount: 0,
    failures: [],
    targetRatio: TARGET_RATIO,
  }));

  for (const file of files) {
    const expectedValues = parseValues(file.text);
    if (!expectedValues) continue;
    for (const { kind, line, text } of generateMutations(file.text, yaml)) {
      const error = validateYaml(text).errors.at(0);
      const description = `${file.name}:${line} ${kind}: got ${error?.code} on line ${error?.line}`;
      lineScore.totalCount += 1;
      if (error?.line !== line) lineScore.failures.push(description);
      if (!error?.fix) continue;
      fixScore.totalCount += 1;
      if (
        !isDeepStrictEqual(
          parseValues(applyEdit(text, error.fix)),
          expectedValues,
        )
      ) {
        fixScore.failures.push(description);
      }
    }
  }
  return [lineScore, fixScore];
}
