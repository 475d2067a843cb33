import { getLineEnd } from '../lines';
import { isQuoted, type ErrorSite } from '../syntax/errorSite';
import type { Repair } from './repair';

const APOSTROPHE = {
  code: 'unescapedApostrophe',
  title: 'Apostrophe inside quotes',
  message:
    'The apostrophe ends the quoted text too early. Double the apostrophe to keep it in the text.',
};
const DOUBLE_QUOTE = {
  code: 'unescapedQuote',
  title: 'Quote inside quotes',
  message:
    'This double quote ends the quoted text too early. Put a backslash before it (\\") to keep it in the text.',
};

/** Proposes to escape the quotes between the first and the last quote of a value. */
export function proposeQuoteEscapes({
  text,
  scalar,
  bracketOffsets,
}: ErrorSite): Repair[] {
  if (!scalar || !isQuoted(scalar)) return [];
  const isSingleQuoted = scalar.type === 'single-quoted-scalar';
  const scalarEnd = scalar.start + scalar.source.length;
  const rest = text.slice(scalarEnd, getLineEnd(text, scalar.start));
  const terminator = bracketOffsets.length > 0 ? '[,\\]}]|$' : ' #|$';
  const closingIndex = rest.search(
    new RegExp(`${scalar.source[0]} *(${terminator})`),
  );
  if (
    closingIndex <= 0 ||
    (/^\s*[,:\]}]/.test(rest) && bracketOffsets.length > 0)
  )
    return [];

  const start = scalar.start + 1;
  const end = scalarEnd + closingIndex;
  const content = text.slice(start, end);
  const insertedText = isSingleQuoted
    ? content.replace(/''?/g, "''")
    : content.replace(/\\.|"/g, match => (match === '"' ? '\\"' : match));
  const isInWord = /\w'\w/.test(text.slice(scalarEnd - 2, scalarEnd + 1));
  return [
    {
      finding: {
        ...(isSingleQuoted ? APOSTROPHE : DOUBLE_QUOTE),
        offset: scalarEnd - 1,
      },
      edit: { start, end, insertedText },
      label: isSingleQuoted ? 'Double the apostrophe' : 'Add backslashes',
      // Between brackets, a missing comma or closing quote is the likelier cause.
      cost: isInWord ? -2 : 3 * Math.min(bracketOffsets.length, 1),
      isHighConfidence: true,
    },
  ];
}
