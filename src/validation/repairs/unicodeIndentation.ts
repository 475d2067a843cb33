import {
  createSpaceIndentEdit,
  getIndentation,
  isUnicodeSpaceIndented,
  REPLACE_WITH_SPACES,
} from '../indentation';
import type { Line } from '../lines';
import type { ErrorSite } from '../syntax/errorSite';
import type { Repair } from './repair';

export function createUnicodeSpaceRepair(text: string, line: Line): Repair {
  const kind = getIndentation(line).includes('\u3000')
    ? 'full-width'
    : 'non-breaking';
  return {
    finding: {
      code: 'unicodeIndentation',
      title: 'Wrong kind of space',
      message: `This line is indented with a ${kind} space, which YAML reads as text, not as indentation. Use ordinary spaces.`,
      offset: line.start + line.indent,
    },
    edit: createSpaceIndentEdit(text, line, isUnicodeSpaceIndented, 2),
    label: REPLACE_WITH_SPACES,
    cost: -2,
    isHighConfidence: true,
  };
}

export function proposeUnicodeSpaceReplacements(
  { text }: ErrorSite,
  line: Line,
): Repair[] {
  return isUnicodeSpaceIndented(line)
    ? [createUnicodeSpaceRepair(text, line)]
    : [];
}
