import { hasRow, type OutlineTree } from './buildTree';
import { formatPosition } from './formatNode';
import { NO_NODE, type OutlineNode } from './readNodes';

/** A set of words is a bit mask, and bitwise operators have 31 bits below the sign. */
const MAX_WORD_COUNT = 30;

/** What a node's label and its ancestors' labels match. */
interface PathMatch {
  wordMask: number;
  /** The number of leading words that labels of the path equal, in order. */
  exactWordCount: number;
}

interface Match {
  id: number;
  rank: number;
  exactWordCount: number;
  level: number;
}

/** Accepts `image: nginx` as in the file, and `spec › image` as in the status bar. */
function splitWords(filter: string): string[] {
  return filter
    .toLowerCase()
    .split(/[\s›·]+/)
    .filter(word => word !== '')
    .map(word => word.replace(/(.):$/, '$1'))
    .slice(-MAX_WORD_COUNT);
}

function matchWords(
  words: string[],
  predicate: (word: string) => boolean,
): number {
  return words.reduce(
    (mask, word, index) => (predicate(word) ? mask | (1 << index) : mask),
    0,
  );
}

function getSearchLabel(node: OutlineNode): string {
  return (node.name ?? formatPosition(node)).toLowerCase();
}

/** Returns the ids of the nodes that match `filter`, best match first. */
export function filterNodes(tree: OutlineTree, filter: string): number[] {
  const words = splitWords(filter);
  const phrase = words.join(' ');
  const allWordsMask = (1 << words.length) - 1;
  const pathMatches: PathMatch[] = [];
  const matches: Match[] = [];
  tree.nodes.forEach((node, id) => {
    const label = hasRow(tree, node) ? getSearchLabel(node) : '';
    const value = node.value.toLowerCase();
    const labelMask = matchWords(words, word => label.includes(word));
    const valueMask = matchWords(words, word => value.includes(word));
    const parent =
      node.parentId === NO_NODE ? null : pathMatches[node.parentId];
    const wordMask = (parent?.wordMask ?? 0) | labelMask;
    pathMatches.push({ wordMask, exactWordCount: 0 });
    if (
      (labelMask | valueMask) !== 0 &&
      (wordMask | valueMask) === allWordsMask
    ) {
      matches.push({
        id,
        rank: label === phrase || label === words[words.length - 1] ? 0 : 1,
        exactWordCount: 0,
        level: node.level,
      });
    }
  });
  return matches
    .sort((a, b) => a.rank - b.rank || a.id - b.id)
    .map(match => match.id);
}
