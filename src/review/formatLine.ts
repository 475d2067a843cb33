import { measureCommonPrefix } from './commonAffixes';

export const MAX_LINE_LENGTH = 120;
/** How much of a cut line precedes its first difference. */
export const CONTEXT_LENGTH = 16;

/** JetBrains Mono has these glyphs, and lacks the open boxes U+237D and U+2423. */
const MARKS: Partial<Record<string, string>> = {
  ' ': '·',
  '\t': '→',
  '\u00a0': '°',
};
const TERMINATOR_NAMES: Record<string, string> = {
  '\n': 'LF',
  '\r\n': 'CRLF',
  '\r': 'CR',
};

/** Control characters, and whitespace other than a space. */
const ALWAYS_MARKED = /[^\S ]|[^ -~\u00a0-\uffff]/g;
/** Ordinary text contains these: spaces, soft hyphens, joiners, direction marks and variation selectors. */
const INVISIBLE_RUN =
  /(?:[\s\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]|[\ufe00-\ufe0f])+/g;

export interface DisplayLine {
  /** Without the terminator and the hunk's common indentation. */
  content: string;
  terminator: string;
}

function getMark(character: string): string {
  const code = character.charCodeAt(0).toString(16).toUpperCase();
  return MARKS[character] ?? `<U+${code.padStart(4, '0')}>`;
}

/** Replaces tabs, non-ASCII spaces and control characters with visible marks. */
export function markSpecialCharacters(text: string): string {
  return text.replace(ALWAYS_MARKED, getMark);
}

function markCharacters(run: string): string {
  return run.split('').map(getMark).join('');
}

/** Moves an `offset` inside a surrogate pair to the start of the pair. */
function alignToCodePoint(text: string, offset: number): number {
  return /[\udc00-\udfff]/.test(text.charAt(offset)) ? offset - 1 : offset;
}

function findExcerptStart(content: string, otherContent: string): number {
  if (Math.max(content.length, otherContent.length) <= MAX_LINE_LENGTH) {
    return 0;
  }
  const firstDifference = measureCommonPrefix(content, otherContent);
  return Math.max(
    alignToCodePoint(content, firstDifference - CONTEXT_LENGTH),
    0,
  );
}

/** Separates the visible characters from the invisible runs, which are keyed by their offset among the former. */
function extractInvisibleRuns(excerpt: string): {
  visibleText: string;
  runs: Map<number, string>;
} {
  const runs = new Map<number, string>();
  let extractedLength = 0;
  const visibleText = excerpt.replace(INVISIBLE_RUN, (run, offset: number) => {
    runs.set(offset - extractedLength, run);
    extractedLength += run.length;
    return '';
  });
  return { visibleText, runs };
}

/** Marks the invisible runs that differ from those of `otherExcerpt` before any visible character does. */
function markChangedRuns(excerpt: string, otherExcerpt: string): string {
  const { visibleText, runs } = extractInvisibleRuns(excerpt);
  const other = extractInvisibleRuns(otherExcerpt);
  const commonLength = measureCommonPrefix(visibleText, other.visibleText);
  let result = '';
  let previousOffset = 0;
  runs.forEach((run, offset) => {
    const isChanged =
      (offset === 0 ||
        offset < commonLength ||
        visibleText === other.visibleText) &&
      run !== other.runs.get(offset);
    result +=
      visibleText.slice(previousOffset, offset) +
      (isChanged ? markCharacters(run) : run);
    previousOffset = offset;
  });
  return result + visibleText.slice(previousOffset);
}

function formatContent(
  content: string,
  otherContent: string | undefined,
): string {
  const start =
    otherContent === undefined ? 0 : findExcerptStart(content, otherContent);
  const end = alignToCodePoint(content, start + MAX_LINE_LENGTH);
  const excerpt = markChangedRuns(
    content.slice(start, end),
    (otherContent ?? content).slice(start, end),
  );
  const text =
    end < content.length
      ? `${excerpt}…`
      : excerpt.replace(/\s+$/, markCharacters);
  return (start > 0 ? '…' : '') + markSpecialCharacters(text);
}

function formatTerminator(
  terminator: string,
  otherTerminator: string | undefined,
): string {
  if (terminator === otherTerminator) {
    return '';
  }
  if (terminator === '') {
    return ' (no final newline)';
  }
  return otherTerminator ? ` (${TERMINATOR_NAMES[terminator]})` : '';
}

/** Returns the display text of `line`. `counterpart` is the same line on the other side of the hunk, if any. */
export function formatLine(
  line: DisplayLine,
  counterpart: DisplayLine | undefined,
): string {
  const text =
    formatContent(line.content, counterpart?.content) || '(blank line)';
  return text + formatTerminator(line.terminator, counterpart?.terminator);
}
