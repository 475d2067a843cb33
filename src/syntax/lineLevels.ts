// The nesting of lines, derived from indentation alone.

import type { Direction, LineRun, LineSource } from './types';

/** The level of a blank or comment line, which is the parent of no line. */
export const BLANK_LEVEL = Infinity;
const DOCUMENT_MARKER_LEVEL = -1;

const BLANK_OR_COMMENT = /^[ \t]*(#|$)/;
const DOCUMENT_MARKER = /^(---|\.\.\.)([ \t]|$)/;

interface BlockBoundary {
  /** 0 or `lineCount + 1` if the block reaches the start or the end of the text. */
  lineNumber: number;
  /** The number of lines before the boundary that have exactly the block's level. */
  siblingCount: number;
}

/** Returns the number of leading spaces. */
export function getIndentation(line: string): number {
  let indentation = 0;
  while (line.charAt(indentation) === ' ') indentation++;
  return indentation;
}

/** Returns the 0-based column after the indentation and any sequence item indicators. */
export function getContentColumn(line: string): number {
  return line.search(/[^- ]|-[^ ]|$/);
}

function isSeparator(character: string): boolean {
  return character === ' ' || character === '' || character === '\t';
}

/**
 * Returns a number that is greater for a child line than for its parent: twice the
 * indentation, plus 1 for a sequence item, an explicit value or a closing bracket,
 * because those may have the same indentation as their parent.
 */
export function getLineLevel(line: string): number {
  // This runs once for every line of a file, so the common cases use no regular expression.
  const column = getIndentation(line);
  switch (line.charAt(column)) {
    case '':
    case '#':
      return BLANK_LEVEL;
    case '\t':
      return BLANK_OR_COMMENT.test(line)
        ? BLANK_LEVEL
        : getLevel(column, false);
    case ']':
    case '}':
      return getLevel(column, true);
    case '-':
    case ':':
      if (isSeparator(line.charAt(column + 1))) return getLevel(column, true);
  }
  return column === 0 && DOCUMENT_MARKER.test(line)
    ? DOCUMENT_MARKER_LEVEL
    : getLevel(column, false);
}

export function getLevel(column: number, isDependent: boolean): number {
  return 2 * column + (isDependent ? 1 : 0);
}

export function summarizeLines(lines: string[]): LineRun {
  let minLevel = BLANK_LEVEL;
  let minLevelCount = 0;
  for (const line of lines) {
    const level = getLineLevel(line);
    if (level < minLevel) {
      minLevel = level;
      minLevelCount = 0;
    }
    if (level === minLevel) minLevelCount++;
  }
  return { lineCount: lines.length, minLevel, minLevelCount };
}

/** Finds the nearest line after `startLine`, in `direction`, whose level is below `level`. */
export function findBlockBoundary(
  source: LineSource,
  startLine: number,
  direction: Direction,
  level: number,
): BlockBoundary {
  let lineNumber = startLine + direction;
  let siblingCount = 0;
  while (lineNumber >= 1 && lineNumber <= source.lineCount) {
    const run = source.findRun?.(lineNumber, direction, level);
    const minLevel = run?.minLevel ?? getLineLevel(source.getLine(lineNumber));
    if (minLevel < level) break;
    if (minLevel === level) siblingCount += run?.minLevelCount ?? 1;
    lineNumber += direction * (run?.lineCount ?? 1);
  }
  return { lineNumber, siblingCount };
}

/** Returns the nearest line after `startLine`, in `direction`, that is neither blank nor a comment. */
export function findContentLine(
  source: LineSource,
  startLine: number,
  direction: Direction,
): number {
  return findBlockBoundary(source, startLine, direction, BLANK_LEVEL)
    .lineNumber;
}

/** Returns the level of the next content line after `lineNumber`. The end of the text counts as a document marker. */
export function getNextLevel(source: LineSource, lineNumber: number): number {
  const nextLine = findContentLine(source, lineNumber, 1);
  return nextLine > source.lineCount
    ? DOCUMENT_MARKER_LEVEL
    : getLineLevel(source.getLine(nextLine));
}

/** Like `getLineLevel`, but a blank or comment line is at least as deep as the next content line. */
export function getEffectiveLevel(
  source: LineSource,
  lineNumber: number,
): number {
  const line = source.getLine(lineNumber);
  const level = getLineLevel(line);
  if (level !== BLANK_LEVEL) return level;
  return Math.max(
    getLevel(getIndentation(line), false),
    getNextLevel(source, lineNumber),
  );
}
