import { createDiagnostics, normalizeText } from './positions';
import { checkSegments } from './segments';
import type { ValidationResult } from './types';

/** Checks a YAML stream. The result depends on `text` alone, apart from `checkedAt`. */
export function validateYaml(text: string): ValidationResult {
  const normalizedText = normalizeText(text);
  const { documentCount, errors, warnings } = checkSegments(normalizedText);
  const diagnostics = createDiagnostics(
    [...errors, ...warnings],
    text,
    normalizedText,
  );
  return {
    ok: errors.length === 0,
    documentCount,
    errors: diagnostics.slice(0, errors.length),
    warnings: diagnostics.slice(errors.length),
    checkedAt: Date.now(),
  };
}
