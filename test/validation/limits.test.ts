import { validateYaml } from '../../src/validation/validateYaml';
import { generateText, getErrors } from './helpers';

const nestBrackets = depth => `${'['.repeat(depth)}1${']'.repeat(depth)}`;
const nestKeys = depth =>
  `${generateText(depth, index => `\n${' '.repeat(index)}a:`)} 1`;

function expectTooComplex(text, limitPattern) {
  expect(validateYaml(text)).toMatchObject({
    ok: false,
    errors: [
      { code: 'tooComplex', message: expect.stringMatching(limitPattern) },
    ],
    warnings: [],
  });
}

describe.each([
  ['brackets', nestBrackets],
  ['keys', nestKeys],
])('nested %s', (_, nest) => {
  test('200 levels are checked', () => {
    expect(getErrors(nest(200))).toEqual([]);
  });

  test('201 levels are too complex', () => {
    expectTooComplex(nest(201), /too complex to check.*200 levels/);
  });
});

describe('more than 500,000 nodes are too complex', () => {
  test.each([
    ['empty list items', '-\n'.repeat(500_000)],
    ['keys without values', `{${'a,'.repeat(250_000)}}`],
  ])('%s', (_, text) => {
    expectTooComplex(text, /too complex to check.*500,000/);
  });
});

test('the limit replaces the diagnostics of other documents', () => {
  expectTooComplex(`a: 18:30\na: 1\n---\n${nestBrackets(5000)}`, /200 levels/);
});

test('a flat file is not too complex because its errors nest', () => {
  expect(getErrors(generateText(300, index => `key${index}: a: b\n`))[0]).toBe(
    'needsQuotes:1',
  );
});

test('aliases are not expanded', () => {
  const levels = generateText(
    60,
    index => `- &n${index + 1} [*n${index}, *n${index}]\n`,
  );
  expect(getErrors(`- &n0 x\n${levels}`)).toEqual([]);
});
