import type { TextChange } from '../protocol';

/** Returns one change that has the effect of the sorted, disjoint, non-empty `changes` on `text`. */
export function combineChanges(
  text: string,
  changes: TextChange[],
): TextChange {
  const { start } = changes[0];
  const parts: string[] = [];
  let end = start;
  for (const change of changes) {
    parts.push(text.slice(end, change.start), change.insertedText);
    end = change.end;
  }
  return { start, end, insertedText: parts.join('') };
}
