import fc from 'fast-check';
import { validateYaml } from '../../src/validation/validateYaml';

const FRAGMENTS = [
  ...' \n\t:-"\'[]{},#!|>\\\u00a0\u0002：',
  'a',
  'key: value\n',
  '  key:\n',
  '- ',
  '? ',
  ': ',
  '&a ',
  '*a',
  '{{',
  '}}',
  '\n---\n',
  '\n...\n',
  '%YAML 1.2\n',
];
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 25, size: 'max' })
  .map(parts => parts.join(''));
const OPTIONS = { seed: 1, numRuns: 300 };

test('every diagnostic and fix of any text lies within that text', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const { errors, warnings } = validateYaml(text);
      const lines = text.split('\n');
      for (const { line, col, fix } of [...errors, ...warnings]) {
        expect(col).toBeGreaterThanOrEqual(1);
        expect(col).toBeLessThanOrEqual(lines[line - 1].length + 1);
        if (fix)
          expect(text.slice(fix.start, fix.end)).toHaveLength(
            fix.end - fix.start,
          );
      }
    }),
    OPTIONS,
  );
});

test('a result does not depend on the text that was checked before', () => {
  const validateAfter = (previousText, text) => {
    validateYaml(previousText);
    return { ...validateYaml(text), checkedAt: 0 };
  };
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (first, second) => {
      const text = `---\n${first}\n---\n${second}\n`;
      expect(validateAfter(`---\n${second}\n---\n${first}\n`, text)).toEqual(
        validateAfter('', text),
      );
    }),
    OPTIONS,
  );
});
