import { Composer, Lexer, Parser } from 'yaml';
import type { CST, Document, ErrorCode, YAMLError } from 'yaml';
import { createComplexityGuard } from '../complexity';

export interface ParserError {
  code: ErrorCode;
  message: string;
  start: number;
  end: number;
}

export interface ParsedStream {
  tokens: CST.Token[];
  documents: Document.Parsed[];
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

function parseTokens(text: string): CST.Token[] {
  const parser = new Parser();
  const checkComplexity = createComplexityGuard(parser.stack);
  const tokens: CST.Token[] = [];
  for (const lexeme of new Lexer().lex(text)) {
    const { offset } = parser;
    for (const token of parser.next(lexeme)) {
      tokens.push(token);
      // After this error the parser rejects each remaining lexeme of the document.
      if (token.type === 'error') return [...tokens, ...parser.end()];
    }
    checkComplexity(lexeme, offset);
  }
  return [...tokens, ...parser.end()];
}

function isTabOnBlankLine(text: string, { code, pos }: YAMLError): boolean {
  return code === 'TAB_AS_INDENT' && (text[pos[1]] ?? '\n') === '\n';
}

/** Throws a ComplexityError when a document of `text` exceeds a limit. */
export function parseStream(text: string): ParsedStream {
  const tokens = parseTokens(text);
  const composer = new Composer(COMPOSER_OPTIONS);
  const documents = Array.from(composer.compose(tokens));

  let first: YAMLError | undefined;
  for (const { errors } of [...documents, composer.streamInfo()]) {
    for (const error of errors) {
      // Of two errors at one offset, the longer one shows where the parser noticed it.
      const isEarlier =
        !first ||
        (error.pos[0] - first.pos[0] || first.pos[1] - error.pos[1]) < 0;
      if (isEarlier && !isTabOnBlankLine(text, error)) first = error;
    }
  }
  const firstError = first && {
    code: first.code,
    message: first.message,
    start: Math.min(first.pos[0], text.length),
    end: Math.min(first.pos[1], text.length),
  };
  return { tokens, documents, firstError };
}
