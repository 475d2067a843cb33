// Builds the outline of a short excerpt, so that the cost does not depend on the file's size.

import {
  buildTree,
  listAncestorIds,
  type OutlineTree,
} from '../outline/buildTree';
import { formatLabel } from '../outline/formatNode';
import type { OutlineNode } from '../outline/readNodes';
import {
  listAncestorLines,
  listContextLines,
  MAX_LEXED_LINE_LENGTH,
  readLineStart,
} from './contextLines';
import { createLineSource } from './createLineSource';
import { listItemNameLines } from './itemNameLines';
import {
  findBlockBoundary,
  getContentColumn,
  getEffectiveLevel,
  getLevel,
} from './lineLevels';
import type { LineSource } from './types';

interface Excerpt {
  /** The source's number for each line of the excerpt. */
  lineNumbers: number[];
  lines: LineSource;
  tree: OutlineTree;
}

/** Returns null if the nesting is too deep for `buildTree`. */
function readExcerpt(source: LineSource, lineNumber: number): Excerpt | null {
  const lineNumbers = [
    ...new Set([
      ...listContextLines(source, lineNumber, lineNumber),
      ...listAncestorLines(source, lineNumber).flatMap(ancestorLine =>
        listItemNameLines(source, ancestorLine),
      ),
    ]),
  ].sort((first, second) => first - second);
  const lines = lineNumbers.map(number => readLineStart(source, number));
  try {
    const tree = buildTree(lines.join('\n'));
    return { lineNumbers, lines: createLineSource(lines), tree };
  } catch {
    return null;
  }
}

/** Returns the last node that starts at or before `line` and `col`, after its ancestors. */
function listPathNodes(
  tree: OutlineTree,
  line: number,
  col: number,
): OutlineNode[] {
  const precedingCount = tree.nodes.filter(
    node => node.line < line || (node.line === line && node.col <= col),
  ).length;
  if (precedingCount === 0) return [];
  return [...listAncestorIds(tree, precedingCount - 1), precedingCount - 1]
    .map(id => tree.nodes[id])
    .filter(node => node.kind !== 'document');
}

/** Adds the items that the excerpt omits. Returns null if their number is unknown. */
function getItemIndex(
  source: LineSource,
  { lineNumbers, lines, tree }: Excerpt,
  item: OutlineNode,
): number | null {
  const parent = tree.nodes[item.parentId];
  if (parent.kind !== 'document' && parent.line === item.line) {
    return item.siblingIndex;
  }
  const level = getEffectiveLevel(lines, item.line);
  const omittedLineCount =
    findBlockBoundary(source, lineNumbers[item.line - 1], -1, level)
      .siblingCount -
    findBlockBoundary(lines, item.line, -1, level).siblingCount;
  const itemLines = tree.nodes
    .filter(node => node.parentId === item.parentId)
    .map(node => node.line);
  const hasOneItemPerLine = new Set(itemLines).size === itemLines.length;
  return omittedLineCount === 0 || hasOneItemPerLine
    ? item.siblingIndex + omittedLineCount
    : null;
}

/**
 * Returns the outline's labels for the keys and items that contain `lineNumber`.
 * `col` (1-based) selects an entry of a flow collection on that line.
 */
export function getKeyPath(
  source: LineSource,
  lineNumber: number,
  col: number = 1,
): string[] {
  const excerpt = readExcerpt(source, lineNumber);
  if (!excerpt) return [];
  const line = excerpt.lineNumbers.indexOf(lineNumber) + 1;
  const contentCol = getContentColumn(excerpt.lines.getLine(line)) + 1;
  const nodes = listPathNodes(
    excerpt.tree,
    line,
    col > MAX_LEXED_LINE_LENGTH ? contentCol : Math.max(col, contentCol),
  );
  // A line that starts no node belongs only to the nodes that are indented less.
  const endLevel = nodes.some(node => node.line === line)
    ? Infinity
    : getEffectiveLevel(source, lineNumber);

  const labels: string[] = [];
  for (const node of nodes) {
    const isItem = node.kind === 'item';
    if (getLevel(node.col - 1, isItem) >= endLevel) break;
    const siblingIndex =
      node.name === null ? getItemIndex(source, excerpt, node) : 0;
    if (siblingIndex === null) break;
    labels.push(formatLabel({ ...node, siblingIndex }));
  }
  return labels;
}
