import {
  createSpaceIndentEdit,
  getIndentation,
  isBlankWithTab,
  isTabIndented,
  REPLACE_WITH_SPACES,
  TAB_INDENTATION,
} from '../indentation';
import {
  findNextContentLine,
  findPreviousContentLine,
  type Line,
} from '../lines';
import type { ErrorSite } from '../syntax/errorSite';
import type { TextEdit } from '../textEdit';
import { findCandidateIndents } from './columns';
import type { Repair } from './repair';

const TAB_WIDTHS = [2, 4];
const MAX_BLOCK_LENGTH = 100_000;
/** A tab is rarely typed where no indentation is meant. */
const NO_INDENTATION_COST = 3;

export function proposeTabReplacements(site: ErrorSite, line: Line): Repair[] {
  if (!isTabIndented(line)) return [];
  const { text } = site;
  const createRepair = (edit: TextEdit, cost: number): Repair => ({
    finding: {
      ...TAB_INDENTATION,
      offset: line.start + line.source.indexOf('\t'),
    },
    edit,
    label: REPLACE_WITH_SPACES,
    cost,
    isHighConfidence: true,
  });

  const end = line.start + getIndentation(line).length;
  if (isBlankWithTab(line)) {
    return [
      {
        ...createRepair({ start: line.start, end, insertedText: '' }, 0),
        label: 'Remove the tab',
      },
    ];
  }
  const lineRepairs = findCandidateIndents(site, line).map(indent =>
    createRepair(
      { start: line.start, end, insertedText: ' '.repeat(indent) },
      indent === 0 ? NO_INDENTATION_COST : 0,
    ),
  );

  const [followsTab, precedesTab] = [
    findPreviousContentLine(text, line),
    findNextContentLine(text, line),
  ].map(neighbor => neighbor && isTabIndented(neighbor));
  if (followsTab || !precedesTab) return lineRepairs;
  const searchedText = text.slice(0, line.end + MAX_BLOCK_LENGTH);
  const blockRepairs = TAB_WIDTHS.map(tabWidth =>
    createRepair(
      createSpaceIndentEdit(searchedText, line, isTabIndented, tabWidth),
      0,
    ),
  );
  return [...blockRepairs, ...lineRepairs];
}
