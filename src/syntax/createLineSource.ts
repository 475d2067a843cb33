import { summarizeLines } from './lineLevels';
import type { LineRun, LineSource } from './types';

const BLOCK_LINE_COUNT = 128;

/** Keeps a summary of each block of lines that a scan has crossed, so that later scans skip it. */
export function createLineSource(lines: string[]): LineSource {
  const summaries: LineRun[] = [];
  return {
    lineCount: lines.length,
    getLine: lineNumber => lines[lineNumber - 1],
    findRun(lineNumber, direction, minLevel) {
      const start = lineNumber - (direction === 1 ? 1 : BLOCK_LINE_COUNT);
      if (start % BLOCK_LINE_COUNT !== 0) return undefined;
      const blockIndex = start / BLOCK_LINE_COUNT;
      summaries[blockIndex] ??= summarizeLines(
        lines.slice(start, start + BLOCK_LINE_COUNT),
      );
      const summary = summaries[blockIndex];
      return summary.minLevel >= minLevel ? summary : undefined;
    },
  };
}
