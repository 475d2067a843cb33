import type { SearchPattern, TextRange } from '../protocol';

// \p{M} keeps a combining accent or vowel sign inside the word of its base letter.
const WORD_CHARACTER = '[\\p{L}\\p{M}\\p{Nd}_]';
const STARTS_WITH_WORD_CHARACTER = new RegExp(`^${WORD_CHARACTER}`, 'u');
const ENDS_WITH_WORD_CHARACTER = new RegExp(`${WORD_CHARACTER}$`, 'u');

// Not a lookbehind, which WebKit lacks before iOS 16.4. Two code units hold any character.
function isWholeWord(text: string, { start, end }: TextRange): boolean {
  return (
    !ENDS_WITH_WORD_CHARACTER.test(text.substring(start - 2, start)) &&
    !STARTS_WITH_WORD_CHARACTER.test(text.substring(end, end + 2))
  );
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
  const [firstCharacter] = query;
  const matches: TextRange[] = [];
  for (
    let match = expression.exec(text);
    match;
    match = expression.exec(text)
  ) {
    const range = { start: match.index, end: expression.lastIndex };
    if (!wholeWord || isWholeWord(text, range)) matches.push(range);
    else expression.lastIndex = range.start + firstCharacter.length;
  }
  return matches;
}
