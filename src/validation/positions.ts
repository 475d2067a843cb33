import { LineCounter } from 'yaml';
import type { Finding } from './finding';
import type { Diagnostic } from './types';

const BOM = '\ufeff';

/** The parser rejects a BOM before a top-level list, and CR-only line endings. */
export function normalizeText(text: string): string {
  return text.slice(text.startsWith(BOM) ? 1 : 0).replace(/\r\n?/g, '\n');
}

function countLines(text: string, firstLineStart: number): LineCounter {
  const lineCounter = new LineCounter();
  lineCounter.addNewLine(firstLineStart);
  const lineBreak = /\r\n?|\n/g;
  while (lineBreak.test(text)) lineCounter.addNewLine(lineBreak.lastIndex);
  return lineCounter;
}

/** Converts findings in `normalizedText` to diagnostics whose fixes apply to `text`. */
export function createDiagnostics(
  findings: Finding[],
  text: string,
  normalizedText: string,
): Diagnostic[] {
  if (findings.length === 0) return [];
  const normalizedLines = countLines(normalizedText, 0);
  const { lineStarts } =
    text.length === normalizedText.length
      ? normalizedLines
      : countLines(text, text.startsWith(BOM) ? 1 : 0);

  function getTextOffset(offset: number): number {
    const { line, col } = normalizedLines.linePos(offset);
    return lineStarts[line - 1] + col - 1;
  }

  return findings.map(({ code, title, message, offset, fix }) => ({
    code,
    title,
    message:
      typeof message === 'string'
        ? message
        : `${message.before}${normalizedLines.linePos(message.offset).line}${message.after}`,
    ...normalizedLines.linePos(offset),
    ...(fix && {
      fix: {
        ...fix,
        start: getTextOffset(fix.start),
        end: getTextOffset(fix.end),
      },
    }),
  }));
}
