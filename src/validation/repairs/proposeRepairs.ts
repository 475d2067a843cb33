import type { ErrorSite } from '../syntax/errorSite';
import { proposeBackslashEscapes } from './backslashes';
import { proposeClosingBrackets, proposeMissingCommas } from './brackets';
import { proposeQuoteEscapes } from './innerQuotes';
import { proposeAlignments } from './misalignment';
import { proposeMissingColons } from './missingColon';
import { proposeMissingDashes } from './missingDash';
import type { Repair } from './repair';
import { proposeColonRepairs, proposeDashRepairs } from './separators';
import { proposeTabReplacements } from './tabIndentation';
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

/** Later lines come first, so that of two equally likely lines the later one is reported. */
export function proposeRepairs(site: ErrorSite): Repair[] {
  return [
    ...SITE_PROPOSERS.flatMap(propose => propose(site)),
    ...[...site.suspectLines]
      .reverse()
      .flatMap(line => LINE_PROPOSERS.flatMap(propose => propose(site, line))),
  ];
}
