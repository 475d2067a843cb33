import { findChangedRanges } from './findChangedRanges';
import { findChangedRegions } from './findChangedRegions';
import { countLines, splitLines } from './lines';

/** After this time the remaining hunks are still exact, but may include unchanged lines. */
const TIMEOUT_MS = 1000;

export interface Hunk {
  /** The 1-based first line in the saved text. */
  savedLine: number;
  /** The 1-based first line in the current text. */
  line: number;
  /** With their line terminators, like `addedLines`. */
  removedLines: string[];
  addedLines: string[];
  /** The range of `addedLines` in the current text. Revert replaces it with `removedLines.join('')`. */
  start: number;
  end: number;
}

/** Returns the changes from `savedText` to `text` in text order. Line endings may be LF, CRLF, CR or mixed. */
export function diffTexts(savedText: string, text: string): Hunk[] {
  const deadline = Date.now() + TIMEOUT_MS;
  const hunks: Hunk[] = [];
  let savedLine = 1;
  let line = 1;
  let previousRegionEnd = 0;
  for (const region of findChangedRegions(savedText, text)) {
    const unchangedLineCount = countLines(
      text.slice(previousRegionEnd, region.start),
    );
    savedLine += unchangedLineCount;
    line += unchangedLineCount;
    const savedLines = splitLines(region.savedText).lines;
    const { lines, offsets } = splitLines(region.text);
    for (const range of findChangedRanges(savedLines, lines, deadline)) {
      hunks.push({
        savedLine: savedLine + range.savedStart,
        line: line + range.start,
        removedLines: savedLines.slice(range.savedStart, range.savedEnd),
        addedLines: lines.slice(range.start, range.end),
        start: region.start + offsets[range.start],
        end: region.start + offsets[range.end],
      });
    }
    savedLine += savedLines.length;
    line += lines.length;
    previousRegionEnd = region.start + region.text.length;
  }
  return hunks;
}
