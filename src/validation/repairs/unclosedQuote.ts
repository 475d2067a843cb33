import type { Finding } from '../finding';
import { getLineEnd } from '../lines';
import { isQuoted, isUnclosedQuote, type ErrorSite } from '../syntax/errorSite';
import type { Repair } from './repair';

const MAX_DELIMITER_COUNT = 3;
const FALLBACK_COST = 2;

export function describeUnclosedQuote(text: string, offset: number): Finding {
  const name = text[offset] === '"' ? 'double quote (")' : "single quote (')";
  return {
    code: 'unclosedQuote',
    title: 'Unclosed quote',
    message: `The ${name} that opens here is never closed. Add one where the text ends.`,
    offset,
  };
}

/** True if the text ends with an unpaired curly quote, or an unpaired quote of the other kind. */
function hasWrongClosingQuote(source: string): boolean {
  const content = source.slice(1);
  return source.startsWith('"')
    ? /^[^“”„]*[“”]$|^[^']*[^'s]'$/.test(content)
    : /^[^‘’]*[‘’]$|^[^"]+"$/.test(content);
}

export function proposeClosingQuotes({
  text,
  error,
  scalar,
  bracketOffsets,
}: ErrorSite): Repair[] {
  if (!scalar || !isQuoted(scalar)) return [];
  const { start } = scalar;
  const createRepair = (
    offset: number,
    cost: number,
    end = offset,
  ): Repair => ({
    finding: describeUnclosedQuote(text, start),
    edit: { start: offset, end, insertedText: text[start] },
    label: 'Close the quote',
    cost,
    isHighConfidence: isUnclosedQuote(scalar),
  });

  const repairs: Repair[] = [];
  const lineEnd = getLineEnd(text, start);
  const source = scalar.source.slice(0, lineEnd - start);
  const isInFlow = bracketOffsets.length > 0;
  const delimiter = isInFlow ? /,|: | ?[\]}]/g : /:(?= |$)/g;
  let match = delimiter.exec(source);
  while (match && repairs.length < MAX_DELIMITER_COUNT) {
    repairs.push(
      createRepair(start + match.index, isInFlow ? 0 : FALLBACK_COST),
    );
    match = delimiter.exec(source);
  }
  if (!isUnclosedQuote(scalar) && source === scalar.source) return repairs;

  const commentIndex = source.search(/[^ ] +# /);
  if (commentIndex !== -1)
    repairs.push(createRepair(start + commentIndex + 1, 0));
  if (hasWrongClosingQuote(source))
    repairs.push(createRepair(lineEnd - 1, 0, lineEnd));
  repairs.push(createRepair(lineEnd, FALLBACK_COST));
  const blockEnd = start + text.slice(start, error.end).trimEnd().length;
  if (isUnclosedQuote(scalar) && blockEnd > lineEnd) {
    repairs.push(createRepair(blockEnd, 2 * FALLBACK_COST));
  }
  return repairs;
}
