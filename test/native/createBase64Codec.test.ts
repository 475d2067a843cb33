import * as base64Library from '@exodus/bytes/base64.js';
import fc from 'fast-check';
import { createBase64Codec } from '../../src/native/createBase64Codec';

afterEach(() => jest.restoreAllMocks());

test('any sequence of conversions agrees with Buffer', () => {
  // Short arrays of two values repeat often, so the cache is both hit and missed.
  const bytes = fc.oneof(
    fc.uint8Array({ maxLength: 2, max: 1 }),
    fc.uint8Array(),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), bytes)), conversions => {
      const codec = createBase64Codec();
      for (const [isEncoding, content] of conversions) {
        const base64 = Buffer.from(content).toString('base64');
        if (isEncoding) {
          expect(codec.encode(content)).toBe(base64);
        } else {
          expect(codec.decode(base64)).toEqual(content);
        }
      }
    }),
    { seed: 1 },
  );
});

test('the two reads of a verified save decode nothing', () => {
  const codec = createBase64Codec();
  const fromBase64 = jest.spyOn(base64Library, 'fromBase64');
  codec.decode('AQID');
  expect(fromBase64).toHaveBeenCalledTimes(1);

  codec.decode('AQID');
  codec.decode(codec.encode(Uint8Array.of(4, 5, 6)));
  expect(fromBase64).toHaveBeenCalledTimes(1);
});

test('mutating encoded bytes does not change the cache', () => {
  const codec = createBase64Codec();
  const bytes = Uint8Array.of(1, 2, 3);
  const base64 = codec.encode(bytes);
  bytes.fill(0);
  expect(codec.decode(base64)).toEqual(Uint8Array.of(1, 2, 3));
});

test('mutating decoded bytes does not change the cache', () => {
  const codec = createBase64Codec();
  codec.decode('AQID').fill(0);
  expect(codec.decode('AQID')).toEqual(Uint8Array.of(1, 2, 3));
});
