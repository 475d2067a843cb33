import type { Hunk } from './diffTexts';
import { formatLine, type DisplayLine } from './formatLine';

export interface FormattedLine {
  /** In the saved text for a removed line, and in the current text for an added one. */
  lineNumber: number;
  change: 'removed' | 'added';
  text: string;
}

interface FormattedHunk {
  lines: FormattedLine[];
  omittedLineCount: number;
}

function isBlank(line: string): boolean {
  return line.trim() === '';
}

/** Counts spaces only, so that a tab in the indentation stays in view. */
function measureCommonIndentation(lines: string[]): number {
  return lines
    .filter(line => !isBlank(line))
    .reduce((length, line) => Math.min(length, line.search(/[^ ]/)), Infinity);
}

function createDisplayLine(line: string, indentLength: number): DisplayLine {
  const terminator = /\r?\n$|\r$/.exec(line.slice(-2))?.[0] ?? '';
  const content = line.slice(
    isBlank(line) ? 0 : indentLength,
    line.length - terminator.length,
  );
  return { content, terminator };
}

/** Prefers the line at the same index, unless only another line has the same trimmed content. */
function findCounterpart(
  line: DisplayLine,
  index: number,
  otherLines: DisplayLine[],
): DisplayLine | undefined {
  const trimmedContent = line.content.trim();
  const candidates = [...otherLines.slice(index, index + 1), ...otherLines];
  return (
    candidates.find(other => other.content.trim() === trimmedContent) ??
    otherLines[index]
  );
}

function formatSide(
  change: FormattedLine['change'],
  firstLineNumber: number,
  lines: DisplayLine[],
  otherLines: DisplayLine[],
): FormattedLine[] {
  return lines.map((line, index) => ({
    lineNumber: firstLineNumber + index,
    change,
    text: formatLine(line, findCounterpart(line, index, otherLines)),
  }));
}

/** Returns the first removed and added lines of `hunk`. The two sides share `maxLineCount` evenly. */
export function formatHunk(hunk: Hunk, maxLineCount: number): FormattedHunk {
  const removedCount = Math.min(
    hunk.removedLines.length,
    Math.max(
      Math.floor(maxLineCount / 2),
      maxLineCount - hunk.addedLines.length,
    ),
  );
  const addedCount = Math.min(
    hunk.addedLines.length,
    maxLineCount - removedCount,
  );
  // The last shown line of one side may have an omitted counterpart.
  const comparedLineCount = Math.max(removedCount, addedCount);
  const sides = [hunk.removedLines, hunk.addedLines].map(side =>
    side.slice(0, comparedLineCount),
  );
  const indentLength = measureCommonIndentation(sides.flat());
  const [removed, added] = sides.map(side =>
    side.map(line => createDisplayLine(line, indentLength)),
  );
  const lines = [
    ...formatSide(
      'removed',
      hunk.savedLine,
      removed.slice(0, removedCount),
      added,
    ),
    ...formatSide('added', hunk.line, added.slice(0, addedCount), removed),
  ];
  return {
    lines,
    omittedLineCount:
      hunk.removedLines.length + hunk.addedLines.length - lines.length,
  };
}
