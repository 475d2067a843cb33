import { validateYaml } from '../../src/validation/validateYaml';

it('reports both fence lines around pasted text', () => {
  expect(validateYaml('```yaml\na: 1\n---\nb: 2\n```').errors).toMatchObject([
    { code: 'codeFence', line: 1 },
    { code: 'codeFence', line: 5 },
  ]);
});

it('offers to remove a fence with its line break', () => {
  expect(validateYaml('```\na: 1\n').errors[0].fix).toMatchObject({
    start: 0,
    end: 4,
    insertedText: '',
  });
});

it('does not offer to remove the misaligned fence of a block scalar', () => {
  const { errors } = validateYaml('help: |\n  ```\n  run\n```\n');
  expect(errors[0].code).not.toBe('codeFence');
});

it('does not take backticks after U+2028 in a value for a fence line', () => {
  const { errors } = validateYaml('a: b\u2028```\nc: [\n');
  expect(errors).toMatchObject([{ code: 'unclosedBracket', line: 2 }]);
});
