import type { Finding } from '../finding';
import { MAX_DIAGNOSTIC_COUNT } from '../limits';

/** Finds each run of characters outside the printable set of YAML 1.2, section 5.1. */
export function findControlCharacters(text: string): Finding[] {
  const pattern =
    /[^\t\n -~\x85\xa0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]{1,1000}/gu;
  const findings: Finding[] = [];
  let match = pattern.exec(text);
  while (match && findings.length < MAX_DIAGNOSTIC_COUNT) {
    const hexCode = match[0].charCodeAt(0).toString(16).toUpperCase();
    findings.push({
      code: 'controlCharacter',
      title: 'Invisible character',
      message: `This line has an invisible control character (U+${hexCode.padStart(4, '0')}) that YAML does not allow. Remove it.`,
      offset: match.index,
      fix: {
        label: 'Remove the character',
        start: match.index,
        end: pattern.lastIndex,
        insertedText: '',
      },
    });
    match = pattern.exec(text);
  }
  return findings;
}
