import type { LineRange } from './findAnchors';
import { pairKeys } from './pairKeys';

/** A longer run of lines that changed one for one continues in the next range. */
export const MAX_PAIRED_LINE_COUNT = 20;

/**
 * What two lines must share to be the same line before and after the edits.
 * Each later function is tried on the long gaps that the one before it leaves.
 */
const KEY_FUNCTIONS: ((line: string) => string)[] = [
  // Indentation or line ending changed.
  line => line.trim(),
  // Value changed.
  line => line.split(':', 1)[0].trim(),
  // Start of the line changed.
  line => line.slice(line.trimEnd().lastIndexOf(' ') + 1),
];

/** Returns the ranges of lines that differ, in order. `deadline` is a `Date.now()` value. */
export function findChangedRanges(
  savedLines: string[],
  lines: string[],
  deadline: number,
): LineRange[] {
  const ranges: LineRange[] = [];
  let openRange: LineRange | null = null;
  let savedIndex = 0;
  let index = 0;

  function isFull({ savedStart, savedEnd, start, end }: LineRange): boolean {
    // A last line may have no terminator. Reverted on its own, it would join the lines added after it.
    const hasLastLine = savedEnd === savedLines.length || end === lines.length;
    return (
      !hasLastLine &&
      Math.min(savedEnd - savedStart, end - start) >= MAX_PAIRED_LINE_COUNT
    );
  }

  function consumeChange(removedCount: number, addedCount: number): void {
    if (!openRange || isFull(openRange)) {
      openRange = {
        savedStart: savedIndex,
        savedEnd: savedIndex,
        start: index,
        end: index,
      };
      ranges.push(openRange);
    }
    savedIndex += removedCount;
    index += addedCount;
    openRange.savedEnd = savedIndex;
    openRange.end = index;
  }

  function consumePair(): void {
    if (savedLines[savedIndex] === lines[index]) {
      openRange = null;
      savedIndex++;
      index++;
    } else {
      consumeChange(1, 1);
    }
  }

  function consumeGap(
    savedEnd: number,
    end: number,
    keyFunctionIndex: number,
  ): void {
    const removedCount = savedEnd - savedIndex;
    const addedCount = end - index;
    if (removedCount === addedCount) {
      // Unpaired lines that are equal in number were edited one for one.
      while (index < end) {
        consumePair();
      }
    } else if (
      Math.min(removedCount, addedCount) > MAX_PAIRED_LINE_COUNT &&
      keyFunctionIndex < KEY_FUNCTIONS.length &&
      Date.now() < deadline
    ) {
      consumeByKey(savedEnd, end, keyFunctionIndex);
    } else {
      consumeChange(removedCount, addedCount);
    }
  }

  function consumeByKey(
    savedEnd: number,
    end: number,
    keyFunctionIndex: number,
  ): void {
    const getKey = KEY_FUNCTIONS[keyFunctionIndex];
    const savedStart = savedIndex;
    const start = index;
    pairKeys({
      savedKeys: savedLines.slice(savedStart, savedEnd).map(getKey),
      keys: lines.slice(start, end).map(getKey),
      deadline,
      onPair: (savedKeyIndex, keyIndex) => {
        consumeGap(
          savedStart + savedKeyIndex,
          start + keyIndex,
          keyFunctionIndex + 1,
        );
        consumePair();
      },
    });
    consumeGap(savedEnd, end, keyFunctionIndex + 1);
  }

  consumeByKey(savedLines.length, lines.length, 0);
  return ranges;
}
