import { validateYaml } from '../../src/validation/validateYaml';
import type { Score } from './score';
import { readCases, type CorpusFile } from './testData';

interface SuiteCase {
  id: string;
  text: string;
  ok: boolean;
  documentCount?: number;
}

/** The suite accepts two empty keys in one map; Yamloft rejects every duplicate key. */
const DUPLICATE_KEY_CASE_ID = '2JQS';

/** A Helm template, and a scene with a closing quote in column 1. */
const INVALID_CORPUS_FILES = [
  'helm-template-deployment.yaml',
  'unity-scene.unity',
];

function passesSuiteCase({ id, text, ok, documentCount }: SuiteCase): boolean {
  const result = validateYaml(text);
  if (!ok || id === DUPLICATE_KEY_CASE_ID) return !result.ok;
  return result.ok && result.documentCount === documentCount;
}

export function scoreSuite(directory: string): Score {
  const cases = readCases<SuiteCase>(directory, 'yaml-test-suite.json');
  return {
    name: 'YAML test suite',
    totalCount: cases.length,
    failures: cases
      .filter(suiteCase => !passesSuiteCase(suiteCase))
      .map(({ id }) => id),
    targetRatio: 1,
  };
}

export function scoreCorpus(files: CorpusFile[]): Score {
  return {
    name: 'Corpus verdicts',
    totalCount: files.length,
    failures: files
      .filter(
        ({ name, text }) =>
          validateYaml(text).ok === INVALID_CORPUS_FILES.includes(name),
      )
      .map(({ name }) => name),
    targetRatio: 1,
  };
}

export function listCorpusDiagnostics(files: CorpusFile[]): string[] {
  return files.flatMap(({ name, text }) => {
    const { errors, warnings } = validateYaml(text);
    return [...errors, ...warnings].map(
      ({ line, code, message }) => `${name}:${line} ${code}: ${message}`,
    );
  });
}
