// Skips unchanged text with native string operations, so that a few edits in a
// large file do not pay for splitting and hashing all of its lines.

import { measureCommonPrefix, measureCommonSuffix } from './commonAffixes';
import { findLineEnd, findLineStart, isLineStart } from './lines';

/** A shorter region is cheap enough to compare line by line. */
const MIN_SPLIT_LENGTH = 16_384;
const ANCHOR_LENGTH = 2048;
/** Where to try an anchor, as fractions of the region's length. */
const ANCHOR_POSITIONS = [0.5, 0.3, 0.7];
/** Each level of splitting may search the whole text, so this bounds the time. */
const MAX_SPLIT_DEPTH = 8;

/** Corresponding whole lines of the two texts. */
interface Region {
  savedText: string;
  text: string;
  /** The offset of the region in the whole current text. */
  start: number;
}

function trimCommonLines({ savedText, text, start }: Region): Region {
  const firstDifference = measureCommonPrefix(savedText, text);
  const prefixLength = Math.min(
    findLineStart(savedText, firstDifference),
    findLineStart(text, firstDifference),
  );
  let suffixLength = measureCommonSuffix(savedText, text, prefixLength);
  if (
    !isLineStart(savedText, savedText.length - suffixLength) ||
    !isLineStart(text, text.length - suffixLength)
  ) {
    suffixLength = text.length - findLineEnd(text, text.length - suffixLength);
  }
  return {
    savedText: savedText.slice(prefixLength, savedText.length - suffixLength),
    text: text.slice(prefixLength, text.length - suffixLength),
    start: start + prefixLength,
  };
}

/** Splits `region` at a run of saved lines near `position` that has exactly one plausible counterpart. */
function splitAtAnchor(
  { savedText, text, start }: Region,
  position: number,
): Region[] | null {
  const savedOffset = findLineStart(
    savedText,
    Math.floor(savedText.length * position),
  );
  const anchor = savedText.slice(savedOffset, savedOffset + ANCHOR_LENGTH);
  // Lines that are further away than the change in length explains have been moved.
  const maxShift = Math.abs(text.length - savedText.length) + ANCHOR_LENGTH;
  const offset = findOnlyOccurrence(text, anchor, savedOffset, maxShift);
  if (
    offset === null ||
    !isLineStart(text, offset) ||
    findOnlyOccurrence(savedText, anchor, savedOffset, maxShift) === null
  ) {
    return null;
  }
  return [
    {
      savedText: savedText.slice(0, savedOffset),
      text: text.slice(0, offset),
      start,
    },
    {
      savedText: savedText.slice(savedOffset),
      text: text.slice(offset),
      start: start + offset,
    },
  ];
}

/** Returns the offset of `anchor` if it occurs exactly once within `maxShift` of `expectedOffset`. */
function findOnlyOccurrence(
  text: string,
  anchor: string,
  expectedOffset: number,
  maxShift: number,
): number | null {
  const searchStart = Math.max(expectedOffset - maxShift, 0);
  const searchedText = text.slice(
    searchStart,
    expectedOffset + maxShift + anchor.length,
  );
  const index = searchedText.indexOf(anchor);
  return index === -1 || searchedText.includes(anchor, index + 1)
    ? null
    : searchStart + index;
}

function narrowRegion(untrimmedRegion: Region, depth: number): Region[] {
  if (untrimmedRegion.savedText === untrimmedRegion.text) {
    return [];
  }
  const region = trimCommonLines(untrimmedRegion);
  if (
    depth < MAX_SPLIT_DEPTH &&
    Math.min(region.savedText.length, region.text.length) >= MIN_SPLIT_LENGTH
  ) {
    for (const position of ANCHOR_POSITIONS) {
      const parts = splitAtAnchor(region, position);
      if (parts) {
        return parts.flatMap(part => narrowRegion(part, depth + 1));
      }
    }
  }
  return [region];
}

/** Returns regions in text order. Outside them, the two texts are equal. */
export function findChangedRegions(savedText: string, text: string): Region[] {
  return narrowRegion({ savedText, text, start: 0 }, 0);
}
