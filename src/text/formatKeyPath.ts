const SEPARATOR = ' › ';

/** Joins as many of the last segments as fit `maxLength`, such as "… › containers › web › image". */
export function formatKeyPath(keyPath: string[], maxLength: number): string {
  let text = keyPath.join(SEPARATOR);
  for (
    let index = 1;
    text.length > maxLength && index < keyPath.length;
    index++
  ) {
    text = ['…', ...keyPath.slice(index)].join(SEPARATOR);
  }
  return text;
}
