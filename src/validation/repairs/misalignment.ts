import { formatSnippet } from '../finding';
import { splitLine } from '../layout/entries';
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
      code: 'misalignedLine',
      title: 'Wrong indentation',
      message: `${subject} does not line up with the lines around it. Move ${object} ${spaces} to the ${direction}.`,
      offset: first.start + first.indent,
    },
    ambiguousMessage: `${subject} does not line up with the lines around it. Give it the same indentation as the lines that it belongs with.`,
    edit: createShiftEdit(text, first, last, shift),
    label: `${shift < 0 ? 'Remove' : 'Add'} ${spaces}`,
    cost: cost + 1.5 * Math.log(Math.abs(shift)),
    isEvident: false,
  };
}

/** Text that continues a value has no entry to cost, so it is compared with its neighbours. */
function getTextCost(text: string, line: Line, indent: number): number {
  if (describeSubject(line)) return 0;
  const neighbors = [
    findPreviousContentLine(text, line),
    findNextContentLine(text, line),
  ];
  if (neighbors.some(neighbor => neighbor?.indent === indent)) return 0;
  return UNALIGNED_TEXT_COST * (1 + (indent % 2));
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
    .filter(indent => indent !== line.indent)
    .flatMap(indent =>
      extents
        .filter(({ last }) => last.start - line.start <= MAX_EDIT_LENGTH)
        .map(({ last, cost }) =>
          createRepair(
            text,
            line,
            last,
            indent,
            cost + getTextCost(text, line, indent),
          ),
        ),
    );
}
