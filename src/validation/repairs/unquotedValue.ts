import { formatSnippet } from '../finding';
import { splitLine } from '../layout/entries';
import { createQuotingFix, NEEDS_QUOTES, stripComment } from '../quoting';
import type { ErrorSite } from '../syntax/errorSite';
import { checkCurlyQuotes } from '../warnings/curlyQuotes';
import type { Repair } from './repair';

/** Quotes make nearly any line valid, so every more specific repair comes first. */
const QUOTING_COST = 4;
const MAX_VALUE_LENGTH = 2000;

/** A tag, or an anchor that does not look like a colour code. */
const PROPERTIES_PATTERN = /^(?:!!?\w\S* +|&[a-z][a-z_-][\w-]* +)*/;

function countMatches(source: string, pattern: RegExp): number {
  return source.match(pattern)?.length ?? 0;
}

/** True for a value that was meant as quoted text or a collection, and has another mistake. */
function isMalformedSyntax(value: string): boolean {
  const isUnbalanced =
    countMatches(value, /[[{]/g) !== countMatches(value, /[\]}]/g);
  if (isUnbalanced && /^[[{]|[\]}]$/.test(value)) return true;
  if (/^["']/.test(value)) return value.split(value[0]).length % 2 === 0;
  return /^(\[[^\]]*\]|\{[^}]*\}|[[{].*[,:].*[\]},]|[|>]\S*)$/.test(value);
}

export function proposeQuoting({
  error,
  errorLine,
  bracketOffsets,
}: ErrorSite): Repair[] {
  if (
    error.code === 'KEY_OVER_1024_CHARS' ||
    error.message.startsWith('Comments must')
  )
    return [];
  const { valueColumn } = splitLine(errorLine.source);
  const rest = errorLine.source
    .slice(valueColumn)
    .replace(PROPERTIES_PATTERN, '');
  const start = errorLine.end - rest.length;
  const value = stripComment(rest);
  const isErrorInValue =
    error.start >= errorLine.start + valueColumn && error.end <= errorLine.end;
  if (!isErrorInValue || bracketOffsets.some(offset => offset < start))
    return [];
  if (value.length > MAX_VALUE_LENGTH || isMalformedSyntax(value)) return [];

  const startsWithIndicator = /^([,[\]{}&*!|>'"%@`]|[-?:]( |$))/.test(value);
  if (!startsWithIndicator && !/:(\s|$)/.test(value)) return [];
  const reason = startsWithIndicator
    ? `starts with “${value[0]}”, which has a special meaning in YAML`
    : 'contains a colon, which YAML reads as the end of another key';
  const { label, ...edit } =
    checkCurlyQuotes({ start, source: value })?.fix ??
    createQuotingFix(start, value);
  return [
    {
      finding: {
        ...NEEDS_QUOTES,
        message: `${formatSnippet(value)} ${reason}. Put quotes around the value.`,
        offset: start,
      },
      edit,
      label,
      cost: QUOTING_COST,
      isHighConfidence: true,
    },
  ];
}
