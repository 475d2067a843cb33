import type { SearchPattern, TextRange } from '../protocol';

// \p{M} keeps a combining accent or vowel sign inside the word of its base letter.
const WORD_CHARACTER = '[\\p{L}\\p{M}\\p{Nd}_]';

// Not module constants, because compiling the Unicode classes would delay the page's start.
function createWholeWordCheck(text: string): (range: TextRange) => boolean {
  const startsWithWordCharacter = new RegExp(`^${WORD_CHARACTER}`, 'u');
  const endsWithWordCharacter = new RegExp(`${WORD_CHARACTER}$`, 'u');
  // Not a lookbehind, which WebKit lacks before iOS 16.4. Two code units hold any character.
  return ({ start, end }) =>
    !endsWithWordCharacter.test(text.substring(start - 2, start)) &&
    !startsWithWordCharacter.test(text.substring(end, end + 2));
}

/** Returns the non-overlapping literal matches of `query` in `text`. */
export function findMatches(
  text: string,
  { query, matchCase, wholeWord }: SearchPattern,
): TextRange[] {
  if (query === '') return [];
  // The `i` flag ignores case without moving offsets; toLowerCase lengthens "İ".
  const expression = new RegExp(
    query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
    matchCase ? 'gu' : 'giu',
  );
  const isAccepted = wholeWord ? createWholeWordCheck(text) : () => true;
  const [firstCharacter] = query;
  const matches: TextRange[] = [];
  for (
    let match = expression.exec(text);
    match;
    match = expression.exec(text)
  ) {
    const range = { start: match.index, end: expression.lastIndex };
    if (isAccepted(range)) matches.push(range);
    else expression.lastIndex = range.start + firstCharacter.length;
  }
  return matches;
}
