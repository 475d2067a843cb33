import { validateYaml } from '../../src/validation/validateYaml';
import { applyFirstFix, getErrors, getFirstDiagnostic } from './helpers';

describe('document count', () => {
  test.each([
    ['empty text', '', 0],
    ['comments only', '# later\n\n', 0],
    ['an end marker without content', '...\n', 0],
    ['a comment before the first start marker', '# app\n---\na: 1\n', 1],
    ['an empty document', '---\n', 1],
    ['three documents', 'a: 1\n---\nb: 2\n...\nc: 3\n', 3],
    ['a key that starts with three dashes', 'a: 1\n---b: 2\n', 1],
    ['dashes after a line separator', 'a: x\u2028--- y\n', 1],
    [
      'a directive before the second document',
      'a: 1\n...\n%TAG !e! tag:e,2020:\n--- !e!x 1\n',
      2,
    ],
  ])('%s', (_, text, documentCount) => {
    expect(validateYaml(text)).toMatchObject({ ok: true, documentCount });
  });
});

describe('valid text has no diagnostic', () => {
  test.each([
    ['CRLF line endings', 'a:\r\n  b: |\r\n    text\r\n'],
    ['CR line endings', 'a: 1\rb: 2\r'],
    ['a BOM before a map', '\ufeffa: 1\n'],
    ['a BOM before a list', '\ufeff- a: 1\n  b: 2\n- c\n'],
    ['application tags', 'key: !secret api_key\narn: !Join [a, !Ref Bucket]\n'],
    ['a Python tag', 'slug: !!python/name:tools.slugify\n'],
    ['a tab in a block scalar', 'make: |\n  build:\n  \tcc main.c\n'],
    ['a tab on a blank line', 'a:\n\t\nb: 2\n\t'],
    ['a space after a period', 'entity: switch. fan\n'],
    ['a number and a string with the same digits', '1: a\n"1": b\n'],
    [
      'long numeric keys that round to one float',
      '912345678901234561: a\n912345678901234562: b\n',
    ],
    ['an alias inside its own anchor', '&list [*list]\n'],
    ['an emoji', 'icon: 🏠\n'],
  ])('%s', (_, text) => {
    expect(validateYaml(text)).toMatchObject({
      ok: true,
      errors: [],
      warnings: [],
    });
  });
});

describe('errors that the parser does not report', () => {
  test.each([
    [
      'a duplicate key after an empty value',
      'a: 1\nb:\na: 2\n',
      'duplicateKey:3',
    ],
    ['a quoted duplicate of a plain key', 'a: 1\n"a": 2\n', 'duplicateKey:2'],
    ['a duplicate key between braces', 'a: {b: 1, b: 2}\n', 'duplicateKey:1'],
    ['two empty keys', ': 1\n: 2\n', 'duplicateKey:2'],
    [
      'a repeated merge key',
      'a: &a {x: 1}\nb:\n  <<: *a\n  <<: *a\n',
      'duplicateKey:4',
    ],
    ['a repeated alias key', 'a: &k x\n*k : 1\n*k : 2\n', 'duplicateKey:3'],
    ['a misspelled alias', 'a: &common 1\nb: *comon\n', 'undefinedAlias:2'],
    ['an alias before its anchor', 'a: *x\nb: &x 1\n', 'undefinedAlias:1'],
    [
      'an alias to another document',
      '%YAML 1.2\n---\na: &x 1\n---\nb: *x\n',
      'undefinedAlias:5',
    ],
    ['a control character', 'a: 1\nb: x\u0007y\n', 'controlCharacter:2'],
    ['a directive without a document', '%YAML 1.2\n', 'missingDocumentStart:1'],
    [
      'a repeated version directive',
      '%YAML 1.1\n%YAML 1.2\n---\n',
      'repeatedDirective:2',
    ],
    ['a malformed directive in an empty stream', '%TAG !\n', 'syntax:1'],
    [
      'a tab before a closing bracket',
      'a: {\n  b: 1\n\t}\n',
      'tabIndentation:3',
    ],
  ])('%s', (_, text, expectedError) => {
    expect(getErrors(text)).toEqual([expectedError]);
  });
});

test('a duplicate key names the key and its first line in the stream', () => {
  expect(
    getFirstDiagnostic('a: 1\n---\nspec:\n  replicas: 3\n  replicas: 5\n'),
  ).toEqual({
    code: 'duplicateKey',
    title: 'Duplicate key',
    message:
      '“replicas” is already set on line 4. Remove or rename one of them.',
    line: 5,
    col: 3,
  });
});

test('a fix applies to text with a BOM and CRLF line endings', () => {
  expect(applyFirstFix('\ufeffa: 1\r\nb:2\r\nc: 3\r\n')).toBe(
    '\ufeffa: 1\r\nb: 2\r\nc: 3\r\n',
  );
});
