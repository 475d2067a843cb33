import { checkSegment, type SegmentResult } from './checkSegment';
import { mapOffsets, type Finding, type Findings } from './finding';
import { MAX_DIAGNOSTIC_COUNT, TOO_COMPLEX_CODE } from './limits';
import { TEMPLATE_CODE } from './syntax/template';

interface StreamResult extends Findings {
  documentCount: number;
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

function appendFindings(
  target: Finding[],
  findings: Finding[],
  segmentStart: number,
): Finding[] {
  for (const finding of findings.slice(
    0,
    MAX_DIAGNOSTIC_COUNT - target.length,
  )) {
    target.push(mapOffsets(finding, offset => segmentStart + offset));
  }
  return target;
}

/**
 * Checks each segment of `text` that the previous call did not already check.
 * Segments after the last reported error contribute only their document count.
 */
export function checkSegments(text: string): StreamResult {
  const stream: StreamResult = { documentCount: 0, errors: [], warnings: [] };
  const previousResults = cachedResults;
  cachedResults = new Map();
  const starts = findSegmentStarts(text);
  let isReporting = true;

  for (const [index, start] of starts.entries()) {
    const source = text.slice(start, starts[index + 1]);
    let result = cachedResults.get(source) ?? previousResults.get(source);
    if (!result || (isReporting && !result.isComplete)) {
      result = copyResult(checkSegment(source, isReporting));
    }
    cachedResults.set(source, result);
    stream.documentCount += result.documentCount;

    if (result.errors[0]?.code === TOO_COMPLEX_CODE) {
      return {
        ...stream,
        errors: appendFindings([], result.errors, start),
        warnings: [],
      };
    }
    if (!isReporting) continue;
    appendFindings(stream.errors, result.errors, start);
    appendFindings(stream.warnings, result.warnings, start);
    const isTemplate = result.errors.some(({ code }) => code === TEMPLATE_CODE);
    // What an unrendered template appears to mean is of no interest.
    if (isTemplate) stream.warnings = [];
    isReporting = !isTemplate && stream.errors.length < MAX_DIAGNOSTIC_COUNT;
  }
  return stream;
}
