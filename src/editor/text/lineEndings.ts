export type LineEnding = '\n' | '\r\n' | '\r';

/** Returns the first line ending of `text`, or LF if it has none. */
export function detectLineEnding(text: string): LineEnding {
  const crIndex = text.indexOf('\r');
  const lfIndex = text.indexOf('\n');
  if (crIndex === -1 || (lfIndex !== -1 && lfIndex < crIndex)) return '\n';
  return lfIndex === crIndex + 1 ? '\r\n' : '\r';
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
