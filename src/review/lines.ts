// A line ends after LF, CRLF or CR. These functions use `indexOf`, which is
// native, because Hermes interprets regular expressions.

function findOrEnd(text: string, character: string, offset: number): number {
  const index = text.indexOf(character, offset);
  return index === -1 ? text.length : index;
}

/** `lfIndex` and `crIndex` are the next LF and CR, or the length of `text` where there is none. */
function selectLineEnd(text: string, lfIndex: number, crIndex: number): number {
  if (crIndex < lfIndex - 1) {
    return crIndex + 1;
  }
  return lfIndex < text.length ? lfIndex + 1 : lfIndex;
}

/** Returns the start of each line, followed by the length of `text`. */
function findLineOffsets(text: string): number[] {
  const offsets = [0];
  let lfIndex = -1;
  let crIndex = -1;
  let offset = 0;
  while (offset < text.length) {
    if (lfIndex < offset) {
      lfIndex = findOrEnd(text, '\n', offset);
    }
    if (crIndex < offset) {
      crIndex = findOrEnd(text, '\r', offset);
    }
    offset = selectLineEnd(text, lfIndex, crIndex);
    offsets.push(offset);
  }
  return offsets;
}

/** Returns the lines of `text` with their terminators. Line `i` spans `offsets[i]` to `offsets[i + 1]`. */
export function splitLines(text: string): {
  lines: string[];
  offsets: number[];
} {
  const offsets = findLineOffsets(text);
  const lines = offsets
    .slice(1)
    .map((end, index) => text.slice(offsets[index], end));
  return { lines, offsets };
}

export function countLines(text: string): number {
  return findLineOffsets(text).length - 1;
}

export function isLineStart(text: string, offset: number): boolean {
  return (
    offset === 0 ||
    text[offset - 1] === '\n' ||
    (text[offset - 1] === '\r' && text[offset] !== '\n')
  );
}

/** Returns the start of the line that contains `offset`. */
export function findLineStart(text: string, offset: number): number {
  if (isLineStart(text, offset)) {
    return offset;
  }
  const afterLf = text.lastIndexOf('\n', offset - 1) + 1;
  return afterLf + text.slice(afterLf, offset - 1).lastIndexOf('\r') + 1;
}

/** Returns the end of the line that contains `offset`, its terminator included. */
export function findLineEnd(text: string, offset: number): number {
  const lfIndex = findOrEnd(text, '\n', offset);
  const crIndex = offset + findOrEnd(text.slice(offset, lfIndex), '\r', 0);
  return selectLineEnd(text, lfIndex, crIndex);
}
