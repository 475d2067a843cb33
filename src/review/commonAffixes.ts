const MAX_BLOCK_LENGTH = 16_384;

/** Compares blocks of halving length: without a JIT, a loop over characters is far slower. */
function measureCommonLength(
  maxLength: number,
  isBlockEqual: (start: number, end: number) => boolean,
): number {
  let length = 0;
  for (let blockLength = MAX_BLOCK_LENGTH; blockLength >= 1; blockLength /= 2) {
    while (
      length + blockLength <= maxLength &&
      isBlockEqual(length, length + blockLength)
    ) {
      length += blockLength;
    }
  }
  return length;
}

export function measureCommonPrefix(left: string, right: string): number {
  return measureCommonLength(
    Math.min(left.length, right.length),
    (start, end) => left.slice(start, end) === right.slice(start, end),
  );
}

/** The suffix does not overlap the first `prefixLength` code units of either string. */
export function measureCommonSuffix(
  left: string,
  right: string,
  prefixLength: number,
): number {
  return measureCommonLength(
    Math.min(left.length, right.length) - prefixLength,
    (start, end) =>
      left.slice(left.length - end, left.length - start) ===
      right.slice(right.length - end, right.length - start),
  );
}
