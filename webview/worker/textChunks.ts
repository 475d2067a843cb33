// Transfers the text to the worker without copying the parts that it already has.

import type { Text } from '@codemirror/state';

/** Whole lines of text, or the index of an equal chunk in the previous request. */
export type TextChunk = string | number;

/** Each result must be passed, in order, to one decoder. */
export function createChunkEncoder(): (text: Text) => TextChunk[] {
  let previousNodes: readonly Text[] = [];
  return text => {
    // An edit keeps the identity of the nodes that it does not touch.
    const nodes = text.children ?? [text];
    const chunks = nodes.map(node =>
      previousNodes.includes(node)
        ? previousNodes.indexOf(node)
        : node.toString(),
    );
    previousNodes = nodes;
    return chunks;
  };
}

export function createChunkDecoder(): (chunks: TextChunk[]) => string {
  let texts: string[] = [];
  return chunks => {
    texts = chunks.map(chunk =>
      typeof chunk === 'number' ? texts[chunk] : chunk,
    );
    return texts.join('\n');
  };
}
