import { isAlias, isMap, isScalar } from 'yaml';
import type { Document, ParsedNode } from 'yaml';
import { findDuplicateKeys } from './errors/duplicateKeys';
import { checkTabBeforeBracket } from './errors/tabBeforeBracket';
import { describeUndefinedAlias } from './errors/undefinedAlias';
import type { Finding, Findings } from './finding';
import { MAX_DIAGNOSTIC_COUNT } from './limits';
import type { NodeContext } from './nodeContext';

/** Runs every check that needs parsed nodes, in one pass that follows no alias. */
export function checkNodes(
  text: string,
  documents: Document.Parsed[],
): Findings {
  const errors: Finding[] = [];
  const anchors = new Set<string>();

  function addError(finding: Finding | undefined): void {
    if (finding && errors.length < MAX_DIAGNOSTIC_COUNT) errors.push(finding);
  }

  function visitNode(node: ParsedNode | null, context: NodeContext): void {
    if (!node) return;
    if (isAlias(node)) {
      if (!anchors.has(node.source)) addError(describeUndefinedAlias(node));
      return;
    }
    if (node.anchor) anchors.add(node.anchor);
    if (isScalar(node)) return;
    if (isMap(node)) {
      for (const finding of findDuplicateKeys(text, node)) addError(finding);
      for (const { key, value } of node.items) {
        visitNode(key, { text, parent: node, key: context.key, isKey: true });
        visitNode(value, { text, parent: node, key, isKey: false });
      }
    } else {
      const itemContext = {
        text,
        parent: node,
        key: context.key,
        isKey: false,
      };
      for (const item of node.items) visitNode(item, itemContext);
    }
    addError(checkTabBeforeBracket(node, context));
  }

  for (const { contents } of documents) {
    anchors.clear();
    visitNode(contents, {
      text,
      parent: undefined,
      key: undefined,
      isKey: false,
    });
  }
  return { errors, warnings: [] };
}
