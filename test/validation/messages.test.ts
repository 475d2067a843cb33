import { getFirstDiagnostic } from './helpers';

describe('a message names the problem and what to do', () => {
  test.each([
    ['a:\n\u00a0\u00a0- x\nb: 1\n', /non-breaking space.*Use ordinary spaces/],
    ["a: 'Don't'\n", /Double the apostrophe/],
    ['a: 1\nport:80\n', /“port”.*Add a space after the colon/],
    ['a: 1\nport：80\n', /“port”.*full-width colon/],
    ['a: b: c\n', /“b: c”.*Put quotes around the value/],
    ['a: 1\n b: 2\n', /“b”.*Move it 1 space to the left/],
    ['a: \u001b\n', /U\+001B/],
    ['a: *base\n', /“\*base” needs an anchor “&base”/],
    ['a: &x 1\nb: [&y *x]\n', /cannot have its own “&” anchor/],
    ['[*]\n', /needs an anchor name/],
    ['%YAML\n---\n', /must look like “%YAML 1.2”/],
    ['a: "\\d"\n', /Write two backslashes/],
    ['[@a]\n', /special meaning/],
    ['[a, , b]\n', /Remove the comma/],
    ['a: [b]]\n', /has no opening bracket/],
    ['a: [b]#note\n', /Add a space before “#”/],
    ['[&x &y a]\n', /second “&” anchor/],
    ['[!x !y a]\n', /second “!” tag/],
    ['[!e!x a]\n', /not a valid tag/],
    [
      `${'k'.repeat(1030)}: 1\n`,
      /^“k{40}…” is longer than the 1,024 characters/,
    ],
  ])('%j', (text, expectedMessage) => {
    expect(getFirstDiagnostic(text).message).toMatch(expectedMessage);
  });
});
