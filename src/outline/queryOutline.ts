import {
  buildTree,
  hasRow,
  isOnlyDocument,
  listAncestorIds,
  type OutlineTree,
} from './buildTree';
import { filterNodes } from './filterNodes';
import { formatDetail, formatLabel } from './formatNode';
import type { OutlineQuery, OutlineResult, OutlineRow } from './types';

interface OutlineCache {
  text: string;
  tree: OutlineTree;
  filter: string;
  matchIds: number[];
}

let lastCache: OutlineCache | null = null;

function getCache(text: string): OutlineCache {
  if (lastCache?.text !== text) {
    // Releases the previous tree before the next one is allocated.
    lastCache = null;
    lastCache = { text, tree: buildTree(text), filter: '', matchIds: [] };
  }
  return lastCache;
}

/** Of several nodes that start on one line, such as `- name: web`, the current one is the first key. */
function findCurrentId({ nodes }: OutlineTree, caretLine: number): number {
  let currentId = 0;
  for (let id = 1; id < nodes.length && nodes[id].line <= caretLine; id++) {
    const current = nodes[currentId];
    if (
      nodes[id].line > current.line ||
      (nodes[id].parentId === currentId && current.kind !== 'key')
    ) {
      currentId = id;
    }
  }
  return currentId;
}

function findExpandedIds(
  tree: OutlineTree,
  currentId: number,
  toggledIds: number[],
): Set<number> {
  const isDocument = tree.nodes[currentId].kind === 'document';
  const expandedIds = new Set(
    isDocument ? [currentId] : listAncestorIds(tree, currentId),
  );
  for (const id of new Set(toggledIds)) {
    if (!expandedIds.delete(id)) {
      expandedIds.add(id);
    }
  }
  return expandedIds;
}

function listVisibleIds(tree: OutlineTree, expandedIds: Set<number>): number[] {
  const visibleIds: number[] = [];
  let maxVisibleLevel = 0;
  tree.nodes.forEach((node, id) => {
    if (node.level > maxVisibleLevel) {
      return;
    }
    const showsChildren = expandedIds.has(id) || isOnlyDocument(tree, node);
    maxVisibleLevel = showsChildren ? node.level + 1 : node.level;
    if (hasRow(tree, node)) {
      visibleIds.push(id);
    }
  });
  return visibleIds;
}

function createFlatRow(tree: OutlineTree, id: number): OutlineRow {
  const node = tree.nodes[id];
  return {
    id,
    kind: node.kind,
    label: formatLabel(node),
    detail: formatDetail(tree, id),
    path: [],
    depth: 0,
    line: node.line,
    col: node.col,
    isExpandable: false,
    isExpanded: false,
    isCurrent: false,
  };
}

function selectWindow(
  ids: number[],
  currentIndex: number | null,
  query: OutlineQuery,
  createRow: (id: number) => OutlineRow,
): OutlineResult {
  const { maxRowCount } = query;
  const requestedIndex =
    query.firstIndex ?? (currentIndex ?? 0) - Math.floor(maxRowCount / 2);
  const firstIndex = Math.max(
    Math.min(requestedIndex, ids.length - maxRowCount),
    0,
  );
  const rows = ids.slice(firstIndex, firstIndex + maxRowCount).map(createRow);
  return { rowCount: ids.length, firstIndex, rows, currentIndex };
}

function queryTree(tree: OutlineTree, query: OutlineQuery): OutlineResult {
  const currentId = findCurrentId(tree, query.caretLine);
  const expandedIds = findExpandedIds(tree, currentId, query.toggledIds);
  const visibleIds = listVisibleIds(tree, expandedIds);
  const isCurrentShown =
    visibleIds.includes(currentId) &&
    !isOnlyDocument(tree, tree.nodes[currentId]);
  const currentIndex = isCurrentShown ? visibleIds.indexOf(currentId) : null;
  return selectWindow(visibleIds, currentIndex, query, id => {
    const node = tree.nodes[id];
    const isExpandable = node.childCount > 0 && !isOnlyDocument(tree, node);
    return {
      ...createFlatRow(tree, id),
      depth: Math.max(node.level - 1, 0),
      isExpandable,
      isExpanded: isExpandable && expandedIds.has(id),
      isCurrent: isCurrentShown && id === currentId,
    };
  });
}

function queryMatches(cache: OutlineCache, query: OutlineQuery): OutlineResult {
  const { tree } = cache;
  if (cache.filter !== query.filter) {
    cache.matchIds = filterNodes(tree, query.filter);
    cache.filter = query.filter;
  }
  // No match is current, so a null `firstIndex` starts at the best match.
  return selectWindow(cache.matchIds, null, query, id => ({
    ...createFlatRow(tree, id),
    path: listAncestorIds(tree, id)
      .map(ancestorId => tree.nodes[ancestorId])
      .filter(ancestor => !isOnlyDocument(tree, ancestor))
      .map(formatLabel),
  }));
}

/**
 * Returns one window of the outline of `text`, which has LF line endings.
 * Throws if `text` exceeds MAX_NESTING_DEPTH, or has more than MAX_NODE_COUNT rows.
 */
export function queryOutline(text: string, query: OutlineQuery): OutlineResult {
  const cache = getCache(text);
  if (cache.tree.nodes.length === 0) {
    return { rowCount: 0, firstIndex: 0, rows: [], currentIndex: null };
  }
  return query.filter.trim() === ''
    ? queryTree(cache.tree, query)
    : queryMatches(cache, query);
}
