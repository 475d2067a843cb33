import { validateYaml } from '../../src/validation/validateYaml';
import {
  applyFirstFix,
  generateText,
  getFirstDiagnostic,
  summarizeDiagnostics,
} from './helpers';

describe('valid text that is misread has a warning and a fix', () => {
  test.each([
    [
      'non-breaking spaces',
      'a:\n\u00a0\u00a0b: 1\n\u00a0\u00a0c: 2\n',
      'unicodeIndentation:2',
      'a:\n  b: 1\n  c: 2\n',
    ],
    ['curly quotes', 'a: ‘off’ # note\n', 'curlyQuotes:1', 'a: "off" # note\n'],
    [
      'keys without a space',
      'db:\n  host:local\n  port:5432\n',
      'keyReadAsText:2',
      'db:\n  host: local\n  port: 5432\n',
    ],
    [
      'a key with a full-width colon',
      'db:\n  port：5432\n',
      'keyReadAsText:2',
      'db:\n  port: 5432\n',
    ],
    [
      'a key without a space in a list of maps',
      '- host: a\n- host:b\n',
      'keyReadAsText:2',
      '- host: a\n- host: b\n',
    ],
    [
      'a key without a space between braces',
      'a: {b:1}\n',
      'keyReadAsText:1',
      'a: {b: 1}\n',
    ],
    [
      'a folded item',
      'a:\n  - x\n   - y\n',
      'foldedItem:3',
      'a:\n  - x\n  - y\n',
    ],
    [
      'a colour code',
      'a: &cNo access\n',
      'colorCodeAnchor:1',
      'a: "&cNo access"\n',
    ],
    [
      'a colour code before one word',
      'a: &6Gold\nb: 1\n',
      'colorCodeAnchor:1',
      'a: "&6Gold"\nb: 1\n',
    ],
    [
      'a Jinja expression',
      'a: {{ user }}\n',
      'unquotedTemplate:1',
      'a: "{{ user }}"\n',
    ],
    [
      'a tab after a value',
      'a: "x" \t\nb: 1\n',
      'trailingTab:1',
      'a: "x"\nb: 1\n',
    ],
    ['a tab after a key', 'a:\t\n  b: 1\n', 'trailingTab:1', 'a:\n  b: 1\n'],
    ['a time', 'at: 18:30\n', 'changedValue:1', 'at: "18:30"\n'],
    [
      'an identifier with an e',
      'commit: 5812e90\n',
      'changedValue:1',
      'commit: "5812e90"\n',
    ],
    [
      'a version',
      'python-version: [3.9, 3.10]\n',
      'changedValue:1',
      'python-version: [3.9, "3.10"]\n',
    ],
    ['a leading zero', 'zip: 02134\n', 'changedValue:1', 'zip: "02134"\n'],
    [
      'Norway as a country',
      'country: NO\n',
      'changedValue:1',
      'country: "NO"\n',
    ],
    [
      'Norway among other codes',
      'a: [SE, NO]\n',
      'changedValue:1',
      'a: [SE, "NO"]\n',
    ],
  ])('%s', (_, text, expectedWarning, expectedText) => {
    const { ok, warnings } = validateYaml(text);
    expect(ok).toBe(true);
    expect(summarizeDiagnostics(warnings)).toEqual([expectedWarning]);
    expect(applyFirstFix(text)).toBe(expectedText);
  });
});

describe('ordinary usage has no warning', () => {
  test.each([
    ['a workflow trigger', 'on:\n  push:\n'],
    [
      'switches',
      'become: yes\ngather_facts: no\ndetect_language: no\nENABLE_BITCODE: NO\n',
    ],
    ['numbers', 'price: 1.50\nversion: 2.0\nrate: 1e6\nmode: 0644\n'],
    ['an image tag', 'image: redis:7.10\nbase_image:\n  alpine:edge\n'],
    ['a URL', 'url:\n  https://example.org:8443/a\n'],
    ['an ARN', 'role:\n  arn:aws:iam::1:role/a\n'],
    [
      'volume mounts and ports',
      'volumes:\n  - data:/var/data\nports:\n  - 8080:80\n',
    ],
    ['quoted and tagged values', 'a: "18:30"\nversion: !!str 3.10\n'],
    ['an anchor that is used', 'a: &aName x\nb: *aName\n'],
    ['an ordinary unused anchor', 'a: &default x\n'],
    ['curly quotes inside text', 'a: “x” or “y”\n'],
    ['a trailing tab in a block scalar', 'a: |\n  x\t\n'],
    ['prose that wraps before a dash', 'a: one of two\n  - never both\n'],
  ])('%s', (_, text) => {
    expect(validateYaml(text)).toMatchObject({ ok: true, warnings: [] });
  });
});

test('a Helm expression has no fix, because quotes would change what it renders', () => {
  const { code, fix } = getFirstDiagnostic(
    'replicas: {{ .Values.replicas }}\n',
  );
  expect({ code, fix }).toEqual({ code: 'unquotedTemplate', fix: undefined });
});

test('only the first 50 warnings are listed', () => {
  const { warnings } = validateYaml(generateText(80, () => '- 18:30\n'));
  expect(warnings).toHaveLength(50);
  expect(warnings[49].line).toBe(50);
});
