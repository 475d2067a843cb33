import { CST, Lexer } from 'yaml';

const MAX_QUOTE_REPAIRS = 8;
const MODE_TOKENS = [CST.DOCUMENT, CST.FLOW_END, CST.SCALAR];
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

function readTokens(lines: string[]): Token[] {
  const tokens: Token[] = [];
  let lineIndex = 0;
  let column = 0;
  let scalarType: Token['type'] = 'scalar';
  let isScalarNext = false;
  for (const text of new Lexer().lex(lines.join('\n'))) {
    if (!isScalarNext && MODE_TOKENS.includes(text)) {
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
    while (lineIndex < lines.length - 1 && column > lines[lineIndex].length) {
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
