import { checkNodes } from './checkNodes';
import { ComplexityError } from './complexity';
import { findControlCharacters } from './errors/controlCharacters';
import { findDirectiveErrors } from './errors/directives';
import type { Findings } from './finding';
import { parseStream } from './syntax/parseStream';
import { countDocuments } from './syntax/tokens';

export interface SegmentResult extends Findings {
  documentCount: number;
}

export function checkSegment(text: string): SegmentResult {
  try {
    const { tokens, documents, firstError } = parseStream(text);
    const { errors, warnings } = firstError
      ? {
          errors: [
            {
              code: 'syntax',
              title: 'Syntax error',
              message: firstError.message,
              offset: firstError.start,
            },
          ],
          warnings: [],
        }
      : checkNodes(text, documents);
    return {
      documentCount: countDocuments(tokens),
      errors: [
        ...errors,
        ...findControlCharacters(text),
        ...findDirectiveErrors(tokens),
      ].sort((a, b) => a.offset - b.offset),
      warnings,
    };
  } catch (error) {
    if (!(error instanceof ComplexityError)) throw error;
    return { documentCount: 1, errors: [error.finding], warnings: [] };
  }
}
