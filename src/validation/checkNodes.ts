import { isAlias, isMap, isScalar } from 'yaml';
import type { ParsedNode, Scalar, YAMLMap, YAMLSeq } from 'yaml';
import { createDuplicateKeyCheck } from './errors/duplicateKeys';
import { checkTabBeforeBracket } from './errors/tabBeforeBracket';
import { describeUndefinedAlias } from './errors/undefinedAlias';
import type { Finding, Findings } from './finding';
import { MAX_DIAGNOSTIC_COUNT } from './limits';
import type { NodeContext } from './nodeContext';
import { checkChangedValue } from './warnings/changedValue';
import { checkColorCodeAnchor } from './warnings/colorCodeAnchor';
import { checkCurlyQuotes } from './warnings/curlyQuotes';
import { checkFoldedItem } from './warnings/foldedItem';
import { checkKeyReadAsText } from './warnings/keyReadAsText';
import { checkTrailingTab } from './warnings/trailingTab';
import { checkUnicodeIndentation } from './warnings/unicodeIndentation';
import { checkUnquotedTemplate } from './warnings/unquotedTemplate';

const PLAIN_SCALAR_CHECKS = [
  checkUnicodeIndentation,
  checkCurlyQuotes,
  checkKeyReadAsText,
  checkFoldedItem,
  checkChangedValue,
];

function addFinding(findings: Finding[], finding: Finding | undefined): void {
  if (finding && findings.length < MAX_DIAGNOSTIC_COUNT) findings.push(finding);
}

/** Runs every check that needs parsed nodes, in one pass that follows no alias. */
export function checkNodes(
  text: string,
  roots: (ParsedNode | null)[],
): Findings {
  const errors: Finding[] = [];
  const warnings: Finding[] = [];
  const nodesByAnchor = new Map<string, ParsedNode>();
  const unreferencedNodes = new Set<ParsedNode>();

  function visitScalar(
    { type, tag, range }: Scalar.Parsed,
    context: NodeContext,
  ): void {
    if (type !== 'PLAIN' || tag || warnings.length === MAX_DIAGNOSTIC_COUNT)
      return;
    const scalar = { start: range[0], source: text.slice(range[0], range[1]) };
    for (const check of PLAIN_SCALAR_CHECKS)
      addFinding(warnings, check(scalar, context));
  }

  function visitCollection(
    parent: YAMLMap.Parsed | YAMLSeq.Parsed,
    context: NodeContext,
  ): void {
    const childContext = {
      text,
      parent,
      key: context.key,
      isKey: isMap(parent),
    };
    if (isMap(parent)) {
      addFinding(warnings, checkUnquotedTemplate(text, parent));
      const checkDuplicateKey = createDuplicateKeyCheck(text);
      for (const { key, value } of parent.items) {
        addFinding(errors, checkDuplicateKey(key));
        visitNode(key, childContext);
        visitNode(value, { text, parent, key, isKey: false });
      }
    } else {
      for (const item of parent.items) visitNode(item, childContext);
    }
    addFinding(errors, checkTabBeforeBracket(parent, context));
  }

  function visitNode(node: ParsedNode | null, context: NodeContext): void {
    if (!node) return;
    if (isAlias(node)) {
      const target = nodesByAnchor.get(node.source);
      if (target) unreferencedNodes.delete(target);
      else addFinding(errors, describeUndefinedAlias(node));
    } else {
      if (node.anchor) {
        nodesByAnchor.set(node.anchor, node);
        unreferencedNodes.add(node);
      }
      if (isScalar(node)) visitScalar(node, context);
      else visitCollection(node, context);
    }
    addFinding(warnings, checkTrailingTab(text, node));
  }

  for (const root of roots) {
    nodesByAnchor.clear();
    visitNode(root, {
      text,
      parent: undefined,
      key: undefined,
      isKey: false,
    });
  }

  const anchorWarnings: Finding[] = [];
  for (const node of unreferencedNodes) {
    if (isScalar(node))
      addFinding(anchorWarnings, checkColorCodeAnchor(text, node));
  }
  return { errors, warnings: [...warnings, ...anchorWarnings] };
}
