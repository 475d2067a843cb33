import type { LineSource } from './types';

export function createLineSource(lines: string[]): LineSource {
  return {
    lineCount: lines.length,
    getLine: lineNumber => lines[lineNumber - 1],
  };
}
