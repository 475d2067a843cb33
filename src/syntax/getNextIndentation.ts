import {
  listContextLines,
  MAX_LEXED_LINE_LENGTH,
  readLineStart,
} from './contextLines';
import { lexLines, type Token } from './lexLines';
import { getContentColumn, getIndentation } from './lineLevels';
import type { LineSource } from './types';

const IGNORED_TYPES: Token['type'][] = ['comment', 'anchor', 'tag'];
const FLOW_START_TYPES: Token['type'][] = ['flow-map-start', 'flow-seq-start'];

/** Returns the types of the tokens that start on `lineNumber` before `column`. */
function listTokenTypes(
  source: LineSource,
  lineNumber: number,
  column: number,
): Token['type'][] {
  const lines = listContextLines(source, lineNumber, lineNumber)
    .filter(number => number < lineNumber)
    .map(number => readLineStart(source, number));
  return lexLines([
    ...lines,
    readLineStart(source, lineNumber).slice(0, column),
  ])
    .filter(token => token.lineIndex === lines.length)
    .map(token => token.type)
    .filter(type => !IGNORED_TYPES.includes(type));
}

/** Returns the indentation of the line that a line break at `column` (0-based) of `lineNumber` starts. */
export function getNextIndentation(
  source: LineSource,
  lineNumber: number,
  column: number,
  indentWidth: number,
): number {
  const line = source.getLine(lineNumber);
  const contentColumn = getContentColumn(line);
  // The content of an item that is moved below its dash keeps its column.
  const isAfterDash =
    column > getIndentation(line) &&
    column <= contentColumn &&
    contentColumn < line.length;
  if (isAfterDash) return contentColumn;

  const textBefore = line.slice(0, column);
  const types = listTokenTypes(source, lineNumber, column);
  const firstIndicator = types.find(
    type => type === 'map-value-ind' || FLOW_START_TYPES.includes(type),
  );
  const baseColumn =
    firstIndicator === 'map-value-ind'
      ? getContentColumn(textBefore)
      : getIndentation(textBefore);
  if (column > MAX_LEXED_LINE_LENGTH) return baseColumn;
  const lastType = types[types.length - 1];
  const opensBlock =
    lastType === 'map-value-ind' ||
    lastType === 'block-scalar-header' ||
    FLOW_START_TYPES.includes(lastType);
  return opensBlock ? baseColumn + indentWidth : baseColumn;
}
