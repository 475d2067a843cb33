import { Lexer } from 'yaml';
import { validateYaml } from '../../src/validation/validateYaml';
import { generateText, getErrors, getFirstDiagnostic } from './helpers';

function recordParsedSources(text) {
  const spy = jest.spyOn(Lexer.prototype, 'lex');
  validateYaml(text);
  const sources = spy.mock.calls.map(([source]) => source);
  spy.mockRestore();
  return sources;
}

test('a recheck parses only the edited document', () => {
  validateYaml('a: 1\n---\nb: 2\n---\nc: 3\n');
  expect(recordParsedSources('a: 1\n---\nb: 9\n---\nc: 3\n')).toEqual([
    '---\nb: 9\n',
  ]);
});

test('only the documents of the last text are kept', () => {
  validateYaml('a: 1\n');
  validateYaml('b: 2\n');
  expect(recordParsedSources('a: 1\n')).toEqual(['a: 1\n']);
});

test('the lines of a cached document follow an edit above it', () => {
  validateYaml('a: 1\n---\nb: 1\nb: 2\n');
  expect(getFirstDiagnostic('a: 1\nc: 2\n---\nb: 1\nb: 2\n')).toMatchObject({
    line: 5,
    message: expect.stringContaining('on line 4'),
  });
});

test('a document beyond the error limit is diagnosed once it is within it', () => {
  const lastDocument = '---\nlast: "x\n';
  validateYaml(generateText(50, index => `--- [${index}\n`) + lastDocument);
  expect(getErrors(lastDocument)).toEqual(['unclosedQuote:2']);
});

test('changing a result does not change the next one', () => {
  getFirstDiagnostic('a: 18:30\n').fix.insertedText = '';
  expect(getFirstDiagnostic('a: 18:30\n').fix.insertedText).toBe('"18:30"');
});
