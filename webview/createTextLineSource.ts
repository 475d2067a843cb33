// CodeMirror's text is an immutable tree, and an edit replaces only the nodes on one path.
// With a cached summary of each node, a scan over any number of lines is logarithmic.

import type { Text } from '@codemirror/state';
import { summarizeLines } from '../src/syntax/lineLevels';
import type { Direction, LineRun, LineSource } from '../src/syntax/types';

const INDEXING_DELAY_MS = 100;
const INDEXING_INTERVAL_MS = 4;

const summaries = new WeakMap<Text, LineRun>();

function joinRuns(first: LineRun, second: LineRun): LineRun {
  const minLevel = Math.min(first.minLevel, second.minLevel);
  return {
    lineCount: first.lineCount + second.lineCount,
    minLevel,
    minLevelCount:
      (first.minLevel === minLevel ? first.minLevelCount : 0) +
      (second.minLevel === minLevel ? second.minLevelCount : 0),
  };
}

/** Returns undefined, without reading further, at the first leaf with a level below `minLevel`. */
function summarizeNode(
  node: Text,
  direction: Direction,
  minLevel: number,
): LineRun | undefined {
  let summary = summaries.get(node);
  if (!summary && node.children) {
    const children =
      direction === 1 ? node.children : [...node.children].reverse();
    for (const child of children) {
      const run = summarizeNode(child, direction, minLevel);
      if (!run) return undefined;
      summary = summary ? joinRuns(summary, run) : run;
    }
  }
  summary ??= summarizeLines(node.toJSON());
  summaries.set(node, summary);
  return summary.minLevel >= minLevel ? summary : undefined;
}

/** Implements `LineSource.findRun`, with `lineNumber` relative to `node`. */
function findRun(
  node: Text,
  lineNumber: number,
  direction: Direction,
  minLevel: number,
): LineRun | undefined {
  if (lineNumber === (direction === 1 ? 1 : node.lines)) {
    const summary = summarizeNode(node, direction, minLevel);
    if (summary) return summary;
  }
  let childLine = lineNumber;
  for (const child of node.children ?? []) {
    if (childLine <= child.lines) {
      return findRun(child, childLine, direction, minLevel);
    }
    childLine -= child.lines;
  }
  return undefined;
}

/** Fills the cache in short tasks after the first paint, so that the first long scan is fast too. */
export function scheduleIndexing(text: Text): void {
  text.children?.forEach((child, index) => {
    setTimeout(
      () => summarizeNode(child, 1, -Infinity),
      INDEXING_DELAY_MS + index * INDEXING_INTERVAL_MS,
    );
  });
}

export function createTextLineSource(text: Text): LineSource {
  return {
    lineCount: text.lines,
    getLine: lineNumber => text.line(lineNumber).text,
    findRun: (lineNumber, direction, minLevel) =>
      findRun(text, lineNumber, direction, minLevel),
  };
}
