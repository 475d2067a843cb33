export type LineEnding = '\n' | '\r\n' | '\r';

/** Returns the first LF or CRLF of `text`. A lone CR is usually a stray, so it counts only without those. */
export function detectLineEnding(text: string): LineEnding {
  const lfIndex = text.indexOf('\n');
  if (lfIndex === -1) return text.includes('\r') ? '\r' : '\n';
  return text[lfIndex - 1] === '\r' ? '\r\n' : '\n';
}

/** Replaces every line ending of `text` with `lineEnding`. */
export function convertLineEndings(
  text: string,
  lineEnding: LineEnding,
): string {
  const lfText = text.includes('\r')
    ? text.replaceAll('\r\n', '\n').replaceAll('\r', '\n')
    : text;
  return lineEnding === '\n' ? lfText : lfText.replaceAll('\n', lineEnding);
}

export function splitLines(text: string): string[] {
  return convertLineEndings(text, '\n').split('\n');
}

/** A final line ending terminates the last line, and does not start another. */
export function countLines(text: string): number {
  const lines = splitLines(text);
  return lines.length > 1 && lines.at(-1) === ''
    ? lines.length - 1
    : lines.length;
}
