// The store holds the file's exact text and the page holds LF text, so the CR of each
// CRLF has no width in the page. This module converts offsets between the two.

import type { TextChange, TextRange } from '../protocol';
import { convertLineEndings } from './lineEndings';

const CRLF = '\r\n';

interface OffsetPair {
  textOffset: number;
  pageOffset: number;
}

export interface MappedText {
  text: string;
  /** The length of `text` in the page. */
  pageLength: number;
  /** A known pair at the last change. Conversions scan from it, so typing never scans the whole text. */
  origin: OffsetPair;
}

/** Counts each CRLF whose CR is at or after `start` and before `end`. */
function countCrlf(text: string, start: number, end: number): number {
  const slice = text.slice(start, end + 1);
  let count = 0;
  for (
    let index = slice.indexOf(CRLF);
    index !== -1;
    index = slice.indexOf(CRLF, index + 2)
  ) {
    count++;
  }
  return count;
}

function isInsideCrlf(text: string, offset: number): boolean {
  return text[offset - 1] === '\r' && text[offset] === '\n';
}

function movePair(
  text: string,
  pair: OffsetPair,
  textOffset: number,
): OffsetPair {
  const skippedCount =
    textOffset >= pair.textOffset
      ? countCrlf(text, pair.textOffset, textOffset)
      : -countCrlf(text, textOffset, pair.textOffset);
  const distance = textOffset - pair.textOffset;
  return { textOffset, pageOffset: pair.pageOffset + distance - skippedCount };
}

export function createMappedText(text: string): MappedText {
  return {
    text,
    pageLength: text.length - countCrlf(text, 0, text.length),
    origin: { textOffset: 0, pageOffset: 0 },
  };
}

export function toPageOffset(
  { text, origin }: MappedText,
  textOffset: number,
): number {
  return movePair(text, origin, textOffset).pageOffset;
}

/** The result is never between a CR and its LF. */
export function toTextOffset(
  { text, origin }: MappedText,
  pageOffset: number,
): number {
  let pair = origin;
  // Each step falls short by the number of CRLF that it crosses.
  while (pair.pageOffset !== pageOffset) {
    pair = movePair(text, pair, pair.textOffset + pageOffset - pair.pageOffset);
  }
  return isInsideCrlf(text, pair.textOffset)
    ? pair.textOffset - 1
    : pair.textOffset;
}

/** Scans to `pageOffset` once, so that the conversions near it are short. */
export function moveOrigin<Text extends MappedText>(
  mappedText: Text,
  pageOffset: number,
): Text {
  const textOffset = toTextOffset(mappedText, pageOffset);
  return { ...mappedText, origin: { textOffset, pageOffset } };
}

export function toPageRange(
  mappedText: MappedText,
  { start, end }: TextRange,
): TextRange {
  return {
    start: toPageOffset(mappedText, start),
    end: toPageOffset(mappedText, end),
  };
}

/** Converts the offsets of sorted `pageChanges` in one pass over the text between them. */
export function toTextChanges(
  { text, pageLength, origin }: MappedText,
  pageChanges: TextChange[],
): TextChange[] {
  let movedText = { text, pageLength, origin };

  function convertOffset(pageOffset: number): number {
    movedText = moveOrigin(movedText, pageOffset);
    return movedText.origin.textOffset;
  }

  return pageChanges.map(({ start, end, insertedText }) => ({
    start: convertOffset(start),
    end: convertOffset(end),
    insertedText,
  }));
}

export function applyChange(
  before: MappedText,
  { start, end, insertedText }: TextChange,
): MappedText {
  const text =
    before.text.slice(0, start) + insertedText + before.text.slice(end);
  // The change can join or split a CRLF that begins just before it.
  const textOffset = Math.max(0, start - 1);
  const origin = { textOffset, pageOffset: toPageOffset(before, textOffset) };
  const oldEnd = movePair(before.text, origin, end);
  const newEnd = movePair(text, origin, start + insertedText.length);
  return {
    text,
    origin,
    pageLength: before.pageLength + newEnd.pageOffset - oldEnd.pageOffset,
  };
}

/** Returns the page's form of the `change` that turned `before` into `after`. */
export function toPageChange(
  before: MappedText,
  after: MappedText,
  change: TextChange,
): TextChange {
  // The range is widened to hold both halves of any CRLF that the change joins or splits.
  const start =
    before.text[change.start - 1] === '\r' ? change.start - 1 : change.start;
  const insertedEnd = change.start + change.insertedText.length;
  const extension = isInsideCrlf(after.text, insertedEnd) ? 1 : 0;
  return {
    ...toPageRange(before, { start, end: change.end + extension }),
    insertedText: convertLineEndings(
      after.text.slice(start, insertedEnd + extension),
      '\n',
    ),
  };
}
