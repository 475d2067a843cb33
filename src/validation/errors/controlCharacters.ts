import type { Finding } from '../finding';
import { findRemovableText } from './removableText';

/** Finds each run of characters outside the printable set of YAML 1.2, section 5.1. */
export function findControlCharacters(text: string): Finding[] {
  const pattern =
    /[^\t\n -~\x85\xa0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]{1,1000}/gu;
  return findRemovableText(
    text,
    pattern,
    'Remove the character',
    characters => {
      const hexCode = characters.charCodeAt(0).toString(16).toUpperCase();
      return {
        code: 'controlCharacter',
        title: 'Invisible character',
        message: `This line has an invisible control character (U+${hexCode.padStart(4, '0')}) that YAML does not allow. Remove it.`,
      };
    },
  );
}
