import type { ParsedNode } from 'yaml';
import type { Finding } from '../finding';

/** Finds a tab between the node, or the colon after a key, and the end of its line. */
export function checkTrailingTab(
  text: string,
  { range }: ParsedNode,
): Finding | undefined {
  // Block scalars and block collections end after their last line break.
  if (range[0] === range[1] || text[range[1] - 1] === '\n') return undefined;
  const start = text[range[1]] === ':' ? range[1] + 1 : range[1];
  let end = start;
  while (text[end] === ' ' || text[end] === '\t') end += 1;
  if ((text[end] ?? '\n') !== '\n' || !text.slice(start, end).includes('\t'))
    return undefined;
  return {
    code: 'trailingTab',
    title: 'Tab at the end of the line',
    message:
      'This line ends with a tab, which some programs refuse to load. Remove the tab.',
    offset: start,
    fix: { label: 'Remove the tab', start, end, insertedText: '' },
  };
}
