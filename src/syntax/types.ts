import type { ColorName } from '../theme/colors';

/** Random access to the lines of a text. Line numbers are 1-based, and lines have no terminator. */
export interface LineSource {
  lineCount: number;
  getLine(lineNumber: number): string;
  /**
   * An optional index that lets a scan skip lines. Returns a run that extends from
   * `lineNumber` in `direction` and has no level below `minLevel`, if it knows one.
   */
  findRun?(
    lineNumber: number,
    direction: Direction,
    minLevel: number,
  ): LineRun | undefined;
}

/** -1 is towards the first line, and 1 towards the last. */
export type Direction = -1 | 1;

/** A summary of consecutive lines. `getLineLevel` defines the levels. */
export interface LineRun {
  lineCount: number;
  minLevel: number;
  /** The number of lines whose level is `minLevel`. */
  minLevelCount: number;
}

/** A coloured range of one line. `start` and `end` are offsets in that line. */
export interface SyntaxSpan {
  start: number;
  end: number;
  color: ColorName;
}
