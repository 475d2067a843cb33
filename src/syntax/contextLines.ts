// Selects the few lines that stand in for all the text around a range of lines.

import {
  findBlockBoundary,
  findContentLine,
  getLineLevel,
  getIndentation,
  getLevel,
} from './lineLevels';
import type { LineSource } from './types';

/** Only this many characters of a line are lexed. */
export const MAX_LEXED_LINE_LENGTH = 1000;
const PRECEDING_LINE_COUNT = 20;

const OPEN_QUOTE = /^([^#]* )?("(\\.|[^"\\])*\\?|'(''|[^'])*)$/;

export function listLineNumbers(firstLine: number, lastLine: number): number[] {
  return Array.from(
    { length: lastLine - firstLine + 1 },
    (_, index) => firstLine + index,
  );
}

/** Returns the last content line up to `lastLine`, preceded by its ancestors. */
export function listAncestorLines(
  source: LineSource,
  lastLine: number,
): number[] {
  const lineNumbers: number[] = [];
  let lineNumber = findContentLine(source, lastLine + 1, -1);
  while (lineNumber >= 1) {
    lineNumbers.unshift(lineNumber);
    const level = getLineLevel(source.getLine(lineNumber));
    if (level <= 0) break;
    lineNumber = findBlockBoundary(source, lineNumber, -1, level).lineNumber;
  }
  return lineNumbers;
}

/** Returns the last line of a quoted scalar that continues after `lastLine`, if one does. */
function listClosingQuoteLines(source: LineSource, lastLine: number): number[] {
  const nextLine = findContentLine(source, lastLine, 1);
  if (nextLine > source.lineCount) return [];
  const ancestors = listAncestorLines(source, nextLine);
  const openingIndex = ancestors
    .slice(0, -1)
    .findIndex(number => OPEN_QUOTE.test(readLineStart(source, number)));
  if (openingIndex === -1) return [];
  const continuation = source.getLine(ancestors[openingIndex + 1]);
  const level = getLevel(getIndentation(continuation), false);
  const boundary = findBlockBoundary(source, nextLine, 1, level);
  return [findContentLine(source, boundary.lineNumber, -1)];
}

/**
 * Returns `firstLine` to `lastLine` with the lines that give the lexer its scalar and
 * flow context: those just above, their ancestors, and a closing quote below.
 */
export function listContextLines(
  source: LineSource,
  firstLine: number,
  lastLine: number,
): number[] {
  const startLine = Math.max(1, firstLine - PRECEDING_LINE_COUNT);
  return [
    ...listAncestorLines(source, startLine - 1),
    ...listLineNumbers(startLine, lastLine),
    ...listClosingQuoteLines(source, lastLine),
  ];
}

export function readLineStart(source: LineSource, lineNumber: number): string {
  return source.getLine(lineNumber).slice(0, MAX_LEXED_LINE_LENGTH);
}
