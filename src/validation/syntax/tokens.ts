import type { CST } from 'yaml';

export function isSignificant({ type }: CST.Token): boolean {
  return type !== 'space' && type !== 'newline' && type !== 'comment';
}

/** The parser also emits a document for a `...` line that has nothing before it. */
export function countDocuments(tokens: CST.Token[]): number {
  return tokens.filter(
    token =>
      token.type === 'document' &&
      (token.value !== undefined || token.start.some(isSignificant)),
  ).length;
}
