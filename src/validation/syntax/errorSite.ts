import type { CST } from 'yaml';
import { getStepCost } from '../layout/conventions';
import { findOpenEntries, readLayout, type Layout } from '../layout/layout';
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
import { findTokenPath } from './tokens';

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

/** An ancestor whose indentation costs more than this is a suspect at any distance. */
const UNUSUAL_STEP_COST = 2;
const MAX_SUSPECT_ANCESTOR_COUNT = 4;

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
  if (hasContent(line) && offset < line.end) return line;
  const lastLine = hasContent(line)
    ? line
    : findPreviousContentLine(text, line);
  return findNextContentLine(text, line) ?? lastLine ?? line;
}

function findSuspectLines(site: Omit<ErrorSite, 'suspectLines'>): Line[] {
  const { text, error, errorLine, scalar, bracketOffsets, layout } = site;
  const previousLine = findPreviousContentLine(text, errorLine);
  const endLine = getLine(text, Math.max(error.start, error.end - 1));
  const unusualAncestors = findOpenEntries(layout, errorLine.start)
    .filter(entry => getStepCost(layout.conventions, entry) > UNUSUAL_STEP_COST)
    .slice(0, MAX_SUSPECT_ANCESTOR_COUNT);

  const lines = [
    errorLine,
    findNextContentLine(text, errorLine),
    previousLine,
    previousLine && findPreviousContentLine(text, previousLine),
    endLine,
    findPreviousContentLine(text, endLine),
    scalar && getLine(text, scalar.start),
    ...bracketOffsets.slice(-1).map(offset => getLine(text, offset)),
    ...unusualAncestors.map(({ lineStart }) => getLine(text, lineStart)),
  ];
  const linesByStart = new Map<number, Line>();
  for (const line of lines) {
    if (line && hasContent(line)) linesByStart.set(line.start, line);
  }
  return Array.from(linesByStart.values()).sort((a, b) => a.start - b.start);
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

export function createErrorSite(
  text: string,
  excerpt: Excerpt,
  parserError: ParserError,
): ErrorSite {
  const scalarAtError = findScalar(excerpt, parserError.start);
  const scalarBeforeError = findScalar(excerpt, parserError.start - 1);
  const unclosedScalar = [scalarBeforeError, scalarAtError].find(
    scalar => scalar && isUnclosedQuote(scalar),
  );
  const error = unclosedScalar
    ? narrowToBlock(text, parserError, unclosedScalar)
    : parserError;
  const path = findTokenPath(
    excerpt.tokens,
    error.start - 1 - getOffsetShift(excerpt.origin),
  );
  const site = {
    text,
    error,
    errorLine: findErrorLine(text, error.start),
    scalar: unclosedScalar ?? scalarBeforeError,
    bracketOffsets: getBracketOffsets(excerpt, path),
    layout: readLayout(text, error.start),
  };
  return { ...site, suspectLines: findSuspectLines(site) };
}
