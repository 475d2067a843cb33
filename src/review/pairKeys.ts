// Myers' algorithm is quadratic in the number of changes. Keys that occur once
// on each side are therefore paired first, which leaves it only the gaps.

import { diffArrays } from 'diff';
import { findAnchors, type LineRange } from './findAnchors';

/** The share of the remaining time that one range may use, so that later ranges have some too. */
const RANGE_TIME_SHARE = 0.6;

interface Comparison {
  /** One key for each line. */
  savedKeys: string[];
  keys: string[];
  /** A `Date.now()` value. After it, only the ends of the remaining ranges are paired. */
  deadline: number;
  onPair: (savedIndex: number, index: number) => void;
}

function pairByPosition(
  { onPair }: Comparison,
  savedStart: number,
  start: number,
  count: number,
): void {
  for (let offset = 0; offset < count; offset++) {
    onPair(savedStart + offset, start + offset);
  }
}

function pairCommonSubsequence(comparison: Comparison, range: LineRange): void {
  const { savedKeys, keys, deadline } = comparison;
  let { savedStart, start } = range;
  const changes = diffArrays(
    savedKeys.slice(savedStart, range.savedEnd),
    keys.slice(start, range.end),
    {
      timeout: (deadline - Date.now()) * RANGE_TIME_SHARE,
    },
  );
  for (const { added, removed, count } of changes ?? []) {
    if (!added && !removed) {
      pairByPosition(comparison, savedStart, start, count);
    }
    savedStart += added ? 0 : count;
    start += removed ? 0 : count;
  }
}

/** `range` starts and ends with a difference. */
function pairDifferingRange(comparison: Comparison, range: LineRange): void {
  const { savedKeys, keys, deadline, onPair } = comparison;
  const { savedEnd, end } = range;
  let { savedStart, start } = range;
  // With no line on one side, or one line on each, no keys can be equal.
  if ((savedEnd - savedStart) * (end - start) <= 1 || Date.now() >= deadline) {
    return;
  }
  const anchors = findAnchors(savedKeys, keys, range);
  if (anchors === null) {
    return;
  }
  if (anchors.length === 0) {
    pairCommonSubsequence(comparison, range);
    return;
  }
  for (const { savedIndex, index } of anchors) {
    if (savedIndex > savedStart && index > start) {
      pairRange(comparison, {
        savedStart,
        savedEnd: savedIndex,
        start,
        end: index,
      });
    }
    onPair(savedIndex, index);
    savedStart = savedIndex + 1;
    start = index + 1;
  }
  pairRange(comparison, { savedStart, savedEnd, start, end });
}

function pairRange(comparison: Comparison, range: LineRange): void {
  const { savedKeys, keys, onPair } = comparison;
  let { savedStart, savedEnd, start, end } = range;
  while (
    savedStart < savedEnd &&
    start < end &&
    savedKeys[savedStart] === keys[start]
  ) {
    onPair(savedStart++, start++);
  }
  while (
    savedStart < savedEnd &&
    start < end &&
    savedKeys[savedEnd - 1] === keys[end - 1]
  ) {
    savedEnd--;
    end--;
  }
  pairDifferingRange(comparison, { savedStart, savedEnd, start, end });
  pairByPosition(comparison, savedEnd, end, range.end - end);
}

/** Calls `onPair` for the indexes of corresponding equal keys, in ascending order. */
export function pairKeys(comparison: Comparison): void {
  const { savedKeys, keys } = comparison;
  pairRange(comparison, {
    savedStart: 0,
    savedEnd: savedKeys.length,
    start: 0,
    end: keys.length,
  });
}
