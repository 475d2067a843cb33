import { CST, Lexer } from 'yaml';
import { getLineEnd } from '../validation/lines';

export interface Token {
  /** Scalars of every style and aliases have the type `scalar`. */
  type: CST.TokenType | 'lexer-end';
  /** The resolved value of a scalar, otherwise the source. */
  value: string;
  offset: number;
  line: number;
  col: number;
}

interface Scanner {
  text: string;
  offset: number;
  line: number;
  lineStart: number;
  onToken: (token: Token) => void;
}

const KEY_INDICATOR = /[ \t]*:(\s|$)/y;
const AFTER_CLOSING_QUOTE = /[ \t]*([\n#:,\]}]|$)/y;
/** Helm and Jinja syntax, which the lexer would read as flow maps. */
const TEMPLATE_START = /\{[{%]/y;

function matchesAt(pattern: RegExp, text: string, offset: number): boolean {
  pattern.lastIndex = offset;
  return pattern.test(text);
}

function skipSource(scanner: Scanner, source: string): void {
  let index = source.indexOf('\n');
  for (; index !== -1; index = source.indexOf('\n', index + 1)) {
    scanner.line += 1;
    scanner.lineStart = scanner.offset + index + 1;
  }
  scanner.offset += source.length;
}

function emitToken(
  scanner: Scanner,
  type: Token['type'],
  source: string,
  value: string = source,
): void {
  const { offset, line, lineStart } = scanner;
  scanner.onToken({ type, value, offset, line, col: offset - lineStart + 1 });
  skipSource(scanner, source);
}

function emitRestOfLine(scanner: Scanner): void {
  const { text, offset } = scanner;
  emitToken(scanner, 'scalar', text.slice(offset, getLineEnd(text, offset)));
}

function emitFlowScalar(
  scanner: Scanner,
  type: CST.FlowScalar['type'],
  source: string,
): void {
  const token = { type, source, offset: 0, indent: 0 };
  // Validation reports a malformed scalar; the outline shows what can be read of it.
  const { value } = CST.resolveAsScalar(token, false, () => undefined);
  emitToken(scanner, 'scalar', source, value);
}

/** An unclosed quote runs to an outdented line, the end of the text or another scalar's opening quote. */
function isUnclosedQuote({ text, offset }: Scanner, source: string): boolean {
  return (
    !source.endsWith(source[0]) ||
    (source.includes('\n') &&
      !matchesAt(AFTER_CLOSING_QUOTE, text, offset + source.length))
  );
}

/** Emits tokens up to the end of the text, or up to an error that would hide the keys after it. */
function scanUntilError(scanner: Scanner): void {
  const { text } = scanner;
  let isScalarNext = false;
  let isBlockScalar = false;
  let flowDepth = 0;
  for (const source of new Lexer().lex(text.slice(scanner.offset))) {
    if (isBlockScalar && scanner.offset > scanner.lineStart) {
      // The rest of the header's line.
      skipSource(scanner, source);
      continue;
    }
    if (!isScalarNext && source === CST.SCALAR) {
      isScalarNext = true;
      continue;
    }
    const type = isScalarNext ? 'scalar' : CST.tokenType(source);
    isScalarNext = false;
    switch (type) {
      case 'scalar':
        if (isBlockScalar) {
          emitToken(scanner, type, source);
          isBlockScalar = false;
        } else if (
          flowDepth === 0 &&
          source.includes('\n') &&
          matchesAt(KEY_INDICATOR, text, scanner.offset + source.length)
        ) {
          // The last line is an over-indented key, not a continuation of the value.
          emitToken(scanner, type, source.slice(0, source.lastIndexOf('\n')));
          return;
        } else {
          emitFlowScalar(scanner, type, source);
        }
        break;
      case 'single-quoted-scalar':
      case 'double-quoted-scalar':
        if (isUnclosedQuote(scanner, source)) {
          emitRestOfLine(scanner);
          return;
        }
        emitFlowScalar(scanner, type, source);
        break;
      case 'alias':
        emitToken(scanner, 'scalar', source);
        break;
      case 'block-scalar-header':
        isBlockScalar = true;
        skipSource(scanner, source);
        break;
      case 'flow-map-start':
      case 'flow-seq-start':
        if (
          flowDepth === 0 &&
          matchesAt(TEMPLATE_START, text, scanner.offset)
        ) {
          emitRestOfLine(scanner);
          return;
        }
        flowDepth += 1;
        emitToken(scanner, type, source);
        break;
      case 'flow-map-end':
      case 'flow-seq-end':
        flowDepth = Math.max(flowDepth - 1, 0);
        emitToken(scanner, type, source);
        break;
      case 'flow-error-end':
        // The lexer has consumed the indentation of the outdented line.
        scanner.offset = scanner.lineStart;
        return;
      case 'doc-mode':
        break;
      case 'space':
      case 'newline':
      case 'comment':
      case 'directive-line':
      case 'byte-order-mark':
      case null:
        skipSource(scanner, source);
        break;
      default:
        emitToken(scanner, type, source);
    }
  }
}

/**
 * Calls `onToken` for each token of `text` that carries structure or a value.
 * A `lexer-end` token follows the last one, and each error after which the lexer
 * restarts outside any flow collection.
 */
export function scanTokens(
  text: string,
  onToken: (token: Token) => void,
): void {
  const scanner: Scanner = { text, offset: 0, line: 1, lineStart: 0, onToken };
  while (scanner.offset < text.length) {
    scanUntilError(scanner);
    emitToken(scanner, 'lexer-end', '');
  }
}
