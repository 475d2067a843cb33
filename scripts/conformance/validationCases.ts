import { applyEdit } from '../../src/validation/textEdit';
import { validateYaml } from '../../src/validation/validateYaml';
import type { Score } from './score';
import { readCases } from './testData';

interface ValidationCase {
  id: string;
  text: string;
  expected: {
    ok: boolean;
    documentCount?: number;
    line?: number;
    warningLine?: number;
    messagePattern?: string;
    hasFix?: boolean;
  };
}

/** Returns the name of the first expectation that the result does not meet. */
function findMismatch({ text, expected }: ValidationCase): string | undefined {
  const { ok, documentCount, errors, warnings } = validateYaml(text);
  const diagnostic = (ok ? warnings : errors).at(0);
  if (ok !== expected.ok) return 'ok';
  if (documentCount !== (expected.documentCount ?? documentCount))
    return 'documentCount';
  if (diagnostic?.line !== (ok ? expected.warningLine : expected.line))
    return 'line';
  if (
    !new RegExp(expected.messagePattern ?? '').test(diagnostic?.message ?? '')
  )
    return 'messagePattern';
  if (!diagnostic?.fix) return expected.hasFix ? 'hasFix' : undefined;
  if (expected.hasFix === false) return 'hasFix';

  const fixed = validateYaml(applyEdit(text, diagnostic.fix));
  return fixed.ok && fixed.warnings.length === 0
    ? undefined
    : 'result of the fix';
}

export function scoreValidationCases(directory: string): Score {
  const cases = readCases<ValidationCase>(directory, 'validation-cases.json');
  return {
    name: 'Validation cases',
    totalCount: cases.length,
    failures: cases.flatMap(validationCase => {
      const mismatch = findMismatch(validationCase);
      return mismatch === undefined
        ? []
        : [`${validationCase.id}: unexpected ${mismatch}`];
    }),
    targetRatio: 1,
  };
}
