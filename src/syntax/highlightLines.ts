import type { ColorName } from '../theme/colors';
import { listContextLines, readLineStart } from './contextLines';
import { isQuotedScalar, lexLines, type Token } from './lexLines';
import type { LineSource, SyntaxSpan } from './types';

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

/** Returns the sorted spans of each line from `firstLine` to `lastLine`. Plain strings have none. */
export function highlightLines(
  source: LineSource,
  firstLine: number,
  lastLine: number,
): SyntaxSpan[][] {
  const lineNumbers = listContextLines(source, firstLine, lastLine);
  const lines = lineNumbers.map(number => readLineStart(source, number));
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
