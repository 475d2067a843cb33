import { Composer, Lexer, Parser } from 'yaml';
import type { CST, ErrorCode, ParsedNode, YAMLError } from 'yaml';
import { createComplexityCheck, type ComplexityError } from '../complexity';

export interface ParserError {
  code: ErrorCode;
  message: string;
  start: number;
  end: number;
}

export interface ParsedStream {
  tokens: CST.Token[];
  /** The top node of each document. */
  roots: (ParsedNode | null)[];
  /** The error with the lowest offset. Later ones often only follow from it. */
  firstError: ParserError | undefined;
}

// The parser's checks for duplicate keys, in maps and in `!!omap`, are quadratic.
const COMPOSER_OPTIONS = {
  uniqueKeys: false,
  resolveKnownTags: false,
  schema: 'core',
  merge: false,
};

function parseTokens(text: string): {
  tokens: CST.Token[];
  limitError?: ComplexityError;
} {
  const parser = new Parser();
  const checkComplexity = createComplexityCheck(text, parser.stack);
  const tokens: CST.Token[] = [];
  let limitError: ComplexityError | undefined;
  for (const lexeme of new Lexer().lex(text)) {
    const { offset } = parser;
    for (const token of parser.next(lexeme)) tokens.push(token);
    limitError = checkComplexity(lexeme, offset);
    // After an error token, the parser rejects each remaining lexeme of the document.
    if (
      limitError ||
      (tokens.length > 0 && tokens[tokens.length - 1].type === 'error')
    )
      break;
  }
  if (limitError?.limit === 'nodeCount') throw limitError;
  return { tokens: [...tokens, ...parser.end()], limitError };
}

function isTabOnBlankLine(text: string, { code, pos }: YAMLError): boolean {
  return code === 'TAB_AS_INDENT' && (text[pos[1]] ?? '\n') === '\n';
}

/** Of two errors at one offset, the longer one comes first, as it shows where the parser noticed. */
function compareErrors(a: YAMLError, b: YAMLError): number {
  return a.pos[0] - b.pos[0] || b.pos[1] - a.pos[1];
}

function composeTokens(text: string, tokens: CST.Token[]): ParsedStream {
  const composer = new Composer(COMPOSER_OPTIONS);
  const roots: ParsedStream['roots'] = [];
  const errorLists: YAMLError[][] = [];
  for (const { contents, errors } of composer.compose(tokens)) {
    roots.push(contents);
    errorLists.push(errors);
  }
  errorLists.push(composer.streamInfo().errors);

  const errors = errorLists
    .flat()
    .filter(error => !isTabOnBlankLine(text, error));
  if (errors.length === 0) return { tokens, roots, firstError: undefined };
  const { code, message, pos } = errors.reduce((first, error) =>
    compareErrors(error, first) < 0 ? error : first,
  );
  const [start, end] = pos.map(offset => Math.min(offset, text.length));
  return { tokens, roots, firstError: { code, message, start, end } };
}

/** The composer creates an Error for each problem, and their stack traces can take gigabytes. */
function runWithoutStackTraces<Result>(run: () => Result): Result {
  const errorConstructor = Error as { stackTraceLimit?: number };
  const { stackTraceLimit } = errorConstructor;
  errorConstructor.stackTraceLimit = 0;
  try {
    return run();
  } finally {
    errorConstructor.stackTraceLimit = stackTraceLimit;
  }
}

/** Throws a ComplexityError when a document of `text` exceeds a limit. */
export function parseStream(text: string): ParsedStream {
  const { tokens, limitError } = parseTokens(text);
  const stream = runWithoutStackTraces(() => composeTokens(text, tokens));
  // Each error such as `a: b: c` nests the lines after it, so a flat file can reach the limit too.
  if (
    limitError &&
    (stream.firstError?.end ?? Infinity) >= limitError.finding.offset
  )
    throw limitError;
  return stream;
}
