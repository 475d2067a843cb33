import type { ColorName } from '../theme/colors';
import { listContextLines, readLineStart } from './contextLines';
import { isQuotedScalar, lexLines, type Token } from './lexLines';
import type { LineSource, SyntaxSpan } from './types';

const MAX_LEXED_TEXT_LENGTH = 24_000;
const MIN_LEXED_LINE_LENGTH = 160;

// The plain scalars that the YAML 1.2 core schema does not read as strings.
const KEYWORD = /^(true|True|TRUE|false|False|FALSE|null|Null|NULL|~)$/;
const NUMBER =
  /^([-+]?(\.\d+|\d+(\.\d*)?)([eE][-+]?\d+)?|0o[0-7]+|0x[\da-fA-F]+|[-+]?\.(inf|Inf|INF)|\.(nan|NaN|NAN))$/;

function getTokenColor(token: Token, nextToken?: Token): ColorName | null {
  const isKey =
    nextToken?.type === 'map-value-ind' &&
    (token.type === 'scalar' || isQuotedScalar(token));
  if (isKey) return 'syntaxKey';
  switch (token.type) {
    case 'scalar':
      if (KEYWORD.test(token.text)) return 'syntaxKeyword';
      return NUMBER.test(token.text) ? 'syntaxNumber' : null;
    case 'single-quoted-scalar':
    case 'double-quoted-scalar':
    case 'block-scalar':
      return 'syntaxString';
    case 'anchor':
    case 'alias':
      return 'syntaxAnchor';
    case 'tag':
    case 'directive-line':
    case 'block-scalar-header':
      return 'syntaxKeyword';
    case 'comment':
      return 'syntaxComment';
    case null:
      return null;
    default:
      return 'onSurfaceVariant';
  }
}

/** Shortens the lines equally if together they exceed `MAX_LEXED_TEXT_LENGTH`. */
function readLines(source: LineSource, lineNumbers: number[]): string[] {
  const lines = lineNumbers.map(number => readLineStart(source, number));
  const totalLength = lines.reduce((sum, line) => sum + line.length, 0);
  if (totalLength <= MAX_LEXED_TEXT_LENGTH) return lines;
  const maxLength = Math.floor(MAX_LEXED_TEXT_LENGTH / lines.length);
  return lines.map(line =>
    line.slice(0, Math.max(maxLength, MIN_LEXED_LINE_LENGTH)),
  );
}

/** Returns the sorted spans of each line from `firstLine` to `lastLine`. Plain strings have none. */
export function highlightLines(
  source: LineSource,
  firstLine: number,
  lastLine: number,
): SyntaxSpan[][] {
  const lineNumbers = listContextLines(source, firstLine, lastLine);
  const lines = readLines(source, lineNumbers);
  const tokens = lexLines(lines);
  const spans = lines.map((): SyntaxSpan[] => []);
  tokens.forEach((token, tokenIndex) => {
    const color = getTokenColor(token, tokens[tokenIndex + 1]);
    if (!color) return;
    token.text.split('\n').forEach((part, partIndex) => {
      const lineIndex = token.lineIndex + partIndex;
      const start = partIndex === 0 ? token.column : 0;
      const end = Math.min(start + part.length, lines[lineIndex].length);
      if (start < end) spans[lineIndex].push({ start, end, color });
    });
  });
  return spans.slice(
    lineNumbers.indexOf(firstLine),
    lineNumbers.indexOf(lastLine) + 1,
  );
}
