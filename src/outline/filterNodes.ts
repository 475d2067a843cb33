import { hasRow, type OutlineTree } from './buildTree';
import { formatPosition } from './formatNode';
import type { OutlineNode } from './readNodes';

/** A set of words is a mask in which bit `i` stands for word `i`. */
const MAX_WORD_COUNT = 30;

/** How a row itself matches, best first. */
const RANKS = {
  labelEndsFilter: 0,
  labelEqualsWord: 1,
  labelContainsWord: 2,
  valueEqualsWord: 3,
  valueContainsWord: 4,
};

interface Match {
  id: number;
  rank: number;
  /** One point for each word within a label of the path, and another if it is a whole word there. */
  pathScore: number;
  level: number;
}

/** Accepts `image: nginx` as in the file, and `spec › image` as in the status bar. */
function splitWords(filter: string): string[] {
  return filter
    .toLowerCase()
    .split(/[\s›]+/)
    .filter(word => word !== '')
    .map(word => word.replace(/(.):$/, '$1'))
    .slice(-MAX_WORD_COUNT);
}

function findWords(text: string, words: string[]): number {
  let mask = 0;
  for (let index = 0; index < words.length; index++) {
    if (text.includes(words[index])) {
      mask |= 1 << index;
    }
  }
  return mask;
}

/** A one-word label adds one word, so that `spec spec` prefers a path with two such keys. */
function addWholeWords(
  mask: number,
  label: string,
  wholeWords: string[],
): number {
  const newWordsMask = findWords(` ${label} `, wholeWords) & ~mask;
  const firstNewWordMask = newWordsMask & -newWordsMask;
  return mask | (label.includes(' ') ? newWordsMask : firstNewWordMask);
}

function countBits(mask: number): number {
  return mask === 0 ? 0 : (mask & 1) + countBits(mask >> 1);
}

/** An item's position is not text of the file, so only its whole label selects it. */
function getSearchLabel(node: OutlineNode, words: string[]): string {
  const label = (node.name ?? formatPosition(node)).toLowerCase();
  const isUnnamedItem = node.kind === 'item' && node.name === null;
  return isUnnamedItem && !words.includes(label) ? '' : label;
}

function rankMatch(
  label: string,
  value: string,
  words: string[],
  phrase: string,
): number {
  if (findWords(label, words) === 0) {
    return words.includes(value)
      ? RANKS.valueEqualsWord
      : RANKS.valueContainsWord;
  }
  if (phrase === label || phrase.endsWith(` ${label}`)) {
    return RANKS.labelEndsFilter;
  }
  return words.includes(label)
    ? RANKS.labelEqualsWord
    : RANKS.labelContainsWord;
}

/**
 * Returns the ids of the nodes that match `filter`, best match first. Each word
 * must occur in a node's label, value or path, and at least one outside the path.
 */
export function filterNodes(tree: OutlineTree, filter: string): number[] {
  const words = splitWords(filter);
  const wholeWords = words.map(word => ` ${word} `);
  const phrase = words.join(' ');
  const allWordsMask = (1 << words.length) - 1;
  // Entry `level` holds the words that a node of that level inherits from its ancestors.
  const pathMasks = [0, 0];
  const wholeWordMasks = [0, 0];
  const matches: Match[] = [];

  tree.nodes.forEach((node, id) => {
    if (!hasRow(tree, node)) {
      return;
    }
    const { level } = node;
    const label = getSearchLabel(node, words);
    const value = node.value.toLowerCase();
    const labelMask = findWords(label, words);
    const ownMask = labelMask | findWords(value, words);
    const pathMask = pathMasks[level] | labelMask;
    const wholeWordMask =
      labelMask === 0
        ? wholeWordMasks[level]
        : addWholeWords(wholeWordMasks[level], label, wholeWords);
    pathMasks[level + 1] = pathMask;
    wholeWordMasks[level + 1] = wholeWordMask;
    if (ownMask !== 0 && (ownMask | pathMask) === allWordsMask) {
      const rank = rankMatch(label, value, words, phrase);
      const pathScore = countBits(pathMask) + countBits(wholeWordMask);
      matches.push({ id, rank, pathScore, level });
    }
  });

  // Several words describe a path, and the shortest path that fits is the closest match.
  const comparePaths = (left: Match, right: Match): number =>
    words.length > 1
      ? right.pathScore - left.pathScore || left.level - right.level
      : 0;
  return matches
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        comparePaths(left, right) ||
        left.id - right.id,
    )
    .map(match => match.id);
}
