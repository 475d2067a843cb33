import { isAlias, isScalar } from 'yaml';
import type { ParsedNode } from 'yaml';
import { formatSnippet, type Finding } from '../finding';

/** Equal keys have equal identities. A collection equals only itself. */
function getKeyIdentity(key: ParsedNode): unknown {
  // No valid string key starts with an unescaped NUL.
  if (isAlias(key)) return `\0*${key.source}`;
  if (!isScalar(key)) return key;
  const isRounded =
    typeof key.value === 'number' &&
    Math.abs(key.value) > Number.MAX_SAFE_INTEGER;
  return isRounded ? `\0${key.source}` : key.value;
}

function describeDuplicate(
  text: string,
  key: ParsedNode,
  firstOffset: number,
): Finding {
  const name = isScalar(key)
    ? key.source
    : text.slice(key.range[0], key.range[1]);
  const advice =
    name === '<<'
      ? 'To merge several, list them in one place: <<: [*first, *second].'
      : 'Remove or rename one of them.';
  return {
    code: 'duplicateKey',
    title: 'Duplicate key',
    message: {
      before: `${name ? formatSnippet(name) : 'An empty key'} is already set on line `,
      offset: firstOffset,
      after: `. ${advice}`,
    },
    offset: key.range[0],
  };
}

/** Returns a function to call with each key of one map, in order. */
export function createDuplicateKeyCheck(
  text: string,
): (key: ParsedNode) => Finding | undefined {
  const firstOffsets = new Map<unknown, number>();
  return key => {
    const identity = getKeyIdentity(key);
    const firstOffset = firstOffsets.get(identity);
    if (firstOffset !== undefined)
      return describeDuplicate(text, key, firstOffset);
    firstOffsets.set(identity, key.range[0]);
    return undefined;
  };
}
