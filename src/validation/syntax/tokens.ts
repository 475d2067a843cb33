import type { CST } from 'yaml';

export function isSignificant({ type }: CST.Token): boolean {
  return type !== 'space' && type !== 'newline' && type !== 'comment';
}

/** The parser also emits a document for a `...` line that has nothing before it. */
export function countDocuments(tokens: CST.Token[]): number {
  return tokens.filter(
    token =>
      token.type === 'document' &&
      (token.value !== undefined || token.start.some(isSignificant)),
  ).length;
}

type Collection = CST.BlockMap | CST.BlockSequence | CST.FlowCollection;

export interface TokenPath {
  /** The collections that are open at the offset, outermost first. */
  steps: { collection: Collection; item: CST.CollectionItem | undefined }[];
  /** The last token inside them that starts at or before the offset. */
  leaf: CST.Token | undefined;
}

export function getItemStart({
  start,
  key,
  sep,
  value,
}: CST.CollectionItem): number | undefined {
  const property = start.find(
    token => isSignificant(token) && token.type !== 'comma',
  );
  return (property ?? key ?? sep?.[0] ?? value)?.offset;
}

function findItem(
  collection: Collection,
  offset: number,
): CST.CollectionItem | undefined {
  let found: CST.CollectionItem | undefined;
  for (const item of collection.items) {
    const start = getItemStart(item);
    if (start === undefined) continue;
    if (start > offset) break;
    found = item;
  }
  return found;
}

function isClosedAt(collection: Collection, offset: number): boolean {
  if (collection.type !== 'flow-collection') return false;
  return collection.end.length > 0 && collection.end[0].offset <= offset;
}

export function findTokenPath(tokens: CST.Token[], offset: number): TokenPath {
  let token: CST.Token | undefined;
  for (const candidate of tokens) {
    if (candidate.type === 'document' && candidate.offset <= offset)
      token = candidate.value;
  }

  const steps: TokenPath['steps'] = [];
  if (!token || token.offset > offset) return { steps, leaf: undefined };
  while ('items' in token && !isClosedAt(token, offset)) {
    const item = findItem(token, offset);
    steps.push({ collection: token, item });
    if (!item?.value || item.value.offset > offset) {
      return { steps, leaf: item?.key ?? undefined };
    }
    token = item.value;
  }
  return { steps, leaf: token };
}
