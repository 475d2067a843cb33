import { CST, Lexer } from 'yaml';

const MAX_QUOTE_REPAIRS = 8;
const MODE_TOKENS = [CST.DOCUMENT, CST.FLOW_END, CST.SCALAR];
const MODE_CHARACTERS = new RegExp(MODE_TOKENS.join('|'), 'g');
const AFTER_CLOSING_QUOTE = /^[ \t]*([#,:\]}]|$)/;

export interface Token {
  type: CST.TokenType | 'block-scalar' | null;
  /** A scalar's text can span several lines. */
  text: string;
  /** The index of the token's first line. */
  lineIndex: number;
  /** The 0-based offset in that line. */
  column: number;
}

export function isQuotedScalar({ type }: Token): boolean {
  return type === 'single-quoted-scalar' || type === 'double-quoted-scalar';
}

function readTokens(lines: string[], firstIndex: number = 0): Token[] {
  const tokens: Token[] = [];
  let lineIndex = firstIndex;
  let column = 0;
  let scalarType: Token['type'] = 'scalar';
  let isScalarNext = false;
  // The mode tokens are control characters, which an invalid file can also contain.
  const input = lines
    .slice(firstIndex)
    .join('\n')
    .replace(MODE_CHARACTERS, '_');
  for (const text of new Lexer().lex(input)) {
    if (MODE_TOKENS.includes(text)) {
      // The lexer loses the indentation of the line that ends an unclosed bracket.
      if (text === CST.FLOW_END && lineIndex > firstIndex) {
        return tokens.concat(readTokens(lines, lineIndex));
      }
      isScalarNext = text === CST.SCALAR;
      continue;
    }
    const type: Token['type'] = isScalarNext ? scalarType : CST.tokenType(text);
    if (isScalarNext) scalarType = 'scalar';
    if (type === 'block-scalar-header') scalarType = 'block-scalar';
    isScalarNext = false;
    if (type !== 'space' && type !== 'newline' && text !== '') {
      tokens.push({ type, text, lineIndex, column });
    }
    column += text.length;
    while (column > lines[lineIndex].length) {
      column -= lines[lineIndex].length + 1;
      lineIndex++;
    }
  }
  return tokens;
}

/** Detects a multi-line quoted scalar that has no closing quote, or ends at an opening one. */
function isUnclosedQuote(token: Token, lines: string[]): boolean {
  if (!isQuotedScalar(token) || !token.text.includes('\n')) return false;
  const parts = token.text.split('\n');
  const lastPart = parts[parts.length - 1];
  const lastLine = lines[token.lineIndex + parts.length - 1];
  return (
    !lastPart.endsWith(token.text[0]) ||
    !AFTER_CLOSING_QUOTE.test(lastLine.slice(lastPart.length))
  );
}

/**
 * Returns the `yaml` lexer's tokens for `lines`, without spaces and line breaks.
 * An unclosed quote is closed after the end of its line.
 */
export function lexLines(lines: string[]): Token[] {
  const repairedLines = [...lines];
  let tokens = readTokens(repairedLines);
  for (let repairCount = 0; repairCount < MAX_QUOTE_REPAIRS; repairCount++) {
    const quote = tokens.find(token => isUnclosedQuote(token, repairedLines));
    if (!quote) break;
    // The space prevents an escape sequence with the last character of the line.
    repairedLines[quote.lineIndex] += ` ${quote.text[0]}`;
    tokens = readTokens(repairedLines);
  }
  return tokens;
}
