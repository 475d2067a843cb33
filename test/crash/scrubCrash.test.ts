import { scrubDocument, scrubError } from '../../src/crash/scrubCrash';

function createError(message: string, frames: string[]) {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...frames].join('\n'),
  });
}

it('keeps the class name and the function and position of each frame', () => {
  const error = createError('secret', [
    '    at saveDocument (address at /data/app/index.android.bundle:1:2345)',
    '    at forEach (native)',
    '    at /data/app/index.android.bundle:1:99',
  ]);
  expect(scrubError(error)).toEqual({
    name: 'TypeError',
    stackFrames: ['saveDocument@1:2345', 'anonymous@1:99'],
  });
});

it('drops a line of the message that looks like a frame', () => {
  expect(
    scrubError(createError('Bad text:\n  at secret (line:10:30)', []))
      .stackFrames,
  ).toEqual([]);
});

it('sends no frames when it cannot tell where the message ends', () => {
  const error = Object.assign(createError('\n  at secret (line:10:30)', []), {
    message: 'replaced',
  });
  expect(scrubError(error).stackFrames).toEqual([]);
});

it('reduces a thrown string to its type', () => {
  expect(scrubError('secret')).toEqual({ name: 'string', stackFrames: [] });
});

it.each([
  ['a.YAML', 'yaml'],
  ['a.yml', 'yml'],
  ['report.customer-name', 'other'],
])('reports the extension of %s as %s', (displayName, expectedExtension) => {
  expect(scrubDocument({ displayName, text: '' }).extension).toBe(
    expectedExtension,
  );
});

it.each([
  [10_239, 'under10KB'],
  [10_240, 'under100KB'],
  [102_400, 'under1MB'],
  [1_048_576, 'over1MB'],
])('reports a length of %i as %s', (length, expectedBucket) => {
  expect(
    scrubDocument({ displayName: 'a.yml', text: '#'.repeat(length) })
      .sizeBucket,
  ).toBe(expectedBucket);
});
