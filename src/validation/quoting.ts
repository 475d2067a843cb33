import type { QuickFix } from './types';

export const NEEDS_QUOTES = {
  code: 'needsQuotes',
  title: 'Value needs quotes',
};

/** Returns a quoted scalar whose value is exactly the single-line `value`. */
export function quoteValue(value: string): string {
  return /["\\]/.test(value) ? `'${value.replace(/'/g, "''")}'` : `"${value}"`;
}

export function createQuotingFix(start: number, source: string): QuickFix {
  return {
    label: 'Add quotes',
    start,
    end: start + source.length,
    insertedText: quoteValue(source),
  };
}

/** Removes the comment and trailing white space from the unquoted rest of a line. */
export function stripComment(source: string): string {
  return source.slice(0, source.search(/[ \t]#|$/)).trimEnd();
}
