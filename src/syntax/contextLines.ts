// Selects the few lines that stand in for all the text before a given line.

import { findBlockBoundary, findContentLine, getLineLevel } from './lineLevels';
import type { LineSource } from './types';

/** Only this many characters of a line are lexed. */
export const MAX_LEXED_LINE_LENGTH = 2000;
const PRECEDING_LINE_COUNT = 20;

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

/**
 * Returns `firstLine` to `lastLine`, preceded by the lines just above them and by
 * their ancestors, which give the lexer its block scalar and flow context.
 */
export function listContextLines(
  source: LineSource,
  firstLine: number,
  lastLine: number,
): number[] {
  const startLine = Math.max(1, firstLine - PRECEDING_LINE_COUNT);
  return [
    ...listAncestorLines(source, startLine - 1),
    ...listLineNumbers(startLine, Math.min(lastLine, source.lineCount)),
  ];
}

export function readLineStart(source: LineSource, lineNumber: number): string {
  return source.getLine(lineNumber).slice(0, MAX_LEXED_LINE_LENGTH);
}
