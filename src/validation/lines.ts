// Only LF ends a line. The `m` flag of a regular expression also splits at
// U+2028 and U+2029, which are content in YAML, so no check uses it.

export interface Line {
  start: number;
  /** The offset of the line's LF, or the length of the text. */
  end: number;
  source: string;
  /** The number of leading spaces. */
  indent: number;
}

export function getLineStart(text: string, offset: number): number {
  return offset <= 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

export function getLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index === -1 ? text.length : index;
}

export function getLine(text: string, offset: number): Line {
  const start = getLineStart(text, offset);
  const end = getLineEnd(text, offset);
  const source = text.slice(start, end);
  return { start, end, source, indent: source.search(/[^ ]|$/) };
}

/** False for a blank line and for a comment line. */
export function hasContent(line: Line): boolean {
  return /^[ \t]*[^ \t#]/.test(line.source);
}

export function findNextContentLine(
  text: string,
  from: Line,
): Line | undefined {
  let line = from;
  while (line.end < text.length) {
    line = getLine(text, line.end + 1);
    if (hasContent(line)) return line;
  }
  return undefined;
}

export function findPreviousContentLine(
  text: string,
  from: Line,
): Line | undefined {
  let line = from;
  while (line.start > 0) {
    line = getLine(text, line.start - 1);
    if (hasContent(line)) return line;
  }
  return undefined;
}

/** Returns the last of the consecutive content lines after `first` that pass `isIncluded`, or `first`. */
export function findLastLine(
  text: string,
  first: Line,
  isIncluded: (line: Line) => boolean,
): Line {
  let last = first;
  let next = findNextContentLine(text, last);
  while (next && isIncluded(next)) {
    last = next;
    next = findNextContentLine(text, last);
  }
  return last;
}

/** Returns the start of the line if only spaces and tabs precede `offset` on it. */
export function findIndentationStart(
  text: string,
  offset: number,
): number | undefined {
  let start = offset;
  while (text[start - 1] === ' ' || text[start - 1] === '\t') start -= 1;
  return start === 0 || text[start - 1] === '\n' ? start : undefined;
}

/** Returns the offset after the line's content. A `#` with a quote after it may be quoted text. */
export function findContentEnd({ start, source }: Line): number {
  const lastQuoteIndex = Math.max(
    source.lastIndexOf('"'),
    source.lastIndexOf("'"),
  );
  const firstQuoteIndex = source.search(/["']|$/);
  const firstIndex = source.indexOf(' #');
  const index =
    firstIndex < firstQuoteIndex
      ? firstIndex
      : source.indexOf(' #', lastQuoteIndex);
  return (
    start + (index === -1 ? source : source.slice(0, index)).trimEnd().length
  );
}
