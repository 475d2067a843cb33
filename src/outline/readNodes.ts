// Nests tokens by column and bracket. Unlike the parser, this keeps no syntax
// tree in memory, and continues after an indentation error.

import { MAX_NESTING_DEPTH, MAX_NODE_COUNT } from '../validation/limits';
import { scanTokens, type Token } from './scanTokens';
import type { OutlineRow } from './types';

export const NO_NODE = -1;

/** A node's id is its index in the array of all nodes, which is in text order. */
export interface OutlineNode {
  kind: OutlineRow['kind'];
  /** The key, the item's name or the document's title. Null where the position is the label. */
  name: string | null;
  /** The whole scalar value. Empty for a collection that has entries. */
  value: string;
  parentId: number;
  /** The number of ancestors, the document included. */
  level: number;
  line: number;
  col: number;
  siblingIndex: number;
  childCount: number;
}

interface FlowCollection {
  openingBracket: Token;
  ownerId: number;
  firstChildId: number;
}

/** A scalar or a closed flow collection. The next token decides whether it is a key. */
interface KeyCandidate {
  start: Token;
  value: string;
  /** Null for a scalar. */
  firstChildId: number | null;
}

class NodeReader {
  readonly nodes: OutlineNode[] = [];
  /** The innermost node that can still receive a value or a child. */
  private openId = NO_NODE;
  private flowCollections: FlowCollection[] = [];
  private candidate: KeyCandidate | null = null;
  /** The first anchor or tag before the next node. */
  private firstProperty: Token | null = null;
  /** The `?` keys whose `:` has not been read. */
  private readonly explicitKeyIds = new Set<number>();

  constructor(private readonly text: string) {}

  readToken(token: Token): void {
    if (this.resolveCandidate(token) && token.type === 'map-value-ind') {
      return;
    }
    switch (token.type) {
      case 'lexer-end':
        this.flowCollections = [];
        break;
      case 'doc-start':
        this.openId = NO_NODE;
        this.appendNode('document', null, token);
        break;
      case 'doc-end':
        this.openId = NO_NODE;
        break;
      default:
        if (this.openId === NO_NODE) {
          this.appendNode('document', null, token);
        }
        this.readContent(token);
    }
  }

  private readContent(token: Token): void {
    const start =
      this.firstProperty?.line === token.line ? this.firstProperty : token;
    this.firstProperty = null;
    if (
      token.type === 'comma' ||
      token.type === 'flow-map-end' ||
      token.type === 'flow-seq-end'
    ) {
      this.closeFlowEntry(token);
      return;
    }
    if (this.isAtFlowEntry('flow-seq-start')) {
      this.appendNode('item', null, token);
    }
    switch (token.type) {
      case 'anchor':
      case 'tag':
        this.firstProperty = start;
        break;
      case 'scalar':
        this.candidate = { start, value: token.value, firstChildId: null };
        break;
      case 'flow-map-start':
      case 'flow-seq-start':
        assertWithinLimit(
          'Nesting depth',
          this.flowCollections.length + 1,
          MAX_NESTING_DEPTH,
        );
        this.flowCollections.push({
          openingBracket: token,
          ownerId: this.openId,
          firstChildId: this.nodes.length,
        });
        break;
      default:
        if (this.flowCollections.length === 0) {
          this.readBlockIndicator(token, start);
        } else if (token.type === 'map-value-ind') {
          this.appendNode('key', '', start);
        }
    }
  }

  private readBlockIndicator(token: Token, start: Token): void {
    if (token.type === 'seq-item-ind') {
      this.openEntry('item', null, token);
    } else if (token.type === 'explicit-key-ind') {
      this.openEntry('key', '?', token);
      this.explicitKeyIds.add(this.openId);
    } else {
      this.closeNodesWhile(node => node.col > start.col);
      if (!this.explicitKeyIds.delete(this.openId)) {
        this.openEntry('key', '', start);
      }
    }
  }

  /** Stores the pending candidate as a key or a value. Returns true for a key. */
  private resolveCandidate(nextToken: Token): boolean {
    if (!this.candidate) {
      return false;
    }
    const { start, value, firstChildId } = this.candidate;
    this.candidate = null;
    const isKey =
      this.isAtFlowEntry('flow-map-start') ||
      (nextToken.type === 'map-value-ind' &&
        (nextToken.line === start.line || this.flowCollections.length > 0));
    if (isKey) {
      if (firstChildId !== null) {
        this.nodes.length = firstChildId;
      }
      this.openEntry('key', value, start);
    } else if (firstChildId === null || firstChildId === this.nodes.length) {
      this.setValue(value, start.line);
    }
    return isKey;
  }

  private setValue(value: string, line: number): void {
    const node = this.nodes[this.openId];
    if (this.explicitKeyIds.has(this.openId)) {
      node.name = value;
    } else if (this.openId === this.nodes.length - 1 && node.value === '') {
      node.value = value;
      // A key after `key: value` is a sibling, even if it is over-indented.
      if (
        line === node.line &&
        node.kind !== 'document' &&
        this.flowCollections.length === 0
      ) {
        this.openId = node.parentId;
      }
    }
  }

  private closeFlowEntry(token: Token): void {
    const collection = this.getFlowCollection();
    if (!collection) {
      return;
    }
    const { openingBracket, ownerId, firstChildId } = collection;
    this.openId = ownerId;
    if (token.type !== 'comma') {
      this.flowCollections.pop();
      const value = this.text.slice(openingBracket.offset, token.offset + 1);
      this.candidate = { start: openingBracket, value, firstChildId };
    }
  }

  private getFlowCollection(): FlowCollection | null {
    const { length } = this.flowCollections;
    return length > 0 ? this.flowCollections[length - 1] : null;
  }

  private isAtFlowEntry(bracketType: Token['type']): boolean {
    const collection = this.getFlowCollection();
    return (
      collection?.ownerId === this.openId &&
      collection.openingBracket.type === bracketType
    );
  }

  private openEntry(
    kind: 'key' | 'item',
    name: string | null,
    start: Token,
  ): void {
    if (this.flowCollections.length === 0) {
      // A sequence may have the indentation of its parent key.
      this.closeNodesWhile(node =>
        kind === 'item' && node.kind === 'key'
          ? node.col > start.col
          : node.col >= start.col,
      );
    }
    this.appendNode(kind, name, start);
  }

  private closeNodesWhile(predicate: (node: OutlineNode) => boolean): void {
    let node = this.nodes[this.openId];
    while (node.kind !== 'document' && predicate(node)) {
      this.openId = node.parentId;
      node = this.nodes[this.openId];
    }
  }

  private appendNode(
    kind: OutlineNode['kind'],
    name: string | null,
    { line, col }: Token,
  ): void {
    const parentId = this.openId;
    const level = parentId === NO_NODE ? 0 : this.nodes[parentId].level + 1;
    assertWithinLimit('Nesting depth', level, MAX_NESTING_DEPTH);
    assertWithinLimit('Node count', this.nodes.length + 1, MAX_NODE_COUNT);
    this.openId = this.nodes.length;
    this.nodes.push({
      kind,
      name,
      value: '',
      parentId,
      level,
      line,
      col,
      siblingIndex: 0,
      childCount: 0,
    });
  }
}

function assertWithinLimit(
  quantity: string,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new Error(`${quantity} exceeds ${limit}`);
  }
}

/** Lists the documents, keys and items of `text`. `buildTree` adds their counts and names. */
export function readNodes(text: string): OutlineNode[] {
  const reader = new NodeReader(text);
  scanTokens(text, token => reader.readToken(token));
  return reader.nodes;
}
