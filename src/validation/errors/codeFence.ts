import type { Finding } from '../finding';
import { getLineStart } from '../lines';
import { findRemovableText } from './removableText';

/** Finds the Markdown fence lines in invalid `text` that was pasted from a chat or a web page. */
export function findCodeFences(text: string): Finding[] {
  // Beside an indented fence, an unindented one is misaligned content of a block scalar.
  if (/(?:^|\n) +```/.test(text)) return [];
  const pattern = /```(?:ya?ml)? *(?:\n|$)/gi;
  return findRemovableText(text, pattern, 'Remove the line', () => ({
    code: 'codeFence',
    title: 'Pasted code fence',
    message:
      'This line of backticks marks code in a chat or on a web page, and is not part of the YAML. Remove it.',
  })).filter(({ offset }) => offset === getLineStart(text, offset));
}
