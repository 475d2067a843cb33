/** Line indexes on each side. The ends are exclusive. */
export interface LineRange {
  savedStart: number;
  savedEnd: number;
  start: number;
  end: number;
}

interface Anchor {
  savedIndex: number;
  index: number;
  previous: Anchor | null;
}

const REPEATED = -1;

/** Maps each key to its index, or to REPEATED. */
function indexKeys(
  keys: string[],
  start: number,
  end: number,
): Map<string, number> {
  const indexes = new Map<string, number>();
  for (let index = start; index < end; index++) {
    indexes.set(keys[index], indexes.has(keys[index]) ? REPEATED : index);
  }
  return indexes;
}

/**
 * One step of patience sorting. `chainEnds[n]` ends the ascending chain of
 * n + 1 anchors that has the lowest `savedIndex`.
 */
function extendChains(
  chainEnds: Anchor[],
  savedIndex: number,
  index: number,
): void {
  let high = chainEnds.length;
  let low = high > 0 && chainEnds[high - 1].savedIndex < savedIndex ? high : 0;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (chainEnds[middle].savedIndex < savedIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  chainEnds[low] = {
    savedIndex,
    index,
    previous: low > 0 ? chainEnds[low - 1] : null,
  };
}

/**
 * Returns the longest ascending chain of lines whose key occurs once on each
 * side of `range`, or null if the two sides have no key in common.
 */
export function findAnchors(
  savedKeys: string[],
  keys: string[],
  range: LineRange,
): Anchor[] | null {
  const savedIndexes = indexKeys(savedKeys, range.savedStart, range.savedEnd);
  const chainEnds: Anchor[] = [];
  let hasCommonKey = false;
  indexKeys(keys, range.start, range.end).forEach((index, key) => {
    const savedIndex = savedIndexes.get(key);
    if (savedIndex === undefined) {
      return;
    }
    hasCommonKey = true;
    if (savedIndex !== REPEATED && index !== REPEATED) {
      extendChains(chainEnds, savedIndex, index);
    }
  });
  const anchors: Anchor[] = [];
  for (let anchor = chainEnds.pop() ?? null; anchor; anchor = anchor.previous) {
    anchors.push(anchor);
  }
  return hasCommonKey ? anchors.reverse() : null;
}
