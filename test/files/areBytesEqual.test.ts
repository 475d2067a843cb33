import { areBytesEqual } from '../../src/files/areBytesEqual';

test.each([0, 1, 2, 3, 4, 5, 6])('detects a difference at index %i', index => {
  const changedBytes = new Uint8Array(7);
  changedBytes[index] = 0x80;
  expect(areBytesEqual(new Uint8Array(7), changedBytes)).toBe(false);
});

test('a trailing zero byte is a difference', () => {
  expect(areBytesEqual(Uint8Array.of(1), Uint8Array.of(1, 0))).toBe(false);
});

test('ignores the bytes outside an unaligned view', () => {
  const view = Uint8Array.of(9, 1, 2, 3, 4, 5, 9).subarray(1, 6);
  expect(areBytesEqual(view, Uint8Array.of(1, 2, 3, 4, 5))).toBe(true);
});
