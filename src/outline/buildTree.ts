import { NO_NODE, readNodes, type OutlineNode } from './readNodes';

/** The keys whose value labels a list item, in order of preference. */
export const ITEM_LABEL_KEYS = ['name', 'alias', 'id'];

export interface OutlineTree {
  nodes: OutlineNode[];
  documentCount: number;
}

function findKeyId(
  nodes: OutlineNode[],
  parentId: number,
  key: string,
): number {
  const { level } = nodes[parentId];
  for (
    let id = parentId + 1;
    id < nodes.length && nodes[id].level > level;
    id++
  ) {
    const node = nodes[id];
    if (
      node.parentId === parentId &&
      node.kind === 'key' &&
      node.name === key
    ) {
      return id;
    }
  }
  return NO_NODE;
}

/** Returns the non-blank scalar at `keyPath` below `parentId`, or null. */
function findValue(
  nodes: OutlineNode[],
  parentId: number,
  keyPath: string[],
): string | null {
  let id = parentId;
  for (const key of keyPath) {
    id = findKeyId(nodes, id, key);
    if (id === NO_NODE) {
      return null;
    }
  }
  return nodes[id].value.trim() || null;
}

function findItemName(nodes: OutlineNode[], itemId: number): string | null {
  for (const key of ITEM_LABEL_KEYS) {
    const name = findValue(nodes, itemId, [key]);
    if (name !== null) {
      return name;
    }
  }
  return null;
}

/** A kind without a name is a title only where it tells several documents apart. */
function findDocumentTitle(
  { nodes, documentCount }: OutlineTree,
  documentId: number,
): string | null {
  const kind = findValue(nodes, documentId, ['kind']);
  const name =
    findValue(nodes, documentId, ['metadata', 'name']) ??
    findValue(nodes, documentId, ['name']);
  if (kind !== null && name !== null) {
    return `${kind} · ${name}`;
  }
  return documentCount > 1 ? kind : null;
}

export function buildTree(text: string): OutlineTree {
  const nodes = readNodes(text);
  const tree = { nodes, documentCount: 0 };
  for (const node of nodes) {
    node.siblingIndex =
      node.kind === 'document'
        ? tree.documentCount++
        : nodes[node.parentId].childCount++;
  }
  nodes.forEach((node, id) => {
    if (node.kind === 'document') {
      node.name = findDocumentTitle(tree, id);
    } else if (node.kind === 'item' && node.childCount > 0) {
      node.name = findItemName(nodes, id);
    }
  });
  return tree;
}

/** False for the only document of a file, unless it has a title. */
export function hasRow(tree: OutlineTree, node: OutlineNode): boolean {
  return !isOnlyDocument(tree, node) || node.name !== null;
}

export function isOnlyDocument(tree: OutlineTree, node: OutlineNode): boolean {
  return node.kind === 'document' && tree.documentCount === 1;
}

/** Returns the ids of the ancestors of `id`, outermost first. */
export function listAncestorIds({ nodes }: OutlineTree, id: number): number[] {
  const ancestorIds: number[] = [];
  for (
    let { parentId } = nodes[id];
    parentId !== NO_NODE;
    parentId = nodes[parentId].parentId
  ) {
    ancestorIds.unshift(parentId);
  }
  return ancestorIds;
}
