import type { CST } from 'yaml';
import {
  findPreviousContentLine,
  getLine,
  getLineEnd,
  hasContent,
} from '../lines';
import { parseStream, type ParserError } from './parseStream';
import { findTokenPath, getItemStart, type TokenPath } from './tokens';

/** A position from which the text can be parsed without what precedes it. */
export interface ResumePoint {
  offset: number;
  /** Generated YAML that opens the collections which are open at `offset`. */
  prefix: string;
  /** The offsets in the text of the brackets that `prefix` opens. */
  bracketOffsets: number[];
}

/** A parsed part of the text. */
export interface Excerpt {
  origin: ResumePoint;
  /** Their offsets count from the start of `origin.prefix`. */
  tokens: CST.Token[];
  /** Its offsets count from the start of the text. */
  firstError: ParserError | undefined;
  /** The start in the text of an error that was ignored because the cut may have caused it. */
  ignoredErrorStart?: number;
}

export const TEXT_START: ResumePoint = {
  offset: 0,
  prefix: '',
  bracketOffsets: [],
};

/** The lexer ends an unclosed quote at the next dedent only if another quote follows. */
const QUOTE_TERMINATOR = '\n#"\'';
/** How far an excerpt is extended to reach the end of a line. */
export const MAX_LINE_OVERRUN = 2000;
/** The length of the longest escape sequence, which a cut can split. */
const CUT_MARGIN = 10;

/** Returns the number to add to a token offset to get an offset in the text. */
export function getOffsetShift({ offset, prefix }: ResumePoint): number {
  return offset - prefix.length;
}

/** Cuts at the end of the line, or within a very long line where no indicator ends up last. */
function findCut(text: string, minEnd: number): number {
  const lineEnd = getLineEnd(text, minEnd);
  if (lineEnd - minEnd <= MAX_LINE_OVERRUN) return lineEnd;
  let cut = minEnd;
  while (cut < lineEnd && ':-?&*! '.includes(text[cut - 1])) cut += 1;
  return cut;
}

function findLastContentLineEnd(source: string): number {
  const line = getLine(source, source.length);
  return (
    (hasContent(line) ? line : findPreviousContentLine(source, line))?.end ?? 0
  );
}

/** Parses `text` from `origin` to at least `minEnd`, ignoring an error that the cut may cause. */
export function parseExcerpt(
  text: string,
  origin: ResumePoint,
  minEnd: number,
): Excerpt {
  const cut = findCut(text, minEnd);
  const isTruncated = cut < text.length;
  const source = origin.prefix + text.slice(origin.offset, cut);
  const { tokens, firstError: error } = parseStream(
    isTruncated ? source + QUOTE_TERMINATOR : source,
  );
  if (!error) return { origin, tokens, firstError: undefined };
  const shift = getOffsetShift(origin);
  const start = Math.max(error.start + shift, origin.offset);
  if (isTruncated && error.end >= findLastContentLineEnd(source) - CUT_MARGIN) {
    return { origin, tokens, firstError: undefined, ignoredErrorStart: start };
  }
  const end = Math.max(error.end + shift, start);
  return { origin, tokens, firstError: { ...error, start, end } };
}

/** Returns the offsets in the text of the brackets that are open along `path`. */
export function getBracketOffsets(
  { origin }: Excerpt,
  path: TokenPath,
): number[] {
  return path.steps
    .filter(({ collection }) => collection.type === 'flow-collection')
    .map(({ collection }, index) =>
      collection.offset < origin.prefix.length
        ? origin.bracketOffsets[index]
        : collection.offset + getOffsetShift(origin),
    );
}

/** Returns the last directives before `offset`, since they declare tag handles. */
function getDirectivePrefix(tokens: CST.Token[], offset: number): string {
  let directives = '';
  let followsDocument = false;
  for (const token of tokens) {
    if (token.offset > offset) break;
    if (token.type === 'document') followsDocument = true;
    if (token.type !== 'directive') continue;
    directives = `${followsDocument ? '' : directives}${token.source}\n`;
    followsDocument = false;
  }
  return directives && `${directives}---\n`;
}

/**
 * Returns the start of the innermost item that starts at or before `offset`.
 * `excerpts` is ordered newest first.
 */
export function findResumePoint(
  excerpts: Excerpt[],
  offset: number,
): ResumePoint {
  const excerpt = excerpts.find(({ origin }) => origin.offset <= offset);
  if (!excerpt) return TEXT_START;
  const shift = getOffsetShift(excerpt.origin);
  const path = findTokenPath(excerpt.tokens, offset - shift);
  const bracketOffsets = getBracketOffsets(excerpt, path);

  let resumePoint = excerpt.origin;
  let prefix = getDirectivePrefix(excerpt.tokens, offset - shift);
  let blockIndent = -1;
  let bracketCount = 0;
  for (const { collection, item } of path.steps) {
    const itemStart = item && getItemStart(item);
    let itemHead: string;
    if (collection.type === 'flow-collection') {
      if (bracketCount === 0) prefix += ' '.repeat(blockIndent + 1);
      bracketCount += 1;
      prefix += collection.start.source;
      itemHead = collection.start.source === '{' ? 'key: ' : '';
    } else {
      if (bracketCount > 0) break;
      blockIndent = collection.indent;
      prefix += ' '.repeat(blockIndent);
      itemHead = collection.type === 'block-map' ? 'key:\n' : '-\n';
    }
    if (itemStart !== undefined && itemStart + shift > resumePoint.offset) {
      resumePoint = {
        offset: itemStart + shift,
        prefix,
        bracketOffsets: bracketOffsets.slice(0, bracketCount),
      };
    }
    prefix += itemHead;
  }
  return resumePoint;
}
