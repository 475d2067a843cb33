import { formatSnippet } from '../finding';
import { isKnownKey } from '../layout/conventions';
import { splitLine } from '../layout/entries';
import { findNextContentLine, type Line } from '../lines';
import { stripComment } from '../quoting';
import type { ErrorSite } from '../syntax/errorSite';
import type { Repair } from './repair';

/** Offsets the entry that a colon creates, since a colon turns any text into a key. */
const MISSING_COLON_COST = 4.5;
const MULTI_WORD_KEY_COST = 2;

/** The first word or quoted text, and any “=” or “;” typed instead of the colon. */
const FIRST_WORD_PATTERN =
  /^("[^"]*"|'[^']*'|[^\s=;"'[\]{}][^\s=;]*)( ?= ?|;(?= |$)|(?= |$))/;

export function proposeMissingColons(
  { text, layout }: ErrorSite,
  line: Line,
): Repair[] {
  const { contentColumn, key: existingKey } = splitLine(line.source);
  // In `a {b: c}` and `a "b: c"`, the colon belongs to the value.
  if (existingKey !== undefined && !/ ["'[{]/.test(existingKey)) return [];
  const content = stripComment(line.source.slice(contentColumn));
  const match = FIRST_WORD_PATTERN.exec(content);
  if (!match) return [];

  function createRepair(
    key: string,
    separator: string,
    isClear: boolean,
  ): Repair {
    const start = line.start + contentColumn + key.length;
    return {
      finding: {
        code: 'missingColon',
        title: 'Missing colon',
        message: `${formatSnippet(key)} has no colon after it. Add a colon to make it a key.`,
        offset: line.start + contentColumn,
      },
      ambiguousMessage: `${formatSnippet(content)} is neither a “key: value” line nor a list item. Add the missing colon or dash, or remove the line.`,
      edit: {
        start,
        end: start + separator.length,
        insertedText: separator.includes('=') ? ': ' : ':',
      },
      label: isClear ? 'Add a colon' : undefined,
      cost: MISSING_COLON_COST + (key === match?.[1] ? 0 : MULTI_WORD_KEY_COST),
      isHighConfidence: separator !== '',
    };
  }

  const [, firstWord, separator] = match;
  const nextLine = findNextContentLine(text, line);
  const hasChildren =
    nextLine !== undefined &&
    splitLine(nextLine.source).contentColumn > contentColumn;
  const isKnown = isKnownKey(layout.conventions, firstWord);
  // A colon after “|” or “>” would turn the lines of a text block into keys.
  if (/[:： ][|>][+-]?$/.test(content))
    return firstWord === content
      ? []
      : [createRepair(firstWord, separator, true)];
  if (firstWord === content)
    return [createRepair(content, '', hasChildren || isKnown)];

  const isSentence = /^[A-Z][a-z]* [a-zA-Z]\S* \S/.test(content);
  return [
    createRepair(firstWord, separator, isKnown || !isSentence),
    createRepair(content, '', hasChildren),
  ];
}
