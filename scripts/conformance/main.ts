import { parseArgs } from 'node:util';
import { scoreMutations } from './mutations';
import { formatScore, meetsTarget } from './score';
import { readCorpus } from './testData';
import { scoreValidationCases } from './validationCases';
import { listCorpusDiagnostics, scoreCorpus, scoreSuite } from './verdicts';

const USAGE =
  'Usage: npm run conformance -- <directory> [--max-kilobytes N] [--verbose]';

async function runConformance(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'max-kilobytes': { type: 'string', default: '32' },
      verbose: { type: 'boolean', default: false },
    },
  });
  const maxByteCount = 1024 * Number(values['max-kilobytes']);
  if (positionals.length !== 1 || Number.isNaN(maxByteCount))
    throw new Error(USAGE);

  const [directory] = positionals;
  const files = readCorpus(directory);
  const mutatedFiles = files.filter(
    ({ byteCount }) => byteCount <= maxByteCount,
  );
  const scores = [
    scoreSuite(directory),
    scoreCorpus(files),
    scoreValidationCases(directory),
    ...(await scoreMutations(directory, mutatedFiles)),
  ];

  for (const score of scores) {
    console.log(formatScore(score));
    if (meetsTarget(score) && !values.verbose) continue;
    for (const failure of score.failures) console.log(`        ${failure}`);
  }
  if (values.verbose)
    console.log(
      ['', 'Diagnostics in the corpus:', ...listCorpusDiagnostics(files)].join(
        '\n',
      ),
    );
  process.exitCode = scores.every(meetsTarget) ? 0 : 1;
}

runConformance().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
