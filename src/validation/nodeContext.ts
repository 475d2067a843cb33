import { isScalar } from 'yaml';
import type { ParsedNode, YAMLMap, YAMLSeq } from 'yaml';

/** Where a node stands in its document. */
export interface NodeContext {
  text: string;
  parent: YAMLMap.Parsed | YAMLSeq.Parsed | undefined;
  /** The key of the nearest pair whose value is or contains the node. */
  key: ParsedNode | undefined;
  isKey: boolean;
}

/** An unquoted, untagged scalar as it is written, line breaks included. */
export interface PlainScalar {
  start: number;
  source: string;
}

export function getKeyName({ key }: NodeContext): string {
  return isScalar(key) ? key.source : '';
}
