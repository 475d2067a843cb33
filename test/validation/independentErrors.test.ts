import { applyEdit } from '../../src/validation/textEdit';
import { validateYaml } from '../../src/validation/validateYaml';
import { applyFirstFix, generateText, getErrors } from './helpers';

const generateSections = count =>
  generateText(
    count,
    index => `section${index}:\n  name: "x"\n  tags: [a, b]\n`,
  );

test('one stray space causes one error', () => {
  expect(getErrors(` first: 1\n${generateSections(300)}`)).toEqual([
    'misalignedLine:1',
  ]);
});

test('errors of different kinds are listed in text order', () => {
  expect(getErrors('a: "x\nb: [1\nc:\n  d: 1\n   e: 2\na: 2\nf: *g\n')).toEqual(
    [
      'unclosedQuote:1',
      'unclosedBracket:2',
      'misalignedLine:5',
      'duplicateKey:6',
      'undefinedAlias:7',
    ],
  );
});

test('the fix of a later error applies to the original text', () => {
  const text = 'a:1\nb:2\nc: 3\n';
  expect(applyEdit(text, validateYaml(text).errors[1].fix)).toBe(
    'a:1\nb: 2\nc: 3\n',
  );
});

test('an error inside a repaired block keeps its line', () => {
  expect(getErrors('a:\n\tb: 1\n\tb: 2\n\tc: 3\n\td: 4\n')).toEqual([
    'tabIndentation:2',
    'duplicateKey:3',
  ]);
});

test('the check continues after an error that has no fix', () => {
  expect(getErrors('a: [1, , 2]\nb: 1\nc: "x\n')).toEqual([
    'syntax:1',
    'unclosedQuote:3',
  ]);
});

test('an anchor on an invalid line does not make its alias an error', () => {
  expect(getErrors('a: &base [1, , 2]\nb: *base\n')).toEqual(['syntax:1']);
});

test('errors at both ends of a long document are found', () => {
  expect(getErrors(`a: "x\n${generateSections(8000)}b:1\n`)).toEqual([
    'unclosedQuote:1',
    'missingSpace:24002',
  ]);
});

test('an error in the middle of one long line is fixed', () => {
  const items = generateText(2000, index => `{"id":${index}},`);
  expect(applyFirstFix(`[${items}"a" "b",${items}1]`)).toBe(
    `[${items}"a", "b",${items}1]`,
  );
});

test('a tag handle stays declared after an error', () => {
  const text = '%TAG !u! tag:u,2011:\n---\na: 1\nb: 2\nc:3\nd: !u!4 x\n';
  expect(getErrors(text)).toEqual(['missingSpace:5']);
});

describe('only the first 50 errors are listed', () => {
  test.each([
    ['syntax errors in one document', index => `key${index}: a: b\n`, 50],
    ['syntax errors in many documents', index => `---\nkey${index}: [\n`, 100],
    ['duplicate keys', () => 'key: 1\n', 51],
  ])('%s', (_, generatePart, lastLine) => {
    const { errors } = validateYaml(generateText(120, generatePart));
    expect(errors).toHaveLength(50);
    expect(errors[49].line).toBe(lastLine);
  });
});

describe('templates', () => {
  test.each([
    [
      'a Helm statement',
      'a:\n  {{- with .Values.a }}\n  b: {{ .b }}\n  {{- end }}\n',
      'template:2',
    ],
    [
      'a Jinja statement',
      'a:\n{% for x in y %}\n  - {{ x }}\n{% endfor %}\n',
      'template:2',
    ],
    [
      'a template in each document',
      'a: {{ .A }}-x\n---\nb: {{ .B }}-x\n',
      'template:1',
    ],
  ])('%s is one error', (_, text, expectedError) => {
    expect(getErrors(text)).toEqual([expectedError]);
    expect(validateYaml(text).warnings).toEqual([]);
  });

  test.each([
    ['an unclosed quote', 'a: run {{ x }}\nb: "{{ y }}\n', 'unclosedQuote:2'],
    ['an apostrophe', "a: '{{ states('sun') }}'\n", 'unescapedApostrophe:1'],
    ['a workflow expression', "if: ${{ a == 'b: c' }}\n", 'needsQuotes:1'],
  ])('%s is not blamed on a template', (_, text, expectedError) => {
    expect(getErrors(text)).toEqual([expectedError]);
  });
});
