import { checkSegment, type SegmentResult } from './checkSegment';

export interface CheckedSegment {
  start: number;
  /** Its offsets are relative to `start`. */
  result: SegmentResult;
}

/** Holds the segments of the last checked text only, which bounds its size. */
let cachedResults = new Map<string, SegmentResult>();

/** A segment is one document, or the whole stream when a directive may affect several. */
function findSegmentStarts(text: string): number[] {
  const starts = [0];
  if (text.startsWith('%')) return starts;
  const pattern = /\n(?:---(?![^ \t\n])|\ufeff?%)/g;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    if (match[0].endsWith('%')) return [0];
    starts.push(match.index + 1);
  }
  return starts;
}

/** A substring in a message would keep the whole text that it was cut from in memory. */
function copyResult(result: SegmentResult): SegmentResult {
  return JSON.parse(JSON.stringify(result)) as SegmentResult;
}

/** Checks each segment of `text` that the previous call did not already check. */
export function checkSegments(text: string): CheckedSegment[] {
  const results = new Map<string, SegmentResult>();
  const segments = findSegmentStarts(text).map((start, index, starts) => {
    const source = text.slice(start, starts[index + 1]);
    const result =
      cachedResults.get(source) ??
      results.get(source) ??
      copyResult(checkSegment(source));
    results.set(source, result);
    return { start, result };
  });
  cachedResults = results;
  return segments;
}
