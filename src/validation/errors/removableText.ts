import type { Finding } from '../finding';
import { MAX_DIAGNOSTIC_COUNT } from '../limits';

/** Returns a finding for each match of the global `pattern`, with a fix that deletes the match. */
export function findRemovableText(
  text: string,
  pattern: RegExp,
  fixLabel: string,
  describeMatch: (
    matchedText: string,
  ) => Pick<Finding, 'code' | 'title' | 'message'>,
): Finding[] {
  const findings: Finding[] = [];
  let match = pattern.exec(text);
  while (match && findings.length < MAX_DIAGNOSTIC_COUNT) {
    findings.push({
      ...describeMatch(match[0]),
      offset: match.index,
      fix: {
        label: fixLabel,
        start: match.index,
        end: pattern.lastIndex,
        insertedText: '',
      },
    });
    match = pattern.exec(text);
  }
  return findings;
}
