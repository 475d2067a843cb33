import type { ColorName } from '../theme/colors';

/** Random access to the lines of a text. Line numbers are 1-based, and lines have no terminator. */
export interface LineSource {
  lineCount: number;
  getLine(lineNumber: number): string;
}

/** A coloured range of one line. `start` and `end` are offsets in that line. */
export interface SyntaxSpan {
  start: number;
  end: number;
  color: ColorName;
}
