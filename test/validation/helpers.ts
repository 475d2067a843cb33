import { applyEdit } from '../../src/validation/textEdit';
import { validateYaml } from '../../src/validation/validateYaml';

export function summarizeDiagnostics(diagnostics) {
  return diagnostics.map(({ code, line }) => `${code}:${line}`);
}

export function getErrors(text) {
  return summarizeDiagnostics(validateYaml(text).errors);
}

export function getFirstDiagnostic(text) {
  const { errors, warnings } = validateYaml(text);
  return [...errors, ...warnings][0];
}

export function applyFirstFix(text) {
  return applyEdit(text, getFirstDiagnostic(text).fix);
}

export function generateText(count, generatePart) {
  return Array.from({ length: count }, (_, index) => generatePart(index)).join(
    '',
  );
}
