/** Copies `bytes` into aligned words, and pads the last one with zeros. */
function copyToWords(bytes: Uint8Array): Int32Array {
  const words = new Int32Array(Math.ceil(bytes.length / 4));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first === second) return true;
  if (first.length !== second.length) return false;
  // Hermes interprets this loop, so each step compares four bytes.
  const firstWords = copyToWords(first);
  const secondWords = copyToWords(second);
  for (let index = firstWords.length - 1; index >= 0; index--) {
    if (firstWords[index] !== secondWords[index]) return false;
  }
  return true;
}
