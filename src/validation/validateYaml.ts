import { TOO_COMPLEX_CODE } from './complexity';
import { mapOffsets, type Finding, type Findings } from './finding';
import { MAX_DIAGNOSTIC_COUNT } from './limits';
import { createDiagnostics, normalizeText } from './positions';
import { checkSegments, type CheckedSegment } from './segments';
import type { ValidationResult } from './types';

function collectFindings(
  segments: CheckedSegment[],
  severity: keyof Findings,
): Finding[] {
  const findings: Finding[] = [];
  for (const { start, result } of segments) {
    for (const finding of result[severity]) {
      if (findings.length === MAX_DIAGNOSTIC_COUNT) return findings;
      findings.push(mapOffsets(finding, offset => start + offset));
    }
  }
  return findings;
}

/** Checks a YAML stream. The result depends on `text` alone, apart from `checkedAt`. */
export function validateYaml(text: string): ValidationResult {
  const normalizedText = normalizeText(text);
  const segments = checkSegments(normalizedText);

  const uncheckedSegment = segments.find(
    ({ result }) => result.errors[0]?.code === TOO_COMPLEX_CODE,
  );
  const reportedSegments = uncheckedSegment ? [uncheckedSegment] : segments;
  const errors = collectFindings(reportedSegments, 'errors');
  const warnings = collectFindings(reportedSegments, 'warnings');
  const diagnostics = createDiagnostics(
    [...errors, ...warnings],
    text,
    normalizedText,
  );

  return {
    ok: errors.length === 0,
    documentCount: segments.reduce(
      (count, { result }) => count + result.documentCount,
      0,
    ),
    errors: diagnostics.slice(0, errors.length),
    warnings: diagnostics.slice(errors.length),
    checkedAt: Date.now(),
  };
}
