import type { ErrorCode } from 'yaml';
import { formatSnippet, type Finding } from '../finding';
import { isTabIndented, TAB_INDENTATION } from '../indentation';
import { describeUnclosedBracket } from '../repairs/unclosedBracket';
import { describeUnclosedQuote } from '../repairs/unclosedQuote';
import { isUnclosedQuote, type ErrorSite } from './errorSite';

/** In a message, `$text` stands for the file text at the error. */
type Description = [title: string, message: string];

const UNEXPECTED_TEXT: Description = [
  'Unexpected text',
  '$text does not belong here. Check its indentation, put quotes around the whole value, or remove it.',
];

const DESCRIPTIONS_BY_CODE: Record<ErrorCode, Description> = {
  ALIAS_PROPS: [
    'Anchor or tag on a reference',
    '$text refers to another value, so it cannot have its own “&” anchor or “!” tag. Remove the anchor or tag.',
  ],
  BAD_ALIAS: [
    'Missing name',
    '$text needs an anchor name directly after “*” or “&”. Add the name, or add quotes if it is text.',
  ],
  BAD_COLLECTION_TYPE: [
    'Wrong tag',
    'The tag in $text is for a different kind of value. Change or remove the tag.',
  ],
  BAD_DIRECTIVE: [
    'Invalid “%” line',
    'A line that starts with “%” must look like “%YAML 1.2” or “%TAG ! prefix”. Correct it, or add quotes if it is text.',
  ],
  BAD_DQ_ESCAPE: [
    'Backslash in double quotes',
    'In double quotes, the backslash at $text starts a special character that does not exist. Write two backslashes, or use single quotes.',
  ],
  BAD_INDENT: [
    'Wrong indentation',
    '$text does not line up with the lines around it. Give it the same indentation as the lines that it belongs with.',
  ],
  BAD_PROP_ORDER: [
    'Anchor or tag too early',
    'An “&” anchor or “!” tag stands before $text. Move it after the dash, question mark or colon.',
  ],
  BAD_SCALAR_START: [
    'Text needs quotes',
    '$text starts with a character that has a special meaning in YAML. Put quotes around it.',
  ],
  BLOCK_AS_IMPLICIT_KEY: [
    'Misplaced key or list',
    '$text starts a key or list where a single value belongs. Check the indentation here and on the next line, or add quotes if it is text.',
  ],
  BLOCK_IN_FLOW: [
    'Block inside brackets',
    '$text cannot stand between brackets like this. Separate the items with commas, or remove the brackets.',
  ],
  DUPLICATE_KEY: [
    'Duplicate key',
    '$text is already set. Remove or rename one of them.',
  ],
  IMPOSSIBLE: UNEXPECTED_TEXT,
  KEY_OVER_1024_CHARS: [
    'Key too long',
    '$text is longer than the 1,024 characters that a key may have. Shorten it, or add quotes if it is a value.',
  ],
  MISSING_CHAR: [
    'Missing character',
    'A colon, dash or space is missing at $text. Write the line as “key: value” or “- item”.',
  ],
  MULTILINE_IMPLICIT_KEY: [
    'Key on several lines',
    '$text runs on into a key on a later line. Add the missing colon, or check the indentation of the next line.',
  ],
  MULTIPLE_ANCHORS: [
    'Two anchors',
    '$text is a second “&” anchor on one value. Remove one, or put quotes around the value if it is text.',
  ],
  MULTIPLE_DOCS: [
    'Second document',
    'Another document starts at $text. Move it to a file of its own.',
  ],
  MULTIPLE_TAGS: [
    'Two tags',
    '$text is a second “!” tag on one value. Remove one, or put quotes around the value if it is text.',
  ],
  NON_STRING_KEY: [
    'Key is not text',
    'The key at $text must be text. Put quotes around it.',
  ],
  RESOURCE_EXHAUSTION: [
    'Nested too deeply',
    '$text is nested too deeply to read. Use fewer levels.',
  ],
  TAB_AS_INDENT: [TAB_INDENTATION.title, TAB_INDENTATION.message],
  TAG_RESOLVE_FAILED: [
    'Invalid tag',
    '$text starts with “!” but is not a valid tag. Correct the tag, or add quotes if it is text.',
  ],
  UNEXPECTED_TOKEN: UNEXPECTED_TEXT,
};

/** The parser uses one code for several mistakes, which only its message tells apart. */
const DESCRIPTIONS_BY_MESSAGE: [RegExp, Description][] = [
  [
    /^Comments must be separated/,
    [
      'Missing space',
      'The comment $text touches the value before it. Add a space before “#”.',
    ],
  ],
  [
    /^Tags and anchors must be separated/,
    [
      'Missing space',
      '$text touches the “&” anchor or “!” tag before it. Add a space, or put quotes around the value if it is text.',
    ],
  ],
  [
    /^Missing directives-end/,
    [
      'Missing “---” line',
      'A “---” line must follow the lines that start with “%”. Add it before $text.',
    ],
  ],
  [
    /^Missing , /,
    [
      'Missing comma',
      'Items between brackets are separated by commas. Add a comma before $text.',
    ],
  ],
  [
    /^Unexpected (,|empty item) in flow/,
    [
      'Extra comma',
      'There is no item before the comma at $text. Remove the comma.',
    ],
  ],
  [
    /^Unexpected flow-(map|seq)-end/,
    [
      'Extra bracket',
      'The closing bracket at $text has no opening bracket. Remove it, or add the opening one.',
    ],
  ],
  [
    /same line with|^Missing newline/,
    [
      'Needs its own line',
      '$text cannot start on this line. Move it to a new line.',
    ],
  ],
  [
    /^Block scalar header|^Not a YAML token|in block scalar header/,
    [
      'Text after “|” or “>”',
      '$text cannot stand on the line of “|” or “>”. Move the text to the next line and indent it.',
    ],
  ],
  [
    /more-indented leading empty lines/,
    [
      'Spaces on a blank line',
      'A blank line above $text has more spaces than the text has. Remove those spaces.',
    ],
  ],
];

/** Describes an error that no repair explains. */
export function describeParserError(site: ErrorSite): Finding {
  const { text, error, errorLine, scalar, bracketOffsets } = site;
  if (scalar && isUnclosedQuote(scalar))
    return describeUnclosedQuote(text, scalar.start);
  if (bracketOffsets.length > 0 && / end with a [\]}]$/.test(error.message)) {
    return describeUnclosedBracket(
      text,
      bracketOffsets[bracketOffsets.length - 1],
    );
  }
  const tabLine = site.suspectLines.find(
    line => line.start > errorLine.start && isTabIndented(line),
  );
  if (tabLine && tabLine.start < error.end) {
    return { ...TAB_INDENTATION, offset: tabLine.start + tabLine.indent };
  }

  const [title, message] =
    DESCRIPTIONS_BY_MESSAGE.find(([pattern]) =>
      pattern.test(error.message),
    )?.[1] ?? DESCRIPTIONS_BY_CODE[error.code];
  const contentStart = errorLine.start + errorLine.indent;
  const offset =
    error.start < errorLine.end
      ? Math.max(error.start, contentStart)
      : contentStart;
  const snippet = formatSnippet(
    text.slice(offset, errorLine.end).trim() || errorLine.source,
  );
  return {
    code: error.code === 'TAB_AS_INDENT' ? TAB_INDENTATION.code : 'syntax',
    title,
    message: message.replace('$text', () => snippet),
    offset,
  };
}
