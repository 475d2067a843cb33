import { isUnicodeSpaceIndented } from '../indentation';
import { getStepCost } from '../layout/conventions';
import type { Entry } from '../layout/entries';
import { findOpenEntries, type Layout } from '../layout/layout';
import {
  findNextContentLine,
  findPreviousContentLine,
  getLine,
  hasContent,
  type Line,
} from '../lines';
import type { ErrorSite } from './errorSite';

/** A first child whose indentation costs more than this is unusual for the file. */
const UNUSUAL_STEP_COST = 1.5;
const MAX_DISTANT_SUSPECT_COUNT = 4;

function followsEmptyValue({ previous, previousSibling }: Entry): boolean {
  return previous === previousSibling && previous?.hasInlineValue === false;
}

/** Returns the entries of the collection of `last`, and their parent, whose indentation is unusual for the file. */
function findUnusualEntries(
  { conventions, start }: Layout,
  last: Entry,
): Entry[] {
  const siblings = [last];
  for (let entry = last.previousSibling; entry; entry = entry.previousSibling)
    siblings.push(entry);
  const [first, second] = siblings.reverse();
  // Without a parent, `first` may be just the first entry that was read.
  const hasUnusualStep =
    (first.parent !== undefined || start === 0) &&
    getStepCost(conventions, first) > UNUSUAL_STEP_COST;

  const entries: Entry[] = [];
  if (hasUnusualStep || (second && followsEmptyValue(second)))
    entries.push(first);
  if (hasUnusualStep && first.parent) entries.push(first.parent);
  if (followsEmptyValue(last) || /^-./.test(last.key)) entries.push(last);
  return entries;
}

/** Finds earlier lines that parse, but nest what follows them in a way that fails later. */
function findDistantSuspects(
  text: string,
  layout: Layout,
  errorLine: Line,
): (Line | undefined)[] {
  const lineStarts = findOpenEntries(layout, errorLine.start)
    .flatMap(entry => findUnusualEntries(layout, entry))
    .map(({ lineStart }) => lineStart);
  const lines = Array.from(new Set(lineStarts))
    .slice(0, MAX_DISTANT_SUSPECT_COUNT)
    .map(lineStart => getLine(text, lineStart));

  let line: Line | undefined = errorLine;
  while (line && line.start >= layout.start) {
    if (isUnicodeSpaceIndented(line)) return [...lines, line];
    line = findPreviousContentLine(text, line);
  }
  return lines;
}

/** Returns the lines that may hold the cause of the error, in text order. */
export function findSuspectLines(
  site: Omit<ErrorSite, 'suspectLines'>,
): Line[] {
  const { text, error, errorLine, scalar, bracketOffsets, layout } = site;
  const previousLine = findPreviousContentLine(text, errorLine);
  const endLine = getLine(text, Math.max(error.start, error.end - 1));
  const lines = [
    findNextContentLine(text, errorLine),
    previousLine,
    previousLine && findPreviousContentLine(text, previousLine),
    endLine,
    findPreviousContentLine(text, endLine),
    scalar && getLine(text, scalar.start),
    ...bracketOffsets.slice(-1).map(offset => getLine(text, offset)),
    ...findDistantSuspects(text, layout, errorLine),
  ];
  const linesByStart = new Map([[errorLine.start, errorLine]]);
  for (const line of lines) {
    if (line && hasContent(line) && line.start >= layout.start)
      linesByStart.set(line.start, line);
  }
  return Array.from(linesByStart.values()).sort((a, b) => a.start - b.start);
}
