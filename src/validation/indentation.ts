import { findLastLine, type Line } from './lines';
import type { TextEdit } from './textEdit';

export const REPLACE_WITH_SPACES = 'Replace with spaces';

export const MISALIGNED_LINE = {
  code: 'misalignedLine',
  title: 'Wrong indentation',
};

export const TAB_INDENTATION = {
  code: 'tabIndentation',
  title: 'Tab in indentation',
  message:
    'This line is indented with a tab, and YAML allows only spaces. Replace the tab with spaces.',
};

export function getIndentation({ source }: Line): string {
  return source.slice(0, source.search(/\S|$/));
}

export function isTabIndented(line: Line): boolean {
  return getIndentation(line).includes('\t');
}

/** Such a line is an error only directly after a block scalar. */
export function isBlankWithTab(line: Line): boolean {
  return isTabIndented(line) && line.source.trim() === '';
}

/** True for a non-breaking, full-width or other Unicode space, which YAML reads as text. */
export function isUnicodeSpaceIndented(line: Line): boolean {
  return /[\u00a0\u2000-\u200a\u202f\u3000]/.test(getIndentation(line));
}

/** Converts to spaces the indentation of `first` and of the next lines that pass `isAffected`. */
export function createSpaceIndentEdit(
  text: string,
  first: Line,
  isAffected: (line: Line) => boolean,
  tabWidth: number,
): TextEdit {
  const last = findLastLine(text, first, isAffected);
  const end = last.start + getIndentation(last).length;
  const convertIndentation = (indentation: string): string =>
    indentation
      .replace(/\t/g, ' '.repeat(tabWidth))
      .replace(/\u3000/g, '  ')
      .replace(/[^ ]/g, ' ');
  const insertedText = text
    .slice(first.start, end)
    .split('\n')
    .map(source => source.replace(/^\s+/, convertIndentation))
    .join('\n');
  return { start: first.start, end, insertedText };
}
