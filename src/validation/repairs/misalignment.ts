import { formatSnippet } from '../finding';
import { MISALIGNED_LINE } from '../indentation';
import { splitLine } from '../layout/entries';
import { findOpenEntries } from '../layout/layout';
import {
  findLastLine,
  findNextContentLine,
  findPreviousContentLine,
  type Line,
} from '../lines';
import type { ErrorSite } from '../syntax/errorSite';
import type { TextEdit } from '../textEdit';
import { findCandidateIndents } from './columns';
import type { Repair } from './repair';

/** A longer block is too much to review in the preview of a fix. */
const MAX_EDIT_LENGTH = 2000;
const BLOCK_SHIFT_COST = 2.5;
const SIBLING_SHIFT_COST = 4;
const UNALIGNED_TEXT_COST = 2;
const ODD_INDENT_COST = 2;
/** Unquoted text seldom continues on another line. */
const PLAIN_TEXT_COST = 2;

function createShiftEdit(
  text: string,
  first: Line,
  last: Line,
  shift: number,
): TextEdit {
  const end = last.start + last.indent;
  const insertedText = text
    .slice(first.start, end)
    .split('\n')
    .map((source, index, sources) => {
      if (source === '' && index < sources.length - 1) return source;
      return source.replace(/^ */, ({ length }) =>
        ' '.repeat(Math.max(0, length + shift)),
      );
    })
    .join('\n');
  return { start: first.start, end, insertedText };
}

function describeSubject({ source, indent }: Line): string | undefined {
  const { contentColumn, key } = splitLine(source);
  if (contentColumn > indent) return 'This list item';
  return key === undefined ? undefined : formatSnippet(key);
}

/** One space too many or too few is the likeliest mistake, then one level, or no indentation at all. */
function getShiftCost({ indent }: Line, shift: number): number {
  if (Math.abs(shift) === 1) return 1;
  return Math.abs(shift) === 2 || indent === 0 ? 2 : 3;
}

function createRepair(
  text: string,
  first: Line,
  last: Line,
  indent: number,
  cost: number,
): Repair {
  const shift = indent - first.indent;
  const spaces =
    Math.abs(shift) === 1 ? '1 space' : `${Math.abs(shift)} spaces`;
  const subject = describeSubject(first) ?? 'This line';
  const object = first === last ? 'it' : 'it and the lines that belong with it';
  const direction = shift < 0 ? 'left' : 'right';
  return {
    finding: {
      ...MISALIGNED_LINE,
      message: `${subject} does not line up with the lines around it. Move ${object} ${spaces} to the ${direction}.`,
      offset: first.start + first.indent,
    },
    ambiguousMessage: `${subject} does not line up with the lines around it. Give it the same indentation as the lines that it belongs with.`,
    edit: createShiftEdit(text, first, last, shift),
    label: `${shift < 0 ? 'Remove' : 'Add'} ${spaces}`,
    cost: cost + getShiftCost(first, shift),
    isHighConfidence: false,
  };
}

function isInPlainText({ scalar, bracketOffsets }: ErrorSite): boolean {
  return bracketOffsets.length === 0 && (scalar?.type ?? 'scalar') === 'scalar';
}

/** True if a key or item at `indent` would become more text of the unquoted value above it. */
function foldsIntoValue(site: ErrorSite, line: Line, indent: number): boolean {
  const [previous] = findOpenEntries(site.layout, line.start);
  if (!previous?.hasInlineValue || indent <= previous.column) return false;
  return describeSubject(line) !== undefined && isInPlainText(site);
}

/** Text that continues a value has no entry to cost, so it is compared with its neighbours. */
function getTextCost(site: ErrorSite, line: Line, indent: number): number {
  const { text } = site;
  if (describeSubject(line)) return 0;
  const neighbors = [
    findPreviousContentLine(text, line),
    findNextContentLine(text, line),
  ];
  const isAligned = neighbors.some(
    neighbor => neighbor?.indent === indent && !describeSubject(neighbor),
  );
  if (isAligned) return 0;

  return (
    UNALIGNED_TEXT_COST +
    (indent % 2) * ODD_INDENT_COST +
    (isInPlainText(site) ? PLAIN_TEXT_COST : 0)
  );
}

/** Proposes to move a line: alone, with its children, or with its following siblings too. */
export function proposeAlignments(site: ErrorSite, line: Line): Repair[] {
  const { text } = site;
  if (/^ *[^\S ]|^(---|\.\.\.)(\s|$)/.test(line.source)) return [];
  const searchedText = text.slice(0, line.end + 2 * MAX_EDIT_LENGTH);
  const lastChild = findLastLine(
    searchedText,
    line,
    ({ indent }) => indent > line.indent,
  );
  const lastSibling = findLastLine(
    searchedText,
    lastChild,
    ({ indent }) => indent > 0 && indent >= line.indent,
  );

  const extents = [{ last: line, cost: 0 }];
  if (lastChild !== line)
    extents.push({ last: lastChild, cost: BLOCK_SHIFT_COST });
  if (lastSibling !== lastChild)
    extents.push({ last: lastSibling, cost: SIBLING_SHIFT_COST });

  return findCandidateIndents(site, line)
    .filter(
      indent => indent !== line.indent && !foldsIntoValue(site, line, indent),
    )
    .flatMap(indent =>
      extents
        .filter(({ last }) => last.start - line.start <= MAX_EDIT_LENGTH)
        .map(({ last, cost }) =>
          createRepair(
            text,
            line,
            last,
            indent,
            cost + getTextCost(site, line, indent),
          ),
        ),
    );
}
