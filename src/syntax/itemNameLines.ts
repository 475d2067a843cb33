import { ITEM_LABEL_KEYS } from '../outline/buildTree';
import { listLineNumbers, readLineStart } from './contextLines';
import {
  findBlockBoundary,
  findContentLine,
  getContentColumn,
  getLevel,
  getLineLevel,
} from './lineLevels';
import type { LineSource } from './types';

/** An item's name is looked for among this many of its keys. */
const MAX_KEY_COUNT = 50;
const MAX_CONTINUATION_LINE_COUNT = 3;

const ITEM_START = /^ *(-( |$)|\{)/;
const KEYS_START_ON_NEXT_LINE = /^([&!]\S*( +|$)){0,2}\{? *(#|$)/;
const NAME_KEY = new RegExp(`^["']?(${ITEM_LABEL_KEYS.join('|')})["']? *:`);

function readContent(source: LineSource, lineNumber: number): string {
  const line = readLineStart(source, lineNumber);
  return line.slice(getContentColumn(line));
}

/** Returns the lines that can name the item which starts on `itemLine`, if one does. */
export function listItemNameLines(
  source: LineSource,
  itemLine: number,
): number[] {
  if (!ITEM_START.test(source.getLine(itemLine))) return [];
  let keyLine = KEYS_START_ON_NEXT_LINE.test(readContent(source, itemLine))
    ? findContentLine(source, itemLine, 1)
    : itemLine;
  if (keyLine > source.lineCount) return [];
  const keyLevel = getLevel(getContentColumn(source.getLine(keyLine)), false);

  const nameLines: number[] = [];
  for (let keyCount = 0; keyCount < MAX_KEY_COUNT; keyCount++) {
    const next = findBlockBoundary(source, keyLine, 1, keyLevel + 1).lineNumber;
    if (NAME_KEY.test(readContent(source, keyLine))) {
      const last = Math.min(next - 1, keyLine + MAX_CONTINUATION_LINE_COUNT);
      nameLines.push(...listLineNumbers(keyLine, last));
    }
    if (next > source.lineCount) break;
    if (getLineLevel(source.getLine(next)) < keyLevel) break;
    keyLine = next;
  }
  return nameLines;
}
