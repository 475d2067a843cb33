import {
  applyFirstFix,
  generateText,
  getErrors,
  getFirstDiagnostic,
} from './helpers';

describe('an error is on the line of its cause, and its fix repairs it', () => {
  test.each([
    [
      'a tab for indentation',
      'db:\n  pool:\n    min: 1\n\tmax: 9\n',
      'tabIndentation:4',
      'db:\n  pool:\n    min: 1\n    max: 9\n',
    ],
    [
      'a tab after spaces',
      'a:\n  b: 1\n  \tc: 2\n',
      'tabIndentation:3',
      'a:\n  b: 1\n  c: 2\n',
    ],
    [
      'a block indented with tabs',
      'a:\n\tb: # note\n\t\tc: 1\n',
      'tabIndentation:2',
      'a:\n  b: # note\n    c: 1\n',
    ],
    [
      'a tab line after a block scalar',
      'a: |\n  x\n\t\nb: 1\n',
      'tabIndentation:3',
      'a: |\n  x\n\nb: 1\n',
    ],
    [
      'non-breaking spaces',
      'a:\n\u00a0\u00a0- x\nb: 1\n',
      'unicodeIndentation:2',
      'a:\n  - x\nb: 1\n',
    ],
    [
      'a key with an extra space',
      'a:\n  b: 1\n   c: 2\n',
      'misalignedLine:3',
      'a:\n  b: 1\n  c: 2\n',
    ],
    [
      'a first key with an extra space',
      'a:\n   b: 1\n  c: 2\n',
      'misalignedLine:2',
      'a:\n  b: 1\n  c: 2\n',
    ],
    [
      'a key that lacks a space',
      'a:\n  b: 1\n c: 2\n  d: 3\n',
      'misalignedLine:3',
      'a:\n  b: 1\n  c: 2\n  d: 3\n',
    ],
    [
      'an item one level too deep',
      '- a: 1\n  b: 2\n  - a: 3\n  b: 4\n',
      'misalignedLine:3',
      '- a: 1\n  b: 2\n- a: 3\n  b: 4\n',
    ],
    [
      'a pasted block',
      'a: 1\n  b: 2\n  # note\n  c: 3\nd: 4\n',
      'misalignedLine:2',
      'a: 1\nb: 2\n# note\nc: 3\nd: 4\n',
    ],
    [
      'an unindented line between brackets',
      'a: [x,\ny]\n',
      'misalignedLine:2',
      'a: [x,\n  y]\n',
    ],
    [
      'no space after a colon',
      'a: 1\nurl:http://x\nc: 3\n',
      'missingSpace:2',
      'a: 1\nurl: http://x\nc: 3\n',
    ],
    [
      'no space before a text block',
      'a: 1\nb:|\n  c: 3\n',
      'missingSpace:2',
      'a: 1\nb: |\n  c: 3\n',
    ],
    [
      'no space after a dash',
      '- a\n-b\n- c\n',
      'missingSpace:2',
      '- a\n- b\n- c\n',
    ],
    [
      'a full-width colon',
      'a: 1\nb：2\nc: 3\n',
      'fullWidthColon:2',
      'a: 1\nb: 2\nc: 3\n',
    ],
    [
      'no colon before a value',
      'a: 1\nimage web:2\nc: 3\n',
      'missingColon:2',
      'a: 1\nimage: web:2\nc: 3\n',
    ],
    [
      'no colon before a list',
      'a:\n  - x\nb\n  - y\n',
      'missingColon:3',
      'a:\n  - x\nb:\n  - y\n',
    ],
    [
      'an equals sign for a colon',
      'a: 1\nb = 2\n',
      'missingColon:2',
      'a: 1\nb: 2\n',
    ],
    [
      'an item without a dash',
      'a:\n  - x\n  y\n  - z\n',
      'missingDash:3',
      'a:\n  - x\n  - y\n  - z\n',
    ],
    [
      'an unclosed quote',
      'a: "x\nb: 1\nc: 2\n',
      'unclosedQuote:1',
      'a: "x"\nb: 1\nc: 2\n',
    ],
    [
      'an unclosed quote before a comment',
      "a: 'x # note\nb: 'y'\n",
      'unclosedQuote:1',
      "a: 'x' # note\nb: 'y'\n",
    ],
    [
      'a curly closing quote',
      'a: "x”\nb: 1\n',
      'unclosedQuote:1',
      'a: "x"\nb: 1\n',
    ],
    [
      'an unclosed quote in JSON',
      '{\n  "a": "x,\n  "b": 2\n}\n',
      'unclosedQuote:2',
      '{\n  "a": "x",\n  "b": 2\n}\n',
    ],
    [
      'an unclosed bracket',
      'a: [1, 2 # note\nb: 3\n',
      'unclosedBracket:1',
      'a: [1, 2] # note\nb: 3\n',
    ],
    [
      'an unclosed inner bracket',
      'a: {b: [1, 2}\n',
      'unclosedBracket:1',
      'a: {b: [1, 2]}\n',
    ],
    [
      'a missing comma',
      '{\n  "a": "x"\n  "b": 2\n}\n',
      'missingComma:2',
      '{\n  "a": "x",\n  "b": 2\n}\n',
    ],
    [
      'an apostrophe in single quotes',
      "a: 'Don't go' # note\n",
      'unescapedApostrophe:1',
      "a: 'Don''t go' # note\n",
    ],
    [
      'double quotes in double quotes',
      'a: "say "hi" now"\n',
      'unescapedQuote:1',
      'a: "say \\"hi\\" now"\n',
    ],
    [
      'a Windows path in double quotes',
      'a: "C:\\Users\\new"\n',
      'syntax:1',
      'a: "C:\\\\Users\\\\new"\n',
    ],
    [
      'a colon in a value',
      'a: Error: retry # note\n',
      'needsQuotes:1',
      'a: "Error: retry" # note\n',
    ],
    [
      'a colon in a tagged value',
      'a: !Sub x: y\n',
      'needsQuotes:1',
      'a: !Sub "x: y"\n',
    ],
    ['a colon in curly quotes', 'a: “x: y”\n', 'needsQuotes:1', 'a: "x: y"\n'],
    [
      'a reserved first character',
      'a: %player% left\n',
      'needsQuotes:1',
      'a: "%player% left"\n',
    ],
    [
      'text after brackets',
      'a: [Staff] hello\n',
      'needsQuotes:1',
      'a: "[Staff] hello"\n',
    ],
    [
      'a wildcard',
      'hosts:\n  - *.local\n',
      'needsQuotes:2',
      'hosts:\n  - "*.local"\n',
    ],
    [
      'a Jinja expression before text',
      'a: {{ home }}/bin\n',
      'template:1',
      'a: "{{ home }}/bin"\n',
    ],
    ['a control character', 'a: x\u0092y\n', 'controlCharacter:1', 'a: xy\n'],
  ])('%s', (_, text, expectedError, expectedText) => {
    expect(getErrors(text)).toEqual([expectedError]);
    expect(applyFirstFix(text)).toBe(expectedText);
  });
});

describe('no fix is offered without one clear repair', () => {
  test.each([
    [
      'a key halfway between two levels',
      'a:\n  b:\n    c: 1\n d:\n',
      'misalignedLine:4',
    ],
    ['leftover characters', 'port: 8\n80\n', 'missingColon:2'],
    [
      'a sentence between keys',
      'a: 1\nSee the manual first\nb: 2\n',
      'missingColon:2',
    ],
    ['a list without its opening bracket', "a: 'x', 'y']\n", 'syntax:1'],
    ['an item after a value', 'a: x\n- y\n', 'syntax:2'],
  ])('%s', (_, text, expectedError) => {
    expect(getErrors(text)).toEqual([expectedError]);
    expect(getFirstDiagnostic(text).fix).toBeUndefined();
  });
});

test('a misaligned key is found far above the line that the parser rejects', () => {
  const children = generateText(200, index => `    key${index}: 1\n`);
  expect(getErrors(`services:\n web:\n${children}  db:\n    a: 1\n`)).toEqual([
    'misalignedLine:2',
  ]);
});

test('a tab is replaced with the indentation that the same key has elsewhere', () => {
  const generateService = name =>
    `${name}:\n  build:\n    context: .\n  restart: always\n`;
  const text =
    generateService('web') +
    generateService('db').replace('  restart', '\trestart');
  expect(applyFirstFix(text)).toBe(
    generateService('web') + generateService('db'),
  );
});
