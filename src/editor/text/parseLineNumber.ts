/** Returns null unless `input` is a whole number from 1 to `lineCount`. */
export function parseLineNumber(
  input: string,
  lineCount: number,
): number | null {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  const digits = input.normalize('NFKC').trim();
  const line = Number(digits);
  return /^\d+$/.test(digits) && line >= 1 && line <= lineCount ? line : null;
}
