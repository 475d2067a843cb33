import { getLine, hasContent } from '../lines';

export const ITEM_KEY = '-';

/** A key or a list dash, placed by its column alone, so that invalid text has entries too. */
export interface Entry {
  /** ITEM_KEY for a list dash. */
  key: string;
  lineStart: number;
  /** Counts from the first line that was read. */
  lineIndex: number;
  column: number;
  depth: number;
  hasInlineValue: boolean;
  followsBlankLine: boolean;
  previous: Entry | undefined;
  parent: Entry | undefined;
  previousSibling: Entry | undefined;
}

interface LineParts {
  /** The column after the indentation and any list dashes. */
  contentColumn: number;
  key: string | undefined;
  /** The column after the key's colon and its spaces, or `contentColumn` without a key. */
  valueColumn: number;
}

/** YAML limits a key to 1024 characters. */
const MAX_HEAD_LENGTH = 1024;
const KEY_PATTERN =
  /^("(?:[^"\\]|\\.)*" *|'(?:[^']|'')*' *|[^\s"'[{#|>](?:[^#]|#(?! ))*?):(?:[ \t]+|$)/;
const EMPTY_VALUE_PATTERN = /^(?:[&!]\S*(?:\s+|$)){0,2}(?:#|$)/;

export function splitLine(source: string): LineParts {
  const head = source.slice(0, MAX_HEAD_LENGTH);
  const contentColumn =
    head.length - head.replace(/^[ \t]*(?:-(?:[ \t]+|$))*/, '').length;
  const match = KEY_PATTERN.exec(head.slice(contentColumn));
  return {
    contentColumn,
    key: match?.[1].trimEnd(),
    valueColumn: contentColumn + (match?.[0].length ?? 0),
  };
}

function findRelatives(
  previous: Entry | undefined,
  key: string,
  column: number,
): Pick<Entry, 'parent' | 'previousSibling'> {
  const isItem = key === ITEM_KEY;
  let parent = previous;
  while (parent && parent.column >= column) {
    if (parent.column === column) {
      if ((parent.key === ITEM_KEY) === isItem) {
        return { parent: parent.parent, previousSibling: parent };
      }
      // A list may have the same indentation as its parent key.
      if (isItem) break;
    }
    parent = parent.parent;
  }
  return { parent, previousSibling: undefined };
}

/** Reads the entries of the lines from `start` to `end`. `start` is the line after `first`, if given. */
export function readEntries(
  text: string,
  start: number,
  end: number,
  first?: Entry,
): Entry[] {
  const entries: Entry[] = [];
  let previous = first;
  let lineIndex = first?.lineIndex ?? -1;
  let followsBlankLine = false;

  function addEntry(
    key: string,
    lineStart: number,
    column: number,
    hasInlineValue: boolean,
  ): void {
    const { parent, previousSibling } = findRelatives(previous, key, column);
    const depth = parent ? parent.depth + 1 : 0;
    previous = {
      key,
      lineStart,
      lineIndex,
      column,
      depth,
      hasInlineValue,
      followsBlankLine,
      previous,
      parent,
      previousSibling,
    };
    entries.push(previous);
    followsBlankLine = false;
  }

  for (let offset = start; offset < Math.min(end, text.length);) {
    const line = getLine(text, offset);
    offset = line.end + 1;
    lineIndex += 1;
    if (line.indent === line.source.length) followsBlankLine = true;
    if (!hasContent(line) || line.source[line.indent] === '\t') continue;
    if (previous?.hasInlineValue && line.indent > previous.column) {
      followsBlankLine = false;
      continue;
    }
    if (line.source.startsWith('---')) previous = undefined;

    const { contentColumn, key, valueColumn } = splitLine(line.source);
    const hasValue = !EMPTY_VALUE_PATTERN.test(line.source.slice(valueColumn));
    const dashes = line.source.slice(0, contentColumn).trimEnd();
    for (let column = line.indent; column < dashes.length; column += 1) {
      const holdsValue =
        hasValue && key === undefined && column === dashes.length - 1;
      if (dashes[column] === '-')
        addEntry(ITEM_KEY, line.start, column, holdsValue);
    }
    if (key !== undefined) addEntry(key, line.start, contentColumn, hasValue);
  }
  return entries;
}
