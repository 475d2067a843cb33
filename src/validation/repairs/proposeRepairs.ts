import type { ErrorSite } from '../syntax/errorSite';
import { proposeBackslashEscapes } from './backslashes';
import { proposeQuoteEscapes } from './innerQuotes';
import { proposeAlignments } from './misalignment';
import { proposeMissingColons } from './missingColon';
import { proposeMissingCommas } from './missingComma';
import { proposeMissingDashes } from './missingDash';
import type { Repair } from './repair';
import { proposeColonRepairs, proposeDashRepairs } from './separators';
import { proposeTabReplacements } from './tabIndentation';
import { proposeClosingBrackets } from './unclosedBracket';
import { proposeClosingQuotes } from './unclosedQuote';
import { proposeUnicodeSpaceReplacements } from './unicodeIndentation';
import { proposeQuoting } from './unquotedValue';

const SITE_PROPOSERS = [
  proposeClosingQuotes,
  proposeQuoteEscapes,
  proposeBackslashEscapes,
  proposeClosingBrackets,
  proposeQuoting,
];

const LINE_PROPOSERS = [
  proposeTabReplacements,
  proposeUnicodeSpaceReplacements,
  proposeColonRepairs,
  proposeDashRepairs,
  proposeMissingCommas,
  proposeMissingColons,
  proposeMissingDashes,
  proposeAlignments,
];

/** On one very long line, such as minified JSON, only edits this near the error are tried. */
const MAX_COLUMN_DISTANCE = 4000;

function isNearError(
  { error, errorLine }: ErrorSite,
  { edit }: Repair,
): boolean {
  const isOnErrorLine =
    edit.start >= errorLine.start && edit.end <= errorLine.end;
  return (
    !isOnErrorLine ||
    Math.max(error.start - edit.start, edit.end - error.end) <=
      MAX_COLUMN_DISTANCE
  );
}

export function proposeRepairs(site: ErrorSite): Repair[] {
  if (site.error.code === 'BAD_DIRECTIVE') return [];
  // Of two equally likely lines, the later one is reported.
  const lines = [...site.suspectLines].reverse();
  const repairs = [
    ...SITE_PROPOSERS.flatMap(propose => propose(site)),
    ...lines.flatMap(line =>
      LINE_PROPOSERS.flatMap(propose => propose(site, line)),
    ),
  ];
  return site.bracketOffsets.length > 0
    ? repairs.filter(repair => isNearError(site, repair))
    : repairs;
}
