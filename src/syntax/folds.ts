import {
  findBlockBoundary,
  findContentLine,
  getIndentation,
  getLineLevel,
  getNextLevel,
  BLANK_LEVEL,
} from './lineLevels';
import type { LineSource } from './types';

export function isFoldable(source: LineSource, lineNumber: number): boolean {
  const level = getLineLevel(source.getLine(lineNumber));
  return level !== BLANK_LEVEL && getNextLevel(source, lineNumber) > level;
}

/** Returns the last line of the block under `lineNumber`, including trailing comments indented under it. */
export function findFoldEnd(source: LineSource, lineNumber: number): number {
  const header = source.getLine(lineNumber);
  const childLevel = getLineLevel(header) + 1;
  const boundary = findBlockBoundary(source, lineNumber, 1, childLevel);
  let lastLine = findContentLine(source, boundary.lineNumber, -1);
  for (let number = lastLine + 1; number < boundary.lineNumber; number++) {
    const line = source.getLine(number);
    if (line.trim() === '') continue;
    if (getIndentation(line) <= getIndentation(header)) break;
    lastLine = number;
  }
  return lastLine;
}
