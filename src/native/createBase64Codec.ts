import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

interface Base64Codec {
  encode(bytes: Uint8Array): string;
  decode(base64: string): Uint8Array;
}

/**
 * Memoizes the last conversion. On Hermes, decoding is an interpreted loop over
 * every byte, and both reads of a verified save return the content that was
 * last read or written.
 */
export function createBase64Codec(): Base64Codec {
  let cache = { base64: '', bytes: new Uint8Array() };

  return {
    encode(bytes) {
      cache = { base64: toBase64(bytes), bytes: new Uint8Array(bytes) };
      return cache.base64;
    },
    decode(base64) {
      if (base64 !== cache.base64) {
        cache = { base64, bytes: fromBase64(base64) };
      }
      return new Uint8Array(cache.bytes);
    },
  };
}
