import { formatSnippet } from '../finding';
import { splitLine } from '../layout/entries';
import type { Line } from '../lines';
import { stripComment } from '../quoting';
import type { ErrorSite } from '../syntax/errorSite';
import type { Repair } from './repair';

const FULL_WIDTH_COLON = '：';
const MAX_COLON_COUNT = 3;
const LATER_COLON_COST = 2;
/** In `image nginx:1.27`, the missing colon is the likelier mistake. */
const SPACE_IN_KEY_COST = 6;
const MAX_COUNTED_SPACES = 2;

function describeMissingSpace(
  text: string,
  offset: number,
  subject: string,
): string {
  return text[offset + 1] === '\u00a0'
    ? `${subject} is followed by a non-breaking space. Replace it with an ordinary space.`
    : `${subject} has no space after it. Add a space after the ${text[offset] === '-' ? 'dash' : 'colon'}.`;
}

function createSpaceRepair(
  text: string,
  offset: number,
  subject: string,
): Repair {
  const start = offset + 1;
  return {
    finding: {
      code: 'missingSpace',
      title: 'Missing space',
      message: describeMissingSpace(text, offset, subject),
      offset,
    },
    edit: {
      start,
      end: text[start] === '\u00a0' ? start + 1 : start,
      insertedText: ' ',
    },
    label: 'Add a space',
    cost: 0,
    isHighConfidence: true,
  };
}

/** Makes the ordinary or full-width colon at `offset` end `key`. */
function createColonRepair(text: string, offset: number, key: string): Repair {
  if (text[offset] !== FULL_WIDTH_COLON) {
    return createSpaceRepair(
      text,
      offset,
      `The colon of ${formatSnippet(key)}`,
    );
  }
  const hasSpace = ' \n'.includes(text.charAt(offset + 1));
  return {
    finding: {
      code: 'fullWidthColon',
      title: 'Full-width colon',
      message: `${formatSnippet(key)} is followed by a full-width colon “${FULL_WIDTH_COLON}”. Replace it with an ordinary colon and a space.`,
      offset,
    },
    edit: {
      start: offset,
      end: offset + 1,
      insertedText: hasSpace ? ':' : ': ',
    },
    label: 'Replace the colon',
    cost: 0,
    isHighConfidence: true,
  };
}

export function proposeColonRepairs(
  { text, layout }: ErrorSite,
  line: Line,
): Repair[] {
  const { contentColumn, key } = splitLine(line.source);
  // In `a:{b: c}` and `a:"b: c"`, the colon that has a space belongs to the value.
  if (key !== undefined && !/^[^\s"']+[:：](["'[{]|\S* )/.test(key)) return [];
  const content = key ?? stripComment(line.source.slice(contentColumn));
  const pattern = /:(?![ \t]|\/\/|$)|：/g;
  pattern.lastIndex = /^["']/.test(content)
    ? content.indexOf(content[0], 1)
    : 1;

  const hasMultiWordKeys = layout.entries.some(
    entry => entry.lineStart !== line.start && entry.key.includes(' '),
  );
  const spaceCost = hasMultiWordKeys
    ? SPACE_IN_KEY_COST / 2
    : SPACE_IN_KEY_COST;
  const repairs: Repair[] = [];
  let match = pattern.exec(content);
  while (match && repairs.length < MAX_COLON_COUNT) {
    const offset = line.start + contentColumn + match.index;
    const name = content.slice(0, match.index);
    const spaceCount = Math.min(
      name.trim().split(' ').length - 1,
      MAX_COUNTED_SPACES,
    );
    repairs.push({
      ...createColonRepair(text, offset, name),
      cost: repairs.length * LATER_COLON_COST + spaceCount * spaceCost,
    });
    match = pattern.exec(content);
  }
  return repairs;
}

export function proposeDashRepairs({ text }: ErrorSite, line: Line): Repair[] {
  if (!/^ *-[^ \t-]/.test(line.source)) return [];
  return [
    createSpaceRepair(
      text,
      line.start + line.indent,
      'The dash of this list item',
    ),
  ];
}
