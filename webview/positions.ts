import type { Text } from '@codemirror/state';
import type { TextPosition } from '../src/editor/protocol';

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the offset of `position`, clamped to `text` and to the line. */
export function getOffset(text: Text, position: TextPosition): number {
  const line = text.line(clampNumber(position.line, 1, text.lines));
  return line.from + clampNumber(position.col - 1, 0, line.length);
}

export function getPosition(text: Text, offset: number): TextPosition {
  const line = text.lineAt(offset);
  return { line: line.number, col: offset - line.from + 1 };
}
