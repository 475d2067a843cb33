import { formatCount } from '../text/formatCount';
import type { OutlineTree } from './buildTree';
import type { OutlineNode } from './readNodes';

export const MAX_PREVIEW_LENGTH = 100;
/** Bounds the work for a long value, and leaves room for a block scalar's indentation. */
const MAX_SOURCE_LENGTH = 1000;

/** Returns `text` on one line, in at most MAX_PREVIEW_LENGTH code units. */
function formatPreview(text: string): string {
  const trimmedText = text.trim();
  const line = trimmedText.slice(0, MAX_SOURCE_LENGTH).replace(/\s+/g, ' ');
  if (
    line.length <= MAX_PREVIEW_LENGTH &&
    trimmedText.length <= MAX_SOURCE_LENGTH
  ) {
    return line;
  }
  return `${line.slice(0, MAX_PREVIEW_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function formatPosition({ kind, siblingIndex }: OutlineNode): string {
  return kind === 'document'
    ? `Document ${siblingIndex + 1}`
    : `#${siblingIndex + 1}`;
}

export function formatLabel(node: OutlineNode): string {
  return node.name === null
    ? formatPosition(node)
    : formatPreview(node.name) || '""';
}

export function formatDetail({ nodes }: OutlineTree, id: number): string {
  const { childCount, value } = nodes[id];
  if (childCount === 0) {
    return formatPreview(value);
  }
  return formatCount(childCount, nodes[id + 1].kind);
}
