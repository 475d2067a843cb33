import { readLineStart } from './contextLines';
import {
  BLANK_LEVEL,
  getContentColumn,
  getIndentation,
  getLineLevel,
} from './lineLevels';
import type { LineSource } from './types';

const DEFAULT_INDENT_WIDTH = 2;
const MAX_INDENT_WIDTH = 8;
const SAMPLE_LINE_COUNT = 500;
const CONCLUSIVE_STEP_COUNT = 20;
const KEY_WITHOUT_VALUE = /:( +#| *$)/;

/** Returns the most frequent step from a `key:` line to its first child. */
export function detectIndentWidth(source: LineSource): number {
  const stepCounts = new Array<number>(MAX_INDENT_WIDTH + 1).fill(0);
  const lastLine = Math.min(source.lineCount, SAMPLE_LINE_COUNT);
  let previousLine = '';
  for (let lineNumber = 1; lineNumber <= lastLine; lineNumber++) {
    const line = readLineStart(source, lineNumber);
    if (getLineLevel(line) === BLANK_LEVEL) continue;
    const step = getIndentation(line) - getContentColumn(previousLine);
    if (
      step > 0 &&
      step <= MAX_INDENT_WIDTH &&
      KEY_WITHOUT_VALUE.test(previousLine)
    ) {
      stepCounts[step]++;
      if (stepCounts[step] === CONCLUSIVE_STEP_COUNT) return step;
    }
    previousLine = line;
  }
  const maxCount = Math.max(...stepCounts);
  return stepCounts[DEFAULT_INDENT_WIDTH] === maxCount
    ? DEFAULT_INDENT_WIDTH
    : stepCounts.indexOf(maxCount);
}
