import type { CST } from 'yaml';

import { isBlankWithTab } from '../indentation';
import { readLayout, type Layout } from '../layout/layout';
import {
  findLastLine,
  findNextContentLine,
  findPreviousContentLine,
  getLine,
  hasContent,
  type Line,
} from '../lines';
import { getBracketOffsets, getOffsetShift, type Excerpt } from './excerpt';
import type { ParserError } from './parseStream';
import { findSuspectLines } from './suspectLines';
import { findTokenPath, isSignificant } from './tokens';

interface ScalarToken {
  type: CST.Token['type'];
  start: number;
  source: string;
}

/** A parser error and its surroundings. All offsets are offsets in `text`. */
export interface ErrorSite {
  text: string;
  error: ParserError;
  /** The first line with content at or after the start of the error. */
  errorLine: Line;
  /** The lines that may hold the cause, in text order. */
  suspectLines: Line[];
  /** The scalar that the error is in or directly follows. */
  scalar: ScalarToken | undefined;
  /** The brackets that are open at the error, outermost first. */
  bracketOffsets: number[];
  layout: Layout;
}

export function isQuoted({ type }: ScalarToken): boolean {
  return type === 'single-quoted-scalar' || type === 'double-quoted-scalar';
}

export function isUnclosedQuote(scalar: ScalarToken): boolean {
  if (!isQuoted(scalar)) return false;
  const quote = scalar.source[0];
  const escapePattern = quote === '"' ? /\\[^]/g : /''/g;
  return !scalar.source.slice(1).replace(escapePattern, '').endsWith(quote);
}

function findScalar(excerpt: Excerpt, offset: number): ScalarToken | undefined {
  const shift = getOffsetShift(excerpt.origin);
  const { leaf } = findTokenPath(excerpt.tokens, offset - shift);
  if (
    !leaf ||
    !('source' in leaf) ||
    leaf.offset < excerpt.origin.prefix.length
  )
    return undefined;
  return { type: leaf.type, start: leaf.offset + shift, source: leaf.source };
}

function findErrorLine(text: string, offset: number): Line {
  const line = getLine(text, offset);
  if (hasContent(line) ? offset < line.end : isBlankWithTab(line)) return line;
  const lastLine = hasContent(line)
    ? line
    : findPreviousContentLine(text, line);
  return findNextContentLine(text, line) ?? lastLine ?? line;
}

/** Narrows the error of an unclosed quote, which can reach the end of the text, to its block. */
function narrowToBlock(
  text: string,
  error: ParserError,
  { start, source }: ScalarToken,
): ParserError {
  const firstLine = getLine(text, start);
  const lastLine = findLastLine(
    text,
    firstLine,
    line => line.indent > firstLine.indent,
  );
  return {
    ...error,
    start,
    end: Math.min(start + source.length, lastLine.end),
  };
}

/** In `"a" b: c`, the parser first objects to a key at `"a"`, although the mistake is at `b`. */
function moveToStrayToken(excerpt: Excerpt, error: ParserError): ParserError {
  const shift = getOffsetShift(excerpt.origin);
  const offset = error.start - shift;
  const { steps } = findTokenPath(excerpt.tokens, offset);
  const keyStep = steps.find(({ item }) => item?.key?.offset === offset);
  const token = keyStep?.item?.sep?.find(isSignificant);
  if (
    !token ||
    token.type === 'map-value-ind' ||
    keyStep?.item?.key?.type === 'scalar'
  )
    return error;
  const start = token.offset + shift;
  return {
    code: 'UNEXPECTED_TOKEN',
    message: `Unexpected ${token.type}`,
    start,
    end: start + 1,
  };
}

/** Corrects the range of a parser error, and finds the scalar that it is in or follows. */
export function locateError(
  text: string,
  excerpt: Excerpt,
  parserError: ParserError,
): Pick<ErrorSite, 'error' | 'scalar'> {
  const unclosedScalar = [parserError.start - 1, parserError.start]
    .map(offset => findScalar(excerpt, offset))
    .find(scalar => scalar && isUnclosedQuote(scalar));
  if (unclosedScalar) {
    return {
      error: narrowToBlock(text, parserError, unclosedScalar),
      scalar: unclosedScalar,
    };
  }
  const error = moveToStrayToken(excerpt, parserError);
  return { error, scalar: findScalar(excerpt, error.start - 1) };
}

export function createErrorSite(
  text: string,
  excerpt: Excerpt,
  parserError: ParserError,
): ErrorSite {
  const { error, scalar } = locateError(text, excerpt, parserError);
  const path = findTokenPath(
    excerpt.tokens,
    error.start - 1 - getOffsetShift(excerpt.origin),
  );
  const errorLine = findErrorLine(text, error.start);
  const site = {
    text,
    error,
    errorLine,
    scalar,
    bracketOffsets: getBracketOffsets(excerpt, path),
    layout: readLayout(text, errorLine.start),
  };
  return { ...site, suspectLines: findSuspectLines(site) };
}
