import { diffTexts } from '../../review/diffTexts';
import { formatHunk, type FormattedLine } from '../../review/formatHunk';
import {
  CONTEXT_LENGTH,
  markSpecialCharacters,
  MAX_LINE_LENGTH,
} from '../../review/formatLine';
import { createLineSource } from '../../syntax/createLineSource';
import { highlightLines } from '../../syntax/highlightLines';
import type { SyntaxSpan } from '../../syntax/types';
import { applyEdit } from '../../validation/textEdit';
import type { QuickFix } from '../../validation/types';
import type { TextPosition } from '../protocol';

const LINE_COUNT_BEFORE = 2;
const LINE_COUNT_AFTER = 1;
const MAX_PREVIEW_LINE_COUNT = 6;

interface ExcerptLine {
  lineNumber: number;
  text: string;
  spans: SyntaxSpan[];
}

function getStartOffset(lines: string[], col: number): number {
  if (col > MAX_LINE_LENGTH) return col - 1 - CONTEXT_LENGTH;
  const indentLengths = lines
    .map(line => line.search(/[^ ]/))
    .filter(length => length >= 0);
  return Math.min(col - 1, ...indentLengths);
}

/** Returns the lines around `position` in `lfText`, without their common indentation. */
export function getExcerpt(
  lfText: string,
  { line, col }: TextPosition,
): ExcerptLine[] {
  const leadingLines = lfText.split('\n', line + LINE_COUNT_AFTER);
  const firstLine = Math.max(1, line - LINE_COUNT_BEFORE);
  const lines = leadingLines.slice(firstLine - 1);
  const spansByLine = highlightLines(
    createLineSource(leadingLines),
    firstLine,
    leadingLines.length,
  );
  const start = getStartOffset(lines, col);
  const end = start + MAX_LINE_LENGTH;

  return lines.map((text, index) => {
    // A mark can be longer than its character, which moves the spans after it.
    const formatPrefix = (offset: number) =>
      markSpecialCharacters(text.slice(start, Math.min(offset, end)));
    const spans = spansByLine[index]
      .map(span => ({
        ...span,
        start: formatPrefix(span.start).length,
        end: formatPrefix(span.end).length,
      }))
      .filter(span => span.start < span.end);
    return { lineNumber: firstLine + index, text: formatPrefix(end), spans };
  });
}

/** Returns the first lines that `fix` changes in `lfText`, before and after. */
export function getFixPreview(lfText: string, fix: QuickFix): FormattedLine[] {
  return diffTexts(lfText, applyEdit(lfText, fix))
    .slice(0, MAX_PREVIEW_LINE_COUNT)
    .flatMap(hunk => formatHunk(hunk, MAX_PREVIEW_LINE_COUNT).lines)
    .slice(0, MAX_PREVIEW_LINE_COUNT);
}
